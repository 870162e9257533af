import { convertToRadians, type NearbyUser } from '@all-one/protocol';
import { clusterUsers, type UserCluster } from './cluster-users';

const MAX_PIN_COUNT = 7;
/** The golden angle spreads any number of pins evenly around the centre. */
const GOLDEN_ANGLE_DEGREES = 137.5;
const FIRST_BEARING_DEGREES = 310;
const BEARING_OFFSETS_DEGREES = Array.from({ length: 24 }, (_, index) => index * 15);

/** In points: the side of a square that contains a pin and its longest caption. */
export const PIN_SPACING = 80;
/** In points: the nearest that a pin and its caption can be to the user's own dot. */
export const MIN_CENTER_DISTANCE = 68;

export interface MapScale {
  radiusKm: number;
  /** The length of `radiusKm` on the screen. */
  radiusPoints: number;
}

export interface Pin {
  cluster: UserCluster;
  distancePoints: number;
  /** Chosen for legibility. The app never learns a real direction. */
  bearingDegrees: number;
}

/** Returns the pin's offset from the centre, in points. */
export function getPinOffset({ distancePoints, bearingDegrees }: Pin): { x: number; y: number } {
  const bearing = convertToRadians(bearingDegrees);
  return { x: distancePoints * Math.sin(bearing), y: -distancePoints * Math.cos(bearing) };
}

function arePinsOverlapping(firstPin: Pin, secondPin: Pin): boolean {
  const first = getPinOffset(firstPin);
  const second = getPinOffset(secondPin);
  return Math.abs(first.x - second.x) < PIN_SPACING && Math.abs(first.y - second.y) < PIN_SPACING;
}

/** Returns null if some cluster has no free bearing at its distance. */
function positionClusters(
  clusters: UserCluster[],
  { radiusKm, radiusPoints }: MapScale,
): Pin[] | null {
  const pins: Pin[] = [];
  for (const [index, cluster] of clusters.entries()) {
    const middleKm = (cluster.minKm + cluster.maxKm) / 2;
    const distancePoints = Math.max(MIN_CENTER_DISTANCE, (middleKm / radiusKm) * radiusPoints);
    const preferredDegrees = FIRST_BEARING_DEGREES + index * GOLDEN_ANGLE_DEGREES;
    const freePin = BEARING_OFFSETS_DEGREES.map((offsetDegrees) => ({
      cluster,
      distancePoints,
      bearingDegrees: (preferredDegrees + offsetDegrees) % 360,
    })).find((candidate) => !pins.some((pin) => arePinsOverlapping(pin, candidate)));
    if (!freePin) return null;
    pins.push(freePin);
  }
  return pins;
}

/** Positions `users` by distance alone, and merges them into clusters until no pins overlap. */
export function layOutPins(
  users: NearbyUser[],
  scale: MapScale,
  maxPinCount = MAX_PIN_COUNT,
): Pin[] {
  // A single pin always fits, which ends the recursion.
  return (
    positionClusters(clusterUsers(users, maxPinCount), scale) ??
    layOutPins(users, scale, maxPinCount - 1)
  );
}
