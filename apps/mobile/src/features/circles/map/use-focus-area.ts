import type { Geofence, MemberLocation } from '@all-one/protocol';
import { useState } from 'react';
import type { MapArea } from '../../../platform/maps';
import { getEnclosingArea, WORLD_AREA } from '../../maps/enclosing-area';
import type { MemberSummary } from './member-summaries';

/** Keeps the lowest pin's caption above the map's attribution. */
const CAPTION_MARGIN_FACTOR = 1.2;

function getArea(locations: MemberLocation[], geofences: Geofence[]): MapArea {
  const area = getEnclosingArea(locations) ?? getEnclosingArea(geofences) ?? WORLD_AREA;
  const accuraciesMeters = locations.map((location) => location.accuracyMeters);
  const radiusMeters = Math.max(area.radiusMeters, ...accuraciesMeters);
  return { ...area, radiusMeters: radiusMeters * CAPTION_MARGIN_FACTOR };
}

/**
 * Follows the selected member. With none selected it fits everyone, but only when a pin appears or
 * disappears, so that a moving pin does not undo the user's own panning.
 */
export function useFocusArea(
  summaries: MemberSummary[],
  selectedUserId: string | undefined,
  geofences: Geofence[],
): { focusArea: MapArea; refitMap: () => void } {
  const locations = summaries.flatMap((summary) => summary.location ?? []);
  const selectedLocation = locations.find((location) => location.userId === selectedUserId);
  const area = getArea(selectedLocation ? [selectedLocation] : locations, geofences);
  const key = selectedLocation
    ? [selectedLocation.lat, selectedLocation.lng].join()
    : locations.map((location) => location.userId).join();

  const [focus, setFocus] = useState({ key, area });
  if (focus.key !== key) setFocus({ key, area });
  return { focusArea: focus.area, refitMap: () => setFocus({ key, area }) };
}
