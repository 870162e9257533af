import { DAY_MS } from '@all-one/protocol';
import { createDevicePair, createDeviceWithPeer } from '@all-one/test-support/test-device';
import { startTestServer } from '@all-one/test-support/test-server';
import { afterAll, expect, it } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

it('sends a message that was queued before a restart', async () => {
  const { sender, recipient, conversationId } = await createDevicePair(server);
  const timeline = await recipient.openTimeline(conversationId);
  sender.goOffline();
  await sender.session.messages.sendMessage({ conversationId, body: 'Queued' });

  await sender.restart();
  await sender.goOnline();

  await expect.poll(() => timeline.getState().messages).toMatchObject([{ body: 'Queued' }]);
});

it('fails a message that stays unsent for 24 hours', async () => {
  const { sender, conversationId } = await createDevicePair(server);
  const timeline = await sender.openTimeline(conversationId);
  sender.goOffline();
  await sender.session.messages.sendMessage({ conversationId, body: 'Queued' });
  await expect.poll(() => timeline.getState().messages).toMatchObject([{ status: 'sending' }]);

  sender.clock.advanceTime(DAY_MS);

  await expect
    .poll(() => timeline.getState().messages)
    .toMatchObject([{ status: 'failed', failureCode: 'send_timeout' }]);
});

it('sends a message that has been queued for just under 24 hours', async () => {
  const { device, peer, conversationId } = await createDeviceWithPeer(server);
  device.goOffline();
  await device.session.messages.sendMessage({ conversationId, body: 'Queued' });
  device.clock.advanceTime(DAY_MS - 1);
  await device.restart();

  await device.goOnline();

  await expect.poll(() => peer.listMessages(conversationId)).toMatchObject([{ body: 'Queued' }]);
});

it('sends a deletion that has been queued for 24 hours', async () => {
  const { device, peer, conversationId } = await createDeviceWithPeer(server);
  const message = await device.sendMessage({ conversationId, body: 'Regretted' });
  device.goOffline();
  await device.session.messages.deleteMessage(message);
  device.clock.advanceTime(DAY_MS);
  await device.restart();

  await device.goOnline();

  await expect.poll(() => peer.listMessages(conversationId)).toMatchObject([{ body: null }]);
});

it('sends a failed message when the user retries it', async () => {
  const { sender, recipient, conversationId } = await createDevicePair(server);
  const timeline = await sender.openTimeline(conversationId);
  sender.goOffline();
  const id = await sender.session.messages.sendMessage({ conversationId, body: 'Queued' });
  await expect.poll(() => timeline.getState().messages).toMatchObject([{ status: 'sending' }]);
  sender.clock.advanceTime(DAY_MS);
  await expect.poll(() => timeline.getState().messages).toMatchObject([{ status: 'failed' }]);
  await sender.goOnline();

  await sender.session.messages.retryMessage({ id, conversationId });

  expect(await recipient.waitForMessage(id)).toMatchObject({ body: 'Queued' });
});

it('sends queued messages in order', async () => {
  const { sender, recipient, conversationId } = await createDevicePair(server);
  sender.goOffline();
  await sender.session.messages.sendMessage({ conversationId, body: 'First' });
  await sender.session.messages.sendMessage({ conversationId, body: 'Second' });
  await sender.session.messages.sendMessage({ conversationId, body: 'Third' });

  await sender.goOnline();

  await expect
    .poll(() => recipient.listCachedMessages().map(({ body }) => body))
    .toEqual(['First', 'Second', 'Third']);
});

it('never sends a message that was cancelled offline', async () => {
  const { device, peer, conversationId } = await createDeviceWithPeer(server);
  device.goOffline();
  const id = await device.session.messages.sendMessage({ conversationId, body: 'Regretted' });

  await device.session.messages.deleteMessage({ id, conversationId });
  await device.restart();
  await device.goOnline();
  await device.waitForEmptyOutbox();

  expect(await peer.listMessages(conversationId)).toEqual([]);
});

it('deletes a cancelled message that reached the server without an acknowledgement', async () => {
  const { device, peer, conversationId } = await createDeviceWithPeer(server);
  const frameLoss = device.network.dropNextFrame('ack');
  const id = await device.session.messages.sendMessage({ conversationId, body: 'Regretted' });
  await frameLoss;
  device.goOffline();

  await device.session.messages.deleteMessage({ id, conversationId });
  await device.goOnline();
  await device.waitForEmptyOutbox();

  expect(await peer.listMessages(conversationId)).toMatchObject([{ id, body: null }]);
});
