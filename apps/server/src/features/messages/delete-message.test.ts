import { createDirectConversation } from '@all-one/test-support/test-conversations';
import { startTestServer } from '@all-one/test-support/test-server';
import { createSendCommand } from '@all-one/test-support/test-user';
import { afterAll, expect, it } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

it('stores nothing for a send that arrives after its own cancellation', async () => {
  const { sender, recipient, conversationId } = await createDirectConversation(server);
  const command = createSendCommand(conversationId);
  await sender.socket.executeCommand({ ...command, type: 'message.delete' });

  await sender.socket.executeCommand(command);

  expect(await recipient.listMessages(conversationId)).toEqual([]);
});
