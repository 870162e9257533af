import { addMilliseconds } from '@all-one/node-service';
import { CIRCLE_PING_TTL_MS } from '@all-one/protocol';
import { type Expression, type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import type { Database } from '../../infrastructure/database/database';
import type { Tables } from '../../infrastructure/database/tables';
import { buildBlockCondition } from '../contacts/block-service';

type MemberPairTables = Tables & Record<'subject' | 'viewer', Tables['circleMembers']>;

/** Pairs each member, as `subject`, with each member of the same circle, as `viewer`. */
export function selectMemberPairs(
  database: Database,
): SelectQueryBuilder<MemberPairTables, 'subject' | 'viewer', object> {
  return database
    .selectFrom('circleMembers as subject')
    .innerJoin('circleMembers as viewer', 'viewer.circleId', 'subject.circleId');
}

export const IS_PAIR_BLOCKED = buildBlockCondition(
  sql.ref('subject.userId'),
  sql.ref('viewer.userId'),
);

/** Pings and events from this time or before have expired. */
export function getExpiryCutoff(now: Date): Date {
  return addMilliseconds(now, -CIRCLE_PING_TTL_MS);
}

/**
 * The one rule for whether `viewer` may learn where `subject` was at `time`. It serves positions,
 * arrivals and departures, in responses, socket events and pushes.
 */
export function buildLocationVisibility(
  time: Date | Expression<Date>,
  now: Date,
): RawBuilder<boolean> {
  return sql`(
    subject.status = 'active' AND viewer.status = 'active' AND NOT ${IS_PAIR_BLOCKED}
    AND NOT (SELECT is_suspended FROM users WHERE id = subject.user_id)
    AND ${time} >= subject.sharing_since AND ${time} > ${getExpiryCutoff(now)}::timestamptz
  )`;
}
