import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { RADII, useTheme } from './theme';
import { useHasLargeText } from './use-has-large-text';

export interface NoticeProps {
  icon: LucideIcon;
  title: string;
  description: string;
  tone?: 'accent' | 'warning' | 'danger';
  /** The compact button that resolves the state. */
  children?: ReactNode;
}

/** A state that requires the user's attention, above a screen's sections. */
export function Notice({
  icon,
  title,
  description,
  tone = 'warning',
  children,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  return (
    <View style={[styles.card, { backgroundColor: colors[`${tone}Tint`] }]}>
      <View style={[styles.message, hasLargeText && styles.fullWidth]}>
        {!hasLargeText && <Icon icon={icon} color={tone} />}
        <View style={styles.text}>
          <Text variant="subhead" weight="semibold">
            {title}
          </Text>
          <Text variant="footnote" color="secondaryText">
            {description}
          </Text>
        </View>
      </View>
      {children ? <View style={styles.action}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 10,
    padding: 12,
    borderRadius: RADII.card,
  },
  // The action keeps its own width beside the message, and fills the line when it wraps.
  message: {
    flexGrow: 100,
    flexBasis: 200,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingStart: 4,
  },
  fullWidth: { flexBasis: '100%' },
  action: { flexGrow: 1, maxWidth: '100%' },
  text: { flex: 1 },
});
