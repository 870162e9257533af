import { normalizeSearchText } from '@all-one/client';
import type { TestDevice } from './test-device';
import type { TestServer } from './test-server';

const TRIGRAM_LENGTH = 3;

function containsAny(content: string | Buffer, values: string[]) {
  return values.some((value) => content.includes(value));
}

function listMatchingKeys(contentByLocation: Record<string, string | Buffer>, values: string[]) {
  return Object.keys(contentByLocation)
    .filter((location) => containsAny(contentByLocation[location], values))
    .sort();
}

/** Names each PostgreSQL table of any schema, and the file storage, if it holds any of `values`. */
export async function locateOnServer(server: TestServer, values: string[]) {
  const tables = await server.queryRows(`
    SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
    WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`);
  const contentByLocation = { 'stored files': (await server.listStoredFileNames()).join() };
  for (const { name } of tables) {
    contentByLocation[name] = JSON.stringify(await server.queryRows(`SELECT * FROM ${name}`));
  }
  return listMatchingKeys(contentByLocation, values);
}

/** Names each SQLite table, the SQLite file and the download cache, if it holds any of `values`. */
export async function locateOnDevice(
  { platform: { sqlite, files } }: TestDevice,
  values: string[],
) {
  const contentByLocation = {
    'database file': await sqlite.exportFile(),
    downloads: (await files.listFileNames('downloads')).join(),
  };
  for (const { name } of sqlite.queryRows(`SELECT name FROM sqlite_schema WHERE type = 'table'`)) {
    contentByLocation[name] = JSON.stringify(sqlite.queryRows(`SELECT * FROM ${name}`));
  }
  return listMatchingKeys(contentByLocation, values);
}

/** Lists the trigrams of `text` that remain in the search index's pages, even as delete markers. */
export function listIndexedTrigrams({ platform: { sqlite } }: TestDevice, text: string) {
  const pages = Buffer.concat(
    sqlite.queryRows('SELECT block FROM message_search_data').map((row) => row.block),
  );
  const searchText = normalizeSearchText(text);
  return Array.from({ length: searchText.length - TRIGRAM_LENGTH + 1 }, (_, index) =>
    searchText.slice(index, index + TRIGRAM_LENGTH),
  ).filter((trigram) => pages.includes(trigram));
}
