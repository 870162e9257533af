import type { Circle, CircleList, CircleMember, Geofence } from '@all-one/protocol';
import { sql } from 'kysely';
import type { Caller } from '../../infrastructure/caller';
import type { Database } from '../../infrastructure/database/database';
import type { ServerContext } from '../../infrastructure/server-context';
import { buildBlockCondition } from '../contacts/block-service';
import { PROFILE_COLUMNS } from '../users/user-repository';
import { HAS_CIRCLE_ACCESS } from './circle-access';
import { listVisibleEvents } from './circle-events';
import { findReporterDeviceId } from './location-reporter';
import { IS_PAIR_BLOCKED, selectMemberPairs } from './location-visibility';

type InCircle<Item> = Item & { circleId: string };

/** Only its inviter still sees an invitation that a block hides, so others can send their own. */
const IS_SUBJECT_LISTED = sql<boolean>`(
  subject.inviter_id = viewer.user_id
  OR NOT ${buildBlockCondition(sql.ref('subject.userId'), sql.ref('subject.inviterId'))}
)`;

async function listCircleDetails(
  database: Database,
  viewerId: string,
): Promise<Omit<Circle, 'members' | 'geofences' | 'events'>[]> {
  const rows = await database
    .selectFrom('circleMembers as viewer')
    .innerJoin('circles', 'circles.id', 'circleId')
    .select(['id', 'name', 'ownerId', 'inviteCode', 'inviteCodeExpiresAt'])
    .select(['status as ownStatus', 'inviterId', 'sharingSince', 'isMuted'])
    .where('userId', '=', viewerId)
    .where(HAS_CIRCLE_ACCESS)
    .orderBy('joinOrder')
    .execute();
  return rows.map(({ inviteCode, inviteCodeExpiresAt, sharingSince, ...circle }) => ({
    ...circle,
    sharingSince: sharingSince?.toISOString() ?? null,
    invite:
      circle.ownStatus === 'invited'
        ? null
        : { code: inviteCode, expiresAt: inviteCodeExpiresAt.toISOString() },
  }));
}

async function listMembers(
  database: Database,
  viewerId: string,
): Promise<InCircle<CircleMember>[]> {
  const rows = await selectMemberPairs(database)
    .innerJoin('users', 'users.id', 'subject.userId')
    .select([...PROFILE_COLUMNS, 'subject.circleId', 'subject.status', 'subject.sosStartedAt'])
    .select(['viewer.status as viewerStatus', IS_PAIR_BLOCKED.as('isBlocked')])
    .where('viewer.userId', '=', viewerId)
    .where(IS_SUBJECT_LISTED)
    .orderBy('subject.joinedAt')
    .orderBy('subject.joinOrder')
    .execute();
  return rows.map(({ viewerStatus, isBlocked, sosStartedAt, ...member }) => {
    const isSosVisible = sosStartedAt !== null && viewerStatus !== 'invited' && !isBlocked;
    return { ...member, sosStartedAt: isSosVisible ? sosStartedAt.toISOString() : null };
  });
}

function listGeofences(database: Database, viewerId: string): Promise<InCircle<Geofence>[]> {
  return database
    .selectFrom('circleMembers')
    .innerJoin('geofences', 'geofences.circleId', 'circleMembers.circleId')
    .selectAll('geofences')
    .where('userId', '=', viewerId)
    .where('status', '<>', 'invited')
    .orderBy('name')
    .execute();
}

export async function listCircles(
  { clock, database }: ServerContext,
  { userId, deviceId }: Caller,
): Promise<CircleList> {
  const circles = await listCircleDetails(database, userId);
  // Every client asks on every connection, and most users have no circle.
  if (circles.length === 0) return { circles: [], isOtherDeviceReporting: false };

  const members = await listMembers(database, userId);
  const geofences = await listGeofences(database, userId);
  const events = await listVisibleEvents(database, { viewerId: userId }, clock.now());
  const reporterDeviceId = await findReporterDeviceId(database, userId);
  return {
    circles: circles.map((circle) => ({
      ...circle,
      members: members.filter(({ circleId }) => circleId === circle.id),
      geofences: geofences.filter(({ circleId }) => circleId === circle.id),
      events: events.filter(({ circleId }) => circleId === circle.id).map(({ event }) => event),
    })),
    isOtherDeviceReporting: reporterDeviceId !== null && reporterDeviceId !== deviceId,
  };
}
