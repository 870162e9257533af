import { createPushToTalkPair } from '@all-one/test-support/push-to-talk-device';
import { startTestServer } from '@all-one/test-support/test-server';
import { afterAll, expect, it, onTestFinished } from 'vitest';

// No media server runs.
const server = await startTestServer();
afterAll(() => server.stop());

it('sends a local recording when there is no media server', async () => {
  const { speaker, listener, conversationId } = await createPushToTalkPair(server);
  await speaker.startTransmission(conversationId, 300);

  speaker.advanceTime(2000);
  await speaker.releaseButton();

  expect(await listener.waitForVoiceMessage()).toMatchObject({
    ttlSeconds: 300,
    attachment: { durationMs: 2000 },
  });
});

it('sends a local recording as a reply', async () => {
  const { speaker, listener, conversationId } = await createPushToTalkPair(server);
  const question = await listener.sendMessage({ conversationId, body: 'Where are you?' });
  await speaker.startTransmission(conversationId, null, question.id);

  speaker.advanceTime(1000);
  await speaker.releaseButton();

  expect(await listener.waitForVoiceMessage()).toMatchObject({ replyToId: question.id });
});

it('sends an offline hold after a restart and a reconnect', async () => {
  const { speaker, listener, conversationId } = await createPushToTalkPair(server);
  speaker.goOffline();
  const { outcome } = await speaker.startTransmission(conversationId);
  speaker.advanceTime(1000);
  await speaker.releaseButton();
  await outcome;

  await speaker.restart();
  await speaker.goOnline();

  expect(await listener.waitForVoiceMessage()).toMatchObject({ attachment: { durationMs: 1000 } });
  await expect.poll(() => speaker.platform.files.listFileNames('uploads')).toEqual([]);
});

it('cuts a local recording off at 60 s', async () => {
  const { speaker, listener, conversationId } = await createPushToTalkPair(server);
  await speaker.startTransmission(conversationId);

  speaker.advanceTime(65_000);

  expect(await listener.waitForVoiceMessage()).toMatchObject({
    attachment: { durationMs: 60_000 },
  });
});

it.each([
  [59_999, true],
  [60_000, false],
])('after %i ms, has an active hold: %s', async (durationMs, expected) => {
  const { speaker, conversationId } = await createPushToTalkPair(server);
  speaker.goOffline();
  const { outcome } = await speaker.startTransmission(conversationId);
  onTestFinished(() => {
    speaker.pushToTalk.endHold('discarded');
    return outcome;
  });

  speaker.advanceTime(durationMs);

  expect(speaker.pushToTalk.getHoldState() !== null).toBe(expected);
});

it('closes the microphone and stores nothing when discarded', async () => {
  const { speaker, conversationId } = await createPushToTalkPair(server);
  speaker.goOffline();
  const { outcome } = await speaker.startTransmission(conversationId);
  speaker.advanceTime(1000);

  speaker.pushToTalk.endHold('discarded');
  await outcome;

  expect(speaker.platform.audioRecorder.isRecording).toBe(false);
  expect(await speaker.platform.files.listFileNames('uploads')).toEqual([]);
});

it('is refused without the microphone permission', async () => {
  const { speaker, conversationId } = await createPushToTalkPair(server);
  speaker.platform.audioRecorder.isAllowed = false;

  expect(await speaker.pressButton(conversationId)).toBe('microphone_denied');
});
