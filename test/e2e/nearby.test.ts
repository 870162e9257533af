import { createNearbyUser, deleteAllPings, HELSINKI, searchNearby } from '../support/test-nearby';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';

const SLIDER_THUMB_WIDTH = 20;

test.beforeEach(({ server }) => deleteAllPings(server));

function openTab(phone: Phone, name: string) {
  return phone.screen.getByRole('tab', { name }).click();
}

async function startSearching(phone: Phone) {
  await openTab(phone, 'Nearby');
  await phone.getButton('Enable discovery').click();
  await expect(phone.screen.getByText(/^\d+ (person|people)$/)).toBeVisible();
}

async function setRadius(phone: Phone, radiusKm: number) {
  const slider = phone.screen.getByRole('slider');
  const { width, height } = await slider.boundingBox();
  const x = SLIDER_THUMB_WIDTH / 2 + ((width - SLIDER_THUMB_WIDTH) * (radiusKm - 1)) / 99;
  await slider.click({ position: { x, y: height / 2 } });
  await expect(phone.screen.getByText(`Within ${radiusKm} km`, { exact: true })).toBeVisible();
}

test("acceptance 1: the empty state's second button opens Nearby", async ({
  openSignedInPhone,
}) => {
  const phone = await openSignedInPhone('Alex Novak');

  await phone.getButton('Nearby').click();

  await expect(phone.screen.getByRole('heading', { name: 'Nearby' })).toBeVisible();
});

test('acceptance 4: users 40 km apart see each other within 50 km, but not 30 km', async ({
  openSignedInPhone,
}) => {
  const [alex, maya] = await Promise.all(['Alex Novak', 'Maya Lind'].map(openSignedInPhone));
  await maya.page.getByRole('button', { name: '40 km away' }).click();
  await Promise.all([startSearching(alex), startSearching(maya)]);

  await Promise.all([setRadius(alex, 50), setRadius(maya, 50)]);
  await expect(alex.getButton(/^Maya Lind/)).toContainText('40 km');
  await expect(maya.getButton(/^Alex Novak/)).toContainText('40 km');

  await Promise.all([setRadius(alex, 30), setRadius(maya, 30)]);
  await expect(alex.screen.getByText('Nobody within 30 km')).toBeVisible();
  await expect(maya.screen.getByText('Nobody within 30 km')).toBeVisible();
});

test('acceptance 5: a user who is not discoverable gets a prompt, and is not listed', async ({
  openSignedInPhone,
  server,
}) => {
  const phone = await openSignedInPhone('Alex Novak');
  const neighbor = await createNearbyUser(server, HELSINKI);
  await phone.page.getByLabel('Location permission').selectOption('Allowed');

  await openTab(phone, 'Nearby');

  await expect(phone.getButton('Enable discovery')).toBeVisible();
  expect(await searchNearby(neighbor, HELSINKI)).toEqual([]);
});

test('acceptance 6: a denied permission gets an explanation and a link to Settings', async ({
  openSignedInPhone,
}) => {
  const phone = await openSignedInPhone('Alex Novak');
  await phone.page.getByLabel('Location permission').selectOption('Denied');

  await openTab(phone, 'Nearby');
  await expect(phone.screen.getByText(/Nearby needs your location/)).toBeVisible();
  await phone.getButton('Open Settings').click();
  await expect(phone.page.getByText(/Opened .*settings/i)).toBeVisible();

  await phone.page.getByLabel('Location permission').selectOption('Allowed');
  await expect(phone.getButton('Enable discovery')).toBeVisible();
});

test('blocking from a Public Profile removes the person from Nearby', async ({
  openSignedInPhone,
  server,
}) => {
  const phone = await openSignedInPhone('Alex Novak');
  const neighbor = await createNearbyUser(server, HELSINKI);
  await neighbor.callApi('PATCH', '/v1/me', { displayName: 'Noor Haddad' });
  await startSearching(phone);

  await phone.getButton('Noor Haddad, 1 km away').click();
  await expect(phone.getButton('Message')).toBeVisible();
  await phone.getButton('Block user').click();
  await phone.getButton('Block').click();
  await expect(phone.getButton('Unblock')).toBeVisible();
  await phone.getButton('Back').click();

  await expect(phone.screen.getByText('Nobody within 25 km')).toBeVisible();
});
