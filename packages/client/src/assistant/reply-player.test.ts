import { createAssistantDevice } from '@all-one/test-support/assistant-device';
import { attachFakeAmazon } from '@all-one/test-support/test-assistant';
import { startCall } from '@all-one/test-support/test-calls';
import { startTestMediaServer } from '@all-one/test-support/test-media-server';
import { startTestServer } from '@all-one/test-support/test-server';
import { createTestUser } from '@all-one/test-support/test-user';
import { waitUntil } from '@all-one/test-support/wait-until';
import { afterAll, expect, it, vi } from 'vitest';
import { MAX_AUTOPLAY_AGE_MS } from './reply-player';

const server = await startTestServer();
const amazon = await attachFakeAmazon(server);
afterAll(() => Promise.all([server.stop(), amazon.stop()]));
const mediaServer = await startTestMediaServer(server);
afterAll(() => mediaServer.stop());

async function openConversation() {
  const { device, thread, conversationId } = await createAssistantDevice(server, amazon);
  const { files, replyPlayer } = device.session;
  // Each playback starts by asking for its file.
  const getVoiceUri = vi.spyOn(files, 'getVoiceUri');

  /** Resolves once the player has seen the message: the cache runs its reads in order. */
  async function receiveMessage(message) {
    await device.waitForMessage(message.id);
    await device.openTimeline(conversationId);
    return message;
  }

  const waitForPlayback = () => waitUntil(() => device.platform.audioPlayer.playbacks[0]);
  return {
    device,
    thread,
    listStartedIds: () => getVoiceUri.mock.calls.map(([message]) => message.id),
    receiveMessage,
    waitForPlayback,
    receiveReply: async (question?: string) => receiveMessage(await thread.askQuestion(question)),
    finishPlayback: async () => (await waitForPlayback()).onEnd('finished'),
    closeConversation: replyPlayer.watchConversation(conversationId),
  };
}

it('plays a reply as it arrives, from a file whose extension names its format', async () => {
  const { receiveReply, waitForPlayback } = await openConversation();

  const { attachment } = await receiveReply();

  expect((await waitForPlayback()).uri).toBe(`file:///downloads/${attachment.id}.mp3`);
});

it('plays each reply of one answer once, in order', async () => {
  const { device, thread, listStartedIds, receiveReply, receiveMessage, finishPlayback } =
    await openConversation();
  await receiveReply('tell me a joke');
  const [first, second] = await thread.waitForResponses(2);
  await receiveMessage(second);

  await finishPlayback();
  await finishPlayback();

  await waitUntil(() => device.session.voicePlayer.getCurrentState() === null);
  expect(listStartedIds()).toEqual([first.id, second.id]);
});

it('lets a reply finish before the answer to the next request', async () => {
  const { listStartedIds, receiveReply, finishPlayback } = await openConversation();
  const first = await receiveReply();
  const second = await receiveReply();
  expect(listStartedIds()).toEqual([first.id]);

  await finishPlayback();

  await expect.poll(listStartedIds).toEqual([first.id, second.id]);
});

it('plays a new reply after the user has paused an earlier one', async () => {
  const { device, listStartedIds, receiveReply } = await openConversation();
  const { voicePlayer } = device.session;
  const first = await receiveReply();
  await voicePlayer.toggleMessage(voicePlayer.getCurrentState().message);

  const second = await receiveReply();

  expect(listStartedIds()).toEqual([first.id, second.id]);
});

it('does not play a reply that arrived while the conversation was closed', async () => {
  const { device, thread, listStartedIds, receiveReply, closeConversation } =
    await openConversation();
  closeConversation();
  await receiveReply();

  device.session.replyPlayer.watchConversation(thread.conversationId);
  const laterReply = await receiveReply();

  expect(listStartedIds()).toEqual([laterReply.id]);
});

it('does not play an old reply that a reconnect delivers', async () => {
  const { device, thread, listStartedIds, receiveMessage } = await openConversation();
  device.goOffline();
  const reply = await thread.askQuestion();
  server.advanceTime(MAX_AUTOPLAY_AGE_MS);

  await device.goOnline();
  await receiveMessage(reply);

  expect(listStartedIds()).toEqual([]);
});

it('does not play during a call', async () => {
  const { device, listStartedIds, receiveReply } = await openConversation();
  const caller = await createTestUser(server);
  await startCall(caller, await device.session.conversations.openDirectConversation(caller.id));
  await device.calls.joinCall(await device.waitForIncomingCall());

  await receiveReply();

  expect(listStartedIds()).toEqual([]);
});

it('does not play while the user is talking', async () => {
  const { device, thread, listStartedIds, receiveReply } = await openConversation();
  const conversation = await device.session.conversations.findConversation(thread.conversationId);
  void device.pushToTalk.startHold(conversation);

  await receiveReply();

  expect(listStartedIds()).toEqual([]);
});
