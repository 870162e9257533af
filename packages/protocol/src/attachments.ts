import { z } from 'zod';
import { idSchema } from './primitives';

export const attachmentSchema = z.object({
  id: idSchema,
  width: z.int(),
  height: z.int(),
  /** A base64 ThumbHash: the blurred placeholder that is shown while the image loads. */
  thumbhash: z.string(),
});
export type Attachment = z.infer<typeof attachmentSchema>;

/** An `avatar` is cropped to a small square. Group photos use it too. */
export const attachmentPurposeSchema = z.enum(['message', 'avatar']);
export type AttachmentPurpose = z.infer<typeof attachmentPurposeSchema>;

export const attachmentVariantSchema = z.enum(['full', 'thumbnail']);
export type AttachmentVariant = z.infer<typeof attachmentVariantSchema>;

export const attachmentParamsSchema = z.object({ attachmentId: idSchema });
export const uploadQuerySchema = z.object({ purpose: attachmentPurposeSchema.default('message') });
export const downloadQuerySchema = z.object({ variant: attachmentVariantSchema.default('full') });
