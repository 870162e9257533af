import type { RoomGrant, RoomReport } from '@all-one/protocol';
import type { ServerContext } from '../../../infrastructure/server-context';
import { buildBlockedUserIds, type RoomReportHandler } from '../../rooms/room-reports';
import { getSessionDeadline, IS_SESSION_ALLOWED, selectSessions } from './session-repository';

/** Admits the room's allowed sessions. Those not in the room get a deadline to return. */
async function handleSessionReport(
  { clock, database }: ServerContext,
  { room, participants }: RoomReport,
): Promise<RoomGrant[]> {
  const sessions = await selectSessions(database)
    .select(buildBlockedUserIds('ownerId').as('blockedUserIds'))
    .where('roomId', '=', room.id)
    .where(IS_SESSION_ALLOWED)
    .execute();

  for (const { id, deadlineAt } of sessions) {
    const isPresent = participants.some(({ participantId }) => participantId === id);
    const wasPresent = deadlineAt === null;
    if (isPresent === wasPresent) continue;
    await database
      .updateTable('sipSessions')
      .set({ deadlineAt: isPresent ? null : getSessionDeadline(clock.now()) })
      .where('id', '=', id)
      .execute();
  }
  return sessions.map(({ id, blockedUserIds }) => ({
    participantId: id,
    blockedUserIds,
    isHidden: false,
  }));
}

/** Extends a room mode's handler, which knows only devices, to the SIP sessions in the room. */
export function admitSipSessions(handleDeviceReport: RoomReportHandler): RoomReportHandler {
  return async (context, report, memberGrants) => [
    ...(await handleDeviceReport(context, report, memberGrants)),
    ...(await handleSessionReport(context, report)),
  ];
}
