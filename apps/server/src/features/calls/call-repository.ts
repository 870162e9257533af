import type { Selectable, Updateable } from 'kysely';
import type { Database, Transaction } from '../../infrastructure/database/database';
import type { Tables } from '../../infrastructure/database/tables';
import { lockConversation } from '../memberships/membership-access';

export type CallRow = Selectable<Tables['calls']>;
export type ParticipantRow = Omit<Tables['callParticipants'], 'addedAt'>;

export function listParticipants(database: Database, callId: string): Promise<ParticipantRow[]> {
  return database.selectFrom('callParticipants').selectAll().where('callId', '=', callId).execute();
}

export async function saveParticipant(
  database: Database,
  participant: ParticipantRow,
): Promise<void> {
  await database
    .insertInto('callParticipants')
    .values(participant)
    .onConflict((conflict) => conflict.columns(['callId', 'userId']).doUpdateSet(participant))
    .execute();
}

export async function updateParticipant(
  database: Database,
  { callId, userId }: ParticipantRow,
  changes: Updateable<Tables['callParticipants']>,
): Promise<void> {
  await database
    .updateTable('callParticipants')
    .set(changes)
    .where('callId', '=', callId)
    .where('userId', '=', userId)
    .execute();
}

/**
 * Takes the lock that serializes changes to a call: its conversation's, or its own row's for a SIP
 * call. Returns the call unless it has ended.
 */
export async function lockActiveCall(
  transaction: Transaction,
  { id, conversationId }: Pick<CallRow, 'id' | 'conversationId'>,
): Promise<CallRow | undefined> {
  if (conversationId) await lockConversation(transaction, conversationId);
  return transaction
    .selectFrom('calls')
    .selectAll()
    .where('id', '=', id)
    .where('endedAt', 'is', null)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export function findActiveCall(
  database: Database,
  conversationId: string,
): Promise<CallRow | undefined> {
  return database
    .selectFrom('calls')
    .selectAll()
    .where('conversationId', '=', conversationId)
    .where('endedAt', 'is', null)
    .executeTakeFirst();
}
