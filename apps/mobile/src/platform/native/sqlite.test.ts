import { open } from '@op-engineering/op-sqlite';
import { createNativeSqliteStore } from './sqlite';

jest.mock('@op-engineering/op-sqlite', () => ({ open: jest.fn() }));
jest.mock('expo-crypto', () => ({
  getRandomBytesAsync: async (byteCount) => new Uint8Array(byteCount).fill(10),
}));

function createStore(storedKey) {
  const database = { execute: jest.fn(async () => ({ rows: [] })), delete: jest.fn() };
  const secureStorage = {
    getItem: jest.fn(async () => storedKey),
    setItem: jest.fn(),
    deleteItem: jest.fn(),
  };
  open.mockReturnValue(database);
  return { database, secureStorage, store: createNativeSqliteStore(secureStorage) };
}

it('encrypts a new database with a stored 256-bit key', async () => {
  const { store, secureStorage } = createStore(null);
  const expectedKey = `x'${'0a'.repeat(32)}'`;

  await store.openDatabase();

  expect(secureStorage.setItem).toHaveBeenCalledWith('databaseEncryptionKey', expectedKey);
  expect(open).toHaveBeenLastCalledWith(expect.objectContaining({ encryptionKey: expectedKey }));
});

it('reopens an existing database with its key', async () => {
  const { store, database } = createStore('stored key');

  await store.openDatabase();

  expect(open).toHaveBeenCalledWith(expect.objectContaining({ encryptionKey: 'stored key' }));
  expect(database.delete).not.toHaveBeenCalled();
});

it('deletes a database that was restored from a backup without its key', async () => {
  const { store, database } = createStore(null);

  await store.openDatabase();

  expect(database.delete).toHaveBeenCalledTimes(1);
});

it('keeps the database when secure storage is unreadable', async () => {
  const { store, database, secureStorage } = createStore('stored key');
  secureStorage.getItem.mockRejectedValue(new Error('The keychain is locked'));

  await expect(store.openDatabase()).rejects.toThrow('The keychain is locked');

  expect(database.delete).not.toHaveBeenCalled();
});

it('deletes the key together with the database', async () => {
  const { store, database, secureStorage } = createStore('stored key');

  await store.deleteDatabase();

  expect(secureStorage.deleteItem).toHaveBeenCalledWith('databaseEncryptionKey');
  expect(database.delete).toHaveBeenCalledTimes(1);
});
