import { createStore, type StoreApi } from 'zustand/vanilla';

import { createTaskQueue } from '../domain/taskQueue';
import type { Services } from '../services/Services';
import { createBaseStores, createStores } from './createStores';
import { archiveStorage, getStorageFailure, openStorage, type StorageFailure } from './openStorage';
import type { BaseStores, Stores } from './Stores';

export interface LaunchState {
  baseStores: BaseStores;
  /** Null until the database is open. */
  stores: Stores | null;
  failure: StorageFailure | null;
  /** Opens the database unless it is open. Never rejects: a failure is reported in `failure`. */
  open(): Promise<void>;
  /** Renames the unreadable database, and opens an empty one. */
  startAgain(): Promise<void>;
}

export type LaunchStore = StoreApi<LaunchState>;

export function createLaunchStore(services: Services): LaunchStore {
  const baseStores = createBaseStores(services);
  const enqueue = createTaskQueue();

  return createStore<LaunchState>((set, get) => {
    const launch = (prepareStorage?: (services: Services) => Promise<void>) =>
      enqueue(async () => {
        if (get().stores) return;
        try {
          await baseStores.settings.getState().load();
          await prepareStorage?.(services);
          set({ stores: createStores(baseStores, await openStorage(services)), failure: null });
        } catch (error) {
          baseStores.diagnostics.getState().logError('storage.open', error);
          set({ failure: getStorageFailure(error) });
        }
      });

    return {
      baseStores,
      stores: null,
      failure: null,
      open: () => launch(),
      startAgain: () => launch(archiveStorage),
    };
  });
}

const launchStores = new WeakMap<Services, LaunchStore>();

/** The app and its background task share one store, and therefore one database connection. */
export function getLaunchStore(services: Services): LaunchStore {
  const store = launchStores.get(services) ?? createLaunchStore(services);
  launchStores.set(services, store);
  return store;
}
