import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapViewProps } from '../../platform/maps';
import { useServices } from '../../platform/services';
import { Spinner } from '../../ui/Spinner';
import { createThemedStyles, useTheme } from '../../ui/theme';
import { MapAttribution } from './MapAttribution';
import { useMapStatus } from './use-map-status';

/** Fills its parent with the bundled map. */
export function OfflineMap(props: Omit<MapViewProps, 'colorScheme'>): ReactElement {
  const { MapView } = useServices().maps;
  const { colorScheme } = useTheme();
  const status = useMapStatus();
  const styles = useStyles();
  const { top, bottom } = props.padding;
  return (
    <View style={styles.map}>
      {/* Android reads the colour scheme only when it creates the map. */}
      {status === 'ready' && <MapView key={colorScheme} colorScheme={colorScheme} {...props} />}
      <View style={[styles.uncoveredArea, { top, bottom }]}>
        {status === 'loading' && <Spinner />}
        {status === 'ready' && <MapAttribution />}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  map: { ...StyleSheet.absoluteFill, backgroundColor: colors.mapLand },
  uncoveredArea: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
}));
