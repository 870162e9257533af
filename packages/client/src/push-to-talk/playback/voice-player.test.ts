import { sendVoice } from '@all-one/test-support/test-audio';
import { createDeviceWithPeer } from '@all-one/test-support/test-device';
import { startTestServer } from '@all-one/test-support/test-server';
import { afterAll, expect, it } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

async function receiveTwoVoiceMessages(fields = {}) {
  const { device, peer, conversationId } = await createDeviceWithPeer(server);
  const sentMessages = await Promise.all(
    [fields, fields].map((item) => sendVoice(peer, conversationId, item)),
  );
  await Promise.all(sentMessages.map(({ id }) => device.waitForMessage(id)));
  const timeline = await device.openTimeline(conversationId);
  const [first, second] = timeline.getState().messages;
  const { audioPlayer, audioSession } = device.platform;
  return {
    device,
    peer,
    timeline,
    first,
    second,
    audioPlayer,
    audioSession,
    player: device.session.voicePlayer,
  };
}

function matchPlayback({ voice }) {
  return { uri: `file:///downloads/${voice.attachmentId}.m4a` };
}

it('clears the unplayed mark of the message that it plays', async () => {
  const { player, first, timeline } = await receiveTwoVoiceMessages();

  await player.toggleMessage(first);

  await expect
    .poll(() => timeline.getState().messages.map(({ isUnplayed }) => isUnplayed))
    .toEqual([false, true]);
});

it('plays one message at a time', async () => {
  const { player, first, second, audioPlayer } = await receiveTwoVoiceMessages();

  await Promise.all([player.toggleMessage(first), player.toggleMessage(second)]);

  expect(audioPlayer.playbacks).toMatchObject([matchPlayback(second)]);
});

it('resumes where it was paused', async () => {
  const { player, first, audioPlayer } = await receiveTwoVoiceMessages();
  await player.toggleMessage(first);
  audioPlayer.playbacks[0].onProgress(400);
  await player.toggleMessage(first);

  await player.toggleMessage(first);

  expect(audioPlayer.playbacks).toMatchObject([{ positionMs: 400 }]);
});

it('continues with the next voice message at the selected rate', async () => {
  const { player, first, second, audioPlayer } = await receiveTwoVoiceMessages();
  await player.toggleMessage(first);
  player.cycleRate();

  audioPlayer.playbacks[0].onEnd('finished');

  await expect
    .poll(() => audioPlayer.playbacks)
    .toMatchObject([{ ...matchPlayback(second), rate: 1.5 }]);
});

it('stops when the message is deleted', async () => {
  const { player, first, peer, audioPlayer } = await receiveTwoVoiceMessages();
  await player.toggleMessage(first);

  await peer.changeMessage(first, { type: 'message.delete' });

  await expect.poll(() => audioPlayer.playbacks).toEqual([]);
});

it('stops, and keeps no file, when the message expires offline', async () => {
  const { player, first, device, audioPlayer } = await receiveTwoVoiceMessages({ ttlSeconds: 30 });
  await player.toggleMessage(first);
  device.goOffline();

  device.clock.advanceTime(30_000);

  await expect.poll(() => audioPlayer.playbacks).toEqual([]);
  await expect.poll(() => device.platform.files.listFileNames('downloads')).toEqual([]);
});

it('pauses when live audio starts', async () => {
  const { player, first, audioPlayer, audioSession } = await receiveTwoVoiceMessages();
  await player.toggleMessage(first);

  audioSession.claimAudio('pushToTalk', () => undefined);

  expect(audioPlayer.playbacks).toEqual([]);
  expect(player.getState(first.id).status).toBe('paused');
});
