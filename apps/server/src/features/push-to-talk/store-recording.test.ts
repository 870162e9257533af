import { randomUUID } from 'node:crypto';
import { signToken } from '@all-one/node-service';
import { sendRequest } from '@all-one/test-support/send-request';
import { encodeOpusTone } from '@all-one/test-support/test-audio';
import { createGroup } from '@all-one/test-support/test-conversations';
import { startTestServer } from '@all-one/test-support/test-server';
import { afterAll, expect, it } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

function formatRecording(header: object, packets = encodeOpusTone(1000)) {
  return [header, ...packets].map((line) => `${JSON.stringify(line)}\n`).join('');
}

async function createRecording(packets = encodeOpusTone(1000)) {
  const { owner, member: speaker, conversationId } = await createGroup(server);
  const header = { conversationId, senderId: speaker.id, messageId: randomUUID(), ttlSeconds: 300 };
  return {
    header,
    owner,
    content: formatRecording(header, packets),
    listVoiceMessages: async () =>
      (await owner.listMessages(conversationId)).filter(({ kind }) => kind === 'voice'),
    listAttachments: () =>
      server.queryRows('SELECT id FROM attachments WHERE owner_id = $1', [speaker.id]),
  };
}

async function uploadRecording(content: string) {
  const claims = { mediaServerId: randomUUID(), url: 'ws://127.0.0.1' };
  const expiresAt = new Date(server.getTime().getTime() + 60_000);
  const { status } = await sendRequest(server.url, 'POST', '/internal/recordings', {
    body: Buffer.from(content),
    headers: { 'content-type': 'text/plain' },
    accessToken: await signToken(claims, server.context.media.keys.mediaServerToken, expiresAt),
  });
  return status;
}

it('stores a recording as a voice message with the id and TTL of its header', async () => {
  const { header, content, listVoiceMessages } = await createRecording();

  await uploadRecording(content);

  expect(await listVoiceMessages()).toMatchObject([
    {
      id: header.messageId,
      senderId: header.senderId,
      ttlSeconds: 300,
      attachment: { durationMs: 1000 },
    },
  ]);
});

it('stores a recording as a reply to the message that its header names', async () => {
  const { header, owner, listVoiceMessages } = await createRecording();
  const { id: replyToId } = await owner.sendMessage(header.conversationId);

  await uploadRecording(formatRecording({ ...header, replyToId }));

  expect(await listVoiceMessages()).toMatchObject([{ replyToId }]);
});

it('keeps the audio but not the quote of a reply to a message of another conversation', async () => {
  const { header, listVoiceMessages } = await createRecording();
  const otherGroup = await createGroup(server);
  const { id: replyToId } = await otherGroup.owner.sendMessage(otherGroup.conversationId);

  await uploadRecording(formatRecording({ ...header, replyToId }));

  expect(await listVoiceMessages()).toMatchObject([{ replyToId: null }]);
});

it('keeps one message and one attachment when an upload is repeated', async () => {
  const { content, listVoiceMessages, listAttachments } = await createRecording();

  const statuses = await Promise.all([uploadRecording(content), uploadRecording(content)]);

  expect(statuses).toEqual([204, 204]);
  expect(await listVoiceMessages()).toHaveLength(1);
  expect(await listAttachments()).toHaveLength(1);
});

it('ignores a truncated last line', async () => {
  const { content, listVoiceMessages } = await createRecording();

  await uploadRecording(content.slice(0, -10));

  expect(await listVoiceMessages()).toMatchObject([{ attachment: { durationMs: 980 } }]);
});

it('accepts and discards the recording of a removed member', async () => {
  const { header, owner, content, listAttachments } = await createRecording();
  await owner.callApi(
    'DELETE',
    `/v1/conversations/${header.conversationId}/members/${header.senderId}`,
  );

  expect(await uploadRecording(content)).toBe(204);
  expect(await listAttachments()).toEqual([]);
});

it("accepts and discards a recording past its sender's upload limit", async () => {
  const { header, content, listVoiceMessages } = await createRecording();
  await server.context.rateLimiter.consumeLimit('uploads', header.senderId);
  await server.queryRows("UPDATE rate_limits SET points = 1e9 WHERE key LIKE 'uploads:%'");

  expect(await uploadRecording(content)).toBe(204);
  expect(await listVoiceMessages()).toEqual([]);
});

it('accepts and discards a recording without packets', async () => {
  const { content, listVoiceMessages } = await createRecording([]);

  expect(await uploadRecording(content)).toBe(204);
  expect(await listVoiceMessages()).toEqual([]);
});

it.each(['', '{"conversationId":'])(
  'accepts the file %j that a crash left behind',
  async (content) => {
    expect(await uploadRecording(content)).toBe(204);
  },
);
