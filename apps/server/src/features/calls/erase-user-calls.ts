import { sql } from 'kysely';
import type { Transaction } from '../../infrastructure/database/database';
import { advanceCall, endParticipation, isActiveParticipant } from './advance-call';
import { findActiveCall, listParticipants } from './call-repository';

/** If the user started the call and it continues, another participant becomes its initiator. */
async function removeFromActiveCall(
  transaction: Transaction,
  conversationId: string,
  userId: string,
  now: Date,
): Promise<void> {
  const call = await findActiveCall(transaction, conversationId);
  if (!call) return;
  const participants = await listParticipants(transaction, call.id);
  const ownParticipant = participants.find((participant) => participant.userId === userId);
  if (ownParticipant && isActiveParticipant(ownParticipant)) {
    await endParticipation(transaction, ownParticipant);
  }
  await advanceCall(transaction, call, now);

  await sql`
    UPDATE calls SET initiator_id = user_id FROM call_participants
    WHERE id = ${call.id} AND initiator_id = ${userId}
      AND call_id = id AND call_participants.state = 'joined'
  `.execute(transaction);
}

/**
 * Deletes a locked conversation's calls that the user started or was the only callee of, and the
 * user's part in its other calls.
 */
export async function eraseUserCalls(
  transaction: Transaction,
  conversationId: string,
  userId: string,
  now: Date,
): Promise<void> {
  await removeFromActiveCall(transaction, conversationId, userId, now);
  await sql`
    DELETE FROM calls USING conversations
    WHERE conversation_id = ${conversationId} AND conversations.id = conversation_id
      AND (initiator_id = ${userId} OR type = 'direct') AND ended_at IS NOT NULL
  `.execute(transaction);
  await sql`
    DELETE FROM call_participants USING calls
    WHERE conversation_id = ${conversationId} AND call_id = calls.id AND user_id = ${userId}
  `.execute(transaction);
  await sql`
    UPDATE call_participants SET inviter_id = initiator_id FROM calls
    WHERE conversation_id = ${conversationId} AND call_id = calls.id AND inviter_id = ${userId}
  `.execute(transaction);
}
