import { countCodePoints } from '@all-one/protocol';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { InlineError } from './InlineError';
import { Text } from './Text';
import { MAX_BAR_FONT_SCALE } from './theme';

export interface TextFieldFooterProps {
  value: string;
  error?: string;
  hint?: string;
  /** Shows a counter of code points. Longer input is kept, so that a paste is never truncated. */
  characterLimit?: number;
}

export function TextFieldFooter({
  value,
  error,
  hint,
  characterLimit,
}: TextFieldFooterProps): ReactElement | null {
  if (!error && !hint && characterLimit === undefined) return null;

  const characterCount = countCodePoints(value);
  return (
    <View style={styles.footer}>
      <View style={styles.message}>
        {error ? (
          <InlineError message={error} />
        ) : (
          <Text variant="footnote" color="secondaryText">
            {hint}
          </Text>
        )}
      </View>
      {characterLimit !== undefined && (
        <Text
          variant="footnote"
          color={characterCount > characterLimit ? 'danger' : 'secondaryText'}
          isTabular
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {characterCount}/{characterLimit}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', gap: 12, paddingHorizontal: 16 },
  message: { flex: 1 },
});
