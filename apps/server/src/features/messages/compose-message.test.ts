import { randomUUID } from 'node:crypto';
import { MAX_MESSAGE_LENGTH } from '@all-one/protocol';
import { createDirectConversation } from '@all-one/test-support/test-conversations';
import { sendImage, uploadImage } from '@all-one/test-support/test-images';
import { startTestServer } from '@all-one/test-support/test-server';
import { createSendCommand } from '@all-one/test-support/test-user';
import { afterAll, expect, it } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

function createForwardCommand(source, conversationId = source.conversationId) {
  return {
    type: 'message.forward',
    conversationId,
    messageId: randomUUID(),
    source: { conversationId: source.conversationId, messageId: source.id },
  };
}

it('stores a body of the largest length unchanged', async () => {
  const { sender, recipient, conversationId } = await createDirectConversation(server);
  const body = '😀'.repeat(MAX_MESSAGE_LENGTH);

  await sender.sendMessage(conversationId, { body });

  expect(await recipient.listMessages(conversationId)).toMatchObject([{ body }]);
});

it.each([
  ['a body past the limit', { body: 'a'.repeat(MAX_MESSAGE_LENGTH + 1) }],
  ['a blank body', { body: ' \n' }],
  ['a NUL character', { body: 'a\0' }],
  ['a lone surrogate', { body: '\ud83d' }],
  ['kind=image without an attachment', { kind: 'image' }],
  ['kind=system', { kind: 'system' }],
  ['ttlSeconds=0', { ttlSeconds: 0 }],
  ['a TTL past 7 days', { ttlSeconds: 604_801 }],
])('refuses %s', async (_name, fields) => {
  const { sender, conversationId } = await createDirectConversation(server);

  const frame = await sender.socket.executeCommand(createSendCommand(conversationId, fields));

  expect(frame.code).toBe('invalid_request');
});

it.each([
  ['a reply to', (message) => createSendCommand(message.conversationId, { replyToId: message.id })],
  ['forwarding', createForwardCommand],
])('refuses %s a message that has a TTL', async (_name, createCommand) => {
  const { sender, recipient, conversationId } = await createDirectConversation(server);
  const message = await sender.sendMessage(conversationId, { ttlSeconds: 30 });

  expect(await recipient.socket.executeCommand(createCommand(message))).toMatchObject({
    code: 'message_has_ttl',
  });
});

it('refuses to forward a deleted message', async () => {
  const { sender, recipient, conversationId } = await createDirectConversation(server);
  const message = await sender.sendMessage(conversationId);
  await sender.changeMessage(message, { type: 'message.delete' });

  expect(await recipient.socket.executeCommand(createForwardCommand(message))).toMatchObject({
    code: 'message_deleted',
  });
});

it('keeps the image of a forwarded message when its source is deleted', async () => {
  const { sender, recipient, conversationId } = await createDirectConversation(server);
  const source = await sendImage(sender, conversationId);
  const { attachment } = await recipient.executeCommand(createForwardCommand(source));

  await sender.changeMessage(source, { type: 'message.delete' });
  await server.runDueJobs();

  expect(await recipient.sendRequest('GET', `/v1/attachments/${attachment.id}`)).toMatchObject({
    status: 200,
  });
});

it('acknowledges a repeated forward whose source has been deleted since', async () => {
  const { sender, recipient, conversationId } = await createDirectConversation(server);
  const source = await sender.sendMessage(conversationId);
  const command = createForwardCommand(source);
  const message = await recipient.executeCommand(command);
  await sender.changeMessage(source, { type: 'message.delete' });

  expect(await recipient.socket.executeCommand(command)).toMatchObject({ type: 'ack', message });
});

it('answers a repeated send of a deleted image with its tombstone', async () => {
  const { sender, conversationId } = await createDirectConversation(server);
  const { id } = await uploadImage(sender);
  const command = createSendCommand(conversationId, { kind: 'image', attachmentId: id });
  const { message } = await sender.changeMessage(await sender.executeCommand(command), {
    type: 'message.delete',
  });

  expect(await sender.socket.executeCommand(command)).toMatchObject({ type: 'ack', message });
});
