import { ApiError, type Coordinates, MINUTE_MS, NEARBY_PING_TTL_MS } from '@all-one/protocol';
import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/database';
import { deleteInBatches } from '../../infrastructure/database/delete-in-batches';

export const NEARBY_PURGE_INTERVAL_MS = MINUTE_MS;

/** A ping that was recorded before the returned time is stale. */
export function getMinRecordedAt(now: Date): Date {
  return new Date(now.getTime() - NEARBY_PING_TTL_MS);
}

/** Replaces the user's ping. Throws `forbidden` unless the user is discoverable. */
export async function saveNearbyPing(
  database: Database,
  userId: string,
  { lat, lng }: Coordinates,
  now: Date,
): Promise<void> {
  // The lock on the user orders this with an opt-out: either nothing is inserted, or the
  // delete_nearby_ping trigger runs after the insert has committed.
  const { numAffectedRows } = await sql`
    WITH cell AS (
      INSERT INTO nearby_cells (lat, lng, unit_vector, last_ping_at)
      SELECT ${lat}, ${lng}, convert_to_unit_vector(${lat}, ${lng}), ${now}
      FROM users WHERE id = ${userId} AND discoverable AND NOT is_suspended FOR SHARE
      ON CONFLICT (lat, lng) DO UPDATE
      SET last_ping_at = greatest(nearby_cells.last_ping_at, excluded.last_ping_at)
      RETURNING lat, lng
    )
    INSERT INTO nearby_pings (user_id, lat, lng, recorded_at)
    SELECT ${userId}, lat, lng, ${now} FROM cell
    ON CONFLICT (user_id) DO UPDATE
    SET lat = excluded.lat, lng = excluded.lng, recorded_at = excluded.recorded_at
  `.execute(database);
  if (!numAffectedRows) {
    throw new ApiError('forbidden', `A search requires discoverable=true for userId=${userId}`);
  }
}

export async function deleteStaleNearbyPings(database: Database, now: Date): Promise<void> {
  const minRecordedAt = getMinRecordedAt(now);
  await deleteInBatches(database, 'nearbyPings', sql`recorded_at < ${minRecordedAt}`);
  await deleteInBatches(database, 'nearbyCells', sql`last_ping_at < ${minRecordedAt}`);
}
