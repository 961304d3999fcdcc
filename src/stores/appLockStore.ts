import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CoreStores } from './Stores';

export interface AppLockState {
  isLocked: boolean;
  start(): () => void;
}

export type AppLockStore = StoreApi<AppLockState>;

export function createAppLockStore(_stores: CoreStores): AppLockStore {
  return createStore<AppLockState>(() => ({ isLocked: false, start: () => () => undefined }));
}
