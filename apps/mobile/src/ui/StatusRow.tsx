import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, type BadgeProps } from './Badge';
import { RowContainer } from './RowContainer';
import { Text } from './Text';
import { useHasLargeText } from './use-has-large-text';

export const STATUS_ROW_HEIGHT = 72;

interface StatusRowProps {
  avatar: ReactNode;
  title: string;
  subtitle: string;
  badge: BadgeProps;
  onPress?: () => void;
}

/** A connected service or device with its state. Large text moves the badge below the text. */
export function StatusRow({
  avatar,
  title,
  subtitle,
  badge,
  onPress,
}: StatusRowProps): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <RowContainer onPress={onPress} style={[styles.row, hasLargeText && styles.column]}>
      {!hasLargeText && avatar}
      <View style={hasLargeText ? styles.columnText : styles.rowText}>
        <Text variant="headline" align="left" numberOfLines={2} directionFrom={title}>
          {title}
        </Text>
        <Text variant="footnote" color="secondaryText">
          {subtitle}
        </Text>
      </View>
      <Badge {...badge} />
    </RowContainer>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: STATUS_ROW_HEIGHT },
  column: { flexDirection: 'column', alignItems: 'flex-start', gap: 6, paddingBottom: 14 },
  rowText: { flex: 1 },
  columnText: { alignSelf: 'stretch' },
});
