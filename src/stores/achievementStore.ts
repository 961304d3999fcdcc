import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CoreStores, Stores } from './Stores';

export interface AchievementState {
  recordShare(): Promise<void>;
  start(): () => void;
}

export type AchievementStore = StoreApi<AchievementState>;

export function createAchievementStore(
  _stores: CoreStores & Pick<Stores, 'sync'>,
): AchievementStore {
  return createStore<AchievementState>(() => ({
    recordShare: async () => undefined,
    start: () => () => undefined,
  }));
}
