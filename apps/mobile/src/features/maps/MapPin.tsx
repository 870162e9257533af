import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { MarkerFrame } from '../../platform/maps';
import { Text } from '../../ui/Text';
import { createThemedStyles, MAP_SHADOW, useTheme, type ColorName } from '../../ui/theme';

export const PIN_AVATAR_SIZE = 42;
const RING_WIDTH = 3;
/** Keeps the shadow inside the frame. */
const SHADOW_MARGIN = 4;

export const PIN_FRAME: MarkerFrame = {
  width: 104,
  height: 84,
  anchorY: SHADOW_MARGIN + RING_WIDTH + PIN_AVATAR_SIZE / 2,
};

interface MapPinProps {
  /** An avatar of `PIN_AVATAR_SIZE`. */
  children: ReactNode;
  caption: string;
  ringColor?: ColorName;
  captionColor?: ColorName;
}

/** The content of a marker with `PIN_FRAME`. */
export function MapPin({
  children,
  caption,
  ringColor = 'cardBackground',
  captionColor = 'text',
}: MapPinProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.pin}>
      <View style={[styles.ring, { backgroundColor: colors[ringColor] }]}>{children}</View>
      <View style={styles.caption}>
        <Text
          variant="metadata"
          weight="semibold"
          color={captionColor}
          numberOfLines={1}
          allowFontScaling={false}
        >
          {caption}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pin: { alignItems: 'center', gap: 3, padding: SHADOW_MARGIN },
  ring: { padding: RING_WIDTH, borderRadius: PIN_AVATAR_SIZE, boxShadow: MAP_SHADOW },
  caption: {
    maxWidth: '100%',
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: 11,
    backgroundColor: colors.cardBackground,
    boxShadow: MAP_SHADOW,
  },
}));
