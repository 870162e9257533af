import type { SecureStorage, SqliteStore } from '@all-one/client';
import { open } from '@op-engineering/op-sqlite';
import { getRandomBytesAsync } from 'expo-crypto';

const DATABASE_NAME = 'messenger.sqlite';
const ENCRYPTION_KEY_ITEM = 'databaseEncryptionKey';
const ENCRYPTION_KEY_BYTES = 32;

/** A SQLCipher database whose random key is kept in `secureStorage`. */
export function createNativeSqliteStore(secureStorage: SecureStorage): SqliteStore {
  async function loadEncryptionKey(): Promise<string> {
    const storedKey = await secureStorage.getItem(ENCRYPTION_KEY_ITEM);
    if (storedKey !== null) return storedKey;

    // A file without its key was restored from another phone's backup, and cannot be decrypted.
    deleteDatabaseFile();
    const generatedKey = await generateEncryptionKey();
    await secureStorage.setItem(ENCRYPTION_KEY_ITEM, generatedKey);
    return generatedKey;
  }

  return {
    async openDatabase() {
      const database = open({ name: DATABASE_NAME, encryptionKey: await loadEncryptionKey() });
      await database.execute('PRAGMA journal_mode = WAL');
      return {
        execute: async (sql, parameters) => (await database.execute(sql, parameters)).rows,
        close: () => database.closeAsync(),
      };
    },
    async deleteDatabase() {
      // The key goes first, so that an interruption leaves no readable data.
      await secureStorage.deleteItem(ENCRYPTION_KEY_ITEM);
      deleteDatabaseFile();
    },
  };
}

/** op-sqlite deletes only through a connection. Opening one reads nothing, so it needs no key. */
function deleteDatabaseFile(): void {
  open({ name: DATABASE_NAME }).delete();
}

/** Returns a key in SQLCipher's raw format, which skips the slow passphrase derivation. */
async function generateEncryptionKey(): Promise<string> {
  const bytes = await getRandomBytesAsync(ENCRYPTION_KEY_BYTES);
  const hexDigits = Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  return `x'${hexDigits}'`;
}
