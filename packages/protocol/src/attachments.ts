import { z } from 'zod';
import { idSchema } from './primitives';

const imageAttachmentSchema = z.object({
  id: idSchema,
  width: z.int(),
  height: z.int(),
  /** A base64 ThumbHash: the blurred placeholder that is shown while the image loads. */
  thumbhash: z.string(),
});

const voiceAttachmentSchema = z.object({
  id: idSchema,
  durationMs: z.int(),
  /** The result of `computeWaveform`. */
  waveform: z.array(z.int()),
  /** Set if the audio came from one of the uploader's SIP endpoints. */
  sipEndpointLabel: z.string().optional(),
  /** Absent for AAC in M4A. The assistant's replies stay in the format in which they arrive. */
  format: z.literal('mp3').optional(),
});
export type VoiceAttachment = z.infer<typeof voiceAttachmentSchema>;

export const attachmentSchema = z.union([imageAttachmentSchema, voiceAttachmentSchema]);
export type Attachment = z.infer<typeof attachmentSchema>;
export type AttachmentKind = 'image' | 'voice';

export function isVoiceAttachment(attachment: Attachment): attachment is VoiceAttachment {
  return 'durationMs' in attachment;
}

/**
 * An `avatar` is cropped to a small square. Group photos use it too. `voice` takes a WAV file, and
 * so does `speech`, which is a spoken request to the assistant.
 */
const attachmentPurposeSchema = z.enum(['message', 'avatar', 'voice', 'speech']);
export type AttachmentPurpose = z.infer<typeof attachmentPurposeSchema>;
export type ImagePurpose = Exclude<AttachmentPurpose, 'voice' | 'speech'>;

/** A voice attachment has no thumbnail. */
export const attachmentVariantSchema = z.enum(['full', 'thumbnail']);
export type AttachmentVariant = z.infer<typeof attachmentVariantSchema>;

export const attachmentParamsSchema = z.object({ attachmentId: idSchema });
export const uploadQuerySchema = z.object({ purpose: attachmentPurposeSchema.default('message') });
export const downloadQuerySchema = z.object({ variant: attachmentVariantSchema.default('full') });
