import { z } from 'zod';
import { idSchema, timestampSchema } from './primitives';

/** A user is sent this many events at most, across all their circles. */
export const CIRCLE_EVENT_HISTORY_LENGTH = 200;

export const circleEventTypeSchema = z.enum([
  'invited',
  'joined',
  'arrived',
  'departed',
  'sosStarted',
  'sosEnded',
]);
export type CircleEventType = z.infer<typeof circleEventTypeSchema>;

export const circleEventSchema = z.object({
  id: idSchema,
  type: circleEventTypeSchema,
  /** The member who acted. For `invited`, that is the inviter. */
  userId: idSchema,
  userName: z.string().nullable(),
  geofenceName: z.string().nullable(),
  createdAt: timestampSchema,
  /** Whether the event raises a notification for the caller. */
  isNotified: z.boolean(),
});
export type CircleEvent = z.infer<typeof circleEventSchema>;

const TOPIC_BY_EVENT_TYPE: Record<CircleEventType, string> = {
  invited: 'invited',
  joined: 'joined',
  arrived: 'geofence',
  departed: 'geofence',
  sosStarted: 'sos',
  sosEnded: 'sos',
};

/** A notification replaces an earlier one with the same key. It fits the 64 bytes of APNs. */
export function getCircleEventCollapseKey(circleId: string, { type, userId }: CircleEvent): string {
  return `${TOPIC_BY_EVENT_TYPE[type]}:${userId}:${circleId.slice(-12)}`;
}

/** The text of an event, whether the server or the phone shows it. */
export function getCircleEventText({ type, userName, geofenceName }: CircleEvent): string {
  const name = userName ?? 'Someone';
  switch (type) {
    case 'invited':
      return `${name} invited you to share locations`;
    case 'joined':
      return `${name} joined the circle`;
    case 'arrived':
      return `${name} arrived at ${geofenceName}`;
    case 'departed':
      return `${name} left ${geofenceName}`;
    case 'sosStarted':
      return `${name} sent an SOS`;
    case 'sosEnded':
      return `${name} ended the SOS`;
  }
}
