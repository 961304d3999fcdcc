import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CoreStores, Stores } from './Stores';

export interface EntitlementState {
  isPremium: boolean;
  start(): () => void;
}

export type EntitlementStore = StoreApi<EntitlementState>;

export function createEntitlementStore(
  _stores: CoreStores & Pick<Stores, 'account'>,
): EntitlementStore {
  return createStore<EntitlementState>(() => ({ isPremium: false, start: () => () => undefined }));
}
