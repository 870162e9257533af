import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { InlineError } from './InlineError';
import { SIZES } from './theme';

interface SubmitButtonProps {
  label: string;
  isLoading: boolean;
  /** Why the last submission failed. */
  error?: string;
  onPress: () => void;
}

/** The error is above the button, because the keyboard or the screen's edge can be right below it. */
export function SubmitButton({ error, ...buttonProps }: SubmitButtonProps): ReactElement {
  return (
    <View>
      {error !== undefined && (
        <View style={styles.error}>
          <InlineError message={error} />
        </View>
      )}
      <Button {...buttonProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  error: { paddingBottom: 12, paddingHorizontal: SIZES.screenMargin },
});
