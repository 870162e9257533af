import { createDevicePair, TestDevice } from '@all-one/test-support/test-device';
import { startTestServer } from '@all-one/test-support/test-server';
import { afterAll, expect, it, vi } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

it('reports hasSynced after the first sync, also after an offline restart', async () => {
  const { sender } = await createDevicePair(server);
  sender.goOffline();

  await sender.restart();

  expect(await sender.session.conversations.hasSynced()).toBe(true);
});

it('does not report hasSynced on a device that has never connected', async () => {
  const device = new TestDevice(server);
  vi.spyOn(device.network, 'isOnline').mockReturnValue(false);
  vi.spyOn(device, 'waitUntilOnline').mockResolvedValue();

  await device.signIn();

  expect(await device.session.conversations.hasSynced()).toBe(false);
});

it('clears the unread count by lastSequence when the last message is unsent', async () => {
  const { sender, recipient, conversationId } = await createDevicePair(server);
  const { conversations, messages, readState } = recipient.session;
  await sender.session.messages.sendMessage({ conversationId, body: 'Unread' });
  await expect.poll(() => conversations.listSummaries()).toMatchObject([{ unreadCount: 1 }]);
  recipient.goOffline();
  await messages.sendMessage({ conversationId, body: 'Queued' });
  const [summary] = await conversations.listSummaries();

  await readState.markRead(conversationId, summary.lastSequence);

  expect(await conversations.listSummaries()).toMatchObject([
    { unreadCount: 0, lastMessage: { body: 'Queued' } },
  ]);
});
