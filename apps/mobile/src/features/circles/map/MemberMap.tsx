import type { Circle } from '@all-one/protocol';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinHouse from 'lucide-react-native/icons/map-pin-house';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { MAP_SHADOW, SIZES, useTheme } from '../../../ui/theme';
import { OfflineMap } from '../../maps/OfflineMap';
import { TopFade } from '../../maps/TopFade';
import { createGeofenceCircle, createGeofenceMarker } from '../geofences/geofence-overlays';
import { createMemberMarkers } from './member-markers';
import type { MemberSummary } from './member-summaries';
import { useFocusArea } from './use-focus-area';

/** Keeps the buttons above the map's attribution and the phone's map logo. */
const ATTRIBUTION_HEIGHT = 36;

export interface MemberMapProps {
  circle: Circle;
  summaries: MemberSummary[];
  selectedUserId: string | undefined;
  onSelectMember: (userId: string | undefined) => void;
  onOpenGeofences: () => void;
  /** Omitted while nobody could be alerted, or the user's SOS is on. */
  onStartSos?: () => void;
}

/** The map with its pins and buttons. `panelHeight` is the part of it that the panel covers. */
export function MemberMap(props: MemberMapProps & { panelHeight: number }): ReactElement {
  const { circle, summaries, selectedUserId, panelHeight, onSelectMember, onStartSos } = props;
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { focusArea, refitMap } = useFocusArea(summaries, selectedUserId, circle.geofences);

  const accuracyCircles = summaries
    .flatMap((summary) => summary.location ?? [])
    .map((location) => ({
      id: location.userId,
      center: location,
      radiusMeters: location.accuracyMeters,
      fillColor: colors.mapAreaFill,
      strokeColor: colors.mapAreaStroke,
    }));
  const geofenceCircles = circle.geofences.map((geofence) =>
    createGeofenceCircle(geofence, colors),
  );

  function fitAllMembers(): void {
    onSelectMember(undefined);
    refitMap();
  }

  return (
    <>
      <OfflineMap
        focusArea={focusArea}
        padding={{ top: insets.top + SIZES.header, right: 0, bottom: panelHeight, left: 0 }}
        markers={[
          ...circle.geofences.map(createGeofenceMarker),
          ...createMemberMarkers(summaries, selectedUserId, onSelectMember),
        ]}
        circles={[...geofenceCircles, ...accuracyCircles]}
        isInteractive
      />
      <TopFade coveredHeight={insets.top} />
      <View style={[styles.buttons, { bottom: panelHeight + ATTRIBUTION_HEIGHT }]}>
        {onStartSos && (
          <Button
            label="SOS"
            aria-label="Send an SOS"
            variant="destructive"
            isCompact
            onPress={onStartSos}
            style={styles.sosButton}
          />
        )}
        <View style={styles.mapButtons}>
          <IconButton
            icon={MapPinHouse}
            label="Places"
            variant="floating"
            onPress={props.onOpenGeofences}
          />
          <IconButton
            icon={LocateFixed}
            label="Show everyone"
            variant="floating"
            color="accent"
            onPress={fitAllMembers}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: {
    position: 'absolute',
    left: SIZES.screenMargin,
    right: SIZES.screenMargin - 2,
    flexDirection: 'row',
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  sosButton: {
    minWidth: SIZES.control,
    minHeight: SIZES.control,
    paddingHorizontal: 8,
    borderRadius: SIZES.control / 2,
    boxShadow: MAP_SHADOW,
  },
  mapButtons: { gap: 6, marginStart: 'auto' },
});
