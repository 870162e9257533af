import type { ReactElement } from 'react';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';

/** The licences of the tile pack's data require this credit. The phone's own logo is at the left. */
export function MapAttribution(): ReactElement {
  const styles = useStyles();
  return (
    <Text color="secondaryText" align="right" allowFontScaling={false} style={styles.attribution}>
      {'© OpenStreetMap contributors\nGeoNames · Natural Earth'}
    </Text>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  attribution: {
    position: 'absolute',
    right: 12,
    bottom: 4,
    paddingHorizontal: 4,
    borderRadius: 4,
    fontSize: 9,
    lineHeight: 12,
    backgroundColor: colors.mapLand,
    pointerEvents: 'none',
  },
}));
