import { randomUUID } from 'node:crypto';
import {
  AudioSession,
  type ClientPlatform,
  type Network,
  type SecureStorage,
  type SqliteConnection,
  type SqliteStore,
  type SqlValue,
} from '@all-one/client';
import type { Database, Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import { FakeAudioPlayer, FakeAudioRecorder } from './fake-audio-devices';
import { FakeFileStore } from './fake-file-store';
import { FakeBackgroundLocation, FakeBattery } from './fake-location-devices';

// Node's own loader, because Jest cannot compile this ES module.
const requireWithNode = process.getBuiltinModule('node:module').createRequire(`${process.cwd()}/`);
const sqliteModule = requireWithNode('@sqlite.org/sqlite-wasm') as {
  default(): Promise<Sqlite3Static>;
};
const sqlitePromise = sqliteModule.default();

/** Real SQLite in memory. The content survives closing the connection, as a file's does. */
class FakeSqliteStore implements SqliteStore {
  private database: Database | null = null;

  async openDatabase(): Promise<SqliteConnection> {
    this.database ??= new (await sqlitePromise).oo1.DB();
    return {
      execute: async (sql, parameters) => this.queryRows(sql, parameters),
      close: async () => undefined,
    };
  }

  async deleteDatabase() {
    this.database?.close();
    this.database = null;
  }

  queryRows(sql: string, parameters: SqlValue[] = []) {
    if (!this.database) throw new Error('The database is not open');
    return this.database.exec({
      sql,
      bind: parameters,
      rowMode: 'object',
      returnValue: 'resultRows',
    });
  }

  /** Returns the bytes of the database file, including free pages. Empty if it is deleted. */
  async exportFile() {
    const { capi } = await sqlitePromise;
    return Buffer.from(this.database ? capi.sqlite3_js_db_export(this.database) : []);
  }
}

class FakeSecureStorage implements SecureStorage {
  readonly items = new Map<string, string>();

  async getItem(key: string) {
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string) {
    this.items.set(key, value);
  }

  async deleteItem(key: string) {
    this.items.delete(key);
  }
}

export function createFakePlatform<DeviceNetwork extends Network>(network: DeviceNetwork) {
  return {
    network,
    sqlite: new FakeSqliteStore(),
    secureStorage: new FakeSecureStorage(),
    files: new FakeFileStore(network),
    /** `createMediaDevice` sets this for the tests that need audio. */
    webRtc: null as unknown as ClientPlatform['webRtc'],
    audioSession: new AudioSession({
      activate: async () => undefined,
      deactivate: async () => undefined,
    }),
    audioRecorder: new FakeAudioRecorder(),
    audioPlayer: new FakeAudioPlayer(),
    backgroundLocation: new FakeBackgroundLocation(),
    battery: new FakeBattery(),
    deviceName: 'Test phone',
    generateUuid: randomUUID,
  } satisfies ClientPlatform;
}
