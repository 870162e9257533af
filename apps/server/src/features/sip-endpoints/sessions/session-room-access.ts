import { ApiError, type RoomAccess } from '@all-one/protocol';
import type { Database } from '../../../infrastructure/database/database';
import type { ServerContext } from '../../../infrastructure/server-context';
import { createRoomAccess } from '../../rooms/room-access';
import { getSessionDeadline, IS_SESSION_ALLOWED, selectSessions } from './session-repository';

/** The gateway joins as the endpoint's owner, so that the owner's blocks apply to it. */
export async function createSessionRoomAccess(
  context: ServerContext,
  database: Database,
  sessionId: string,
): Promise<RoomAccess> {
  const { roomId, roomMode, ownerId, label } = await selectSessions(database)
    .where('sipSessions.id', '=', sessionId)
    .where(IS_SESSION_ALLOWED)
    .executeTakeFirstOrThrow(() => new ApiError('call_ended', `sessionId=${sessionId} has ended`));
  return createRoomAccess(
    context,
    database,
    { id: roomId, mode: roomMode, conversationId: roomMode === 'call' ? null : roomId },
    { participantId: sessionId, userId: ownerId, sipEndpointLabel: label },
  );
}

/** For a gateway that has lost its room. Even a request that fails shows that the gateway runs. */
export async function renewRoomAccess(
  context: ServerContext,
  sessionId: string,
): Promise<RoomAccess> {
  const { clock, database } = context;
  await database
    .updateTable('sipSessions')
    .set({ deadlineAt: getSessionDeadline(clock.now()) })
    .where('id', '=', sessionId)
    .where('deadlineAt', 'is not', null)
    .execute();
  return createSessionRoomAccess(context, database, sessionId);
}
