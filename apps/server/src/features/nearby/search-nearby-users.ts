import type { NearbySearch, NearbyUser } from '@all-one/protocol';
import type { ServerContext } from '../../infrastructure/server-context';
import { listNearbyUsers } from './list-nearby-users';
import { saveNearbyPing } from './nearby-pings';
import { snapToCell } from './snap-to-cell';

/** Also records the caller's cell, so nobody can search without being visible. */
export async function searchNearbyUsers(
  { clock, database, pool, rateLimiter }: ServerContext,
  userId: string,
  search: NearbySearch,
): Promise<NearbyUser[]> {
  const cell = snapToCell(search);
  await rateLimiter.consumeLimit('nearbySearches', userId);
  await rateLimiter.consumeDistinctValue('nearbyCells', userId, `${cell.lat},${cell.lng}`);

  await saveNearbyPing(database, userId, cell, clock.now());
  return listNearbyUsers(pool, userId, search, clock.now());
}
