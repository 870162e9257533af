import { createDirectConversation, createGroup } from '@all-one/test-support/test-conversations';
import { startTestServer } from '@all-one/test-support/test-server';
import { afterAll, expect, it } from 'vitest';

const EDIT = { type: 'message.edit', body: 'Edited' };
const DELETE = { type: 'message.delete' };
const REACT = { type: 'message.react', emoji: '👍' };

const server = await startTestServer();
afterAll(() => server.stop());

async function createMessage() {
  const conversation = await createDirectConversation(server);
  return {
    ...conversation,
    message: await conversation.sender.sendMessage(conversation.conversationId),
  };
}

it.each([
  { command: EDIT, expected: { body: 'Edited', editedAt: expect.any(String) } },
  { command: DELETE, expected: { body: null, deletedAt: expect.any(String) } },
  { command: REACT, expected: { reactions: [{ emoji: '👍' }] } },
])(
  'delivers $command.type with a new revision and the same sequence',
  async ({ command, expected }) => {
    const { sender, recipient, message } = await createMessage();

    await sender.changeMessage(message, command);

    const events = await recipient.listEvents('message.changed');
    expect(events.at(-1).message).toMatchObject({ ...expected, sequence: 1, revision: 2 });
  },
);

it.each([EDIT, DELETE, REACT])('changes nothing when $type is repeated', async (command) => {
  const { sender, message } = await createMessage();
  await sender.changeMessage(message, command);

  expect(await sender.changeMessage(message, command)).toMatchObject({
    type: 'ack',
    message: { revision: 2 },
  });
});

it.each([EDIT, DELETE])("refuses $type on another user's message", async (command) => {
  const { recipient, message } = await createMessage();

  expect(await recipient.changeMessage(message, command)).toMatchObject({ code: 'forbidden' });
});

it.each([EDIT, REACT])('refuses $type on a deleted message', async (command) => {
  const { sender, message } = await createMessage();
  await sender.changeMessage(message, DELETE);

  expect(await sender.changeMessage(message, command)).toMatchObject({ code: 'message_deleted' });
});

it.each([EDIT, DELETE, REACT])('refuses $type on a system message', async (command) => {
  const { owner, conversationId } = await createGroup(server);
  const [message] = await owner.listMessages(conversationId);

  expect(await owner.changeMessage(message, command)).toMatchObject({ code: 'forbidden' });
});

it.each([
  { ...EDIT, body: ' ' },
  { ...REACT, emoji: 'a' },
  { ...REACT, emoji: '👍👍' },
])('refuses %j', async (command) => {
  const { sender, message } = await createMessage();

  expect(await sender.changeMessage(message, command)).toMatchObject({ code: 'invalid_request' });
});

it.each([
  ['👨‍👩‍👧', [{ emoji: '👨‍👩‍👧' }]],
  [null, []],
])("replaces the user's reaction with %s", async (emoji, reactions) => {
  const { recipient, message } = await createMessage();
  await recipient.changeMessage(message, REACT);

  expect(await recipient.changeMessage(message, { ...REACT, emoji })).toMatchObject({
    message: { reactions },
  });
});

it('keeps both of two concurrent reactions', async () => {
  const { sender, recipient, conversationId, message } = await createMessage();

  await Promise.all([
    sender.changeMessage(message, REACT),
    recipient.changeMessage(message, REACT),
  ]);

  const [{ reactions }] = await sender.listMessages(conversationId);
  expect(reactions).toHaveLength(2);
});
