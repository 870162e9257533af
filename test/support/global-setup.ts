import { rm } from 'node:fs/promises';
import { createLogger, exitWithError } from '@all-one/node-service';
import { createDatabase, createPool } from '@all-one/server/infrastructure/database/database';
import { migrateDatabase } from '@all-one/server/infrastructure/database/migrate-database';
import { runMigrations as migrateJobSchema } from 'graphile-worker';
import { createTemporaryDatabase } from '../../dev/database';
import { createTemporaryDirectory } from './temporary-directory';

async function migrateTemplate(databaseUrl: string) {
  const pool = createPool(databaseUrl, createLogger('silent'));
  try {
    await migrateDatabase(createDatabase(pool));
    await migrateJobSchema({ pgPool: pool });
  } finally {
    await pool.end();
  }
}

/**
 * Creates the database that each test server copies, and the parent of all temporary directories.
 * The teardown also cleans up after a file whose own `afterAll` did not run.
 */
export default async function setUpTestRun() {
  // If PostgreSQL is not usable, the run ends with one line instead of one failure per file.
  const template = await createTemporaryDatabase().catch(exitWithError);
  await migrateTemplate(template.url).catch(async (error) => {
    await template.drop();
    throw error;
  });
  const directory = await createTemporaryDirectory('run');
  process.env.TEST_TEMPLATE_DATABASE = template.name;
  process.env.TEST_RUN_DIRECTORY = directory;

  return async () => {
    await template.drop();
    await rm(directory, { recursive: true, force: true });
  };
}
