import { createDirectConversation } from '@all-one/test-support/test-conversations';
import {
  drawImage,
  drawNoiseImage,
  sendImage,
  uploadImage,
} from '@all-one/test-support/test-images';
import { startTestServer } from '@all-one/test-support/test-server';
import { createTestUser, createTestUsers } from '@all-one/test-support/test-user';
import sharp from 'sharp';
import { afterAll, expect, it } from 'vitest';
import { UNUSED_UPLOAD_TTL_MS } from './attachment-service';

const server = await startTestServer();
afterAll(() => server.stop());

async function uploadAndDownload(content: Buffer, purpose = 'message', variant = 'full') {
  const user = await createTestUser(server);
  const { id } = await uploadImage(user, content, purpose);
  return sharp(await user.callApi('GET', `/v1/attachments/${id}?variant=${variant}`)).metadata();
}

it.each([
  ['message', 'full'],
  ['message', 'thumbnail'],
  ['avatar', 'full'],
  ['avatar', 'thumbnail'],
])('strips the location from purpose=%s, variant=%s', async (purpose, variant) => {
  const content = await drawImage()
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '60/1 10/1 0/1' } })
    .toBuffer();
  expect(await sharp(content).metadata()).toHaveProperty('exif');

  expect(await uploadAndDownload(content, purpose, variant)).not.toHaveProperty('exif');
});

it('turns an image upright', async () => {
  const content = await drawImage(40, 30).withMetadata({ orientation: 6 }).toBuffer();

  expect(await uploadAndDownload(content)).toMatchObject({ width: 30, height: 40 });
});

it('crops an avatar to a square', async () => {
  const content = await drawImage(40, 30).toBuffer();

  expect(await uploadAndDownload(content, 'avatar')).toMatchObject({ width: 30, height: 30 });
});

it.each([
  ['a transparent PNG', drawImage().ensureAlpha(0).png()],
  ['a 16-bit PNG', drawImage().toColourspace('rgb16').png()],
  ['a greyscale JPEG', drawImage().toColourspace('b-w')],
  ['a CMYK JPEG', drawImage().toColourspace('cmyk')],
  ['a WebP', drawImage().webp()],
  ['a GIF', drawImage().gif()],
  ['an AVIF', drawImage().avif()],
  ['a single pixel', drawImage(1, 1)],
  ['a single row of pixels', drawImage(9000, 1)],
  ['a single column of pixels', drawImage(1, 9000).png()],
])('serves %s as JPEG', async (_name, image) => {
  expect(await uploadAndDownload(await image.toBuffer())).toMatchObject({ format: 'jpeg' });
});

it.each([
  ['an empty file', Buffer.alloc(0)],
  ['text', Buffer.from('Not an image')],
  ['an SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ['a truncated JPEG', (await drawNoiseImage(200, 200).toBuffer()).subarray(0, 5000)],
])('refuses %s as invalid_image', async (_name, content) => {
  const user = await createTestUser(server);

  expect(await user.sendRequest('POST', '/v1/attachments', content)).toMatchObject({
    status: 422,
    body: { code: 'invalid_image' },
  });
});

it('deletes only the uploads that nothing uses', async () => {
  const { sender, conversationId } = await createDirectConversation(server);
  const unusedUpload = await uploadImage(sender);
  const { attachment } = await sendImage(sender, conversationId);

  server.advanceTime(UNUSED_UPLOAD_TTL_MS);
  await server.runDueJobs();

  const fileNames = await server.listStoredFileNames();
  expect(fileNames).toContain(`${attachment.id}-full`);
  expect(fileNames).not.toContain(`${unusedUpload.id}-full`);
});

it('hides an unused upload from other users', async () => {
  const [owner, otherUser] = await createTestUsers(server, 2);
  const { id } = await uploadImage(owner);

  expect(await otherUser.sendRequest('GET', `/v1/attachments/${id}`)).toMatchObject({
    status: 404,
  });
});
