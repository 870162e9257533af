import { ASSISTANT_SEND_TIMEOUT_MS, MAX_ASSISTANT_SPEECH_DURATION_MS } from '@all-one/protocol';
import { createAssistantDevice } from '@all-one/test-support/assistant-device';
import { attachFakeAmazon } from '@all-one/test-support/test-assistant';
import { createTestDevice } from '@all-one/test-support/test-device';
import { startTestServer } from '@all-one/test-support/test-server';
import { createTestUser } from '@all-one/test-support/test-user';
import { waitUntil } from '@all-one/test-support/wait-until';
import { afterAll, describe, expect, it } from 'vitest';
import { grantConsent, submitConsent } from '../../../../dev/fakes/amazon/fake-amazon';

const server = await startTestServer();
const amazon = await attachFakeAmazon(server);
afterAll(() => Promise.all([server.stop(), amazon.stop()]));

it('has the link once it has completed the authorization', async () => {
  const { assistant } = (await createTestDevice(server)).session;
  const { id, url } = await assistant.startAuthorization();

  await assistant.completeAuthorization(await grantConsent(url));

  expect(await assistant.findStatus()).toMatchObject({
    link: { state: 'linked' },
    authorization: { id, outcome: 'linked' },
  });
});

it('learns from an event that the user denied access', async () => {
  const { assistant } = (await createTestDevice(server)).session;
  const { id, url } = await assistant.startAuthorization();

  await fetch(await submitConsent(url, 'deny'));

  await expect
    .poll(() => assistant.findStatus())
    .toMatchObject({ authorization: { id, outcome: 'denied' } });
});

it('learns an outcome that arrived while it had no socket', async () => {
  const device = await createTestDevice(server);
  const { url } = await device.session.assistant.startAuthorization();
  device.goOffline();
  await fetch(await submitConsent(url, 'deny'));

  await device.goOnline();

  expect((await device.session.assistant.findStatus()).authorization.outcome).toBe('denied');
});

it('lists the empty conversation above a newer pinned one', async () => {
  const { conversations } = (await createAssistantDevice(server, amazon)).device.session;
  const memberIds = [(await createTestUser(server)).id];
  const groupId = await conversations.createGroup({ title: 'Trail crew', memberIds });
  await conversations.updateMembership(groupId, { isPinned: true });

  const summaries = await conversations.listSummaries();

  expect(summaries.map(({ conversation }) => conversation.type)).toEqual(['assistant', 'group']);
});

it('drops the conversation on disconnecting', async () => {
  const { session } = (await createAssistantDevice(server, amazon)).device;

  await session.assistant.disconnectAccount();

  await expect.poll(() => session.conversations.listSummaries()).toEqual([]);
});

it('ends a spoken request at the time limit, and sends it', async () => {
  const { device, thread, conversationId } = await createAssistantDevice(server, amazon);
  const conversation = await device.session.conversations.findConversation(conversationId);
  const outcome = device.pushToTalk.startHold(conversation);
  await waitUntil(() => device.pushToTalk.getHoldState().phase === 'local');

  device.platform.audioRecorder.emitAudio(MAX_ASSISTANT_SPEECH_DURATION_MS + 100);
  device.clock.advanceTime(MAX_ASSISTANT_SPEECH_DURATION_MS);

  expect(await outcome).toBe('time_limit');
  await thread.waitForEvent('Recognize');
  expect(thread.alexaDevice.events.find((event) => event.audio).audio).toHaveLength(256_000);
});

describe('a request that waited offline', () => {
  async function sendAfterDelay(delayMs: number) {
    const { device, thread, conversationId } = await createAssistantDevice(server, amazon);
    const timeline = await device.openTimeline(conversationId);
    device.goOffline();
    await device.session.messages.sendMessage({ conversationId, body: 'what time is it' });
    device.clock.advanceTime(delayMs);
    server.advanceTime(delayMs);
    await device.goOnline();
    return { device, thread, getRequest: () => timeline.getState().messages[0] };
  }

  it('is answered within a minute', async () => {
    const { thread } = await sendAfterDelay(ASSISTANT_SEND_TIMEOUT_MS - 1);

    expect(await thread.waitForResponses()).toMatchObject([{ kind: 'voice' }]);
  });

  it('fails after a minute, and is not sent', async () => {
    const { thread, getRequest } = await sendAfterDelay(ASSISTANT_SEND_TIMEOUT_MS);

    await expect.poll(getRequest).toMatchObject({ failureCode: 'assistant_send_timeout' });
    expect(await thread.user.listMessages(thread.conversationId)).toEqual([]);
  });

  it('is answered and marked as read after a retry', async () => {
    const { device, thread, getRequest } = await sendAfterDelay(ASSISTANT_SEND_TIMEOUT_MS);
    await waitUntil(() => getRequest()?.failureCode);

    await device.session.messages.retryMessage(getRequest());
    await thread.waitForResponses();

    await expect.poll(getRequest).toMatchObject({ status: 'read' });
  });
});
