import { addCircleMember, createCircle, listLocations } from '../support/test-circles';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';

function getMayasPin({ screen }: Phone) {
  return screen.getByRole('button', { name: /Maya Lind on the map, Just now/ });
}

async function openCircle(phone: Phone) {
  await phone.screen.getByRole('tab', { name: 'Circles' }).click();
  await phone.getButton(/^Family, /).click();
}

/** Alex and Maya share their locations with the circle "Family", and have its map open. */
async function openSharingPhones(openSignedInPhone: (displayName: string) => Promise<Phone>) {
  const alex = await openSignedInPhone('Alex Novak');
  const maya = await openSignedInPhone('Maya Lind');
  const circleId = await createCircle(alex.user);
  await addCircleMember(alex.user, circleId, maya.user);
  await maya.page.getByRole('button', { name: '500 m away' }).click();
  for (const phone of [maya, alex]) {
    await phone.page.getByLabel('Location permission').selectOption('Allowed');
    await openCircle(phone);
    await phone.getButton('Use this one').click();
  }
  await expect(getMayasPin(alex)).toBeVisible();
  return { alex, maya, circleId };
}

test('acceptance 7: an invitee appears on the map only after accepting', async ({
  openSignedInPhone,
}) => {
  const alex = await openSignedInPhone('Alex Novak');
  const maya = await openSignedInPhone('Maya Lind');
  await alex.user.callApi('PUT', `/v1/contacts/${maya.user.id}`);
  await maya.page.getByRole('button', { name: '500 m away' }).click();
  await alex.screen.getByRole('tab', { name: 'Circles' }).click();
  await alex.getButton('Create circle').click();
  await alex.screen.getByLabel('Circle name').fill('Family');
  await alex.getButton('Create and share location').click();
  await alex.getButton('Invite people').click();
  await alex.getButton('Invite Maya Lind').click();
  await alex.getButton('Back').click();

  await openCircle(maya);
  await expect(maya.getButton('Alex Novak')).toBeVisible();
  await expect(alex.getButton('You on the map, Just now')).toBeVisible();
  await expect(alex.screen.getByRole('button', { name: 'Maya Lind' })).toHaveCount(0);

  await maya.getButton('Accept and share location').click();
  await expect(getMayasPin(alex)).toContainText('Just now');
});

test('a pause in airplane mode stops sharing at once, and hides the pin on reconnecting', async ({
  openSignedInPhone,
}) => {
  const { alex, maya, circleId } = await openSharingPhones(openSignedInPhone);
  const tray = maya.page.getByRole('list', { name: 'Notification tray' });
  await expect(tray.getByText('Sharing your location')).toBeVisible();
  await maya.setAirplaneMode(true);

  await maya.screen.getByRole('switch', { name: 'Sharing your location' }).click();
  await expect(tray.getByText('Sharing your location')).toBeHidden();
  await maya.setAirplaneMode(false);

  await expect(alex.getButton('Maya Lind Paused')).toBeVisible();
  await expect(getMayasPin(alex)).toBeHidden();
  expect(await listLocations(alex.user, circleId)).toMatchObject([{ userId: alex.user.id }]);
});

test('an arrival at a saved place notifies the circle', async ({ openSignedInPhone }) => {
  const { alex, maya } = await openSharingPhones(openSignedInPhone);
  await expect(alex.getButton('You on the map, Just now')).toBeVisible();
  await alex.getButton('Places').click();
  await alex.getButton('Add a place').click();
  await alex.screen.getByLabel('Place name').fill('Home');
  await alex.getButton('Save place').click();
  await expect(alex.getButton('Home 150 m radius')).toBeVisible();
  await alex.page.getByRole('switch', { name: 'App in background' }).check();
  await maya.page.getByRole('switch', { name: 'App in background' }).check();

  await maya.page.getByRole('button', { name: 'Helsinki centre' }).click();
  await alex.page.getByRole('button', { name: 'Family Maya Lind arrived at Home' }).click();

  await expect(alex.screen.getByText('At Home · Just now')).toBeVisible();
});

test('an SOS alerts a muted member after its countdown, until it is ended', async ({
  openSignedInPhone,
}) => {
  const { alex, maya, circleId } = await openSharingPhones(openSignedInPhone);
  await alex.user.callApi('PUT', `/v1/circles/${circleId}/mute`, { isMuted: true });

  await maya.getButton('Send an SOS').click();
  await expect(maya.screen.getByText('About to send an SOS')).toBeVisible();
  await alex.getButton('Notification from Family: Maya Lind sent an SOS').click();
  await expect(alex.getButton('Directions')).toBeVisible();
  await expect(getMayasPin(alex)).toContainText('SOS');

  await maya.getButton('End SOS').click();
  await expect(getMayasPin(alex)).toContainText('Just now');
});
