import type { AttachmentVariant } from '@all-one/protocol';
import type { FileLocation } from '../platform';

const UUID_LENGTH = 36;

// The share sheet and iOS's audio player take a file's format from its extension.
export type VoiceFormat = 'm4a' | 'mp3';

export function getDownloadLocation(
  attachmentId: string,
  variant: AttachmentVariant,
): FileLocation {
  return { directory: 'downloads', name: `${attachmentId}-${variant}.jpg` };
}

export function getVoiceDownloadLocation(
  attachmentId: string,
  format: VoiceFormat = 'm4a',
): FileLocation {
  return { directory: 'downloads', name: `${attachmentId}.${format}` };
}

/** Returns the id of the attachment that a file in `downloads` belongs to. */
export function getDownloadAttachmentId(name: string): string {
  return name.slice(0, UUID_LENGTH);
}

export function getUploadLocation(uploadId: string): FileLocation {
  return { directory: 'uploads', name: uploadId };
}

export function getVoiceUploadId(messageId: string): string {
  return `${messageId}.wav`;
}
