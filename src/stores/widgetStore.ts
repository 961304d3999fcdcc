import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CoreStores, Stores } from './Stores';

export interface WidgetState {
  refresh(): Promise<void>;
  start(): () => void;
}

export type WidgetStore = StoreApi<WidgetState>;

export function createWidgetStore(_stores: CoreStores & Pick<Stores, 'entitlement'>): WidgetStore {
  return createStore<WidgetState>(() => ({
    refresh: async () => undefined,
    start: () => () => undefined,
  }));
}
