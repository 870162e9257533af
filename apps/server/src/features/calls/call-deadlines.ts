import { addMilliseconds } from '@all-one/node-service';
import { CALL_RECONNECT_TIMEOUT_MS } from '@all-one/protocol';
import { sql } from 'kysely';
import type { Database, Transaction } from '../../infrastructure/database/database';
import type { ServerContext } from '../../infrastructure/server-context';
import { buildBlockCondition } from '../contacts/block-service';
import { advanceCall, endParticipation } from './advance-call';
import {
  type CallRow,
  lockActiveCall,
  type ParticipantRow,
  updateParticipant,
} from './call-repository';

export const CALL_DEADLINE_INTERVAL_MS = 500;

interface StaleParticipant extends ParticipantRow {
  conversationId: string | null;
  /** Past the deadline, signed out, removed or newly blocked. Otherwise only without a room. */
  mustLeave: boolean;
}

/** Lists the active participants who must leave, or whose media server has stopped. */
async function listStaleParticipants(
  database: Database,
  now: Date,
  callId: string | null = null,
): Promise<StaleParticipant[]> {
  const { rows } = await sql<StaleParticipant>`
    SELECT participant.*, conversation_id, must_leave
    FROM calls
    LEFT JOIN conversations ON conversations.id = conversation_id
    JOIN call_participants AS participant ON call_id = calls.id
    CROSS JOIN LATERAL (
      SELECT (deadline_at <= ${now}) IS TRUE
        OR (participant.state = 'joined' AND device_id IS NULL)
        OR (source = 'app' AND NOT EXISTS (
          SELECT FROM memberships
          WHERE conversation_id = calls.conversation_id AND user_id = participant.user_id
        ))
        OR (
          NOT is_hidden AND (type = 'direct' OR source = 'sip' OR participant.state = 'ringing')
          AND ${buildBlockCondition(sql`user_id`, sql`inviter_id`)}
        ) AS must_leave
    ) AS checks
    WHERE ended_at IS NULL AND calls.id = coalesce(${callId}, calls.id)
      AND participant.state IN ('ringing', 'joined')
      AND (must_leave OR (deadline_at IS NULL AND NOT EXISTS (SELECT FROM rooms WHERE id = call_id)))
  `.execute(database);
  return rows;
}

async function enforceDeadlinesInCall(
  transaction: Transaction,
  callKey: Pick<CallRow, 'id' | 'conversationId'>,
  now: Date,
): Promise<void> {
  const call = await lockActiveCall(transaction, callKey);
  if (!call) return;
  // Read again under the lock, because a participant may have answered or reconnected meanwhile.
  const participants = await listStaleParticipants(transaction, now, call.id);

  // A media server that has stopped reports no leaves, so its participants get their deadline here.
  const deadlineAt = addMilliseconds(now, CALL_RECONNECT_TIMEOUT_MS);
  for (const participant of participants) {
    if (participant.mustLeave) await endParticipation(transaction, participant);
    else await updateParticipant(transaction, participant, { deadlineAt });
  }
  const hasFailed = participants.some(
    ({ state, hasEnteredRoom }) => state === 'joined' && !hasEnteredRoom,
  );
  await advanceCall(transaction, call, now, hasFailed);
}

/** Deadlines are rows, not timers, so they survive a restart and any server process enforces them. */
export async function enforceCallDeadlines({ clock, database }: ServerContext): Promise<void> {
  const participants = await listStaleParticipants(database, clock.now());
  const conversationIds = new Map(participants.map((row) => [row.callId, row.conversationId]));
  for (const [id, conversationId] of conversationIds) {
    await database
      .transaction()
      .execute((transaction) =>
        enforceDeadlinesInCall(transaction, { id, conversationId }, clock.now()),
      );
  }
}
