import { z } from 'zod';

/** The mean radius of the WGS 84 ellipsoid. */
export const EARTH_RADIUS_METERS = 6_371_008.8;
export const METERS_PER_KM = 1000;

/** WGS 84 degrees. */
export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type Coordinates = z.infer<typeof coordinatesSchema>;

export function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function convertToDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

/** The great-circle distance, by the haversine formula. */
export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  const latitudeTerm = Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2;
  const longitudeTerm = Math.sin(convertToRadians(to.lng - from.lng) / 2) ** 2;
  const longitudeScale = Math.cos(convertToRadians(from.lat)) * Math.cos(convertToRadians(to.lat));
  // Rounding can push the haversine of antipodal points above 1.
  const haversine = Math.min(1, latitudeTerm + longitudeScale * longitudeTerm);
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(haversine));
}

/** Follows the great circle that leaves `origin` at `bearingDegrees`, clockwise from north. */
export function getDestination(
  origin: Coordinates,
  distanceMeters: number,
  bearingDegrees: number,
): Coordinates {
  const { sin, cos } = Math;
  const angle = distanceMeters / EARTH_RADIUS_METERS;
  const bearing = convertToRadians(bearingDegrees);
  const originLat = convertToRadians(origin.lat);
  const lat = Math.asin(sin(originLat) * cos(angle) + cos(originLat) * sin(angle) * cos(bearing));
  const lngOffset = Math.atan2(
    sin(bearing) * sin(angle) * cos(originLat),
    cos(angle) - sin(originLat) * sin(lat),
  );
  const lng = origin.lng + convertToDegrees(lngOffset);
  return { lat: convertToDegrees(lat), lng: ((lng + 540) % 360) - 180 };
}
