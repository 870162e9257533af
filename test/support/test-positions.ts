import { getDestination } from '@all-one/protocol';

export const HOME = { lat: 60.168_731, lng: 24.941_357 };

export function getPositionNorthOfHome(distanceMeters: number) {
  return getDestination(HOME, distanceMeters, 0);
}

export const SCHOOL = getPositionNorthOfHome(1000);
