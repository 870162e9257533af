import { commandSchema, UNAUTHORIZED_CLOSE_CODE } from '@all-one/protocol';
import { startTestServer } from '@all-one/test-support/test-server';
import { TestSocket } from '@all-one/test-support/test-socket';
import { createSendCommand } from '@all-one/test-support/test-user';
import { afterAll, expect, it } from 'vitest';
import { createCommands } from './command-table';
import { createPrivateResources } from './private-resources';

const server = await startTestServer();
afterAll(() => server.stop());

const resources = await createPrivateResources(server);
const { outsider, outsiderConversationId, messageId, attachmentId } = resources;

const COMMANDS = createCommands(resources, outsiderConversationId);

it('has a table entry for every command type', () => {
  const actual = commandSchema.options.map((option) => option.shape.type.value);

  expect(actual.sort()).toEqual(COMMANDS.map((command) => command.type).sort());
});

it.each(COMMANDS)('closes a signed-out socket that sends $type', async (command) => {
  const socket = await TestSocket.open(server.url);

  socket.sendFrame({ ...command, requestId: 1 });

  expect(await socket.waitForCloseCode()).toBe(UNAUTHORIZED_CLOSE_CODE);
  expect(socket.frames).toEqual([]);
});

it.each(COMMANDS)('answers $type from an outsider with not_found', async (command) => {
  const frame = await outsider.socket.executeCommand(command);

  expect(frame).toMatchObject({ type: 'error', code: 'not_found' });
});

it.each([
  ['quotes', createSendCommand(outsiderConversationId, { replyToId: messageId }), 'not_found'],
  ['reuses the id of', createSendCommand(outsiderConversationId, { messageId }), 'invalid_request'],
  [
    'attaches the image of',
    createSendCommand(outsiderConversationId, { kind: 'image', attachmentId }),
    'attachment_not_found',
  ],
  [
    'reacts to',
    { type: 'message.react', conversationId: outsiderConversationId, messageId, emoji: '👍' },
    'not_found',
  ],
])(
  "refuses a command in the outsider's own conversation that %s a private message",
  async (_name, command, code) => {
    const frame = await outsider.socket.executeCommand(command);

    expect(frame).toMatchObject({ type: 'error', code });
  },
);
