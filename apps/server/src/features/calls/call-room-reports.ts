import { addMilliseconds } from '@all-one/node-service';
import { CALL_RECONNECT_TIMEOUT_MS, type RoomGrant, type RoomReport } from '@all-one/protocol';
import { sql } from 'kysely';
import { matchAnyId } from '../../infrastructure/database/database';
import type { ServerContext } from '../../infrastructure/server-context';
import { lockActiveCall } from './call-repository';

/** Admits the devices that have joined the call. Those not in the room get a deadline to return. */
export function handleCallRoomReport(
  { clock, database }: ServerContext,
  { room }: RoomReport,
  memberGrants: RoomGrant[],
): Promise<RoomGrant[]> {
  const presentDeviceIds = memberGrants.map((grant) => grant.participantId);
  const isPresent = sql`(device_id = ${matchAnyId(presentDeviceIds)}) IS TRUE`;
  const deadlineAt = addMilliseconds(clock.now(), CALL_RECONNECT_TIMEOUT_MS);

  return database.transaction().execute(async (transaction) => {
    const call = await lockActiveCall(transaction, room);
    const joinedRows = await transaction
      .updateTable('callParticipants')
      .set({
        deadlineAt: sql`CASE WHEN ${isPresent} THEN NULL ELSE coalesce(deadline_at, ${deadlineAt}) END`,
        hasEnteredRoom: sql`has_entered_room OR ${isPresent}`,
      })
      .where('callId', '=', room.id)
      .where('state', '=', 'joined')
      .returning('deviceId')
      .execute();
    // The call has ended, and this report has restored its room's assignment.
    if (!call) await transaction.deleteFrom('rooms').where('id', '=', room.id).execute();
    return memberGrants.filter((grant) =>
      joinedRows.some((row) => row.deviceId === grant.participantId),
    );
  });
}
