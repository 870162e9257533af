import {
  type Coordinates,
  MAX_GEOFENCE_RADIUS_METERS,
  MIN_GEOFENCE_RADIUS_METERS,
} from '@all-one/protocol';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { MapArea } from '../../../platform/maps';
import { Card } from '../../../ui/Card';
import { IconButton } from '../../../ui/IconButton';
import { ListRow } from '../../../ui/ListRow';
import { Slider } from '../../../ui/Slider';
import { Spinner } from '../../../ui/Spinner';
import { Text } from '../../../ui/Text';
import {
  createThemedStyles,
  MAP_SHADOW,
  MAX_BAR_FONT_SCALE,
  RADII,
  SIZES,
  useTheme,
} from '../../../ui/theme';
import { OfflineMap } from '../../maps/OfflineMap';
import { formatMeters } from '../location-labels';
import { createGeofenceCircle } from './geofence-overlays';

const RADIUS_STEP_METERS = 50;
const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };

export interface AreaPickerProps {
  hasMap: boolean;
  /** Undefined until the map or the device has given one. */
  center: Coordinates | undefined;
  radiusMeters: number;
  focusArea: MapArea;
  isLocating: boolean;
  onChangeCenter: (center: Coordinates) => void;
  onChangeRadius: (radiusMeters: number) => void;
  onReleaseRadius: (radiusMeters: number) => void;
  onLocate: () => void;
}

/** Chooses a geofence's centre and radius. */
export function AreaPicker(props: AreaPickerProps): ReactElement {
  const styles = useStyles();
  const radiusText = formatMeters(props.radiusMeters);
  return (
    <Card style={props.hasMap && styles.mapCard}>
      {props.hasMap ? <CenterMap {...props} /> : <CenterRow {...props} />}
      <View style={styles.radius}>
        <View aria-hidden style={styles.radiusLabel}>
          <Text variant="headline">Radius</Text>
          <Text variant="subhead" color="secondaryText" isTabular>
            {radiusText}
          </Text>
        </View>
        <Slider
          label="Radius"
          value={props.radiusMeters}
          valueText={radiusText}
          minValue={MIN_GEOFENCE_RADIUS_METERS}
          maxValue={MAX_GEOFENCE_RADIUS_METERS}
          step={RADIUS_STEP_METERS}
          onChange={props.onChangeRadius}
          onRelease={props.onReleaseRadius}
        />
      </View>
    </Card>
  );
}

function CenterMap({
  center,
  radiusMeters,
  focusArea,
  isLocating,
  onChangeCenter,
  onLocate,
}: AreaPickerProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.map}>
      <OfflineMap
        focusArea={focusArea}
        padding={NO_PADDING}
        markers={[]}
        circles={
          center ? [createGeofenceCircle({ ...center, id: 'area', radiusMeters }, colors)] : []
        }
        isInteractive
        onCenterChange={onChangeCenter}
      />
      <View style={styles.centerDot} />
      <View style={styles.hint}>
        <Text variant="footnote" weight="medium" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          Move the map to set the place
        </Text>
      </View>
      <IconButton
        icon={LocateFixed}
        label="Use my location"
        variant="floating"
        color="accent"
        isDisabled={isLocating}
        onPress={onLocate}
        style={styles.locateButton}
      />
    </View>
  );
}

function CenterRow({ center, isLocating, onLocate }: AreaPickerProps): ReactElement {
  return (
    <ListRow
      title="Use my location"
      subtitle={
        center
          ? `Set to ${center.lat.toFixed(4)}, ${center.lng.toFixed(4)}`
          : "The map isn't available, so save a place while you're there."
      }
      icon={LocateFixed}
      tone="accent"
      trailing={isLocating && <Spinner />}
      onPress={onLocate}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  mapCard: { flex: 1 },
  map: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  centerDot: {
    width: 22,
    height: 22,
    borderWidth: 4,
    borderRadius: 11,
    borderColor: colors.onFill,
    backgroundColor: colors.successFill,
    boxShadow: MAP_SHADOW,
    pointerEvents: 'none',
  },
  hint: {
    position: 'absolute',
    top: 12,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: RADII.card,
    backgroundColor: colors.cardBackground,
    boxShadow: MAP_SHADOW,
    pointerEvents: 'none',
  },
  locateButton: { position: 'absolute', right: 10, bottom: 36 },
  radius: { paddingHorizontal: SIZES.screenMargin, paddingTop: 12 },
  radiusLabel: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
}));
