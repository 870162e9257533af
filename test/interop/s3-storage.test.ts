import { createDirectConversation } from '@all-one/test-support/test-conversations';
import { sendImage, uploadImage } from '@all-one/test-support/test-images';
import { startTestServer } from '@all-one/test-support/test-server';
import { createTestUser } from '@all-one/test-support/test-user';
import sharp from 'sharp';
import { afterAll, expect, it, onTestFinished } from 'vitest';
import { startSeaweedFs } from './start-seaweedfs';

const seaweedFs = await startSeaweedFs();
const server = await startTestServer({ config: seaweedFs.config });
afterAll(async () => {
  await server.stop();
  await seaweedFs.stop();
});

const { sender, recipient, conversationId } = await createDirectConversation(server);

it('stores an image and its thumbnail in the bucket, and nothing on disk', async () => {
  const { attachment } = await sendImage(sender, conversationId);

  expect(await seaweedFs.listKeys(attachment.id)).toHaveLength(2);
  expect(await server.listStoredFileNames()).toEqual([]);
});

it('serves an image to its recipient', async () => {
  const { attachment } = await sendImage(sender, conversationId);

  const content = await recipient.callApi('GET', `/v1/attachments/${attachment.id}`);

  expect(await sharp(content).metadata()).toMatchObject({ format: 'jpeg', width: 40 });
});

it("removes a deleted message's objects", async () => {
  const message = await sendImage(sender, conversationId);

  await sender.changeMessage(message, { type: 'message.delete' });

  await expect.poll(() => seaweedFs.listKeys(message.attachment.id)).toEqual([]);
});

it('reads a missing object as null', async () => {
  expect(await server.context.storage.readFile('missing')).toBeNull();
});

it('reports storage_unavailable for a wrong secret', async () => {
  const config = { ...seaweedFs.config, S3_SECRET_ACCESS_KEY: 'wrong' };
  const misconfiguredServer = await startTestServer({ config });
  onTestFinished(() => misconfiguredServer.stop());

  const upload = uploadImage(await createTestUser(misconfiguredServer));

  await expect(upload).rejects.toThrow('storage_unavailable');
});
