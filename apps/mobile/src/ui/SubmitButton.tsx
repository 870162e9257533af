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

export function SubmitButton({ error, ...buttonProps }: SubmitButtonProps): ReactElement {
  return (
    <View>
      <Button {...buttonProps} />
      {error !== undefined && (
        <View style={styles.error}>
          <InlineError message={error} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  error: { paddingTop: 10, paddingHorizontal: SIZES.screenMargin },
});
