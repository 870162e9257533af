import { MINUTE_MS } from '@all-one/protocol';
import { sql } from 'kysely';
import type { Transaction } from '../../infrastructure/database/database';
import { deleteInBatches } from '../../infrastructure/database/delete-in-batches';
import type { ServerContext } from '../../infrastructure/server-context';
import { getExpiryCutoff } from './location-visibility';

export const LOCATION_EXPIRY_INTERVAL_MS = MINUTE_MS;

/** Deletes expired pings, and expired events, which also say where someone was. */
export async function deleteExpiredLocations({ clock, database }: ServerContext): Promise<void> {
  const cutoff = getExpiryCutoff(clock.now());
  await deleteInBatches(database, 'circlePings', sql`recorded_at <= ${cutoff}`);
  await deleteInBatches(database, 'circleEvents', sql`created_at <= ${cutoff}`);
}

export async function deleteUserLocations(transaction: Transaction, userId: string): Promise<void> {
  await transaction.deleteFrom('circlePings').where('userId', '=', userId).execute();
  await transaction.deleteFrom('circleEvents').where('userId', '=', userId).execute();
}
