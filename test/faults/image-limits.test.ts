import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { drawImage, drawNoiseImage, uploadImage } from '@all-one/test-support/test-images';
import { createTestUser } from '@all-one/test-support/test-user';
import { expect, it, onTestFinished } from 'vitest';
import { startProductionServerForFile } from './support/production-server';
import { runConcurrently } from './support/run-concurrently';

const MAX_SIZE_BYTES = 30 * 1024 * 1024;
const PIXEL_LIMIT_REFUSAL = {
  code: 'image_too_large',
  message: expect.stringContaining('110000000'),
};
/** Starts a baseline JPEG's frame header, which has the height at offset 5 and the width at 7. */
const START_OF_FRAME_MARKER = Buffer.from([0xff, 0xc0]);

const server = await startProductionServerForFile();
const user = await createTestUser(server);

async function requestUpload(content: Buffer) {
  return (await user.sendRequest('POST', '/v1/attachments', content)).body;
}

function createLargeJpeg(width: number, height: number) {
  return drawImage(width, height).jpeg({ optimiseCoding: false }).toBuffer();
}

/** Returns 29.9 MiB of PNG pixels, padded to exactly 30 MiB. */
async function createLargestFile() {
  const content = await drawNoiseImage(3200, 3260).png({ compressionLevel: 0 }).toBuffer();
  return Buffer.concat([content], MAX_SIZE_BYTES);
}

it('accepts an image of 110 megapixels', async () => {
  const content = await createLargeJpeg(11_000, 10_000);

  expect(await requestUpload(content)).toMatchObject({ width: 2560, height: 2327 });
});

it('refuses an image with one more row', async () => {
  const content = await createLargeJpeg(11_000, 10_001);

  expect(await requestUpload(content)).toEqual(PIXEL_LIMIT_REFUSAL);
});

it('refuses a tiny file that declares 65,000 by 65,000 pixels', async () => {
  const content = await drawImage().toBuffer();
  const headerOffset = content.indexOf(START_OF_FRAME_MARKER);
  content.writeUInt16BE(65_000, headerOffset + 5);
  content.writeUInt16BE(65_000, headerOffset + 7);

  expect(await requestUpload(content)).toEqual(PIXEL_LIMIT_REFUSAL);
});

it.each([
  [60_000, 1, { width: 2560, height: 1 }],
  [1, 60_000, { width: 1, height: 2560 }],
])('accepts an image of %i by %i pixels', async (width, height, expected) => {
  expect(await requestUpload(await createLargeJpeg(width, height))).toMatchObject(expected);
});

it('accepts six files of 30 MiB and two images of 110 megapixels at once', async () => {
  const largestFile = await createLargestFile();
  const largestImage = await createLargeJpeg(10_000, 11_000);

  const attachments = await Promise.all([
    runConcurrently(6, () => uploadImage(user, largestFile)),
    runConcurrently(2, () => uploadImage(user, largestImage)),
  ]);

  expect(attachments.flat()).toMatchObject(Array(8).fill({ height: 2560 }));
});

it('refuses a file above 30 MiB from its Content-Length', async () => {
  const headers = {
    authorization: `Bearer ${user.accessToken}`,
    'content-type': 'image/jpeg',
    'content-length': MAX_SIZE_BYTES + 1,
  };
  const upload = request(`${server.url}/v1/attachments`, { method: 'POST', headers });
  onTestFinished(() => void upload.destroy());

  upload.flushHeaders();
  const [response] = await once(upload, 'response');

  expect(await json(response)).toEqual({
    code: 'payload_too_large',
    message: expect.stringContaining(String(MAX_SIZE_BYTES)),
  });
});
