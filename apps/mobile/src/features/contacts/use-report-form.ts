import { reportRequestSchema } from '@all-one/protocol';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

const reportFormSchema = reportRequestSchema
  .pick({ reason: true })
  .extend({ details: reportRequestSchema.shape.details.unwrap() });

export type ReportValues = z.infer<typeof reportFormSchema>;

export function useReportForm(): UseFormReturn<ReportValues> {
  return useForm({
    resolver: zodResolver(reportFormSchema),
    defaultValues: { reason: 'spam', details: '' },
  });
}
