import { createTestUser } from '../support/test-user';
import { startConversation } from './support/contacts';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';

async function openContactCode(phone: Phone) {
  await phone.screen.getByRole('tab', { name: 'Settings' }).click();
  await phone.getButton('My QR code').click();
}

async function shareContactLink(phone: Phone) {
  await openContactCode(phone);
  await phone.getButton('Share link').click();
  const sharedText = await phone.page.getByText('Shared text:').innerText();
  return sharedText.match(/allone:\S+/)[0];
}

async function submitPanelField(phone: Phone, label: string, text: string) {
  await phone.page.getByLabel(label).fill(text);
  await phone.page.getByLabel(label).press('Enter');
}

async function listContacts(phone: Phone) {
  const { contacts } = await phone.user.callApi('GET', '/v1/contacts');
  return contacts;
}

test('scanning a QR code adds its owner and opens the chat', async ({
  openSignedInPhone,
  server,
}) => {
  const phone = await openSignedInPhone('Alex Novak');
  const { id, phoneNumber } = await createTestUser(server);
  const codeText = `allone://contact/${phoneNumber}?server=${encodeURIComponent(server.url)}`;
  await openContactCode(phone);
  await phone.getButton('Scan a QR code').click();
  await expect(phone.screen.getByLabel('Camera viewfinder')).toBeVisible();

  await submitPanelField(phone, 'QR code text', codeText);

  await expect(phone.getButton('Chat info')).toBeVisible();
  expect(await listContacts(phone)).toMatchObject([{ id }]);
});

test('a shared link adds its owner only after a tap', async ({ openSignedInPhone }) => {
  const alex = await openSignedInPhone('Alex Novak');
  const maya = await openSignedInPhone('Maya Lind');
  await submitPanelField(alex, 'allone:// link', await shareContactLink(maya));
  await expect(alex.getButton('Add and message')).toBeEnabled();
  expect(await listContacts(alex)).toEqual([]);

  await alex.getButton('Add and message').click();

  await expect.poll(() => listContacts(alex)).toMatchObject([{ id: maya.user.id }]);
});

test('accepting a request gives its sender a read receipt', async ({
  openSignedInPhone,
  server,
}) => {
  const phone = await openSignedInPhone('Alex Novak');
  const sender = await createTestUser(server);
  const message = await sender.sendMessage(await startConversation(sender, [phone.user]));
  await phone.screen.getByText(message.body).click();

  await phone.getButton('Accept').click();

  const receipt = await sender.socket.waitForFrame(
    'conversation.read',
    ({ userId }) => userId === phone.user.id,
  );
  expect(receipt.sequence).toBe(message.sequence);
});
