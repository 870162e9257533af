import { sql } from 'kysely';
import type { Database, Transaction } from '../../infrastructure/database/database';
import { publishFrame } from '../../infrastructure/events/publish-event';
import { advanceCall, endCall } from './advance-call';
import { type CallRow, listParticipants, lockActiveCall } from './call-repository';
import { ringMembers } from './ring-members';

type SipCallValues = Pick<
  CallRow,
  'initiatorId' | 'sipEndpointId' | 'sipEndpointLabel' | 'sipCallerName'
>;

/** Rings `calleeId`, and returns the call's id. A call to a busy user ends at once. */
export async function startSipCall(
  transaction: Transaction,
  values: SipCallValues,
  calleeId: string,
  now: Date,
): Promise<string> {
  const call = await transaction
    .insertInto('calls')
    .values({ ...values, source: 'sip', state: 'ringing', createdAt: now })
    .returningAll()
    .executeTakeFirstOrThrow();
  await ringMembers(transaction, call, call.initiatorId, [calleeId], now);
  await advanceCall(transaction, call, now);
  return call.id;
}

/** Ends the call from the endpoint's side. Does nothing if it has ended. */
export async function endSipCall(
  transaction: Transaction,
  callId: string,
  now: Date,
): Promise<void> {
  const call = await lockActiveCall(transaction, { id: callId, conversationId: null });
  if (!call) return;
  await endCall(transaction, call, call.state === 'live' ? 'completed' : 'cancelled', now);
}

export function findCallStatus(
  database: Database,
  callId: string,
): Promise<Pick<CallRow, 'state' | 'endReason'> | undefined> {
  return database
    .selectFrom('calls')
    .select(['state', 'endReason'])
    .where('id', '=', callId)
    .executeTakeFirst();
}

async function deleteSipCall(transaction: Transaction, callId: string, now: Date): Promise<void> {
  await endSipCall(transaction, callId, now);
  const participants = await listParticipants(transaction, callId);
  await transaction.deleteFrom('calls').where('id', '=', callId).execute();
  const calleeIds = participants.filter(({ isHidden }) => !isHidden).map(({ userId }) => userId);
  await publishFrame(transaction, calleeIds, { type: 'call.changed', callId });
}

/** Deletes the SIP calls that the user's endpoints made, and those that the user received. */
export async function eraseUserSipCalls(
  database: Database,
  userId: string,
  now: Date,
): Promise<void> {
  const { rows } = await sql<{ id: string }>`
    SELECT id FROM calls WHERE source = 'sip' AND initiator_id = ${userId}
    UNION
    SELECT id FROM calls JOIN call_participants ON call_id = id
    WHERE source = 'sip' AND user_id = ${userId}
  `.execute(database);
  for (const { id } of rows) {
    await database.transaction().execute((transaction) => deleteSipCall(transaction, id, now));
  }
}
