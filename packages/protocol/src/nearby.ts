import { z } from 'zod';
import { coordinatesSchema } from './geography';
import { MINUTE_MS, SECOND_MS } from './limits';
import { idSchema } from './primitives';

export const MIN_NEARBY_RADIUS_KM = 1;
export const MAX_NEARBY_RADIUS_KM = 100;
export const DEFAULT_NEARBY_RADIUS_KM = 25;
export const MIN_NEARBY_DISTANCE_KM = 1;
export const MAX_NEARBY_USERS = 200;
/** A user can be found for this long after their own last search. */
export const NEARBY_PING_TTL_MS = 30 * MINUTE_MS;
export const NEARBY_REFRESH_INTERVAL_MS = 20 * SECOND_MS;

export const nearbyRadiusKmSchema = z.int().min(MIN_NEARBY_RADIUS_KM).max(MAX_NEARBY_RADIUS_KM);

export const nearbySearchSchema = coordinatesSchema.extend({ radiusKm: nearbyRadiusKmSchema });
export type NearbySearch = z.infer<typeof nearbySearchSchema>;

const nearbyUserSchema = z.object({
  userId: idSchema,
  /** Null before profile setup. */
  displayName: z.string().nullable(),
  bio: z.string(),
  avatarId: idSchema.nullable(),
  /** From the search's origin to the centre of the user's cell. */
  distanceKm: z.int().min(MIN_NEARBY_DISTANCE_KM),
});
export type NearbyUser = z.infer<typeof nearbyUserSchema>;

export const nearbySearchResponseSchema = z.object({
  /** Nearest first. */
  users: z.array(nearbyUserSchema),
});
