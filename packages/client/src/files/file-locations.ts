import { type AttachmentVariant, attachmentVariantSchema } from '@all-one/protocol';
import type { FileLocation } from '../platform';

// The share sheet and iOS's audio player take a file's format from its extension.
const VOICE_FORMATS = ['m4a', 'mp3'] as const;
export type VoiceFormat = (typeof VOICE_FORMATS)[number];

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

/** Lists every name under which an attachment can be stored. */
export function listDownloadNames(attachmentId: string): string[] {
  const imageLocations = attachmentVariantSchema.options.map((variant) =>
    getDownloadLocation(attachmentId, variant),
  );
  const voiceLocations = VOICE_FORMATS.map((format) =>
    getVoiceDownloadLocation(attachmentId, format),
  );
  return [...imageLocations, ...voiceLocations].map(({ name }) => name);
}

export function getUploadLocation(uploadId: string): FileLocation {
  return { directory: 'uploads', name: uploadId };
}

export function getVoiceUploadId(messageId: string): string {
  return `${messageId}.wav`;
}
