import { CIRCLE_EVENT_HISTORY_LENGTH, type CircleEvent } from '@all-one/protocol';
import { type Expression, type SqlBool, sql } from 'kysely';
import type { Database } from '../../infrastructure/database/database';
import { buildLocationVisibility, IS_PAIR_BLOCKED, selectMemberPairs } from './location-visibility';

/** An event as one member sees it. */
export interface VisibleEvent {
  viewerId: string;
  circleId: string;
  circleName: string;
  event: CircleEvent;
}

const IS_RECIPIENT = sql<boolean>`viewer.user_id = ANY (recipient_ids)`;

function buildEventVisibility(now: Date): Expression<SqlBool> {
  const createdAt = sql.ref<Date>('circleEvents.createdAt');
  return sql`CASE
    WHEN type = 'invited' THEN viewer.status = 'invited' AND ${IS_RECIPIENT} AND NOT ${IS_PAIR_BLOCKED}
    WHEN viewer.status = 'invited' OR ${createdAt} < viewer.joined_at THEN false
    WHEN geofence_id IS NOT NULL THEN ${buildLocationVisibility(createdAt, now)}
    ELSE NOT ${IS_PAIR_BLOCKED}
  END`;
}

/** The only reader of events, for responses and pushes alike. Returns the newest first. */
export async function listVisibleEvents(
  database: Database,
  filter: { viewerId: string } | { eventId: string },
  now: Date,
): Promise<VisibleEvent[]> {
  const rows = await selectMemberPairs(database)
    .innerJoin('circleEvents', (join) =>
      join
        .onRef('circleEvents.circleId', '=', 'subject.circleId')
        .onRef('circleEvents.userId', '=', 'subject.userId'),
    )
    .innerJoin('circles', 'circles.id', 'subject.circleId')
    .innerJoin('users', 'users.id', 'subject.userId')
    .leftJoin('geofences', 'geofences.id', 'geofenceId')
    .select(['viewer.userId as viewerId', 'subject.circleId', 'circles.name as circleName'])
    .select(['circleEvents.id', 'type', 'subject.userId', 'circleEvents.createdAt'])
    .select(['displayName as userName', 'geofences.name as geofenceName'])
    .select(IS_RECIPIENT.as('isNotified'))
    .where((builder) =>
      'viewerId' in filter
        ? builder('viewer.userId', '=', filter.viewerId)
        : builder('circleEvents.id', '=', filter.eventId),
    )
    .where(buildEventVisibility(now))
    .orderBy('sequence', 'desc')
    .limit(CIRCLE_EVENT_HISTORY_LENGTH)
    .execute();
  return rows.map(({ viewerId, circleId, circleName, createdAt, ...event }) => ({
    viewerId,
    circleId,
    circleName,
    event: { ...event, createdAt: createdAt.toISOString() },
  }));
}
