import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Pressable, type PressableProps } from './Pressable';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { createThemedStyles, MAX_BAR_FONT_SCALE, RADII, SIZES } from './theme';

export const ACTION_TILE_HEIGHT = 66;

interface ActionTileProps extends Pick<PressableProps, 'role' | 'aria-label' | 'aria-checked'> {
  label: string;
  icon: LucideIcon;
  /** `card` is for the grouped background, and `tinted` for a sheet. */
  variant?: 'card' | 'tinted' | 'filled';
  /** Replaces the icon with a spinner and ignores presses. */
  isLoading?: boolean;
  onPress: () => void;
}

export function ActionTile({
  label,
  icon,
  variant = 'card',
  isLoading = false,
  onPress,
  ...accessibilityProps
}: ActionTileProps): ReactElement {
  const styles = useStyles();
  const color = variant === 'filled' ? 'onFill' : 'accent';
  return (
    <Pressable
      aria-label={label}
      {...accessibilityProps}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={() => onPress()}
      style={[styles.tile, styles[variant]]}
    >
      <View style={styles.icon}>
        {isLoading ? <Spinner color={color} /> : <Icon icon={icon} color={color} />}
      </View>
      <Text
        variant="footnote"
        weight="semibold"
        color={color}
        align="center"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {label}
      </Text>
    </Pressable>
  );
}

/** Lays out up to three ActionTiles with equal widths. */
export function ActionTileRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().row}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: 8 },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 4,
    minHeight: ACTION_TILE_HEIGHT,
    paddingTop: 12,
    paddingBottom: 10,
    borderRadius: RADII.card,
  },
  card: { backgroundColor: colors.cardBackground },
  tinted: { backgroundColor: colors.accentTint },
  filled: { backgroundColor: colors.accentFill },
  icon: { justifyContent: 'center', height: SIZES.icon },
}));
