import type { Selectable } from 'kysely';
import type { Database } from '../../infrastructure/database/database';
import type { Tables } from '../../infrastructure/database/tables';

export type AssistantRequest = Selectable<Tables['assistantRequests']>;

/** Returns the unfinished requests of all users. */
export function listRequests(database: Database): Promise<AssistantRequest[]> {
  return database.selectFrom('assistantRequests').selectAll().orderBy('sequence').execute();
}

/**
 * Marks the user's oldest request as started, and returns it. Returns nothing while that request
 * is overdue or already started, so requests start in order and never twice.
 */
export function startNextRequest(
  database: Database,
  userId: string,
  now: Date,
  deadlineAt: Date,
): Promise<AssistantRequest | undefined> {
  const oldestMessageId = database
    .selectFrom('assistantRequests')
    .select('messageId')
    .where('userId', '=', userId)
    .orderBy('sequence')
    .limit(1);
  return database
    .updateTable('assistantRequests')
    .set({ isStarted: true, deadlineAt })
    .where('messageId', '=', oldestMessageId)
    .where('isStarted', '=', false)
    .where('deadlineAt', '>', now)
    .returningAll()
    .executeTakeFirst();
}

/** Returns whether the request existed. */
export async function deleteRequest(database: Database, messageId: string): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom('assistantRequests')
    .where('messageId', '=', messageId)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}
