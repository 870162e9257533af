import type { SqliteStore } from '@all-one/client';

// sqlite-wasm is an ES module that Jest cannot compile, so Node's own loader loads it.
const requireWithNode = process.getBuiltinModule('node:module').createRequire(__filename);
const sqlitePromise = requireWithNode('@sqlite.org/sqlite-wasm').default();

/** An in-memory database that keeps its content when its connection is closed. */
export function createFakeSqliteStore(): SqliteStore {
  let database;
  return {
    async openDatabase() {
      database ??= new (await sqlitePromise).oo1.DB();
      return {
        execute: async (sql, bind) =>
          database.exec({ sql, bind, rowMode: 'object', returnValue: 'resultRows' }),
        close: async () => undefined,
      };
    },
    async deleteDatabase() {
      database?.close();
      database = undefined;
    },
  };
}
