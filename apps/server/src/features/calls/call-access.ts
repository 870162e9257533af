import { ApiError, type Call, CALL_HISTORY_LENGTH } from '@all-one/protocol';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Caller } from '../../infrastructure/caller';
import { type Database, matchAnyId } from '../../infrastructure/database/database';
import { SIP_CALLER_JSON } from './sip-caller';

/** Returns those of `callIds` that `viewer` may see, newest first. */
async function listVisibleCalls(
  database: Database,
  viewer: Caller,
  callIds: string[],
): Promise<Call[]> {
  if (callIds.length === 0) return [];
  const rows = await database
    .selectFrom('calls')
    .leftJoin('memberships', (join) =>
      join
        .onRef('memberships.conversationId', '=', 'calls.conversationId')
        .on('memberships.userId', '=', viewer.userId),
    )
    .selectAll('calls')
    .select(SIP_CALLER_JSON)
    .select((builder) =>
      jsonArrayFrom(
        builder
          .selectFrom('callParticipants')
          .selectAll('callParticipants')
          .whereRef('callId', '=', 'calls.id')
          .orderBy('userId'),
      ).as('participants'),
    )
    .where('calls.id', '=', matchAnyId(callIds))
    .where((builder) => builder.or({ 'memberships.userId': viewer.userId, source: 'sip' }))
    .orderBy('createdAt', 'desc')
    .execute();

  return rows.flatMap((row) => {
    const ownParticipant = row.participants.find(({ userId }) => userId === viewer.userId);
    const isVisible = ownParticipant
      ? !ownParticipant.isHidden
      : row.source === 'app' && row.state !== 'ended';
    if (!isVisible) return [];
    return {
      ...row,
      createdAt: row.createdAt.toISOString(),
      answeredAt: row.answeredAt?.toISOString() ?? null,
      endedAt: row.endedAt?.toISOString() ?? null,
      participants: row.participants.map(({ userId, state }) => ({ userId, state })),
      ownParticipation: ownParticipant
        ? {
            state: ownParticipant.state,
            inviterId: ownParticipant.inviterId,
            isSilenced: ownParticipant.isSilenced,
            isOnThisDevice: ownParticipant.deviceId === viewer.deviceId,
            deadlineAt:
              ownParticipant.deadlineAt && new Date(ownParticipant.deadlineAt).toISOString(),
          }
        : null,
    };
  });
}

/** The access check for calls. */
export async function getCallForMember(
  database: Database,
  viewer: Caller,
  callId: string,
): Promise<Call> {
  const [call] = await listVisibleCalls(database, viewer, [callId]);
  if (!call) throw new ApiError('not_found', `callId=${callId} was not found`);
  return call;
}

export async function listCalls(database: Database, viewer: Caller): Promise<Call[]> {
  const { rows } = await sql<{ id: string }>`
    SELECT id FROM calls JOIN memberships USING (conversation_id)
    WHERE user_id = ${viewer.userId} AND ended_at IS NULL
    UNION (
      SELECT call_id FROM call_participants
      WHERE user_id = ${viewer.userId} AND NOT is_hidden
      ORDER BY added_at DESC LIMIT ${CALL_HISTORY_LENGTH}
    )
  `.execute(database);
  return listVisibleCalls(
    database,
    viewer,
    rows.map((row) => row.id),
  );
}
