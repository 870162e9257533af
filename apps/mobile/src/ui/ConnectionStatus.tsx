import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { MAX_BAR_FONT_SCALE } from './theme';
import { useHasLargeText } from './use-has-large-text';

/** Renders inside a header, so that the list does not move when it appears. */
export function ConnectionStatus({ label }: { label: string }): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <View accessible role="status" aria-live="polite" aria-label={label} style={styles.status}>
      {!hasLargeText && (
        <View aria-hidden style={styles.spinner}>
          <Spinner />
        </View>
      )}
      <Text
        variant="footnote"
        color="secondaryText"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 4,
    paddingHorizontal: 4,
  },
  spinner: { transform: [{ scale: 0.75 }] },
  label: { flexShrink: 1 },
});
