import type { NearbyResult } from '@all-one/client';
import { getDestination, MAX_NEARBY_USERS, METERS_PER_KM } from '@all-one/protocol';
import { useMemo, type ReactElement } from 'react';
import type { MapMarker } from '../../../platform/maps';
import { useTheme } from '../../../ui/theme';
import { LOCATION_DOT_FRAME, LocationDot } from '../../maps/LocationDot';
import { PIN_FRAME } from '../../maps/MapPin';
import { OfflineMap } from '../../maps/OfflineMap';
import { formatDistanceRange, formatUserCount, getUserLabel } from '../nearby-labels';
import type { UserCluster } from './cluster-users';
import { NearbyPin } from './NearbyPin';
import { layOutPins, MIN_CENTER_DISTANCE } from './pin-layout';

const RING_FRACTIONS = [1, 2 / 3, 1 / 3];
/** In points: keeps a pin on the outer ring inside the uncovered area. */
const RING_MARGINS = { horizontal: 34, vertical: 56 };

interface DistanceMapProps {
  result: NearbyResult;
  width: number;
  height: number;
  /** The height that other views cover at the top. */
  topInset: number;
  bottomInset: number;
  onPressCluster: (cluster: UserCluster) => void;
}

/** A full result says nothing about the area beyond its last user, so the map ends there. */
function getMapRadiusKm({ search, users }: NearbyResult): number {
  return users[MAX_NEARBY_USERS - 1]?.distanceKm ?? search.radiusKm;
}

function getClusterLabel({ users, minKm, maxKm }: UserCluster): string {
  if (users.length === 1) return getUserLabel(users[0]);
  return `${formatUserCount(users.length)}, ${formatDistanceRange(minKm, maxKm)} away`;
}

/** Cannot be zoomed or panned, because the pins are laid out for one scale. */
export function DistanceMap({
  result,
  width,
  height,
  topInset,
  bottomInset,
  onPressCluster,
}: DistanceMapProps): ReactElement {
  const { colors } = useTheme();
  const { lat, lng } = result.search;
  const radiusKm = getMapRadiusKm(result);
  const radiusMeters = radiusKm * METERS_PER_KM;
  const center = { lat, lng };
  const uncoveredHeight = height - topInset - bottomInset;
  const radiusPoints = Math.max(
    MIN_CENTER_DISTANCE,
    Math.min(width / 2 - RING_MARGINS.horizontal, uncoveredHeight / 2 - RING_MARGINS.vertical),
  );
  const metersPerPoint = radiusMeters / radiusPoints;
  const focusArea = useMemo(
    () => ({
      center: { lat, lng },
      radiusMeters: (Math.min(width, uncoveredHeight) / 2) * metersPerPoint,
    }),
    [lat, lng, width, uncoveredHeight, metersPerPoint],
  );

  const ownMarker: MapMarker = {
    id: 'own',
    coordinates: center,
    label: 'You',
    frame: LOCATION_DOT_FRAME,
    content: <LocationDot />,
  };
  const userMarkers = layOutPins(result.users, { radiusKm, radiusPoints }).map(
    ({ cluster, distancePoints, bearingDegrees }): MapMarker => ({
      id: cluster.users[0].userId,
      coordinates: getDestination(center, distancePoints * metersPerPoint, bearingDegrees),
      label: getClusterLabel(cluster),
      frame: PIN_FRAME,
      content: <NearbyPin {...cluster} />,
      onPress: () => onPressCluster(cluster),
    }),
  );
  const circles = RING_FRACTIONS.map((fraction) => ({
    id: String(fraction),
    center,
    radiusMeters: fraction * radiusMeters,
    fillColor: colors.mapAreaFill,
    strokeColor: colors.mapAreaStroke,
  }));

  return (
    <OfflineMap
      focusArea={focusArea}
      padding={{ top: topInset, right: 0, bottom: bottomInset, left: 0 }}
      markers={[ownMarker, ...userMarkers]}
      circles={circles}
      isInteractive={false}
    />
  );
}
