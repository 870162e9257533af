import { MINUTE_MS } from '@all-one/protocol';
import type { Transaction } from '../../infrastructure/database/database';
import type { ServerContext } from '../../infrastructure/server-context';
import { getExpiryCutoff } from './location-visibility';

export const LOCATION_EXPIRY_INTERVAL_MS = MINUTE_MS;

/** Deletes expired pings, and expired events, which also say where someone was. */
export async function deleteExpiredLocations({ clock, database }: ServerContext): Promise<void> {
  const cutoff = getExpiryCutoff(clock.now());
  await database.deleteFrom('circlePings').where('recordedAt', '<=', cutoff).execute();
  await database.deleteFrom('circleEvents').where('createdAt', '<=', cutoff).execute();
}

export async function deleteUserLocations(transaction: Transaction, userId: string): Promise<void> {
  await transaction.deleteFrom('circlePings').where('userId', '=', userId).execute();
  await transaction.deleteFrom('circleEvents').where('userId', '=', userId).execute();
}
