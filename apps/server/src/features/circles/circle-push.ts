import { addMilliseconds } from '@all-one/node-service';
import {
  CIRCLE_PING_STALE_AGE_MS,
  type CircleEventType,
  createCircleNotification,
  getCircleEventCollapseKey,
  type PushPayload,
} from '@all-one/protocol';
import type { Transaction } from '../../infrastructure/database/database';
import { publishFrame } from '../../infrastructure/events/publish-event';
import type { QueuedPush } from '../../infrastructure/jobs';
import type { AlertPush } from '../../infrastructure/push-provider';
import type { ServerContext } from '../../infrastructure/server-context';
import { publishPushFrames } from '../push/push-payloads';
import { queueDevicePushes } from '../push/push-queue';
import type { MemberKey } from './circle-access';
import { listVisibleEvents, type VisibleEvent } from './circle-events';

interface NewEvent extends MemberKey {
  type: CircleEventType;
  geofenceId?: string;
  /** The only recipient of an `invited` event. */
  inviteeId?: string;
}

function createPayload({ viewerId, circleId, circleName, event }: VisibleEvent): PushPayload {
  return { to: viewerId, ...createCircleNotification({ id: circleId, name: circleName }, event) };
}

/** Lists who is notified, provided that they may see the event. */
async function listRecipientIds(transaction: Transaction, event: NewEvent): Promise<string[]> {
  if (event.inviteeId) return [event.inviteeId];
  const members = await transaction
    .selectFrom('circleMembers')
    .select('userId')
    .where('circleId', '=', event.circleId)
    .where('userId', '<>', event.userId)
    .where('status', '<>', 'invited')
    .$if(event.geofenceId !== undefined, (query) => query.where('isMuted', '=', false))
    .execute();
  return members.map((member) => member.userId);
}

/** Stores the event, and pushes it to its recipients' sockets and phones. */
export async function announceEvent(
  transaction: Transaction,
  event: NewEvent,
  now: Date,
): Promise<void> {
  const { circleId, userId, type, geofenceId } = event;
  const recipientIds = await listRecipientIds(transaction, event);
  const { id } = await transaction
    .insertInto('circleEvents')
    .values({ circleId, userId, type, geofenceId, recipientIds, createdAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();

  const visibleEvents = await listVisibleEvents(transaction, { eventId: id }, now);
  const viewerIds = visibleEvents.map((item) => item.viewerId);
  await publishFrame(transaction, viewerIds, { type: 'circles.changed' });

  const payloads = visibleEvents.filter((item) => item.event.isNotified).map(createPayload);
  await publishPushFrames(transaction, payloads);
  await queueDevicePushes(
    transaction,
    { reason: type === 'sosStarted' ? 'sosStarted' : 'circleEvent', subjectId: id },
    payloads.map((payload) => payload.to),
  );
}

/** Returns null if `userId` may no longer see the event. */
export async function buildCirclePush(
  { clock, database }: ServerContext,
  { subjectId }: QueuedPush,
  userId: string,
): Promise<AlertPush | null> {
  const visibleEvents = await listVisibleEvents(database, { eventId: subjectId }, clock.now());
  const visibleEvent = visibleEvents.find((item) => item.viewerId === userId);
  if (!visibleEvent) return null;

  const { circleId, event } = visibleEvent;
  const staleAt = addMilliseconds(new Date(event.createdAt), CIRCLE_PING_STALE_AGE_MS);
  return {
    type: 'alert',
    payload: createPayload(visibleEvent),
    collapseId: getCircleEventCollapseKey(circleId, event),
    isPassive: false,
    // A late "arrived" would read as if it had just happened.
    expiresAt: event.geofenceName === null ? null : staleAt,
  };
}
