import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../../ui/theme';

/** Marks the Circles tab while this device shares its location. */
export function SharingDot(): ReactElement {
  return <View style={useStyles().dot} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  dot: {
    position: 'absolute',
    right: 9,
    bottom: 0,
    width: 13,
    height: 13,
    borderWidth: 2,
    borderRadius: 7,
    borderColor: colors.background,
    backgroundColor: colors.success,
  },
}));
