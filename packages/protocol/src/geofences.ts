import { z } from 'zod';
import { type Coordinates, coordinatesSchema, getDistanceMeters } from './geography';
import { idSchema } from './primitives';
import { titleSchema } from './text';

export const MAX_GEOFENCES_PER_CIRCLE = 20;
export const MIN_GEOFENCE_RADIUS_METERS = 100;
export const MAX_GEOFENCE_RADIUS_METERS = 1000;
/** A less accurate position is on neither side of a geofence. */
export const MAX_GEOFENCE_ACCURACY_METERS = 100;

export const geofenceRequestSchema = coordinatesSchema.extend({
  name: titleSchema,
  radiusMeters: z.int().min(MIN_GEOFENCE_RADIUS_METERS).max(MAX_GEOFENCE_RADIUS_METERS),
});
export type GeofenceRequest = z.infer<typeof geofenceRequestSchema>;

export const geofenceSchema = geofenceRequestSchema.extend({ id: idSchema, name: z.string() });
export type Geofence = z.infer<typeof geofenceSchema>;

export type GeofenceSide = 'inside' | 'outside';

/**
 * Returns null for a position that is inaccurate or just outside the boundary. A device that is
 * `inside` is at most `MAX_GEOFENCE_ACCURACY_METERS` past the boundary, and one that is `outside`
 * is farther, so measurement errors cannot put a stationary device on both sides.
 */
export function getGeofenceSide(
  position: Coordinates & { accuracyMeters: number },
  geofence: Coordinates & { radiusMeters: number },
): GeofenceSide | null {
  if (position.accuracyMeters > MAX_GEOFENCE_ACCURACY_METERS) return null;
  const metersPastBoundary = getDistanceMeters(position, geofence) - geofence.radiusMeters;
  if (metersPastBoundary <= 0) return 'inside';
  const isOutside = metersPastBoundary - position.accuracyMeters > MAX_GEOFENCE_ACCURACY_METERS;
  return isOutside ? 'outside' : null;
}
