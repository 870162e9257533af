import type { Circle, Coordinates, Geofence } from '@all-one/protocol';
import { useState } from 'react';
import type { MapArea } from '../../../platform/maps';
import { useServices } from '../../../platform/services';
import { useAsyncAction } from '../../../session/use-async-action';
import { useErrorToast } from '../../../session/use-error-toast';
import { useSession } from '../../../session/use-session';
import { useToast } from '../../../ui/use-toast';
import { WORLD_AREA } from '../../maps/enclosing-area';
import { useMapStatus } from '../../maps/use-map-status';
import { useCircleLocations } from '../use-circle-locations';
import type { AreaPickerProps } from './AreaPicker';

const DEFAULT_RADIUS_METERS = 150;
/** The map shows this many radii around the centre. */
const FOCUS_RADIUS_FACTOR = 2;

function getFocusArea(center: Coordinates | undefined, radiusMeters: number): MapArea {
  return center ? { center, radiusMeters: radiusMeters * FOCUS_RADIUS_FACTOR } : WORLD_AREA;
}

/** Starts at `geofence`, or else at the user's last shared location. */
export function useAreaPicker(circle: Circle, geofence: Geofence | undefined): AreaPickerProps {
  const { location } = useServices();
  const { userId } = useSession();
  const showToast = useToast();
  const ownLocation = useCircleLocations(circle).data?.locations.find(
    (item) => item.userId === userId,
  );
  const [center, setCenter] = useState<Coordinates | undefined>(geofence ?? ownLocation);
  const [radiusMeters, setRadiusMeters] = useState(geofence?.radiusMeters ?? DEFAULT_RADIUS_METERS);
  const [focusArea, setFocusArea] = useState(() =>
    getFocusArea(center ?? circle.geofences[0], radiusMeters),
  );

  const locateAction = useAsyncAction(async () => {
    const position =
      (await location.requestPermission()) === 'granted' && (await location.findPosition());
    if (!position) return showToast("Couldn't find you. Check that location is on.", 'error');
    setCenter(position);
    setFocusArea(getFocusArea(position, radiusMeters));
  }, useErrorToast());

  return {
    hasMap: useMapStatus() !== 'unavailable',
    center,
    radiusMeters,
    focusArea,
    isLocating: locateAction.isPending,
    onChangeCenter: setCenter,
    onChangeRadius: setRadiusMeters,
    onReleaseRadius: (value) => setFocusArea(getFocusArea(center, value)),
    onLocate: locateAction.runAction,
  };
}
