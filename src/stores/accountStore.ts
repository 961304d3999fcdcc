import { createStore, type StoreApi } from 'zustand/vanilla';

import { adoptRecords } from '../domain/records/ownership';
import { createTaskQueue } from '../domain/taskQueue';
import type { AuthUser } from '../services/auth/AuthService';
import type { CoreStores } from './Stores';

export interface AccountState {
  /** Set only after the records with no owner have been adopted. */
  user: AuthUser | null;
  /** False until the persisted login has been read. */
  isLoaded: boolean;
  /** Reads the current login. Background work awaits this before it reads `user`. */
  refresh(): Promise<void>;
  start(): () => void;
}

export type AccountStore = StoreApi<AccountState>;

export function createAccountStore({ services, records, diagnostics }: CoreStores): AccountStore {
  const { auth } = services;
  const enqueue = createTaskQueue();

  return createStore<AccountState>((set, get) => ({
    user: null,
    isLoaded: false,

    refresh: () =>
      enqueue(async () => {
        const user = await auth.getUser();
        if (get().isLoaded && user?.uid === get().user?.uid) return;
        records.getState().setOwnerId(user?.uid ?? null);
        if (user)
          await records.getState().commit((data) => ({ put: adoptRecords(data, user.uid) }));
        set({ user, isLoaded: true });
      }),

    start() {
      const refreshUser = () =>
        get()
          .refresh()
          .catch((error) => diagnostics.getState().logError('account.refresh', error));
      void refreshUser();
      return auth.subscribe(refreshUser);
    },
  }));
}
