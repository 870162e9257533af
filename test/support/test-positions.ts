import { convertToDegrees, EARTH_RADIUS_METERS } from '@all-one/protocol';

export const HOME = { lat: 60.168_731, lng: 24.941_357 };

export function getPositionNorthOfHome(distanceMeters: number) {
  return { ...HOME, lat: HOME.lat + convertToDegrees(distanceMeters / EARTH_RADIUS_METERS) };
}

export const SCHOOL = getPositionNorthOfHome(1000);
