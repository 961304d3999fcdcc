import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CoreStores, Stores } from './Stores';

export interface SyncState {
  syncNow(): Promise<void>;
  start(): () => void;
}

export type SyncStore = StoreApi<SyncState>;

export function createSyncStore(
  _stores: CoreStores & Pick<Stores, 'account' | 'entitlement'>,
): SyncStore {
  return createStore<SyncState>(() => ({
    syncNow: async () => undefined,
    start: () => () => undefined,
  }));
}
