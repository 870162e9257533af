import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../ui/Icon';
import { Pressable, type PressableProps } from '../../../ui/Pressable';
import { Spinner } from '../../../ui/Spinner';
import { Text } from '../../../ui/Text';
import { createThemedStyles, MAX_BAR_FONT_SCALE, RADII, SIZES } from '../../../ui/theme';

export const ACTION_TILE_HEIGHT = 66;

interface ActionTileProps extends Pick<PressableProps, 'role' | 'aria-label' | 'aria-checked'> {
  label: string;
  icon: LucideIcon;
  isPrimary?: boolean;
  /** Replaces the icon with a spinner and ignores presses. */
  isLoading?: boolean;
  onPress: () => void;
}

export function ActionTile({
  label,
  icon,
  isPrimary = false,
  isLoading = false,
  onPress,
  ...accessibilityProps
}: ActionTileProps): ReactElement {
  const styles = useStyles();
  const color = isPrimary ? 'onFill' : 'accent';
  return (
    <Pressable
      aria-label={label}
      {...accessibilityProps}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={() => onPress()}
      style={[styles.tile, isPrimary && styles.primaryTile]}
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

/** Lays out up to three ActionTiles with equal widths, on the grouped background. */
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
    backgroundColor: colors.cardBackground,
  },
  primaryTile: { backgroundColor: colors.accentFill },
  icon: { justifyContent: 'center', height: SIZES.icon },
}));
