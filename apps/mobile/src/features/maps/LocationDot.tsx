import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { MarkerFrame } from '../../platform/maps';
import { createThemedStyles, MAP_SHADOW } from '../../ui/theme';

export const LOCATION_DOT_FRAME: MarkerFrame = { width: 32, height: 32, anchorY: 16 };

/** The user's own position: the content of a marker with `LOCATION_DOT_FRAME`. */
export function LocationDot(): ReactElement {
  return <View style={useStyles().dot} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  dot: {
    width: 20,
    height: 20,
    margin: 6,
    borderRadius: 10,
    borderWidth: 3,
    borderColor: colors.onFill,
    backgroundColor: colors.accentFill,
    boxShadow: MAP_SHADOW,
  },
}));
