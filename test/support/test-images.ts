import { randomBytes, randomUUID } from 'node:crypto';
import sharp from 'sharp';
import type { TestDevice } from './test-device';
import type { TestUser } from './test-user';

/** Returns a sharp pipeline that encodes a JPEG unless the caller selects another format. */
export function drawImage(width = 40, height = 30) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } }).jpeg();
}

/** Like `drawImage`, with random pixels, so that the image has a ThumbHash of its own. */
export function drawNoiseImage(width = 8, height = 6) {
  return sharp(randomBytes(width * height * 3), { raw: { width, height, channels: 3 } }).jpeg();
}

export async function uploadImage(user: TestUser, content?: Buffer, purpose = 'message') {
  return user.callApi(
    'POST',
    `/v1/attachments?purpose=${purpose}`,
    content ?? (await drawImage().toBuffer()),
  );
}

export async function sendImage(user: TestUser, conversationId: string, fields: object = {}) {
  const { id } = await uploadImage(user);
  return user.sendMessage(conversationId, { kind: 'image', attachmentId: id, ...fields });
}

/** Stores an image on the device, and returns it as the image picker would. */
export async function pickImage(device: TestDevice, content?: Buffer) {
  const uri = `file:///picker/${randomUUID()}`;
  const bytes = content ?? (await drawImage().toBuffer());
  device.platform.files.contentByUri.set(uri, bytes);
  return { uri, width: 40, height: 30, sizeBytes: bytes.length };
}
