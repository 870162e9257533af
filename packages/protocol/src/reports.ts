import { z } from 'zod';
import { MAX_REPORT_DETAILS_LENGTH } from './limits';
import { idSchema } from './primitives';
import { createSingleLineSchema } from './text';

const reportReasonSchema = z.enum(['spam', 'harassment', 'impersonation', 'other']);
export type ReportReason = z.infer<typeof reportReasonSchema>;

export const reportRequestSchema = z.object({
  userId: idSchema,
  reason: reportReasonSchema,
  details: createSingleLineSchema(0, MAX_REPORT_DETAILS_LENGTH).default(''),
});
export type ReportRequest = z.infer<typeof reportRequestSchema>;
