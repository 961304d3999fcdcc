import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CoreStores } from './Stores';

export interface AccountState {
  user: { uid: string; email: string | null } | null;
  start(): () => void;
}

export type AccountStore = StoreApi<AccountState>;

export function createAccountStore(_stores: CoreStores): AccountStore {
  return createStore<AccountState>(() => ({ user: null, start: () => () => undefined }));
}
