import { randomUUID } from 'node:crypto';
import { createDirectConversation } from '@all-one/test-support/test-conversations';
import { startTestServer } from '@all-one/test-support/test-server';
import { createSendCommand } from '@all-one/test-support/test-user';
import { afterAll, expect, it } from 'vitest';
import { composeMessage } from './compose-message';
import { MessageWriter } from './message-writer';

const server = await startTestServer();
afterAll(() => server.stop());

function composeText(senderId: string, conversationId: string) {
  return composeMessage(server.context, senderId, createSendCommand(conversationId));
}

/** Messages that are queued in one event-loop turn form one batch. */
function writeBatch(messages) {
  const writer = new MessageWriter(server.context);
  return Promise.allSettled(messages.map((message) => writer.writeMessage(message)));
}

it('commits a batch in one transaction, in order', async () => {
  const { sender, recipient, conversationId } = await createDirectConversation(server);
  const first = await composeText(sender.id, conversationId);
  const second = await composeText(recipient.id, conversationId);

  await writeBatch([first, second]);

  const rows = await server.queryRows(
    'SELECT id, xmin FROM messages WHERE conversation_id = $1 ORDER BY sequence',
    [conversationId],
  );
  expect(rows).toEqual([
    { id: first.id, xmin: rows[0].xmin },
    { id: second.id, xmin: rows[0].xmin },
  ]);
});

it.each([
  ['a sender who is not a member', { id: randomUUID(), senderId: randomUUID() }],
  ['an unknown conversation', { id: randomUUID(), conversationId: randomUUID() }],
  ['a deleted attachment', { id: randomUUID(), attachment: { id: randomUUID() } }],
  ['a repeated id', {}],
])('writes the rest of a batch that has %s', async (_name, fields) => {
  const { sender, conversationId } = await createDirectConversation(server);
  const first = await composeText(sender.id, conversationId);
  const last = await composeText(sender.id, conversationId);

  const results = await writeBatch([first, { ...first, ...fields }, last]);

  const storedMessages = await sender.listMessages(conversationId);
  expect(results.map((result) => result.value?.message.id)).toEqual([first.id, undefined, last.id]);
  expect(storedMessages.map(({ id }) => id).sort()).toEqual([first.id, last.id].sort());
});

it('gives consecutive sequences to more messages than one batch holds', async () => {
  const { sender, conversationId } = await createDirectConversation(server);
  const messages = await Promise.all(
    Array.from({ length: 400 }, () => composeText(sender.id, conversationId)),
  );

  const results = await writeBatch(messages);

  const sequences = results.map((result) => result.value.message.sequence);
  expect(sequences.toSorted((first, second) => first - second)).toEqual(
    messages.map((_, index) => index + 1),
  );
});
