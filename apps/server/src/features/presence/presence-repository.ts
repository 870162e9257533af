import { sql } from 'kysely';
import { type Database, matchAnyId } from '../../infrastructure/database/database';
import { publishPresenceChange } from '../../infrastructure/events/publish-event';

export const PROCESS_TIMEOUT_SECONDS = 15;

/** Returns false if the process has no row, because it is new or was removed as timed out. */
export async function recordHeartbeat(database: Database, processId: string): Promise<boolean> {
  // Heartbeats use PostgreSQL's clock, the only one that all server processes share.
  const { numUpdatedRows } = await database
    .updateTable('serverProcesses')
    .set({ heartbeatAt: sql`now()` })
    .where('id', '=', processId)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

export async function insertProcess(database: Database, processId: string): Promise<void> {
  await database.insertInto('serverProcesses').values({ id: processId }).execute();
}

export async function listTimedOutProcessIds(database: Database): Promise<string[]> {
  const rows = await database
    .selectFrom('serverProcesses')
    .select('id')
    .where('heartbeatAt', '<', sql<Date>`now() - make_interval(secs => ${PROCESS_TIMEOUT_SECONDS})`)
    .execute();
  return rows.map((row) => row.id);
}

/** Deletes a process and the online state of its users. */
export function deleteProcess(database: Database, processId: string): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const rows = await transaction
      .deleteFrom('presences')
      .where('processId', '=', processId)
      .returning('userId')
      .execute();
    await transaction.deleteFrom('serverProcesses').where('id', '=', processId).execute();
    await publishPresenceChange(
      transaction,
      rows.map((row) => row.userId),
    );
  });
}

/** Records which of `changedUserIds` are online on this process. */
export function savePresences(
  database: Database,
  processId: string,
  changedUserIds: string[],
  onlineUserIds: string[],
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await transaction
      .deleteFrom('presences')
      .where('processId', '=', processId)
      .where('userId', '=', matchAnyId(changedUserIds))
      .execute();
    await sql`
      INSERT INTO presences (user_id, process_id) SELECT unnest(${onlineUserIds}::uuid[]), ${processId}
    `.execute(transaction);
    await publishPresenceChange(transaction, changedUserIds);
  });
}

/** Lists those of `userIds` who are online and have accepted the conversation. */
export async function listOnlineMemberIds(
  database: Database,
  conversationId: string,
  userIds: string[],
): Promise<string[]> {
  const rows = await database
    .selectFrom('memberships')
    .innerJoin('presences', 'presences.userId', 'memberships.userId')
    .select('memberships.userId')
    .distinct()
    .where('conversationId', '=', conversationId)
    .where('memberships.userId', '=', matchAnyId(userIds))
    .where('isAccepted', '=', true)
    .orderBy('memberships.userId')
    .execute();
  return rows.map((row) => row.userId);
}
