import { MAX_BACKOFF_DELAY_MS } from '@all-one/common';
import { ApiError, MINUTE_MS } from '@all-one/protocol';
import { locateOnDevice } from '@all-one/test-support/locate-content';
import { createDeviceWithPeer } from '@all-one/test-support/test-device';
import { pickImage } from '@all-one/test-support/test-images';
import { startTestServer } from '@all-one/test-support/test-server';
import { waitUntil } from '@all-one/test-support/wait-until';
import { afterAll, expect, it, onTestFinished, vi } from 'vitest';
import { RESPONSE_TIMEOUT_MS } from '../transport/socket-channel';

const server = await startTestServer();
afterAll(() => server.stop());

it.each(['message.send', 'ack'])(
  'stores a message once when its %s frame is lost',
  async (type) => {
    const { device, peer, conversationId } = await createDeviceWithPeer(server);
    const frameLoss = device.network.dropNextFrame(type);
    const id = await device.session.messages.sendMessage({ conversationId, body: 'Hello' });
    await frameLoss;

    device.clock.advanceTime(RESPONSE_TIMEOUT_MS);
    device.clock.advanceTime(MAX_BACKOFF_DELAY_MS);
    await device.waitForEmptyOutbox();

    expect(await peer.listMessages(conversationId)).toMatchObject([{ id }]);
  },
);

it('shows why a message is refused, and sends the next one', async () => {
  const { device, conversationId } = await createDeviceWithPeer(server);
  const timeline = await device.openTimeline(conversationId);
  device.goOffline();
  await device.session.messages.sendMessage({ conversationId, body: 'First' });
  await device.session.messages.sendMessage({
    conversationId,
    body: 'Second',
    image: await pickImage(device, Buffer.from('Not an image')),
  });
  await device.session.messages.sendMessage({ conversationId, body: 'Third' });

  await device.goOnline();

  await expect
    .poll(() => timeline.getState().messages)
    .toMatchObject([
      { body: 'First', status: 'sent' },
      { body: 'Third', status: 'sent' },
      { body: 'Second', status: 'failed', failureCode: 'invalid_image' },
    ]);
});

it('waits for a rate limit to pass instead of failing', async () => {
  const { device, peer, conversationId } = await createDeviceWithPeer(server);
  const consumeLimit = vi
    .spyOn(server.context.rateLimiter, 'consumeLimit')
    .mockRejectedValue(new ApiError('rate_limited', 'Refused by the test', MINUTE_MS));
  onTestFinished(() => consumeLimit.mockRestore());
  await device.session.messages.sendMessage({ conversationId, body: 'Hello' });
  await waitUntil(() => device.clock.hasTimer(MINUTE_MS));

  consumeLimit.mockRestore();
  device.clock.advanceTime(MINUTE_MS);

  await expect.poll(() => peer.listMessages(conversationId)).toMatchObject([{ body: 'Hello' }]);
});

it('uploads an image again if the server has removed the unused upload', async () => {
  const { device, peer, conversationId } = await createDeviceWithPeer(server);
  const frameLoss = device.network.dropNextFrame('message.send');
  const id = await device.session.messages.sendMessage({
    conversationId,
    image: await pickImage(device),
  });
  await frameLoss;
  await server.queryRows('DELETE FROM attachments WHERE owner_id = $1', [device.userId]);

  await device.restart();

  const { attachment } = await device.waitForMessage(id);
  expect(await peer.sendRequest('GET', `/v1/attachments/${attachment.id}`)).toMatchObject({
    status: 200,
  });
});

it('undoes and reports a queued forward whose source is deleted', async () => {
  const { device, peer, conversationId } = await createDeviceWithPeer(server);
  const source = await peer.sendMessage(conversationId, { body: 'Regretted' });
  await device.waitForMessage(source.id);
  const timeline = await device.openTimeline(conversationId);
  const refusal = new Promise((resolve) => device.session.events.on('commandRefused', resolve));
  device.goOffline();
  await device.session.messages.forwardMessage(timeline.getState().messages[0], conversationId);
  await peer.changeMessage(source, { type: 'message.delete' });

  await device.goOnline();

  expect(await refusal).toEqual({ code: 'message_deleted' });
  expect(await locateOnDevice(device, ['Regretted'])).toEqual([]);
});
