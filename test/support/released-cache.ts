import { MIGRATIONS } from '../../packages/client/src/cache/migrations';
import { FakeNetwork } from './fake-network';
import { createFakePlatform } from './fake-platform';

const SCHEMA_VERSION = 2;

/** Returns an empty SQLite store at `SCHEMA_VERSION`, which an earlier release used. */
export async function createReleasedStore() {
  const { sqlite } = createFakePlatform(new FakeNetwork());
  await sqlite.openDatabase();
  sqlite.queryRows(MIGRATIONS.slice(0, SCHEMA_VERSION).flat().join(';'));
  sqlite.queryRows(`PRAGMA user_version = ${SCHEMA_VERSION}`);
  return sqlite;
}
