import { MINUTE_MS } from '@all-one/protocol';
import {
  createDevicePair,
  createDeviceWithPeer,
  TestDevice,
} from '@all-one/test-support/test-device';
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

it('keeps the summary object of a conversation that a new message does not change', async () => {
  const { device, peer, conversationId } = await createDeviceWithPeer(server);
  await device.session.conversations.createGroup({ title: 'Trail crew', memberIds: [peer.id] });
  await device.restart();
  await device.waitUntilOnline();
  const [groupSummary] = await device.session.conversations.listSummaries();

  await device.waitForMessage((await peer.sendMessage(conversationId)).id);

  const summaries = await device.session.conversations.listSummaries();
  expect(summaries).toHaveLength(2);
  expect(summaries).toContain(groupSummary);
});

it('omits an expired message from a summary that was read earlier, before any purge', async () => {
  const { device, peer, conversationId } = await createDeviceWithPeer(server);
  const { conversations } = device.session;
  await peer.sendMessage(conversationId, { ttlSeconds: 30 });
  await expect.poll(() => conversations.listSummaries()).toMatchObject([{ unreadCount: 1 }]);
  device.goOffline();
  device.session.expiry.stop();

  device.clock.advanceTime(MINUTE_MS);

  expect(await conversations.listSummaries()).toMatchObject([
    { unreadCount: 0, lastMessage: null },
  ]);
});
