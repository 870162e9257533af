import { MESSAGE_PAGE_SIZE } from '@all-one/protocol';
import {
  createDirectConversation,
  sendNumberedMessages,
} from '@all-one/test-support/test-conversations';
import {
  createDevicePair,
  createDeviceWithPeer,
  createTestDevice,
} from '@all-one/test-support/test-device';
import { startTestServer } from '@all-one/test-support/test-server';
import { waitUntil } from '@all-one/test-support/wait-until';
import { afterAll, expect, it } from 'vitest';
import { TIMELINE_PAGE_SIZE } from './timeline-range';

const MESSAGE_COUNT = MESSAGE_PAGE_SIZE + 20;

const server = await startTestServer();
afterAll(() => server.stop());

async function createHistory(readSequence: number) {
  const { sender, recipient, conversationId } = await createDirectConversation(server);
  const messages = await sendNumberedMessages(sender, conversationId, MESSAGE_COUNT);
  await recipient.executeCommand({
    type: 'conversation.read',
    conversationId,
    sequence: readSequence,
  });
  return {
    sender,
    conversationId,
    messages,
    device: await createTestDevice(server, recipient.email),
  };
}

function getSequenceRange(timeline) {
  const { messages } = timeline.getState();
  return [messages[0].sequence, messages.at(-1).sequence];
}

it('opens at the newest page when everything is read', async () => {
  const { device, conversationId } = await createHistory(MESSAGE_COUNT);

  const timeline = await device.openTimeline(conversationId);

  expect(getSequenceRange(timeline)).toEqual([
    MESSAGE_COUNT - TIMELINE_PAGE_SIZE + 1,
    MESSAGE_COUNT,
  ]);
  expect(timeline.getState()).toMatchObject({
    hasOlder: true,
    hasNewer: false,
    initialUnreadRange: null,
  });
});

it('opens at the first unread message, even one before the newest page', async () => {
  const { device, conversationId } = await createHistory(9);

  const timeline = await device.openTimeline(conversationId);

  expect(getSequenceRange(timeline)).toEqual([1, 10 + TIMELINE_PAGE_SIZE]);
  expect(timeline.getState()).toMatchObject({
    hasNewer: true,
    initialUnreadRange: { firstSequence: 10, messageCount: MESSAGE_COUNT - 9 },
  });
});

it('opens at an anchor message', async () => {
  const { device, conversationId, messages } = await createHistory(0);

  const timeline = await device.openTimeline(conversationId, messages[59].id);

  expect(getSequenceRange(timeline)).toEqual([60 - TIMELINE_PAGE_SIZE, 60 + TIMELINE_PAGE_SIZE]);
});

it('pages back through the cache and then the server', async () => {
  const { device, conversationId, messages } = await createHistory(MESSAGE_COUNT);
  const timeline = await device.openTimeline(conversationId);

  await timeline.loadOlder();
  await timeline.loadOlder();

  expect(timeline.getState()).toMatchObject({
    hasOlder: false,
    messages: messages.map(({ id }) => ({ id })),
  });
});

it.each(['loadNewer', 'loadNewest'])('reaches the newest message with %s', async (methodName) => {
  const { device, conversationId } = await createHistory(30);
  const timeline = await device.openTimeline(conversationId);

  await timeline[methodName]();

  expect(getSequenceRange(timeline)[1]).toBe(MESSAGE_COUNT);
  expect(timeline.getState().hasNewer).toBe(false);
});

it('fetches a quoted message that is not cached, and jumps to it without a gap', async () => {
  const { sender, device, conversationId, messages } = await createHistory(MESSAGE_COUNT);
  const timeline = await device.openTimeline(conversationId);
  await sender.sendMessage(conversationId, { replyToId: messages[0].id });
  const quotedMessage = await waitUntil(() => timeline.getState().messages.at(-1).quotedMessage);

  await timeline.loadAround(quotedMessage.id);

  expect(timeline.getState().messages).toMatchObject(
    messages.slice(0, TIMELINE_PAGE_SIZE + 1).map(({ id }) => ({ id })),
  );
});

it.each(['sender', 'recipient'])(
  "on the %s's device, quotes nothing of a message that was deleted before the reply",
  async (role) => {
    const pair = await createDevicePair(server);
    const { sender, recipient, conversationId } = pair;
    const original = await sender.sendMessage({ conversationId, body: 'Regretted' });
    await recipient.waitForMessage(original.id);
    recipient.goOffline();
    await recipient.session.messages.sendMessage({
      conversationId,
      body: 'Reply',
      replyToId: original.id,
    });
    await sender.session.messages.deleteMessage(original);
    await sender.waitForEmptyOutbox();

    await recipient.goOnline();

    const timeline = await pair[role].openTimeline(conversationId);
    await expect
      .poll(() => timeline.getState().messages.at(-1))
      .toMatchObject({
        status: 'sent',
        quotedMessage: { body: null, deletedAt: expect.any(String) },
      });
  },
);

it('keeps the object identity of an unchanged message', async () => {
  const { device, peer, conversationId } = await createDeviceWithPeer(server);
  await device.sendMessage({ conversationId, body: 'Hello' });
  const timeline = await device.openTimeline(conversationId);
  const [expected] = timeline.getState().messages;

  await peer.sendMessage(conversationId);
  await waitUntil(() => timeline.getState().messages.length === 2);

  expect(timeline.getState().messages[0]).toBe(expected);
});

it('shows an edit of a message that it has already loaded', async () => {
  const { device, peer, conversationId } = await createDeviceWithPeer(server);
  const message = await device.waitForMessage((await peer.sendMessage(conversationId)).id);
  const timeline = await device.openTimeline(conversationId);

  await peer.changeMessage(message, { type: 'message.edit', body: 'Edited' });

  await expect.poll(() => timeline.getState().messages).toMatchObject([{ body: 'Edited' }]);
});

it('reverts a queued edit that the server refuses', async () => {
  const { device, peer, conversationId } = await createDeviceWithPeer(server);
  const message = await peer.sendMessage(conversationId, { body: 'Original' });
  await device.waitForMessage(message.id);
  const timeline = await device.openTimeline(conversationId);
  device.goOffline();
  await device.session.messages.editMessage(message, 'Edited');
  await waitUntil(() => timeline.getState().messages[0].body === 'Edited');

  await device.goOnline();

  await expect.poll(() => timeline.getState().messages).toMatchObject([{ body: 'Original' }]);
});

it.each([
  ['inside', MESSAGE_COUNT - 1],
  ['outside', 0],
])('clears a loaded quote when its original %s the window is deleted', async (_name, index) => {
  const { sender, device, conversationId, messages } = await createHistory(MESSAGE_COUNT);
  const timeline = await device.openTimeline(conversationId);
  const getQuotedMessage = () => timeline.getState().messages.at(-1).quotedMessage;
  await sender.sendMessage(conversationId, { replyToId: messages[index].id });
  await waitUntil(getQuotedMessage);

  await sender.changeMessage(messages[index], { type: 'message.delete' });

  await expect.poll(getQuotedMessage).toMatchObject({ body: null, deletedAt: expect.any(String) });
});

it('quotes nothing of a message whose deletion is queued', async () => {
  const { device, conversationId } = await createDeviceWithPeer(server);
  const original = await device.sendMessage({ conversationId, body: 'Regretted' });
  await device.sendMessage({ conversationId, body: 'Reply', replyToId: original.id });
  device.goOffline();
  const timeline = await device.openTimeline(conversationId);

  await device.session.messages.deleteMessage(original);

  await expect.poll(() => timeline.getState().messages[1].quotedMessage.body).toBeNull();
});

it('counts the messages that are still unread, including those beyond the window', async () => {
  const { device, conversationId } = await createHistory(0);
  const timeline = await device.openTimeline(conversationId);

  await device.session.readState.markRead(conversationId, 5);

  await expect.poll(() => timeline.getState().unreadCount).toBe(MESSAGE_COUNT - 5);
});
