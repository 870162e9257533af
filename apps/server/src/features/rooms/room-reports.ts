import {
  ApiError,
  type RoomDescriptor,
  type RoomGrant,
  type RoomMode,
  type RoomReport,
} from '@all-one/protocol';
import { type RawBuilder, sql } from 'kysely';
import { type Database, matchAnyId } from '../../infrastructure/database/database';
import type { ServerContext } from '../../infrastructure/server-context';

/**
 * Records a report for the feature that owns the room's mode, and returns the final grants.
 * `memberGrants` covers the reported devices that are signed in as members of the conversation.
 * For a room without a conversation, it covers every reported device that is signed in.
 */
export type RoomReportHandler = (
  context: ServerContext,
  report: RoomReport,
  memberGrants: RoomGrant[],
) => Promise<RoomGrant[]>;
export type RoomReportHandlers = Record<RoomMode, RoomReportHandler>;

async function findAssignedServerId(
  database: Database,
  roomId: string,
): Promise<string | undefined> {
  const room = await database
    .selectFrom('rooms')
    .select('mediaServerId')
    .where('id', '=', roomId)
    .executeTakeFirst();
  return room?.mediaServerId;
}

/**
 * Restores an assignment that timed out. Returns its media server's id, or nothing for a
 * deleted conversation.
 */
async function restoreAssignment(
  database: Database,
  mediaServerId: string,
  { id, conversationId }: RoomDescriptor,
): Promise<string | undefined> {
  // Only a heartbeat registers a media server: a late report must not register one that has stopped.
  await database
    .selectFrom('mediaServers')
    .select('id')
    .where('id', '=', mediaServerId)
    .executeTakeFirstOrThrow(
      () => new ApiError('media_unavailable', `mediaServerId=${mediaServerId} is not registered`),
    );
  await sql`
    INSERT INTO rooms (id, conversation_id, media_server_id)
    SELECT ${id}, ${conversationId}, ${mediaServerId}
    WHERE ${conversationId === null} OR EXISTS (SELECT FROM conversations WHERE id = ${conversationId})
    ON CONFLICT DO NOTHING
  `.execute(database);
  return findAssignedServerId(database, id);
}

/** The `blockedUserIds` of a grant, for the user whose id is in `userIdColumn`. */
export function buildBlockedUserIds(userIdColumn: string): RawBuilder<string[]> {
  return sql`ARRAY(
    SELECT blocked_id FROM blocks WHERE blocker_id = ${sql.ref(userIdColumn)}
    UNION SELECT blocker_id FROM blocks WHERE blocked_id = ${sql.ref(userIdColumn)}
  )`;
}

function listMemberGrants(
  database: Database,
  { room, participants }: RoomReport,
): Promise<RoomGrant[]> {
  // Listening to a request must not reveal that its recipient is online.
  const isHidden = sql<boolean>`${room.mode === 'push-to-talk'} AND NOT is_accepted`;

  return database
    .selectFrom('devices')
    .leftJoin('memberships', (join) =>
      join
        .onRef('memberships.userId', '=', 'devices.userId')
        .on('conversationId', '=', room.conversationId),
    )
    .select([
      'devices.id as participantId',
      buildBlockedUserIds('devices.userId').as('blockedUserIds'),
      isHidden.as('isHidden'),
    ])
    .where('devices.id', '=', matchAnyId(participants.map(({ participantId }) => participantId)))
    .where('conversationId', 'is not distinct from', room.conversationId)
    .execute();
}

/**
 * The access check for rooms. It runs at each join, and again whenever access may have changed.
 * Returns null if the room belongs to another media server.
 */
export async function handleRoomReport(
  context: ServerContext,
  handlers: RoomReportHandlers,
  mediaServerId: string,
  report: RoomReport,
): Promise<RoomGrant[] | null> {
  const { database } = context;
  let assignedServerId = await findAssignedServerId(database, report.room.id);
  if (!assignedServerId && report.participants.length > 0) {
    assignedServerId = await restoreAssignment(database, mediaServerId, report.room);
  }
  if (!assignedServerId) return [];
  if (assignedServerId !== mediaServerId) return null;
  return handlers[report.room.mode](context, report, await listMemberGrants(database, report));
}
