import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CoreStores, Stores } from './Stores';

export interface LiveActivityState {
  start(): () => void;
}

export type LiveActivityStore = StoreApi<LiveActivityState>;

export function createLiveActivityStore(
  _stores: CoreStores & Pick<Stores, 'entitlement'>,
): LiveActivityStore {
  return createStore<LiveActivityState>(() => ({ start: () => () => undefined }));
}
