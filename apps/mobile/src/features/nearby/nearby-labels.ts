import type { NearbyUser } from '@all-one/protocol';
import { getDisplayName } from '../users/display-name';
import { convertToProfile } from './nearby-profile';

export function formatUserCount(userCount: number): string {
  return userCount === 1 ? '1 person' : `${userCount} people`;
}

export function formatDistanceRange(minKm: number, maxKm: number): string {
  return minKm === maxKm ? `${minKm} km` : `${minKm}–${maxKm} km`;
}

/** What a screen reader announces for a row or a pin. */
export function getUserLabel(user: NearbyUser): string {
  return `${getDisplayName(convertToProfile(user))}, ${user.distanceKm} km away`;
}
