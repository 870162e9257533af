import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { SIZES, useTheme, type ColorName } from './theme';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  strokeWidth?: number;
  /** Without a label the icon is decorative, and screen readers skip it. */
  label?: string;
}

/** Memoized, because each render of a glyph converts the attributes of all its shapes. */
export const Icon = memo(function Icon({
  icon: Glyph,
  color = 'text',
  size = SIZES.icon,
  strokeWidth,
  label,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  const hasLabel = label !== undefined;
  return (
    <View role="img" accessible={hasLabel} aria-hidden={!hasLabel} aria-label={label}>
      <Glyph color={colors[color]} size={size} strokeWidth={strokeWidth} />
    </View>
  );
});
