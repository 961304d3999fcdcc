import { openDatabaseAsync } from 'expo-sqlite';
import { clear, createStore, del, get, keys, set } from 'idb-keyval';

import type { DatabaseFile } from '../../src/services/database/DatabaseFile';
import type { FileDirectory } from '../../src/services/fileDirectory/FileDirectory';
import type { Keychain } from '../../src/services/keychain/Keychain';

const DATABASE_NAME_KEY = 'preview.databaseName';

export const browserKeychain: Keychain = {
  get: async (name) => localStorage.getItem(`preview.keychain.${name}`),
  set: async (name, value) => localStorage.setItem(`preview.keychain.${name}`, value),
};

/** SQLite's browser build ignores the key, so this database is not encrypted. */
export const browserDatabaseFile: DatabaseFile = {
  exists: async () => localStorage.getItem(DATABASE_NAME_KEY) !== null,
  connect() {
    const name = localStorage.getItem(DATABASE_NAME_KEY) ?? `yonday-${Date.now()}.db`;
    localStorage.setItem(DATABASE_NAME_KEY, name);
    return openDatabaseAsync(name);
  },
  archive: async () => localStorage.removeItem(DATABASE_NAME_KEY),
};

export function createBrowserDirectory(directoryName: string): FileDirectory {
  const store = createStore(directoryName, 'files');
  return {
    read: async (name) => (await get<Uint8Array>(name, store)) ?? null,
    write: (name, bytes) => set(name, bytes, store),
    remove: (name) => del(name, store),
    list: () => keys<string>(store),
    archive: () => clear(store),
  };
}
