import {
  convertToDegrees,
  convertToRadians,
  type Coordinates,
  getDistanceMeters,
} from '@all-one/protocol';
import type { MapArea } from '../../platform/maps';

export const WORLD_AREA: MapArea = { center: { lat: 35, lng: 10 }, radiusMeters: 4_000_000 };

const MIN_RADIUS_METERS = 300;
/** Leaves room for the pins at the edge. */
const MARGIN_FACTOR = 1.35;

/** Returns an area that shows all of `points`, or null if there are none. */
export function getEnclosingArea(points: Coordinates[]): MapArea | null {
  if (points.length === 0) return null;

  const latitudes = points.map((point) => point.lat);
  const center = {
    lat: (Math.min(...latitudes) + Math.max(...latitudes)) / 2,
    lng: getCircularMean(points.map((point) => point.lng)),
  };
  const maxDistanceMeters = Math.max(...points.map((point) => getDistanceMeters(center, point)));
  return { center, radiusMeters: Math.max(MIN_RADIUS_METERS, maxDistanceMeters * MARGIN_FACTOR) };
}

/** Unlike the arithmetic mean, this is right across the antimeridian. */
function getCircularMean(anglesDegrees: number[]): number {
  const angles = anglesDegrees.map(convertToRadians);
  const sineSum = angles.reduce((sum, angle) => sum + Math.sin(angle), 0);
  const cosineSum = angles.reduce((sum, angle) => sum + Math.cos(angle), 0);
  return convertToDegrees(Math.atan2(sineSum, cosineSum));
}
