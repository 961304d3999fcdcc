import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CoreStores, Stores } from './Stores';

export interface NotificationState {
  reschedule(): Promise<void>;
  start(): () => void;
}

export type NotificationStore = StoreApi<NotificationState>;

export function createNotificationStore(
  _stores: CoreStores & Pick<Stores, 'entitlement'>,
): NotificationStore {
  return createStore<NotificationState>(() => ({
    reschedule: async () => undefined,
    start: () => () => undefined,
  }));
}
