import { CALL_RECONNECT_TIMEOUT_MS } from '@all-one/protocol';
import { sql } from 'kysely';
import { addMilliseconds } from '../../infrastructure/clock';
import type { Database } from '../../infrastructure/database/database';
import type { ServerContext } from '../../infrastructure/server-context';
import { buildBlockCondition } from '../contacts/block-service';
import { lockConversation } from '../memberships/membership-access';
import { advanceCall, endParticipation } from './advance-call';
import { findActiveCall, type ParticipantRow } from './call-repository';

export const CALL_DEADLINE_INTERVAL_MS = 500;

/** Lists active participants who are past their deadline, signed out, removed or newly blocked. */
async function listOverdueParticipants(
  database: Database,
  now: Date,
  callId: string | null = null,
): Promise<(ParticipantRow & { conversationId: string })[]> {
  const { rows } = await sql<ParticipantRow & { conversationId: string }>`
    SELECT participant.*, conversation_id
    FROM calls
    JOIN conversations ON conversations.id = conversation_id
    JOIN call_participants AS participant ON call_id = calls.id
    WHERE ended_at IS NULL AND calls.id = coalesce(${callId}, calls.id)
    AND participant.state IN ('ringing', 'joined') AND (
      deadline_at <= ${now}
      OR (participant.state = 'joined' AND device_id IS NULL)
      OR NOT EXISTS (
        SELECT FROM memberships
        WHERE conversation_id = calls.conversation_id AND user_id = participant.user_id
      )
      OR (
        NOT is_hidden AND (type = 'direct' OR participant.state = 'ringing')
        AND ${buildBlockCondition(sql`user_id`, sql`inviter_id`)}
      )
    )
  `.execute(database);
  return rows;
}

/** A media server that has died reports no leaves, so its calls' participants get a deadline here. */
async function startDeadlinesWithoutRoom(database: Database, now: Date): Promise<void> {
  await sql`
    UPDATE call_participants SET deadline_at = ${addMilliseconds(now, CALL_RECONNECT_TIMEOUT_MS)}
    WHERE state = 'joined' AND deadline_at IS NULL AND NOT EXISTS (SELECT FROM rooms WHERE id = call_id)
  `.execute(database);
}

/** Deadlines are rows, not timers, so they survive a restart and any server process enforces them. */
export async function enforceCallDeadlines({ clock, database }: ServerContext): Promise<void> {
  const now = clock.now();
  await startDeadlinesWithoutRoom(database, now);
  const candidates = await listOverdueParticipants(database, now);

  for (const conversationId of new Set(candidates.map((row) => row.conversationId))) {
    await database.transaction().execute(async (transaction) => {
      await lockConversation(transaction, conversationId);
      // Read again under the lock, because a participant may have answered meanwhile.
      const call = await findActiveCall(transaction, conversationId);
      if (!call) return;
      for (const participant of await listOverdueParticipants(transaction, now, call.id)) {
        await endParticipation(transaction, participant);
      }
      await advanceCall(transaction, call, now);
    });
  }
}
