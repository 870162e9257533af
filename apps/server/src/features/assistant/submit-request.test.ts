import { randomUUID } from 'node:crypto';
import {
  ASSISTANT_PROFILE,
  MAX_ASSISTANT_SPEECH_DURATION_MS,
  MAX_ASSISTANT_TEXT_LENGTH,
} from '@all-one/protocol';
import { locateOnServer } from '@all-one/test-support/locate-content';
import { attachFakeAmazon, createTestThread } from '@all-one/test-support/test-assistant';
import { encodeWav, generateTone, uploadVoice } from '@all-one/test-support/test-audio';
import { drawImage } from '@all-one/test-support/test-images';
import { startTestServer } from '@all-one/test-support/test-server';
import { createSendCommand, createTestUser } from '@all-one/test-support/test-user';
import { afterAll, expect, it } from 'vitest';

const server = await startTestServer();
const amazon = await attachFakeAmazon(server);
afterAll(() => Promise.all([server.stop(), amazon.stop()]));

// These tests end before execution, so they need no answers.
amazon.alexa.isUnavailable = true;
const thread = await createTestThread(server, amazon);
const { user, conversationId } = thread;
const { id: messageId } = await thread.sendText();
const outsider = await createTestUser(server);

function executeSend(fields: object) {
  return user.socket.executeCommand(createSendCommand(conversationId, fields));
}

it('accepts text at the length limit, counted in code points', async () => {
  const frame = await executeSend({ body: '🙂'.repeat(MAX_ASSISTANT_TEXT_LENGTH) });

  expect(frame.type).toBe('ack');
});

it('refuses longer text, and names the limit', async () => {
  const frame = await executeSend({ body: 'a'.repeat(MAX_ASSISTANT_TEXT_LENGTH + 1) });

  expect(frame).toMatchObject({ code: 'invalid_request', message: expect.stringContaining('100') });
});

it('accepts speech at the duration limit', async () => {
  const request = await thread.sendSpeech(generateTone(MAX_ASSISTANT_SPEECH_DURATION_MS));

  expect(request.attachment.durationMs).toBe(MAX_ASSISTANT_SPEECH_DURATION_MS);
});

it('refuses longer speech, and names the limit', async () => {
  const wavFile = encodeWav(generateTone(MAX_ASSISTANT_SPEECH_DURATION_MS + 1));

  const { body } = await user.sendRequest('POST', '/v1/attachments?purpose=speech', wavFile);

  expect(body).toMatchObject({
    code: 'invalid_audio',
    message: expect.stringContaining('8000 ms'),
  });
});

it('refuses audio that was uploaded as an ordinary voice message', async () => {
  const { id } = await uploadVoice(user);

  const frame = await executeSend({ kind: 'voice', body: null, attachmentId: id });

  expect(frame.code).toBe('invalid_audio');
});

it('refuses an image', async () => {
  const { id } = await user.callApi('POST', '/v1/attachments', await drawImage().toBuffer());

  const frame = await executeSend({ kind: 'image', attachmentId: id });

  expect(frame.code).toBe('forbidden');
});

it.each([
  ['a reply', { replyToId: messageId }],
  ['a message with ttlSeconds', { ttlSeconds: 30 }],
  ['a forward', { type: 'message.forward', source: { conversationId, messageId } }],
  ['an edit', { type: 'message.edit', messageId }],
  ['a reaction', { type: 'message.react', messageId, emoji: '👍' }],
])('refuses %s', async (_name, fields) => {
  expect((await executeSend(fields)).code).toBe('forbidden');
});

it.each([
  ['a call', 'POST', '/calls', undefined],
  ['a push-to-talk room', 'POST', '/room', undefined],
  ['a new member', 'POST', '/members', { memberIds: [outsider.id] }],
  ['leaving', 'DELETE', `/members/${user.id}`, undefined],
  ['a title', 'PATCH', '', { title: 'Echo' }],
  ['a default TTL', 'PATCH', '', { defaultTtlSeconds: 30 }],
  ['unpinning', 'PATCH', '/membership', { isPinned: false }],
])('refuses %s', async (_name, method, path, body) => {
  const response = await user.sendRequest(
    method,
    `/v1/conversations/${conversationId}${path}`,
    body,
  );

  expect(response.body.code).toBe('forbidden');
});

it('hides the conversation from another linked user', async () => {
  const { user: otherUser } = await createTestThread(server, amazon);

  const frame = await otherUser.socket.executeCommand(createSendCommand(conversationId));

  expect(frame.code).toBe('not_found');
});

it('lets nobody start a direct conversation with the assistant', async () => {
  const body = { type: 'direct', memberIds: [ASSISTANT_PROFILE.id] };

  expect((await user.sendRequest('POST', '/v1/conversations', body)).status).toBe(404);
});

it('stores one message for concurrent attempts from two sockets', async () => {
  const otherDevice = await createTestUser(server, user.email);
  const fields = { messageId: randomUUID() };

  const [first, second] = await Promise.all(
    [user, otherDevice].map((device) => device.sendMessage(conversationId, fields)),
  );

  expect(second).toEqual(first);
});

it('deletes the messages from the server when the history is cleared', async () => {
  const clearedThread = await createTestThread(server, amazon);
  await clearedThread.askQuestion('Order more birdseed');

  await clearedThread.user.callApi(
    'DELETE',
    `/v1/conversations/${clearedThread.conversationId}/messages`,
  );

  await expect.poll(() => locateOnServer(server, ['birdseed'])).toEqual([]);
});
