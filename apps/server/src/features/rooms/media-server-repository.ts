import type { MediaServerClaims, MediaServerRegistration } from '@all-one/protocol';
import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/database';

const MEDIA_SERVER_TIMEOUT_SECONDS = 10;

/** Registers the media server or renews its heartbeat. It replaces an earlier process at its URL. */
export async function recordMediaServerHeartbeat(
  database: Database,
  { mediaServerId, url }: MediaServerClaims,
): Promise<MediaServerRegistration> {
  await database
    .deleteFrom('mediaServers')
    .where('url', '=', url)
    .where('id', '!=', mediaServerId)
    .execute();
  return database
    .insertInto('mediaServers')
    .values({ id: mediaServerId, url })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ heartbeatAt: sql`now()` }))
    .returning('registrationId')
    .executeTakeFirstOrThrow();
}

/** Also deletes its rooms, so that their next join assigns them again. */
export async function deleteMediaServer(database: Database, mediaServerId: string): Promise<void> {
  await database.deleteFrom('mediaServers').where('id', '=', mediaServerId).execute();
}

export async function deleteTimedOutMediaServers(database: Database): Promise<void> {
  await database
    .deleteFrom('mediaServers')
    .where(
      'heartbeatAt',
      '<',
      sql<Date>`now() - make_interval(secs => ${MEDIA_SERVER_TIMEOUT_SECONDS})`,
    )
    .execute();
}
