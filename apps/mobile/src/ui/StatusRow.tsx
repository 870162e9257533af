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

/** A connected service or device with its state. A badge that does not fit wraps. */
export function StatusRow({
  avatar,
  title,
  subtitle,
  badge,
  onPress,
}: StatusRowProps): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <RowContainer onPress={onPress} style={styles.row}>
      {!hasLargeText && avatar}
      <View style={styles.content}>
        <View style={[styles.text, hasLargeText && styles.largeText]}>
          <Text variant="headline" align="left" numberOfLines={2} directionFrom={title}>
            {title}
          </Text>
          <Text variant="footnote" color="secondaryText">
            {subtitle}
          </Text>
        </View>
        <Badge {...badge} />
      </View>
    </RowContainer>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: STATUS_ROW_HEIGHT, paddingVertical: 12 },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  text: { flex: 1, minWidth: 120 },
  largeText: { minWidth: '100%' },
});
