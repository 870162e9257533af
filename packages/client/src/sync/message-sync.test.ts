import { MESSAGE_PAGE_SIZE } from '@all-one/protocol';
import { sendNumberedMessages } from '@all-one/test-support/test-conversations';
import {
  createDeviceWithPeer,
  createTestDevice,
  type TestDevice,
} from '@all-one/test-support/test-device';
import { startTestServer } from '@all-one/test-support/test-server';
import { waitUntil } from '@all-one/test-support/wait-until';
import { afterAll, describe, expect, it } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

it('fetches a missed message although a later one arrives before the catch-up', async () => {
  const { device, peer, conversationId } = await createDeviceWithPeer(server);
  device.goOffline();
  const missedMessage = await peer.sendMessage(conversationId);
  const snapshot = device.network.holdResponses(/\/v1\/conversations\/syncs$/);
  device.network.setOnline(true);
  await snapshot.waitForResponse();

  const liveMessage = await peer.sendMessage(conversationId);
  await device.waitForMessage(liveMessage.id);
  snapshot.releaseResponses();

  await expect.poll(() => device.listCachedMessages()).toEqual([missedMessage, liveMessage]);
});

it('fetches a deletion that happened while it was offline', async () => {
  const { device, peer, conversationId } = await createDeviceWithPeer(server);
  const message = await peer.sendMessage(conversationId);
  await device.waitForMessage(message.id);
  device.goOffline();
  const { message: tombstone } = await peer.changeMessage(message, { type: 'message.delete' });

  await device.goOnline();

  expect(device.listCachedMessages()).toEqual([tombstone]);
});

it('catches up over several pages', async () => {
  const { device, peer, conversationId } = await createDeviceWithPeer(server);
  device.goOffline();
  const messages = await sendNumberedMessages(peer, conversationId, MESSAGE_PAGE_SIZE + 1);

  await device.goOnline();

  expect(device.listCachedMessages()).toEqual(messages);
});

it('keeps a deletion when an older page arrives after it', async () => {
  const { device, peer, conversationId } = await createDeviceWithPeer(server);
  device.goOffline();
  const message = await peer.sendMessage(conversationId);
  const page = device.network.holdResponses(/afterRevision/);
  device.network.setOnline(true);
  await page.waitForResponse();
  const { message: tombstone } = await peer.changeMessage(message, { type: 'message.delete' });
  await device.waitForMessage(message.id);
  device.network.holdResponses(/afterRevision/);

  page.releaseResponses();
  await device.waitUntilOnline();

  expect(device.listCachedMessages()).toEqual([tombstone]);
});

describe('when the sync epoch changes', () => {
  function setEarlierEpoch(device: TestDevice) {
    device.goOffline();
    device.platform.sqlite.queryRows(
      `UPDATE key_values SET json = '"earlier"' WHERE key = 'syncEpoch'`,
    );
  }

  async function createOutdatedCache() {
    const { device, peer, conversationId } = await createDeviceWithPeer(server);
    const message = await device.sendMessage({ conversationId, body: 'Before the backup' });
    setEarlierEpoch(device);
    return { device, peer, conversationId, message };
  }

  it('drops the messages that the server has lost, and keeps the outbox', async () => {
    const { device, conversationId, message } = await createOutdatedCache();
    await server.queryRows('DELETE FROM messages WHERE id = $1', [message.id]);
    await server.queryRows('UPDATE conversations SET revision = 0 WHERE id = $1', [conversationId]);
    await device.session.messages.sendMessage({ conversationId, body: 'Queued' });

    await device.goOnline();

    await expect
      .poll(() => device.listCachedMessages())
      .toMatchObject([{ body: 'Queued', sequence: 1 }]);
  });

  it('keeps the read sequence of a conversation that has not changed', async () => {
    const { device, peer, conversationId } = await createDeviceWithPeer(server);
    const { sequence } = await device.sendMessage({ conversationId, body: 'Read' });
    await peer.executeCommand({ type: 'conversation.read', conversationId, sequence });
    const peerDevice = await createTestDevice(server, peer.email);
    setEarlierEpoch(peerDevice);

    await peerDevice.goOnline();

    expect(await peerDevice.session.conversations.listSummaries()).toMatchObject([
      { unreadCount: 0, lastMessage: { body: 'Read' } },
    ]);
  });

  it('reloads the history although a catch-up from the old cursor is in flight', async () => {
    const { device, peer, conversationId, message } = await createOutdatedCache();
    const missedMessage = await peer.sendMessage(conversationId);
    const snapshot = device.network.holdResponses(/\/v1\/conversations\/syncs$/);
    const page = device.network.holdResponses(/afterRevision/);
    device.network.setOnline(true);
    await snapshot.waitForResponse();
    const liveMessage = await peer.sendMessage(conversationId);
    await page.waitForResponse();

    snapshot.releaseResponses();
    await waitUntil(() => device.listCachedMessages().length === 0);
    page.releaseResponses();
    await device.waitUntilOnline();

    expect(device.listCachedMessages()).toEqual([message, missedMessage, liveMessage]);
  });
});
