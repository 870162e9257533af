import { MIGRATIONS } from '../../packages/client/src/cache/migrations';
import { FakeNetwork } from './fake-network';
import { createFakePlatform } from './fake-platform';

const RELEASED_VERSION = 2;

/** Returns an empty SQLite store with the schema of the released app. */
export async function createReleasedStore() {
  const { sqlite } = createFakePlatform(new FakeNetwork());
  await sqlite.openDatabase();
  sqlite.queryRows(MIGRATIONS.slice(0, RELEASED_VERSION).flat().join(';'));
  sqlite.queryRows(`PRAGMA user_version = ${RELEASED_VERSION}`);
  return sqlite;
}
