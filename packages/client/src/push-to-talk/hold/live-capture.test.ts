import {
  createPushToTalkPair,
  createTransmittingPair,
} from '@all-one/test-support/push-to-talk-device';
import { startTestMediaServer } from '@all-one/test-support/test-media-server';
import { startTestServer } from '@all-one/test-support/test-server';
import { afterAll, describe, expect, it } from 'vitest';
import { LIVE_START_TIMEOUT_MS } from './start-capture';

const server = await startTestServer();
afterAll(() => server.stop());
const mediaServer = await startTestMediaServer(server);
afterAll(() => mediaServer.stop());

describe('a press', () => {
  it('goes live once a room that is still connecting is joined', async () => {
    const { speaker, conversationId } = await createPushToTalkPair(server);

    await speaker.startTransmission(conversationId);

    expect(speaker.pushToTalk.getHoldState().phase).toBe('live');
  });

  it('records locally if joining the room times out', async () => {
    const { speaker, conversationId } = await createPushToTalkPair(server);
    const responses = speaker.network.holdResponses(/room$/);
    const start = speaker.startTransmission(conversationId);
    await responses.waitForResponse();

    speaker.clock.advanceTime(LIVE_START_TIMEOUT_MS);
    await start;

    expect(speaker.pushToTalk.getHoldState().phase).toBe('local');
  });

  it('is refused without the microphone permission', async () => {
    const { speaker, conversationId } = await createPushToTalkPair(server);
    speaker.webRtc.isMicrophoneAllowed = false;

    expect(await speaker.pressButton(conversationId)).toBe('microphone_denied');
  });

  it('is refused while another member talks', async () => {
    const { listener, conversationId } = await createTransmittingPair(server);

    expect(await listener.pressButton(conversationId)).toBe('speaker_busy');
  });

  it('leaves one microphone open when two members press at once', async () => {
    const { speaker, listener, conversationId } = await createPushToTalkPair(server);
    await Promise.all([speaker, listener].map((device) => device.openConversation(conversationId)));

    const outcome = await Promise.race(
      [speaker, listener].map((device) => device.pressButton(conversationId)),
    );

    expect(outcome).toBe('speaker_busy');
    expect(speaker.webRtc.openMicrophones.size + listener.webRtc.openMicrophones.size).toBe(1);
  });
});

describe('a live hold', () => {
  it('reports its duration and listeners', async () => {
    const { speaker } = await createTransmittingPair(server);

    expect(speaker.pushToTalk.getHoldState()).toMatchObject({ durationMs: 1000, listenerCount: 1 });
  });

  it('becomes a voice message with the TTL of its conversation', async () => {
    const { speaker, listener } = await createTransmittingPair(server, 300);

    await speaker.releaseButton();

    expect(await listener.waitForVoiceMessage()).toMatchObject({
      senderId: speaker.userId,
      ttlSeconds: 300,
    });
  });

  it('becomes a reply to the message that was chosen at the press', async () => {
    const { speaker, listener, conversationId } = await createPushToTalkPair(server);
    const question = await listener.sendMessage({ conversationId, body: 'Where are you?' });
    await speaker.startTransmission(conversationId, null, question.id);
    await listener.audio.waitForAudioFrom(speaker.userId);
    speaker.advanceTime(1000);

    await speaker.releaseButton();

    expect(await listener.waitForVoiceMessage()).toMatchObject({ replyToId: question.id });
  });

  it('is shown as sending from the release until its message arrives', async () => {
    const { speaker, conversationId } = await createTransmittingPair(server);
    const timeline = await speaker.openTimeline(conversationId);
    const statuses = new Set();
    timeline.subscribe(() =>
      statuses.add(
        timeline
          .getState()
          .messages.map(({ status }) => status)
          .join(),
      ),
    );

    await speaker.releaseButton();

    await expect.poll(() => [...statuses].filter(Boolean)).toEqual(['sending', 'sent']);
  });

  it.each([
    ['discarded', 1000, 'discarded'],
    ['released', 100, 'too_short'],
  ] as const)(
    'leaves no message when %s after %i ms',
    async (reason, durationMs, expectedOutcome) => {
      const { speaker, listener, conversationId } = await createPushToTalkPair(server);
      await speaker.openConversation(conversationId);
      const { outcome } = await speaker.startTransmission(conversationId);
      await listener.audio.waitForAudioFrom(speaker.userId);
      speaker.advanceTime(durationMs);

      speaker.pushToTalk.endHold(reason);

      // Recordings are uploaded in order, so a later one arrives after any from the first hold.
      await speaker.startTransmission(conversationId, 300);
      await listener.audio.listUserIdsHeardWith(speaker.userId);
      speaker.advanceTime(1000);
      await speaker.releaseButton();
      await listener.waitForVoiceMessage();
      expect(await outcome).toBe(expectedOutcome);
      expect(listener.listVoiceMessages()).toMatchObject([{ ttlSeconds: 300 }]);
    },
  );
});
