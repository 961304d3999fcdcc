import { createStore, type StoreApi } from 'zustand/vanilla';

import { listAllRecords } from '../domain/records/recordTables';
import { getPhotoPaths } from '../domain/records/recordTypes';
import type { RecordStore } from './recordStore';
import type { BaseStores } from './Stores';

export interface PhotoState {
  /** Incremented for each path written since launch, so that a view can reload it. */
  writeCounts: Readonly<Record<string, number>>;
  /** Encrypts and stores a new photo, and resolves to its path. */
  add(bytes: Uint8Array): Promise<string>;
  write(path: string, bytes: Uint8Array): Promise<void>;
  /** Resolves to null if the file is missing or damaged. */
  read(path: string): Promise<Uint8Array | null>;
  /** Removes files that no record refers to. One written since launch may be in an open draft. */
  removeUnreferenced(): Promise<void>;
}

export type PhotoStore = StoreApi<PhotoState>;

export function createPhotoStore(
  { services, diagnostics }: BaseStores,
  records: RecordStore,
  hexKey: string,
): PhotoStore {
  const { cryptography, photoDirectory } = services;

  return createStore<PhotoState>((set, get) => ({
    writeCounts: {},

    async add(bytes) {
      const path = `${cryptography.createId()}.jpg`;
      await get().write(path, bytes);
      return path;
    },

    async write(path, bytes) {
      await photoDirectory.write(path, await cryptography.encrypt(bytes, hexKey));
      set(({ writeCounts }) => ({
        writeCounts: { ...writeCounts, [path]: (writeCounts[path] ?? 0) + 1 },
      }));
    },

    async read(path) {
      try {
        const sealed = await photoDirectory.read(path);
        return sealed && (await cryptography.decrypt(sealed, hexKey));
      } catch (error) {
        diagnostics.getState().logError('photos.read', error);
        return null;
      }
    },

    async removeUnreferenced() {
      const paths = await photoDirectory.list();
      const referencedPaths = new Set(listAllRecords(records.getState()).flatMap(getPhotoPaths));
      for (const path of paths) {
        if (!referencedPaths.has(path) && !get().writeCounts[path])
          await photoDirectory.remove(path);
      }
    },
  }));
}
