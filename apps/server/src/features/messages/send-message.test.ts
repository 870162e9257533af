import { createDirectConversation } from '@all-one/test-support/test-conversations';
import { startTestServer } from '@all-one/test-support/test-server';
import { createSendCommand, createTestUser } from '@all-one/test-support/test-user';
import { afterAll, expect, it } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

it('delivers the acknowledged message to the recipient', async () => {
  const { sender, recipient, conversationId } = await createDirectConversation(server);

  const message = await sender.sendMessage(conversationId, { body: 'Hello' });

  expect(await recipient.socket.waitForFrame('message.changed')).toMatchObject({ message });
});

it("delivers a message to the sender's other device", async () => {
  const { sender, conversationId } = await createDirectConversation(server);
  const otherDevice = await createTestUser(server, sender.email);

  const message = await sender.sendMessage(conversationId);

  expect(await otherDevice.socket.waitForFrame('message.changed')).toMatchObject({ message });
});

it('serves a stored message exactly as it was acknowledged', async () => {
  const { sender, recipient, conversationId } = await createDirectConversation(server);

  const message = await sender.sendMessage(conversationId, { ttlSeconds: 300 });

  expect(await recipient.listMessages(conversationId)).toEqual([message]);
});

it('acknowledges a repeated send with the original message', async () => {
  const { sender, conversationId } = await createDirectConversation(server);
  const command = createSendCommand(conversationId);
  const original = await sender.executeCommand(command);

  const repeated = await sender.executeCommand(command);

  expect(repeated).toEqual(original);
});
