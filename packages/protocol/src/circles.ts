import { z } from 'zod';
import { circleEventSchema } from './circle-events';
import { geofenceSchema } from './geofences';
import { idSchema, timestampSchema } from './primitives';
import { titleSchema } from './text';
import { profileSchema } from './users';

export const MAX_CIRCLE_MEMBERS = 20;
export const SOS_COUNTDOWN_SECONDS = 5;

const circleMemberStatusSchema = z.enum(['invited', 'active', 'paused']);
export type CircleMemberStatus = z.infer<typeof circleMemberStatusSchema>;

const circleMemberSchema = profileSchema.extend({
  status: circleMemberStatusSchema,
  sosStartedAt: timestampSchema.nullable(),
});
export type CircleMember = z.infer<typeof circleMemberSchema>;

/** A circle as one user sees it. An invited user gets no invite code and no geofences. */
const circleSchema = z.object({
  id: idSchema,
  name: z.string(),
  ownerId: idSchema,
  ownStatus: circleMemberStatusSchema,
  /** Null once the caller has joined. */
  inviterId: idSchema.nullable(),
  /** When the caller last joined or resumed. The circle sees none of their earlier pings. */
  sharingSince: timestampSchema.nullable(),
  /** Stops notifications of arrivals and departures, but not of joins or an SOS. */
  isMuted: z.boolean(),
  invite: z.object({ code: z.string(), expiresAt: timestampSchema }).nullable(),
  /** In the order of joining, then the invited. */
  members: z.array(circleMemberSchema),
  geofences: z.array(geofenceSchema),
  /** Newest first. */
  events: z.array(circleEventSchema),
});
export type Circle = z.infer<typeof circleSchema>;

export const circleListSchema = z.object({
  circles: z.array(circleSchema),
  /** Another of the user's devices reports their location. */
  isOtherDeviceReporting: z.boolean(),
});
export type CircleList = z.infer<typeof circleListSchema>;

/** What the holder of an invite code sees before joining. */
export const circlePreviewSchema = z.object({
  id: idSchema,
  name: z.string(),
  members: z.array(profileSchema),
});
export type CirclePreview = z.infer<typeof circlePreviewSchema>;

export const circleParamsSchema = z.object({ circleId: idSchema });
export const circleMemberParamsSchema = circleParamsSchema.extend({ userId: idSchema });
export const geofenceParamsSchema = circleParamsSchema.extend({ geofenceId: idSchema });
export const circleRequestSchema = z.object({ name: titleSchema });
export const circlePauseRequestSchema = z.object({ isPaused: z.boolean() });
export const circleMuteRequestSchema = z.object({ isMuted: z.boolean() });
