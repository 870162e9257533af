import {
  createPushToTalkPair,
  createTransmittingPair,
} from '@all-one/test-support/push-to-talk-device';
import { startTestMediaServer } from '@all-one/test-support/test-media-server';
import { startTestServer } from '@all-one/test-support/test-server';
import { afterAll, expect, it, vi } from 'vitest';
import { ROOM_IDLE_TIMEOUT_MS } from './live-audio';

const server = await startTestServer();
afterAll(() => server.stop());
const mediaServer = await startTestMediaServer(server);
afterAll(() => mediaServer.stop());

it('leaves the audio session to other apps in an open, quiet conversation', async () => {
  const { listener, conversationId } = await createPushToTalkPair(server);

  await listener.openConversation(conversationId);

  expect(listener.pushToTalk.liveAudio.rooms.hasAudioSession()).toBe(false);
});

it('plays a speaker on another screen, with the microphone closed', async () => {
  const { speaker, listener } = await createTransmittingPair(server);

  expect(listener.audio.listHeardUserIds()).toEqual([speaker.userId]);
  expect(listener.webRtc.openMicrophones.size).toBe(0);
});

it('plays an open conversation from the first word when the audio session comes late', async () => {
  const { speaker, listener, conversationId } = await createPushToTalkPair(server);
  await listener.openConversation(conversationId);
  const earlierClaim = listener.platform.audioSession.claimAudio('call', () => undefined);
  const getFrameLabel = vi.spyOn(speaker.audio, 'getUserId').mockReturnValueOnce('first');
  await speaker.startTransmission(conversationId);
  await expect.poll(() => getFrameLabel.mock.calls.length).toBeGreaterThan(10);

  earlierClaim.release();
  listener.advanceTime(1000);

  await expect.poll(() => listener.audio.listHeardUserIds()).toContain('first');
});

it('plays a muted conversation while it is open', async () => {
  const { speaker, listener, conversationId } = await createPushToTalkPair(server);
  await listener.session.conversations.updateMembership(conversationId, { isMuted: true });
  await listener.openConversation(conversationId);

  await speaker.startTransmission(conversationId);

  expect(await listener.audio.listUserIdsHeardWith(speaker.userId)).toEqual([speaker.userId]);
});

it('plays a speaker who started while the device was offline', async () => {
  const { speaker, listener, conversationId } = await createPushToTalkPair(server);
  listener.goOffline();
  await speaker.startTransmission(conversationId);

  await listener.goOnline();

  expect(await listener.audio.listUserIdsHeardWith(speaker.userId)).toEqual([speaker.userId]);
});

it('plays in the background when the switch is on', async () => {
  const { speaker, listener, conversationId } = await createPushToTalkPair(server);
  await listener.pushToTalk.autoplay.setBackgroundListening(conversationId, true);
  listener.session.setForeground(false);

  await speaker.startTransmission(conversationId);

  expect(await listener.audio.listUserIdsHeardWith(speaker.userId)).toEqual([speaker.userId]);
});

it.each([
  ['leaves the foreground', (session) => session.setForeground(false)],
  [
    'mutes the conversation',
    (session, id) => session.conversations.updateMembership(id, { isMuted: true }),
  ],
  ['silences the speaker', (session) => session.pushToTalk.liveAudio.setSilenced(true)],
])(
  'leaves the room, and still shows the speaker, when the listener %s',
  async (_title, stopListening) => {
    const { speaker, listener, conversationId } = await createTransmittingPair(server);

    await stopListening(listener.session, conversationId);

    await expect.poll(() => listener.isInRoom(conversationId)).toBe(false);
    expect(listener.pushToTalk.speakers.findSpeakerId(conversationId)).toBe(speaker.userId);
  },
);

it('stays in the room after the speaker ends, until the idle timeout', async () => {
  const { speaker, listener, conversationId } = await createTransmittingPair(server);
  await speaker.releaseButton();
  await listener.waitForVoiceMessage();
  const wasInRoom = listener.isInRoom(conversationId);

  listener.advanceTime(ROOM_IDLE_TIMEOUT_MS);

  expect(wasInRoom).toBe(true);
  await expect.poll(() => listener.pushToTalk.liveAudio.rooms.findRoom(conversationId)).toBeNull();
});
