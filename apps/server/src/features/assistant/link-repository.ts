import type { Selectable, Updateable } from 'kysely';
import type { Database } from '../../infrastructure/database/database';
import type { Tables } from '../../infrastructure/database/tables';

export type AssistantLink = Selectable<Tables['assistantLinks']>;

export function findLink(database: Database, userId: string): Promise<AssistantLink | undefined> {
  return database
    .selectFrom('assistantLinks')
    .selectAll()
    .where('userId', '=', userId)
    .executeTakeFirst();
}

/** Changes nothing if the user has reconnected or disconnected since `link` was read. */
export async function updateLink(
  database: Database,
  { userId, authorizationId }: AssistantLink,
  changes: Updateable<Tables['assistantLinks']>,
): Promise<void> {
  await database
    .updateTable('assistantLinks')
    .set(changes)
    .where('userId', '=', userId)
    .where('authorizationId', '=', authorizationId)
    .execute();
}

/** Makes `processId` the link's owner. Returns nothing if there is no link or it has another owner. */
export function claimLink(
  database: Database,
  userId: string,
  processId: string,
): Promise<AssistantLink | undefined> {
  return database
    .updateTable('assistantLinks')
    .set({ processId })
    .where('userId', '=', userId)
    .where((builder) => builder('processId', 'is', null).or('processId', '=', processId))
    .returningAll()
    .executeTakeFirst();
}

export async function releaseLink(
  database: Database,
  userId: string,
  processId: string,
): Promise<void> {
  await database
    .updateTable('assistantLinks')
    .set({ processId: null })
    .where('userId', '=', userId)
    .where('processId', '=', processId)
    .execute();
}
