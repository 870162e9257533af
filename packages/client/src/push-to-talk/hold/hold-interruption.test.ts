import { createTransmittingPair } from '@all-one/test-support/push-to-talk-device';
import { startTestMediaServer } from '@all-one/test-support/test-media-server';
import { startTestServer } from '@all-one/test-support/test-server';
import { waitUntil } from '@all-one/test-support/wait-until';
import { afterAll, expect, it } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());
const mediaServer = await startTestMediaServer(server);
afterAll(() => mediaServer.stop());

it.each([
  ['the touch is cancelled', (session) => session.pushToTalk.endHold('interrupted')],
  ['the app leaves the foreground', (session) => session.setForeground(false)],
])('closes the microphone and keeps the clip when %s', async (_title, interruptHold) => {
  const { speaker, outcome } = await createTransmittingPair(server);

  interruptHold(speaker.session);

  expect(await outcome).toBe('sent');
  expect(speaker.webRtc.openMicrophones.size).toBe(0);
});

it('saves one clip, releases the lock and becomes idle at 60 s', async () => {
  const { speaker, listener, outcome } = await createTransmittingPair(server);

  speaker.advanceTime(64_000);

  expect(await outcome).toBe('time_limit');
  expect(speaker.pushToTalk.getHoldState()).toBeNull();
  await listener.waitForVoiceMessage();
  expect(listener.listVoiceMessages()).toHaveLength(1);
  expect(listener.pushToTalk.speakers.getSpeakers()).toEqual([]);
});

it('saves the clip and releases the lock when a call arrives', async () => {
  const { speaker, listener, conversationId, outcome } = await createTransmittingPair(server);

  await listener.calls.startCall(conversationId);

  expect(await outcome).toBe('sent');
  expect(await listener.waitForVoiceMessage()).toMatchObject({ senderId: speaker.userId });
  await expect.poll(() => listener.pushToTalk.speakers.getSpeakers()).toEqual([]);
});

it('gives a call that interrupted a hold audio both ways', async () => {
  const { speaker, listener, conversationId } = await createTransmittingPair(server);
  await listener.calls.startCall(conversationId);

  await speaker.calls.joinCall(await speaker.waitForIncomingCall());

  expect(await speaker.audio.listUserIdsHeardWith(listener.userId)).toEqual([listener.userId]);
  expect(await listener.audio.listUserIdsHeardWith(speaker.userId)).toEqual([speaker.userId]);
});

it("lets another member talk after the speaker's app has stopped responding", async () => {
  const { speaker, listener, conversationId } = await createTransmittingPair(server);
  const { peer } = speaker.pushToTalk.liveAudio.rooms
    .findRoom(conversationId)
    .link.findOpenConnection();

  speaker.network.routeFrame = () => undefined;
  await peer.setMicrophone(null);
  await waitUntil(() => listener.pushToTalk.speakers.getSpeakers().length === 0);
  await listener.startTransmission(conversationId);

  expect(listener.pushToTalk.getHoldState().phase).toBe('live');
});

it("creates one message with the TTL when the speaker's connection is lost", async () => {
  const { speaker, listener, conversationId, outcome } = await createTransmittingPair(server, 300);

  speaker.goOffline();
  await listener.waitForVoiceMessage();
  await speaker.goOnline();

  const { messages } = (await speaker.openTimeline(conversationId)).getState();
  expect(await outcome).toBe('connection_lost');
  expect(messages).toMatchObject([{ kind: 'voice', status: 'sent', ttlSeconds: 300 }]);
});

it('creates one message with the TTL when the server restarts', async () => {
  const { speaker, listener } = await createTransmittingPair(server, 300);

  await server.restart(async () => {
    await speaker.releaseButton();
    await waitUntil(() => listener.pushToTalk.speakers.getSpeakers().length === 0);
  });
  await listener.goOnline();

  await listener.waitForVoiceMessage();
  expect(listener.listVoiceMessages()).toMatchObject([{ ttlSeconds: 300 }]);
});
