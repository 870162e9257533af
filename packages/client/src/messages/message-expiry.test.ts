import { HOUR_MS, SECOND_MS } from '@all-one/protocol';
import { createDeviceWithPeer } from '@all-one/test-support/test-device';
import { startTestServer } from '@all-one/test-support/test-server';
import { waitUntil } from '@all-one/test-support/wait-until';
import { afterAll, describe, expect, it, vi } from 'vitest';

const TTL_MS = 30 * SECOND_MS;

const server = await startTestServer();
afterAll(() => server.stop());

async function receiveExpiringMessage(clockErrorMs = 0) {
  const { device, peer, conversationId } = await createDeviceWithPeer(server);
  const message = await peer.sendMessage(conversationId, {
    body: 'Ephemeral',
    ttlSeconds: TTL_MS / SECOND_MS,
  });
  await device.session.close();
  device.clock.shiftWallTime(clockErrorMs);
  await device.restart();
  await device.waitUntilOnline();
  return {
    device,
    peer,
    conversationId,
    message,
    timeline: await device.openTimeline(conversationId),
  };
}

it.each([
  [TTL_MS - 1, 1],
  [TTL_MS, 0],
])('after %i ms offline, shows %i messages', async (ageMs, messageCount) => {
  const { device, timeline } = await receiveExpiringMessage();
  device.goOffline();

  device.clock.advanceTime(ageMs);

  expect(timeline.getState().messages).toHaveLength(messageCount);
});

it('hides a message synchronously when the app resumes offline after its expiry', async () => {
  const { device, timeline } = await receiveExpiringMessage();
  device.session.setForeground(false);
  device.goOffline();
  device.clock.shiftWallTime(HOUR_MS);

  device.session.setForeground(true);

  expect(timeline.getState().messages).toEqual([]);
});

it('truncates the write-ahead log after a purge', async () => {
  const { device } = await receiveExpiringMessage();
  device.goOffline();
  const queryRows = vi.spyOn(device.platform.sqlite, 'queryRows');

  device.clock.advanceTime(TTL_MS);

  await expect.poll(() => queryRows).toHaveBeenCalledWith('PRAGMA wal_checkpoint(TRUNCATE)', []);
});

describe('between the expiry and the purge', () => {
  async function expireWithoutPurge() {
    const { device, timeline } = await receiveExpiringMessage();
    device.goOffline();
    device.session.expiry.stop();
    device.clock.advanceTime(TTL_MS);
    return { session: device.session, timeline };
  }

  it('omits the message from a timeline that reads its window again', async () => {
    const { timeline } = await expireWithoutPurge();

    await timeline.loadNewest();

    expect(timeline.getState().messages).toEqual([]);
  });

  it('omits the message from a search', async () => {
    const { session } = await expireWithoutPurge();

    expect(await session.messages.searchMessages('Ephemeral')).toEqual([]);
  });

  it('omits the message from the notifications', async () => {
    const { session } = await expireWithoutPurge();

    expect(await session.push.listUnreadConversations()).toEqual([]);
  });
});

describe('after a restart past the expiry', () => {
  async function restartAfterExpiry() {
    const { device } = await receiveExpiringMessage();
    device.goOffline();
    device.clock.shiftWallTime(TTL_MS + 10 * SECOND_MS);
    await device.restart();
    return device.session;
  }

  it('lists the conversation without a preview or an unread message', async () => {
    const session = await restartAfterExpiry();

    expect(await session.conversations.listSummaries()).toMatchObject([
      { lastMessage: null, unreadCount: 0 },
    ]);
  });

  it('finds nothing in a search', async () => {
    const session = await restartAfterExpiry();

    expect(await session.messages.searchMessages('Ephemeral')).toEqual([]);
  });
});

describe.each([2 * HOUR_MS, -2 * HOUR_MS])(
  'when a clock error of %i ms is corrected',
  (clockErrorMs) => {
    it.each([
      [TTL_MS - 1, 1],
      [TTL_MS, 0],
    ])('after %i ms, shows %i messages', async (ageMs, messageCount) => {
      const { device, timeline } = await receiveExpiringMessage(clockErrorMs);

      device.clock.shiftWallTime(-clockErrorMs);
      device.clock.advanceTime(ageMs);

      expect(timeline.getState().messages).toHaveLength(messageCount);
    });

    it.each([
      [TTL_MS - 1, 1],
      [TTL_MS, 0],
    ])('after an offline restart %i ms later, shows %i messages', async (ageMs, messageCount) => {
      const { device, conversationId } = await receiveExpiringMessage(clockErrorMs);
      device.clock.shiftWallTime(-clockErrorMs);
      device.goOffline();

      device.session.setForeground(false);
      device.clock.shiftWallTime(ageMs);
      await device.restart();

      const timeline = await device.openTimeline(conversationId);
      expect(timeline.getState().messages).toHaveLength(messageCount);
    });

    it("shows messages in the server's order", async () => {
      const { device, peer, conversationId, timeline } = await receiveExpiringMessage(clockErrorMs);
      await device.sendMessage({ conversationId, body: 'Before' });

      device.clock.shiftWallTime(-clockErrorMs);
      await peer.sendMessage(conversationId, { body: 'Reply' });
      await device.sendMessage({ conversationId, body: 'After' });

      await expect
        .poll(() => timeline.getState().messages.map(({ body }) => body))
        .toEqual(['Ephemeral', 'Before', 'Reply', 'After']);
    });
  },
);

it('fetches a message again that a clock set forward has purged early', async () => {
  const { device, message } = await receiveExpiringMessage();
  device.goOffline();
  device.clock.shiftWallTime(HOUR_MS);
  await device.restart();
  await waitUntil(() => device.listCachedMessages().length === 0);

  await device.goOnline();

  expect(device.listCachedMessages()).toEqual([message]);
});
