import { CIRCLE_PING_TTL_MS, type CirclePing, MAX_PINGS_PER_REPORT } from '@all-one/protocol';
import type { Sql } from '../cache/cache';
import { saveValue } from '../cache/value-store';

export interface BufferedPing {
  id: number;
  ping: CirclePing;
}

/** Also deletes the pings that the server would refuse as expired. */
export async function addPing(sql: Sql, ping: CirclePing): Promise<void> {
  const cutoff = new Date(Date.parse(ping.recordedAt) - CIRCLE_PING_TTL_MS).toISOString();
  await sql`DELETE FROM buffered_pings WHERE json ->> 'recordedAt' <= ${cutoff}`;
  await sql`INSERT INTO buffered_pings (json) VALUES (${JSON.stringify(ping)})`;
  await saveValue(sql, 'lastPing', ping);
}

/** Returns the newest first, and none until the server knows of every pause. */
export async function listUploadablePings(sql: Sql): Promise<BufferedPing[]> {
  const rows = await sql<{ id: number; json: string }>`
    SELECT id, json FROM buffered_pings WHERE NOT EXISTS (SELECT 1 FROM pending_circle_statuses)
    ORDER BY id DESC LIMIT ${MAX_PINGS_PER_REPORT}`;
  return rows.map(({ id, json }) => ({ id, ping: JSON.parse(json) as CirclePing }));
}

export async function deletePings(sql: Sql, pings: BufferedPing[]): Promise<void> {
  const ids = JSON.stringify(pings.map(({ id }) => id));
  await sql`DELETE FROM buffered_pings WHERE id IN (SELECT value FROM json_each(${ids}))`;
}

export async function deleteAllPings(sql: Sql): Promise<void> {
  await sql`DELETE FROM buffered_pings`;
  await saveValue(sql, 'lastPing', null);
}
