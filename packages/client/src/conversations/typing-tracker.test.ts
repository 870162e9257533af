import { TYPING_INTERVAL_MS, TYPING_TIMEOUT_MS } from '@all-one/protocol';
import { createDevicePair } from '@all-one/test-support/test-device';
import { startTestServer } from '@all-one/test-support/test-server';
import { afterAll, expect, it, vi } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

async function startTyping() {
  const { sender, recipient, conversationId } = await createDevicePair(server);
  sender.session.typing.reportTyping(conversationId);
  await expect
    .poll(() => recipient.session.typing.getTypists())
    .toEqual([{ conversationId, userId: sender.userId }]);
  return { sender, recipient, conversationId };
}

it('removes a typist after the timeout', async () => {
  const { recipient } = await startTyping();

  recipient.clock.advanceTime(TYPING_TIMEOUT_MS);

  expect(recipient.session.typing.getTypists()).toEqual([]);
});

it('removes a typist whose message arrives', async () => {
  const { sender, recipient, conversationId } = await startTyping();

  await recipient.waitForMessage(
    await sender.session.messages.sendMessage({ conversationId, body: 'Hello' }),
  );

  expect(recipient.session.typing.getTypists()).toEqual([]);
});

it.each([
  [TYPING_INTERVAL_MS - 1, 0],
  [TYPING_INTERVAL_MS, 1],
])('for a keystroke %i ms after the last frame, sends %i frames', async (delayMs, frameCount) => {
  const { sender, conversationId } = await startTyping();
  const sendCommand = vi.spyOn(sender.session.connection, 'sendCommand');
  sender.clock.advanceTime(delayMs);

  sender.session.typing.reportTyping(conversationId);

  expect(sendCommand).toHaveBeenCalledTimes(frameCount);
});
