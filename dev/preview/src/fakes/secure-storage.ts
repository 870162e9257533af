import type { SecureStorage } from '@all-one/client';
import { createStore, del, get, set } from 'idb-keyval';
import { getDeviceKey } from '../parameters';

export function createFakeSecureStorage(): SecureStorage {
  const store = createStore(getDeviceKey('secureStorage'), 'items');
  return {
    getItem: async (key) => (await get<string>(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    deleteItem: (key) => del(key, store),
  };
}
