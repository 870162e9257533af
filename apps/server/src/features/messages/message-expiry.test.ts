import { SECOND_MS } from '@all-one/protocol';
import { createDirectConversation } from '@all-one/test-support/test-conversations';
import { sendImage, uploadImage } from '@all-one/test-support/test-images';
import { startTestServer } from '@all-one/test-support/test-server';
import { createSendCommand } from '@all-one/test-support/test-user';
import { afterAll, expect, it } from 'vitest';
import { deleteExpiredMessages } from './message-expiry';

const server = await startTestServer();
afterAll(() => server.stop());

it.each([
  [undefined, 300],
  [30, 30],
  [null, null],
])(
  'in a conversation with a default of 300 s, stores ttlSeconds=%s as %s',
  async (ttlSeconds, expected) => {
    const { sender, conversationId } = await createDirectConversation(server);
    await sender.callApi('PATCH', `/v1/conversations/${conversationId}`, {
      defaultTtlSeconds: 300,
    });

    const message = await sender.sendMessage(conversationId, { ttlSeconds });

    expect(message.ttlSeconds).toBe(expected);
  },
);

it.each([
  [29_999, 1],
  [30_000, 0],
])('after %i ms, serves %i messages with ttlSeconds=30', async (ageMs, messageCount) => {
  const { sender, recipient, conversationId } = await createDirectConversation(server);
  await sender.sendMessage(conversationId, { ttlSeconds: 30 });

  server.advanceTime(ageMs);

  expect(await recipient.listMessages(conversationId)).toHaveLength(messageCount);
});

it.each(['sender', 'recipient'])('answers the %s with 404 for an expired image', async (role) => {
  const conversation = await createDirectConversation(server);
  const { attachment } = await sendImage(conversation.sender, conversation.conversationId, {
    ttlSeconds: 30,
  });

  server.advanceTime(30 * SECOND_MS);

  expect(
    await conversation[role].sendRequest('GET', `/v1/attachments/${attachment.id}`),
  ).toMatchObject({ status: 404 });
});

it.each([
  ['text', async () => ({})],
  ['image', async (sender) => ({ kind: 'image', attachmentId: (await uploadImage(sender)).id })],
])('answers a late retry of an expired %s with message_expired', async (_kind, createFields) => {
  const { sender, conversationId } = await createDirectConversation(server);
  const command = createSendCommand(conversationId, {
    ...(await createFields(sender)),
    ttlSeconds: 30,
  });
  await sender.executeCommand(command);
  server.advanceTime(30 * SECOND_MS);
  await deleteExpiredMessages(server.context);

  expect(await sender.socket.executeCommand(command)).toMatchObject({ code: 'message_expired' });
});
