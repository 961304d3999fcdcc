import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CoreStores, Stores } from './Stores';

export interface ShareState {
  start(): () => void;
}

export type ShareStore = StoreApi<ShareState>;

export function createShareStore(
  _stores: CoreStores & Pick<Stores, 'account' | 'entitlement' | 'achievements'>,
): ShareStore {
  return createStore<ShareState>(() => ({ start: () => () => undefined }));
}
