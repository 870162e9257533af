import { createDevicePair } from '@all-one/test-support/test-device';
import { startTestServer } from '@all-one/test-support/test-server';
import { afterAll, expect, it } from 'vitest';
import { SEND_TIMEOUT_MS } from './outbox';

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

  sender.clock.advanceTime(SEND_TIMEOUT_MS);

  await expect
    .poll(() => timeline.getState().messages)
    .toMatchObject([{ status: 'failed', failureCode: 'send_timeout' }]);
});
