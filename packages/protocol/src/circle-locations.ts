import { z } from 'zod';
import { coordinatesSchema } from './geography';
import { DAY_MS, MINUTE_MS } from './limits';
import { idSchema, timestampSchema } from './primitives';

/** A sharing device records a ping after this time or this distance, whichever comes first. */
export const CIRCLE_PING_INTERVAL_MS = 5 * MINUTE_MS;
export const CIRCLE_PING_DISTANCE_METERS = 200;
export const CIRCLE_PING_STALE_AGE_MS = 15 * MINUTE_MS;
export const CIRCLE_PING_TTL_MS = DAY_MS;
export const MAX_PINGS_PER_REPORT = 100;
export const MAX_PING_ACCURACY_METERS = 100_000;

const circlePingSchema = coordinatesSchema.extend({
  /** The radius within which the device probably is. */
  accuracyMeters: z.number().min(0).max(MAX_PING_ACCURACY_METERS),
  batteryPercent: z.int().min(0).max(100).nullable(),
  /** In the server's time, as the device estimates it. */
  recordedAt: timestampSchema,
});
export type CirclePing = z.infer<typeof circlePingSchema>;

export const locationReportSchema = z.object({
  /** The device has no location permission, or its location services are off. */
  isLocationOff: z.boolean(),
  pings: z.array(circlePingSchema).max(MAX_PINGS_PER_REPORT),
});
export type LocationReport = z.infer<typeof locationReportSchema>;

const memberLocationSchema = circlePingSchema.extend({ userId: idSchema });
export type MemberLocation = z.infer<typeof memberLocationSchema>;

export const circleLocationsSchema = z.object({
  /** The newest ping of each member whom the caller may see. */
  locations: z.array(memberLocationSchema),
  locationOffUserIds: z.array(idSchema),
});
export type CircleLocations = z.infer<typeof circleLocationsSchema>;
