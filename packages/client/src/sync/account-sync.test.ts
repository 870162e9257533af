import { createDevicePair, createTestDevice } from '@all-one/test-support/test-device';
import { startTestServer } from '@all-one/test-support/test-server';
import { afterAll, expect, it } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

it("finds a conversation member's profile offline", async () => {
  const { sender, recipient } = await createDevicePair(server);
  sender.goOffline();

  const profile = await sender.session.contacts.findCachedProfile(recipient.userId);

  expect(profile).toMatchObject({ id: recipient.userId });
});

it("finds a contact's profile offline", async () => {
  const [owner, contact] = await Promise.all([createTestDevice(server), createTestDevice(server)]);
  await owner.session.contacts.addContact(contact.userId);
  owner.goOffline();

  const profile = await owner.session.contacts.findCachedProfile(contact.userId);

  expect(profile).toMatchObject({ id: contact.userId });
});

it("shares the default nearby radius with the user's other devices", async () => {
  const device = await createTestDevice(server);
  const otherDevice = await createTestDevice(server, device.email);

  await device.session.account.updateCurrentUser({ nearbyRadiusKm: 50 });

  await expect
    .poll(() => otherDevice.session.account.getCurrentUser())
    .toMatchObject({ nearbyRadiusKm: 50 });
});
