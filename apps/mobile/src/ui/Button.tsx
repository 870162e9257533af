import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { MAX_BAR_FONT_SCALE, RADII, SIZES, useTheme, type ColorName } from './theme';
import { useHasLargeText } from './use-has-large-text';

type ButtonVariant =
  'primary' | 'tinted' | 'plain' | 'success' | 'destructive' | 'destructiveTinted';

const VARIANT_COLORS: Record<ButtonVariant, { background?: ColorName; foreground: ColorName }> = {
  primary: { background: 'accentFill', foreground: 'onFill' },
  tinted: { background: 'accentTint', foreground: 'accent' },
  plain: { foreground: 'accent' },
  success: { background: 'successFill', foreground: 'onFill' },
  destructive: { background: 'dangerFill', foreground: 'onFill' },
  destructiveTinted: { background: 'dangerTint', foreground: 'danger' },
};

interface ButtonProps {
  label: string;
  /** Replaces `label` for screen readers, where several buttons have the same one. */
  'aria-label'?: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  /** Replaces the icon with a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  /** For a button that shares its row or bar, and so limits the scaling of its label. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  'aria-label': accessibleName = label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  isCompact = false,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = VARIANT_COLORS[variant];
  const hasLargeLabel = useHasLargeText() && !isCompact;
  return (
    <Pressable
      aria-label={accessibleName}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        background && { backgroundColor: colors[background] },
        isCompact && styles.compact,
        hasLargeLabel && styles.narrowPadding,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading && <Spinner color={foreground} />}
      {icon && !isLoading && !hasLargeLabel && <Icon icon={icon} color={foreground} size={20} />}
      <Text
        variant={isCompact ? 'subhead' : 'headline'}
        weight="semibold"
        color={foreground}
        maxFontSizeMultiplier={isCompact ? MAX_BAR_FONT_SCALE : undefined}
        style={styles.label}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: SIZES.control,
    paddingHorizontal: 20,
    paddingVertical: 8,
    borderRadius: RADII.control,
  },
  compact: { minHeight: SIZES.touchTarget, paddingHorizontal: 14, borderRadius: RADII.small },
  narrowPadding: { paddingHorizontal: 10 },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1, textAlign: 'center' },
});
