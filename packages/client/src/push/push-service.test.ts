import { SECOND_MS } from '@all-one/protocol';
import { createGroup, sendNumberedMessages } from '@all-one/test-support/test-conversations';
import { createDeviceWithPeer, createTestDevice } from '@all-one/test-support/test-device';
import { startTestServer } from '@all-one/test-support/test-server';
import { afterAll, expect, it } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

async function listNotifiedBodies(device) {
  const conversations = await device.session.push.listUnreadConversations();
  return conversations.flatMap(({ messages }) => messages.map((message) => message.body));
}

async function receiveMessage(fields = {}) {
  const { device, peer, conversationId } = await createDeviceWithPeer(server);
  const message = await peer.sendMessage(conversationId, fields);
  await device.waitForMessage(message.id);
  const data = { type: 'message', id: conversationId, sequence: message.sequence };
  return { device, peer, conversationId, message, data };
}

it('lists the five newest messages that arrived while the device was offline', async () => {
  const { device, peer, conversationId } = await createDeviceWithPeer(server);
  device.goOffline();
  await sendNumberedMessages(peer, conversationId, 7);

  await device.goOnline();

  await expect.poll(() => listNotifiedBodies(device)).toEqual(['3', '4', '5', '6', '7']);
});

it('lists the edited body', async () => {
  const { device, peer, message } = await receiveMessage();

  await peer.changeMessage(message, { type: 'message.edit', body: 'Edited' });

  await expect.poll(() => listNotifiedBodies(device)).toEqual(['Edited']);
});

it('omits a deleted message', async () => {
  const { device, peer, message } = await receiveMessage();

  await peer.changeMessage(message, { type: 'message.delete' });

  await expect.poll(() => listNotifiedBodies(device)).toEqual([]);
});

it('omits a message that was read on another device', async () => {
  const { device, conversationId, message } = await receiveMessage();
  const tablet = await createTestDevice(server, device.email);

  await tablet.session.readState.markRead(conversationId, message.sequence);

  await expect.poll(() => listNotifiedBodies(device)).toEqual([]);
});

it('omits an expired message after a restart', async () => {
  const { device, peer, conversationId } = await receiveMessage({ body: 'First', ttlSeconds: 30 });
  server.advanceTime(40 * SECOND_MS);
  device.clock.shiftWallTime(40 * SECOND_MS);

  await device.restart();
  await device.waitForMessage((await peer.sendMessage(conversationId, { body: 'Second' })).id);

  expect(await listNotifiedBodies(device)).toEqual(['Second']);
});

it('lists only the messages after a dismissed one', async () => {
  const { device, peer, conversationId, data } = await receiveMessage();

  await device.session.push.dismissNotification(data);
  await device.waitForMessage((await peer.sendMessage(conversationId, { body: 'Second' })).id);

  expect(await listNotifiedBodies(device)).toEqual(['Second']);
});

it('omits a muted conversation', async () => {
  const { device, conversationId } = await receiveMessage();

  await device.session.conversations.updateMembership(conversationId, { isMuted: true });

  expect(await listNotifiedBodies(device)).toEqual([]);
});

it('lists nothing while message notifications are off', async () => {
  const { device } = await receiveMessage();

  await device.session.account.updateCurrentUser({ hasMessageNotifications: false });

  expect(await listNotifiedBodies(device)).toEqual([]);
});

it("omits a blocked member's messages in a group", async () => {
  const { owner, member, otherMember, conversationId } = await createGroup(server);
  const device = await createTestDevice(server, owner.email);
  await owner.callApi('PUT', `/v1/blocks/${member.id}`);

  await member.sendMessage(conversationId, { body: 'Blocked' });
  await otherMember.sendMessage(conversationId, { body: 'Allowed' });

  await expect.poll(() => listNotifiedBodies(device)).toEqual(['Allowed']);
});

it('keeps the push of an unread message', async () => {
  const { device, data } = await receiveMessage();

  expect(await device.session.push.isPushObsolete(data)).toBe(false);
});

it('keeps a push that is ahead of the cache', async () => {
  const { device, data } = await receiveMessage();

  const laterData = { ...data, sequence: data.sequence + 1 };

  expect(await device.session.push.isPushObsolete(laterData)).toBe(false);
});

it('finds the push of a deleted message obsolete', async () => {
  const { device, peer, message, data } = await receiveMessage();

  await peer.changeMessage(message, { type: 'message.delete' });

  await expect.poll(() => device.session.push.isPushObsolete(data)).toBe(true);
});
