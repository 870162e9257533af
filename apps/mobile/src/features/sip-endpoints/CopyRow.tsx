import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCopyText } from '../../session/use-copy-text';
import { Icon } from '../../ui/Icon';
import { RowContainer } from '../../ui/RowContainer';
import { Text } from '../../ui/Text';

/** Fits a password on one line of a 390-point screen. A line break can be mistaken for a space. */
const MAX_VALUE_FONT_SCALE = 1.4;

/** A value to enter in a phone's settings. Pressing the row copies it. */
export function CopyRow({ label, value }: { label: string; value: string }): ReactElement {
  const copyText = useCopyText();
  return (
    <RowContainer
      aria-label={`Copy ${label.toLowerCase()}, ${value}`}
      onPress={() => copyText(label, value)}
      style={styles.row}
    >
      <View style={styles.text}>
        <Text variant="footnote" color="secondaryText">
          {label}
        </Text>
        <Text maxFontSizeMultiplier={MAX_VALUE_FONT_SCALE} style={styles.value}>
          {value}
        </Text>
      </View>
      <Icon icon={Copy} color="accent" />
    </RowContainer>
  );
}

const styles = StyleSheet.create({
  row: { gap: 8 },
  text: { flex: 1 },
  value: { letterSpacing: 0.3 },
});
