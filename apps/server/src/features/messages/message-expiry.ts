import { SECOND_MS } from '@all-one/protocol';
import type { Database } from '../../infrastructure/database/database';
import type { ServerContext } from '../../infrastructure/server-context';
import { purgeMessages } from './purge-messages';

export const EXPIRY_INTERVAL_MS = SECOND_MS;
export const EXPIRY_BATCH_SIZE = 2000;

/** Returns the number of deleted messages. Expiry changes no revision: clients purge by themselves. */
function deleteExpiredBatch(database: Database, now: Date): Promise<number> {
  return database.transaction().execute(async (transaction) => {
    // SKIP LOCKED lets several server processes share the work.
    const rows = await transaction
      .selectFrom('messages')
      .select(['id', 'attachmentId'])
      .where('expiresAt', '<=', now)
      .orderBy('expiresAt')
      .limit(EXPIRY_BATCH_SIZE)
      .forUpdate()
      .skipLocked()
      .execute();
    await purgeMessages(transaction, rows);
    return rows.length;
  });
}

/** Deletes every expired message with its attachment. Reads hide such messages before this runs. */
export async function deleteExpiredMessages({ clock, database }: ServerContext): Promise<void> {
  let deletedCount;
  do {
    deletedCount = await deleteExpiredBatch(database, clock.now());
  } while (deletedCount === EXPIRY_BATCH_SIZE);
}
