import { createSipEndpoint, TestSipEndpoint } from '../support/test-sip';
import { createMutualContact, startConversation } from './support/contacts';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';

async function openEndpointList(phone: Phone) {
  await phone.screen.getByRole('tab', { name: 'Settings' }).click();
  await phone.getButton(/^SIP endpoints/).click();
}

/** Returns the endpoint as a desk phone knows it: by the credentials on the screen. */
async function readCredentials(phone: Phone) {
  const sipUsername = await phone.screen.getByText(/^ep\w{10}$/).innerText();
  const password = await phone
    .getButton(/^Copy password/)
    .getByText(/^\w{20}$/)
    .innerText();
  return new TestSipEndpoint(phone.user, { sipUsername, password });
}

function getVisibleText(phone: Phone, text: string) {
  return phone.screen.getByText(text, { exact: true }).filter({ visible: true });
}

test('a new endpoint becomes active after its refused address is allowed', async ({
  openSignedInPhone,
}) => {
  const phone = await openSignedInPhone('Alex Novak');
  await openEndpointList(phone);
  await phone.getButton('Add endpoint').click();
  await phone.screen.getByRole('textbox', { name: 'Label' }).fill('Front desk');
  await phone.screen
    .getByRole('textbox', { name: 'Allowed addresses' })
    .fill('203.0.113.7/28,\n198.51.100.24');
  await phone.getButton('Create endpoint').click();
  const endpoint = await readCredentials(phone);

  await endpoint.authenticate();
  await phone.getButton('Allow 127.0.0.1').click();
  await expect(phone.getButton('Remove 127.0.0.1')).toBeVisible();
  await endpoint.authenticate();

  await expect(getVisibleText(phone, 'Active')).toBeVisible();
  await expect(phone.getButton('Remove 203.0.113.0/28')).toBeVisible();
});

test('an endpoint can be disabled, enabled and deleted', async ({ openSignedInPhone }) => {
  const phone = await openSignedInPhone('Alex Novak');
  const endpoint = await createSipEndpoint(phone.user);
  await openEndpointList(phone);
  await phone.getButton(/^Front desk/).click();

  await phone.getButton('Disable').click();
  await phone.getButton('Disable endpoint').click();
  await expect(getVisibleText(phone, 'Disabled')).toBeVisible();
  expect(await endpoint.authenticate()).toBeNull();

  await phone.getButton('Enable').click();
  await expect(getVisibleText(phone, 'Pending')).toBeVisible();

  await phone.getButton('Delete').click();
  await phone.getButton('Delete endpoint').click();
  await expect(phone.screen.getByText('No endpoints yet')).toBeVisible();
});

test("a group's owner allows a member's endpoint", async ({ openSignedInPhone }) => {
  const phone = await openSignedInPhone('Alex Novak');
  const maya = await createMutualContact(phone.user, 'Maya Lind');
  await createSipEndpoint(maya, { label: 'Cabin' });
  const conversationId = await startConversation(phone.user, [maya], 'Trail crew');
  await phone.getButton(/^Trail crew/).click();
  await phone.getButton(/^Chat info/).click();

  await phone.getButton(/^Desk phones/).click();
  await phone.getButton('Get a group number').click();
  await phone.screen.getByRole('switch', { name: /^Cabin/ }).click();

  await expect
    .poll(() => maya.callApi('GET', `/v1/conversations/${conversationId}/sip`))
    .toMatchObject({ endpoints: [{ label: 'Cabin', isPermitted: true }] });
});
