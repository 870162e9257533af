import {
  convertToDegrees,
  convertToRadians,
  type Coordinates,
  EARTH_RADIUS_METERS,
} from '@all-one/protocol';
import type { LatLng, Region } from 'react-native-maps';
import type { MapArea } from '../../maps';

/** MapKit throws for a region that reaches past a pole or around the world. */
const MAX_LATITUDE = 85;
const MAX_LONGITUDE_DELTA = 359;

export function convertToLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

export function convertToRegion({ center, radiusMeters }: MapArea): Region {
  const latitude = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, center.lat));
  const diameterDegrees = convertToDegrees((2 * radiusMeters) / EARTH_RADIUS_METERS);
  const longitudeDelta = diameterDegrees / Math.cos(convertToRadians(latitude));
  return {
    latitude,
    longitude: center.lng,
    latitudeDelta: Math.min(diameterDegrees, 2 * (90 - Math.abs(latitude))),
    longitudeDelta: Math.min(longitudeDelta, MAX_LONGITUDE_DELTA),
  };
}
