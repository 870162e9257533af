import { type Geofence, getDestination } from '@all-one/protocol';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { MapCircle, MapMarker, MarkerFrame } from '../../../platform/maps';
import { Text } from '../../../ui/Text';
import { createThemedStyles, type Theme } from '../../../ui/theme';

const LABEL_FRAME: MarkerFrame = { width: 120, height: 20, anchorY: 20 };

export function createGeofenceCircle(
  { id, lat, lng, radiusMeters }: Omit<Geofence, 'name'>,
  colors: Theme['colors'],
): MapCircle {
  return {
    id,
    center: { lat, lng },
    radiusMeters,
    fillColor: colors.geofenceFill,
    strokeColor: colors.success,
  };
}

/** The name sits on the northern edge, because a member's pin often covers the centre. */
export function createGeofenceMarker(geofence: Geofence): MapMarker {
  return {
    id: geofence.id,
    coordinates: getDestination(geofence, geofence.radiusMeters, 0),
    label: geofence.name,
    frame: LABEL_FRAME,
    content: <GeofenceLabel name={geofence.name} />,
  };
}

function GeofenceLabel({ name }: { name: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <View style={styles.label}>
        <Text
          variant="metadata"
          weight="semibold"
          color="onFill"
          numberOfLines={1}
          allowFontScaling={false}
          directionFrom={name}
        >
          {name}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { alignItems: 'center' },
  label: {
    maxWidth: '100%',
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: 10,
    backgroundColor: colors.successFill,
  },
}));
