import type { AttachmentVariant } from '@all-one/protocol';
import type { FileLocation } from '../platform';

/** The server stores every image as JPEG. The extension tells the share sheet so. */
export function getDownloadLocation(
  attachmentId: string,
  variant: AttachmentVariant,
): FileLocation {
  return { directory: 'downloads', name: `${attachmentId}-${variant}.jpg` };
}

export function getUploadLocation(uploadId: string): FileLocation {
  return { directory: 'uploads', name: uploadId };
}
