import { MAX_IMAGE_BYTES, MAX_MESSAGE_LENGTH, MINUTE_MS, SECOND_MS } from '@all-one/protocol';
import { createDeviceWithPeer } from '@all-one/test-support/test-device';
import { startTestServer } from '@all-one/test-support/test-server';
import { afterAll, describe, expect, it } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

it.each([
  ['a blank body', { body: ' \n' }, 'invalid_request'],
  ['a body past the limit', { body: 'a'.repeat(MAX_MESSAGE_LENGTH + 1) }, 'invalid_request'],
  [
    'an image past the limit',
    { image: { uri: 'file:///large.jpg', width: 1, height: 1, sizeBytes: MAX_IMAGE_BYTES + 1 } },
    'image_too_large',
  ],
])('refuses %s without queueing it', async (_name, fields, code) => {
  const { device, conversationId } = await createDeviceWithPeer(server);

  await expect(
    device.session.messages.sendMessage({ conversationId, ...fields }),
  ).rejects.toMatchObject({ code });

  expect(await device.session.conversations.listSummaries()).toEqual([]);
});

it('fixes the TTL when composing, and counts it from acceptance', async () => {
  const { device, peer, conversationId } = await createDeviceWithPeer(server);
  await device.session.conversations.setDefaultTtl(conversationId, 30);
  device.goOffline();
  const id = await device.session.messages.sendMessage({ conversationId, body: 'Hello' });
  await peer.callApi('PATCH', `/v1/conversations/${conversationId}`, { defaultTtlSeconds: null });
  server.advanceTime(MINUTE_MS);

  await device.goOnline();

  const { expiresAt } = await device.waitForMessage(id);
  expect(Date.parse(expiresAt) - server.getTime().getTime()).toBe(30 * SECOND_MS);
});

describe.each([
  {
    name: 'an edit',
    changeMessage: (messages, message) => messages.editMessage(message, 'Edited'),
    expected: { body: 'Edited' },
  },
  {
    name: 'a reaction',
    changeMessage: (messages, message) => messages.setReaction(message, '👍'),
    expected: { reactions: [{ emoji: '👍' }] },
  },
  {
    name: 'a deletion',
    changeMessage: (messages, message) => messages.deleteMessage(message),
    expected: { body: null, deletedAt: expect.any(String) },
  },
])('$name made offline', ({ changeMessage, expected }) => {
  async function changeMessageOffline() {
    const { device, peer, conversationId } = await createDeviceWithPeer(server);
    const message = await device.sendMessage({ conversationId, body: 'Hello' });
    device.goOffline();
    await changeMessage(device.session.messages, message);
    return { device, peer, conversationId };
  }

  it('shows at once', async () => {
    const { device, conversationId } = await changeMessageOffline();

    const timeline = await device.openTimeline(conversationId);

    expect(timeline.getState().messages).toMatchObject([expected]);
  });

  it('reaches the server on reconnecting', async () => {
    const { device, peer, conversationId } = await changeMessageOffline();

    await device.goOnline();

    await expect.poll(() => peer.listMessages(conversationId)).toMatchObject([expected]);
  });
});
