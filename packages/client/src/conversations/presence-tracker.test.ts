import { createDevicePair } from '@all-one/test-support/test-device';
import { startTestServer } from '@all-one/test-support/test-server';
import { afterAll, expect, it } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

async function watchOnlinePeer() {
  const { sender: watcher, recipient: peer, conversationId } = await createDevicePair(server);
  watcher.session.presence.watchConversation(conversationId);
  const getOnlineUserIds = () => watcher.session.presence.getOnlineUserIds(conversationId);
  await expect.poll(getOnlineUserIds).toEqual([peer.userId]);
  return { watcher, peer, getOnlineUserIds };
}

it('shows a peer as offline while their app is in the background', async () => {
  const { peer, getOnlineUserIds } = await watchOnlinePeer();

  peer.session.setForeground(false);

  await expect.poll(getOnlineUserIds).toEqual([]);
});

it('shows nobody as online without a connection', async () => {
  const { watcher, getOnlineUserIds } = await watchOnlinePeer();

  watcher.goOffline();

  expect(getOnlineUserIds()).toEqual([]);
});

it('subscribes again after reconnecting', async () => {
  const { watcher, peer, getOnlineUserIds } = await watchOnlinePeer();
  watcher.goOffline();

  await watcher.goOnline();

  await expect.poll(getOnlineUserIds).toEqual([peer.userId]);
});
