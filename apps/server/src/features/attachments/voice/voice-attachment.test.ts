import { randomUUID } from 'node:crypto';
import { encodeWav, generateTone, sendVoice, uploadVoice } from '@all-one/test-support/test-audio';
import { createDirectConversation } from '@all-one/test-support/test-conversations';
import { uploadImage } from '@all-one/test-support/test-images';
import { startTestServer } from '@all-one/test-support/test-server';
import { createSendCommand, createTestUser } from '@all-one/test-support/test-user';
import { BufferSource, Input, MP4 } from 'mediabunny';
import { afterAll, describe, expect, it } from 'vitest';
import { deleteExpiredMessages } from '../../messages/message-expiry';

const server = await startTestServer();
afterAll(() => server.stop());

const { sender, recipient, conversationId } = await createDirectConversation(server);

describe('an uploaded recording', () => {
  it('is served as AAC in M4A', async () => {
    const { id } = await uploadVoice(sender, generateTone(2000));

    const content = await sender.callApi('GET', `/v1/attachments/${id}`);

    const input = new Input({ formats: [MP4], source: new BufferSource(content) });
    expect(await input.getMimeType()).toBe('audio/mp4; codecs="mp4a.40.2"');
    expect(await input.computeDuration()).toBeCloseTo(2.05, 0.8);
  });

  it('has the duration of its audio', async () => {
    expect(await uploadVoice(sender, generateTone(1250))).toMatchObject({ durationMs: 1250 });
  });

  it('has the waveform of its audio', async () => {
    const { waveform } = await uploadVoice(sender, generateTone(1000).fill(0, 8000));

    expect(waveform).toEqual([...Array(32).fill(100), ...Array(32).fill(0)]);
  });

  it.each([
    ['is not audio', Buffer.from('not audio')],
    ['has no samples', encodeWav(new Float32Array())],
    ['has a sample rate that AAC lacks', encodeWav(generateTone(100), 12_345)],
    ['is longer than 60 s', encodeWav(generateTone(60_100))],
  ])('is refused if it %s', async (_title, content) => {
    const response = await sender.sendRequest('POST', '/v1/attachments?purpose=voice', content);

    expect(response).toMatchObject({ status: 422, body: { code: 'invalid_audio' } });
  });

  it('cannot become an avatar', async () => {
    const { id } = await uploadVoice(sender);

    const { body } = await sender.sendRequest('PATCH', '/v1/me', { avatarId: id });

    expect(body.code).toBe('attachment_not_found');
  });
});

describe('a voice message', () => {
  it.each([
    ['voice', uploadImage],
    ['image', uploadVoice],
  ])('refuses kind=%s with an attachment of the other kind', async (kind, uploadAttachment) => {
    const { id } = await uploadAttachment(sender);
    const command = createSendCommand(conversationId, { kind, body: null, attachmentId: id });

    expect(await sender.socket.executeCommand(command)).toMatchObject({
      code: 'attachment_not_found',
    });
  });

  it('cannot be edited', async () => {
    const message = await sendVoice(sender, conversationId);

    const frame = await sender.changeMessage(message, { type: 'message.edit', body: 'Caption' });

    expect(frame).toMatchObject({ type: 'error', code: 'forbidden' });
  });

  it('keeps its audio when forwarded', async () => {
    const { id, attachment } = await sendVoice(sender, conversationId);

    const copy = await recipient.executeCommand({
      type: 'message.forward',
      conversationId,
      messageId: randomUUID(),
      source: { conversationId, messageId: id },
    });

    expect(copy).toMatchObject({ kind: 'voice', attachment });
  });

  it('is not served to an outsider', async () => {
    const { attachment } = await sendVoice(sender, conversationId);
    const outsider = await createTestUser(server);

    const { status } = await outsider.sendRequest('GET', `/v1/attachments/${attachment.id}`);

    expect(status).toBe(404);
  });

  it('loses its file when deleted', async () => {
    const message = await sendVoice(sender, conversationId);

    await sender.changeMessage(message, { type: 'message.delete' });
    await server.runDueJobs();

    expect(await server.listStoredFileNames()).not.toContain(`${message.attachment.id}-full`);
  });

  it('loses its file when it expires', async () => {
    const { attachment } = await sendVoice(sender, conversationId, { ttlSeconds: 30 });

    server.advanceTime(30_000);
    await deleteExpiredMessages(server.context);

    await expect.poll(() => server.listStoredFileNames()).not.toContain(`${attachment.id}-full`);
  });
});
