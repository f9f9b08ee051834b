import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';
import type { RowStorage, SecureStorage } from '../../src/services/deviceServices';

/** IndexedDB, because localStorage is too small for two years of rows. */
export function createBrowserRowStorage(): RowStorage {
  const store = createStore('soldbell', 'rows');
  return {
    multiGet: async (rowKeys) => {
      const values = await getMany<string | undefined>([...rowKeys], store);
      return rowKeys.map((key, index) => [key, values[index] ?? null]);
    },
    multiSet: (entries) => setMany(entries, store),
    multiRemove: (rowKeys) => delMany([...rowKeys], store),
    getAllKeys: () => keys<string>(store),
  };
}

export const browserSecureStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};
