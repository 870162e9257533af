import { type AttachmentVariant, attachmentVariantSchema } from '@all-one/protocol';
import type { FileLocation } from '../platform';

// The share sheet and iOS's audio player take a file's format from its extension.

export function getDownloadLocation(
  attachmentId: string,
  variant: AttachmentVariant,
): FileLocation {
  return { directory: 'downloads', name: `${attachmentId}-${variant}.jpg` };
}

export function getVoiceDownloadLocation(attachmentId: string): FileLocation {
  return { directory: 'downloads', name: `${attachmentId}.m4a` };
}

/** Lists every name under which an attachment can be stored. */
export function listDownloadNames(attachmentId: string): string[] {
  const imageLocations = attachmentVariantSchema.options.map((variant) =>
    getDownloadLocation(attachmentId, variant),
  );
  return [...imageLocations, getVoiceDownloadLocation(attachmentId)].map(({ name }) => name);
}

export function getUploadLocation(uploadId: string): FileLocation {
  return { directory: 'uploads', name: uploadId };
}

export function getVoiceUploadId(messageId: string): string {
  return `${messageId}.wav`;
}
