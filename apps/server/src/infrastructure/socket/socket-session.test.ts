import {
  createDirectConversation,
  sendNumberedMessages,
} from '@all-one/test-support/test-conversations';
import { startTestServer } from '@all-one/test-support/test-server';
import { createTestUser } from '@all-one/test-support/test-user';
import { afterAll, expect, it } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

it.each(['', '{', 'null', '[]', '{"type":"unknown"}', '{"requestId":{}}'])(
  "answers the frame '%s' with invalid_request",
  async (text) => {
    const { socket } = await createTestUser(server);

    socket.webSocket.send(text);

    expect(await socket.waitForFrame('error')).toMatchObject({ code: 'invalid_request' });
  },
);

it('executes a burst of commands in order', async () => {
  const { sender, conversationId } = await createDirectConversation(server);

  const messages = await sendNumberedMessages(sender, conversationId, 80);

  expect(messages.map(({ sequence }) => String(sequence))).toEqual(
    messages.map(({ body }) => body),
  );
});

it('disconnects a client that does not answer a heartbeat before the next one', async () => {
  const user = await createTestUser(server);
  const [connection] = server.context.connections.listUserConnections(user.id);

  connection.sendHeartbeat();
  connection.sendHeartbeat();

  await expect.poll(() => server.context.connections.listUserConnections(user.id)).toHaveLength(0);
});
