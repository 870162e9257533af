import { MAX_REPORT_DETAILS_LENGTH, type ReportReason } from '@all-one/protocol';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { FormTextField } from '../../ui/FormTextField';
import { InlineError } from '../../ui/InlineError';
import { OptionList, type Option } from '../../ui/OptionList';
import type { ReportValues } from './use-report-form';

const REASON_OPTIONS: Option<ReportReason>[] = [
  { value: 'spam', label: 'Spam or scam' },
  { value: 'harassment', label: 'Harassment or threats' },
  { value: 'impersonation', label: 'Pretending to be someone else' },
  { value: 'other', label: 'Something else' },
];

export interface ReportFormProps {
  control: Control<ReportValues>;
  isSending: boolean;
  error?: string;
  onSend: () => void;
}

export function ReportForm({ control, isSending, error, onSend }: ReportFormProps): ReactElement {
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
        <Button label="Send report" isLoading={isSending} onPress={onSend} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { gap: 12, paddingHorizontal: 10, paddingTop: 12 },
});
