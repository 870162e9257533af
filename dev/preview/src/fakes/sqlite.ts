import type { SqliteConnection, SqliteStore } from '@all-one/client';
import type { Database, Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import { del, get, set } from 'idb-keyval';
import { getDeviceKey } from '../parameters';

// Metro cannot bundle sqlite-wasm, so copySqliteAssets puts it in the public directory.
const SQLITE_MODULE_URL = '/sqlite/sqlite3.mjs';
const SNAPSHOT_KEY = getDeviceKey('database');

interface SqliteModule {
  default: () => Promise<Sqlite3Static>;
}

/** An in-memory database that saves a snapshot to IndexedDB before each commit resolves. */
export function createFakeSqliteStore(): SqliteStore {
  let sqlitePromise: Promise<Sqlite3Static> | undefined;
  return {
    async openDatabase() {
      sqlitePromise ??= loadSqlite(SQLITE_MODULE_URL);
      return openConnection(await sqlitePromise);
    },
    deleteDatabase: () => del(SNAPSHOT_KEY),
  };
}

async function loadSqlite(url: string): Promise<Sqlite3Static> {
  const sqliteModule = (await import(/* @metro-ignore */ url)) as SqliteModule;
  Object.assign(globalThis, { sqlite3ApiConfig: { warn: logSqliteWarning } });
  return sqliteModule.default();
}

/** sqlite-wasm always tries to install its OPFS file system, which this fake does not use. */
function logSqliteWarning(...parts: unknown[]): void {
  if (!String(parts[0]).includes('OPFS')) console.warn(...parts);
}

async function openConnection(sqlite: Sqlite3Static): Promise<SqliteConnection> {
  const database = new sqlite.oo1.DB();
  const snapshot = await get<Uint8Array>(SNAPSHOT_KEY);
  if (snapshot) restoreSnapshot(sqlite, database, snapshot);

  let hasUnsavedCommit = false;
  function handleCommit(): number {
    hasUnsavedCommit = true;
    return sqlite.capi.SQLITE_OK;
  }
  sqlite.capi.sqlite3_commit_hook(database, handleCommit, 0);

  return {
    async execute(sql, parameters) {
      const rows = database.exec({
        sql,
        bind: parameters,
        rowMode: 'object',
        returnValue: 'resultRows',
      });
      if (hasUnsavedCommit) {
        hasUnsavedCommit = false;
        await set(SNAPSHOT_KEY, sqlite.capi.sqlite3_js_db_export(database));
      }
      return rows;
    },
    close: () => Promise.resolve(database.close()),
  };
}

function restoreSnapshot(
  { capi, wasm }: Sqlite3Static,
  database: Database,
  snapshot: Uint8Array,
): void {
  const pointer = wasm.allocFromTypedArray(snapshot);
  const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_RESIZEABLE;
  database.checkRc(
    capi.sqlite3_deserialize(database, 'main', pointer, snapshot.length, snapshot.length, flags),
  );
}
