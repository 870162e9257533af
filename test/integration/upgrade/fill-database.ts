import { createLogger } from '@all-one/node-service';
import { createDatabase, createPool } from '@all-one/server/infrastructure/database/database';
import {
  createMigrator,
  MIGRATIONS,
} from '@all-one/server/infrastructure/database/migrate-database';
import { startTestServer } from '@all-one/test-support/test-server';
import { onTestFinished } from 'vitest';
import { createTemporaryDatabase } from '../../../dev/database';
import { FIXTURE_TIME, readFixture } from './fixtures';

export const DATABASE_VERSIONS = Object.keys(MIGRATIONS);

/** Creates a database that has the schema of `lastVersion`, and the fixtures up to that version. */
export async function createFilledDatabase(lastVersion: string) {
  const { url, drop } = await createTemporaryDatabase();
  const pool = createPool(url, createLogger('silent'));
  onTestFinished(async () => {
    await pool.end();
    await drop();
  });

  const database = createDatabase(pool);
  const migrator = createMigrator(database);
  for (const version of DATABASE_VERSIONS.filter((version) => version <= lastVersion)) {
    const { error } = await migrator.migrateTo(version);
    if (error) throw error;
    await pool.query(await readFixture('database', version));
  }
  return { url, pool, database };
}

/** Starts the current server on a database that was filled at `version`. */
export async function startUpgradedServer(version: string) {
  const { url } = await createFilledDatabase(version);
  const server = await startTestServer({
    config: { DATABASE_URL: url },
    clock: { now: () => FIXTURE_TIME },
  });
  onTestFinished(() => server.stop());
  return server;
}
