import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/database';

/**
 * Returns a value that changes when the database may have gone back in time. Restoring a dump
 * gives `messages` a new OID or a new cluster; point-in-time recovery and failover start a new
 * timeline. It is hashed because clients only compare it.
 */
export async function getSyncEpoch(database: Database): Promise<string> {
  const { syncEpoch } = await database
    .selectNoFrom(
      sql<string>`encode(sha256(concat_ws(' ',
        (pg_control_system()).system_identifier,
        (pg_control_checkpoint()).timeline_id,
        'messages'::regclass::oid
      )::bytea), 'hex')`.as('syncEpoch'),
    )
    .executeTakeFirstOrThrow();
  return syncEpoch;
}
