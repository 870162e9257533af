import type { MediaServerClaims, RoomGrant, RoomMode, RoomReport } from '@all-one/protocol';
import { sql } from 'kysely';
import { type Database, matchAnyId } from '../../infrastructure/database/database';
import type { ServerContext } from '../../infrastructure/server-context';
import { recordMediaServerHeartbeat } from './media-server-repository';

/**
 * Records a report for the feature that owns the room's mode, and returns the final grants.
 * `memberGrants` covers the reported devices that are signed in as members of the conversation.
 */
export type RoomReportHandler = (
  context: ServerContext,
  report: RoomReport,
  memberGrants: RoomGrant[],
) => Promise<RoomGrant[]>;
export type RoomReportHandlers = Record<RoomMode, RoomReportHandler>;

/** Returns whether the room belongs to this media server. Restores an assignment that timed out. */
async function claimRoom(
  database: Database,
  mediaServer: MediaServerClaims,
  report: RoomReport,
): Promise<boolean> {
  const { id, conversationId } = report.room;
  const ownerQuery = database.selectFrom('rooms').select('mediaServerId').where('id', '=', id);
  let owner = await ownerQuery.executeTakeFirst();
  if (!owner && report.participants.length > 0) {
    await recordMediaServerHeartbeat(database, mediaServer);
    await sql`
      INSERT INTO rooms (id, conversation_id, media_server_id)
      SELECT ${id}, id, ${mediaServer.mediaServerId} FROM conversations WHERE id = ${conversationId}
      ON CONFLICT DO NOTHING
    `.execute(database);
    owner = await ownerQuery.executeTakeFirst();
  }
  return owner?.mediaServerId === mediaServer.mediaServerId;
}

function listMemberGrants(
  database: Database,
  { room, participants }: RoomReport,
): Promise<RoomGrant[]> {
  const blockedUserIds = sql<string[]>`ARRAY(
    SELECT blocked_id FROM blocks WHERE blocker_id = devices.user_id
    UNION SELECT blocker_id FROM blocks WHERE blocked_id = devices.user_id
  )`;
  // Listening to a request must not reveal that its recipient is online.
  const isHidden = sql<boolean>`${room.mode === 'push-to-talk'} AND NOT is_accepted`;

  return database
    .selectFrom('devices')
    .innerJoin('memberships', 'memberships.userId', 'devices.userId')
    .select([
      'devices.id as participantId',
      blockedUserIds.as('blockedUserIds'),
      isHidden.as('isHidden'),
    ])
    .where('devices.id', '=', matchAnyId(participants.map(({ participantId }) => participantId)))
    .where('conversationId', '=', room.conversationId)
    .execute();
}

/** The access check for rooms. It runs at each join, and again whenever access may have changed. */
export async function handleRoomReport(
  context: ServerContext,
  handlers: RoomReportHandlers,
  mediaServer: MediaServerClaims,
  report: RoomReport,
): Promise<RoomGrant[]> {
  if (!(await claimRoom(context.database, mediaServer, report))) return [];
  return handlers[report.room.mode](
    context,
    report,
    await listMemberGrants(context.database, report),
  );
}
