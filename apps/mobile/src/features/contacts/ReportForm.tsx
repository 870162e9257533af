import {
  MAX_REPORT_DETAILS_LENGTH,
  reportRequestSchema,
  type ReportReason,
} from '@all-one/protocol';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { z } from 'zod';
import { Button } from '../../ui/Button';
import { FormTextField } from '../../ui/FormTextField';
import { InlineError } from '../../ui/InlineError';
import { OptionList, type Option } from '../../ui/OptionList';

const REASON_OPTIONS: Option<ReportReason>[] = [
  { value: 'spam', label: 'Spam or scam' },
  { value: 'harassment', label: 'Harassment or threats' },
  { value: 'impersonation', label: 'Pretending to be someone else' },
  { value: 'other', label: 'Something else' },
];

const reportFormSchema = reportRequestSchema
  .pick({ reason: true })
  .extend({ details: reportRequestSchema.shape.details.unwrap() });

export type ReportValues = z.infer<typeof reportFormSchema>;

export interface ReportFormProps {
  isSending: boolean;
  error?: string;
  onSend: (values: ReportValues) => void;
}

export function ReportForm({ isSending, error, onSend }: ReportFormProps): ReactElement {
  const { control, handleSubmit } = useForm<ReportValues>({
    resolver: zodResolver(reportFormSchema),
    defaultValues: { reason: 'spam', details: '' },
  });
  const reason = useController({ control, name: 'reason' });
  return (
    <>
      <OptionList
        options={REASON_OPTIONS}
        selectedValue={reason.field.value}
        onSelect={reason.field.onChange}
      />
      <View style={styles.footer}>
        <FormTextField
          control={control}
          name="details"
          label="Details (optional)"
          hasInlineLabel
          multiline
          characterLimit={MAX_REPORT_DETAILS_LENGTH}
          invalidMessage={`Use up to ${MAX_REPORT_DETAILS_LENGTH} characters`}
        />
        {error !== undefined && <InlineError message={error} />}
        <Button
          label="Send report"
          isLoading={isSending}
          onPress={() => void handleSubmit((values) => onSend(values))()}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { gap: 12, paddingHorizontal: 10, paddingTop: 12 },
});
