import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GradientTile } from './GradientTile';
import { Icon } from './Icon';
import { RowContainer, type RowContainerProps } from './RowContainer';
import { Text } from './Text';
import type { GradientName } from './theme';
import { useHasLargeText } from './use-has-large-text';

const TONE_COLORS = { default: 'text', accent: 'accent', destructive: 'danger' } as const;

export interface ListRowProps extends Omit<RowContainerProps, 'children'> {
  title: string;
  subtitle?: string;
  value?: string;
  /** Omitted when the text is large. */
  icon?: LucideIcon;
  /** Draws `icon` on a tile with this gradient. */
  iconGradient?: GradientName;
  tone?: keyof typeof TONE_COLORS;
  hasChevron?: boolean;
  trailing?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  iconGradient,
  tone = 'default',
  hasChevron = false,
  trailing,
  ...containerProps
}: ListRowProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const valueText = value !== undefined && (
    <Text variant="subhead" color="secondaryText" style={!hasLargeText && styles.trailingValue}>
      {value}
    </Text>
  );
  return (
    <RowContainer
      {...containerProps}
      style={[hasLargeText && styles.narrowGaps, containerProps.style]}
    >
      {icon && iconGradient && !hasLargeText && (
        <GradientTile gradient={iconGradient} size={30} radius={9}>
          <Icon icon={icon} color="onFill" size={18} />
        </GradientTile>
      )}
      {icon && !iconGradient && !hasLargeText && <Icon icon={icon} color={TONE_COLORS[tone]} />}
      <View style={styles.text}>
        <Text color={TONE_COLORS[tone]}>{title}</Text>
        {subtitle !== undefined && (
          <Text variant="footnote" color="secondaryText">
            {subtitle}
          </Text>
        )}
        {hasLargeText && valueText}
      </View>
      {!hasLargeText && valueText}
      {trailing}
      {hasChevron && (
        <View style={styles.chevron}>
          <Icon icon={ChevronRight} color="secondaryText" size={18} />
        </View>
      )}
    </RowContainer>
  );
}

const styles = StyleSheet.create({
  narrowGaps: { gap: 6 },
  text: { flex: 1 },
  trailingValue: { maxWidth: '45%', textAlign: 'right' },
  chevron: { marginHorizontal: -4 },
});
