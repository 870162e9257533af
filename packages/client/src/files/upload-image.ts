import { ApiError, MAX_IMAGE_BYTES } from '@all-one/protocol';
import type { SessionContext } from '../session-context';
import type { FileCache } from './file-cache';
import { uploadAttachment } from './upload-attachment';

/** An image on this device, as the image picker returns it. */
export interface LocalImage {
  uri: string;
  width: number;
  height: number;
  sizeBytes: number;
}

export function assertImageSize({ sizeBytes }: LocalImage): void {
  if (sizeBytes <= MAX_IMAGE_BYTES) return;
  throw new ApiError('image_too_large', `sizeBytes=${sizeBytes}; the limit is ${MAX_IMAGE_BYTES}`);
}

/**
 * Uploads an avatar or group photo, and returns its attachment id. Passes null (remove the photo)
 * and undefined (leave it unchanged) through.
 */
export async function uploadAvatar(
  context: SessionContext,
  files: FileCache,
  image: LocalImage | null | undefined,
): Promise<string | null | undefined> {
  if (!image) return image;
  assertImageSize(image);
  const attachment = await files.runWithUpload(
    context.platform.generateUuid(),
    image.uri,
    (location) =>
      uploadAttachment(context, location, { purpose: 'avatar', controller: new AbortController() }),
  );
  return attachment.id;
}
