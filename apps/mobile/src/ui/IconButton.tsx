import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Pressable, type PressableProps } from './Pressable';
import { createThemedStyles, MAP_SHADOW, SIZES, type ColorName } from './theme';

type IconButtonVariant = 'plain' | 'filled' | 'tinted' | 'floating';

const ICON_COLORS: Record<IconButtonVariant, ColorName> = {
  plain: 'text',
  filled: 'onFill',
  tinted: 'accent',
  floating: 'text',
};

interface IconButtonProps extends Omit<PressableProps, 'children'> {
  icon: LucideIcon;
  /** What a screen reader announces. */
  label: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = ICON_COLORS[variant],
  isDisabled = false,
  style,
  ...pressableProps
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      {...pressableProps}
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.touchTarget, isDisabled && styles.disabled, style]}
    >
      <View style={[styles.circle, variant !== 'plain' && styles[variant]]}>
        <Icon icon={icon} color={color} />
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  touchTarget: { width: SIZES.touchTarget, height: SIZES.touchTarget, padding: 2 },
  circle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SIZES.touchTarget / 2,
  },
  filled: { backgroundColor: colors.accentFill },
  tinted: { backgroundColor: colors.accentTint },
  floating: { backgroundColor: colors.cardBackground, boxShadow: MAP_SHADOW },
  disabled: { opacity: 0.45 },
}));
