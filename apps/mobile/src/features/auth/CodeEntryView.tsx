import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { FormScrollView } from '../../ui/FormScrollView';
import { InlineError } from '../../ui/InlineError';
import { Screen } from '../../ui/Screen';
import { Spinner } from '../../ui/Spinner';
import { StackHeader } from '../../ui/StackHeader';
import { CodeEntryHeading } from './CodeEntryHeading';
import { CodeField } from './CodeField';
import { ResendButton, type ResendButtonProps } from './ResendButton';

export type CodeEntryState =
  | { status: 'editing' | 'verifying' }
  /** A `refused` code must be changed. After `failed`, the same code can be sent again. */
  | { status: 'refused' | 'failed'; error: string };

export interface CodeEntryViewProps {
  email: string;
  code: string;
  state: CodeEntryState;
  resend: ResendButtonProps;
  onChangeText: (text: string) => void;
  onPaste: () => void;
  onRetry: () => void;
  onBack: () => void;
}

export function CodeEntryView({
  email,
  code,
  state,
  resend,
  onChangeText,
  onPaste,
  onRetry,
  onBack,
}: CodeEntryViewProps): ReactElement {
  return (
    <Screen>
      <StackHeader onBack={onBack} />
      <FormScrollView contentStyle={styles.content}>
        <CodeEntryHeading email={email} />
        <View style={styles.form}>
          <CodeField
            code={code}
            isInvalid={state.status === 'refused'}
            onChangeText={onChangeText}
          />
          <View style={styles.status}>
            {state.status === 'verifying' && <Spinner />}
            {'error' in state && <InlineError message={state.error} />}
          </View>
          {state.status === 'failed' ? (
            <Button label="Retry" icon={RotateCw} onPress={onRetry} />
          ) : (
            <Button
              label="Paste code"
              variant="tinted"
              icon={ClipboardPaste}
              isDisabled={state.status === 'verifying'}
              onPress={onPaste}
            />
          )}
          <ResendButton {...resend} />
        </View>
      </FormScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 24 },
  form: { gap: 4 },
  status: { alignItems: 'center', justifyContent: 'center', minHeight: 40 },
});
