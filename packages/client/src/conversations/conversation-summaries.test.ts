import { SECOND_MS } from '@all-one/protocol';
import { createDeviceWithPeer, createTestDevice } from '@all-one/test-support/test-device';
import { startTestServer } from '@all-one/test-support/test-server';
import { createTestUser } from '@all-one/test-support/test-user';
import { afterAll, expect, it } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

async function receiveRequest(device) {
  const sender = await createTestUser(server);
  const { id } = await sender.callApi('POST', '/v1/conversations', {
    type: 'direct',
    memberIds: [device.userId],
  });
  server.advanceTime(SECOND_MS);
  await device.waitForMessage((await sender.sendMessage(id)).id);
  return { sender, conversationId: id };
}

async function listConversationIds({ session }) {
  const summaries = await session.conversations.listSummaries();
  return summaries.map(({ conversation }) => conversation.id);
}

it('lists pinned conversations first, and the others newest first', async () => {
  const device = await createTestDevice(server);
  const oldest = await receiveRequest(device);
  const older = await receiveRequest(device);
  const newest = await receiveRequest(device);

  await device.session.conversations.updateMembership(oldest.conversationId, { isPinned: true });

  expect(await listConversationIds(device)).toEqual(
    [oldest, newest, older].map(({ conversationId }) => conversationId),
  );
});

it('omits a direct conversation that has no message', async () => {
  const { device } = await createDeviceWithPeer(server);

  expect(await listConversationIds(device)).toEqual([]);
});

it('omits a request from a blocked user', async () => {
  const device = await createTestDevice(server);
  const { sender } = await receiveRequest(device);

  await device.session.contacts.blockUser(sender.id);

  expect(await listConversationIds(device)).toEqual([]);
});

it('counts no own, deleted or system message as unread', async () => {
  const { device, peer, conversationId } = await createDeviceWithPeer(server);
  await device.sendMessage({ conversationId, body: 'Own' });
  device.goOffline();
  await peer.changeMessage(await peer.sendMessage(conversationId), { type: 'message.delete' });
  await peer.callApi('PATCH', `/v1/conversations/${conversationId}`, { defaultTtlSeconds: 300 });
  await peer.sendMessage(conversationId, { body: 'Unread' });

  await device.goOnline();

  expect(await device.session.conversations.listSummaries()).toMatchObject([
    { unreadCount: 1, lastMessage: { body: 'Unread' } },
  ]);
});

it("clears the unread count when the user's other device reads", async () => {
  const device = await createTestDevice(server);
  const { conversationId } = await receiveRequest(device);
  const otherDevice = await createTestDevice(server, device.email);

  await otherDevice.session.readState.markRead(conversationId, 1);

  await expect
    .poll(() => device.session.conversations.listSummaries())
    .toMatchObject([{ unreadCount: 0 }]);
});

it('previews a queued message', async () => {
  const { device, conversationId } = await createDeviceWithPeer(server);
  device.goOffline();

  await device.session.messages.sendMessage({ conversationId, body: 'Queued' });

  expect(await device.session.conversations.listSummaries()).toMatchObject([
    { lastMessage: { body: 'Queued', status: 'sending' } },
  ]);
});

it('keeps a draft across a restart and a refresh of its conversation', async () => {
  const { device, conversationId } = await createDeviceWithPeer(server);
  await device.session.conversations.saveDraft(conversationId, 'See you at ');

  await device.restart();
  await device.session.conversations.updateMembership(conversationId, { isMuted: true });

  expect(await device.session.conversations.listSummaries()).toMatchObject([
    { draft: 'See you at ' },
  ]);
});

it('discards a blank draft', async () => {
  const { device, conversationId } = await createDeviceWithPeer(server);

  await device.session.conversations.saveDraft(conversationId, ' \n');

  expect(await device.session.conversations.getDraft(conversationId)).toBe('');
});
