import { deepEqual } from 'fast-equals';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CoreStores, Stores } from './Stores';
import { type AccountSync, createAccountSync } from './sync/accountSync';
import { syncCheckpoint } from './sync/checkpointValue';
import { createPendingQueue } from './sync/pendingQueue';
import { IDLE_STATUS, type SyncStatus } from './sync/syncStatus';

export interface SyncState extends SyncStatus {
  /**
   * Pushes the pending edits and pulls. Photos continue afterwards. Never rejects, and makes no
   * request while signed out, offline or switched off.
   */
  syncNow(): Promise<void>;
  /** The user's "Sync now": also sends what the server has refused, and waits for the photos. */
  retry(): Promise<void>;
  start(): () => void;
}

export type SyncStore = StoreApi<SyncState>;

export function createSyncStore(
  stores: CoreStores & Pick<Stores, 'account' | 'entitlement'>,
): SyncStore {
  const { services, device, settings, records, account, entitlement, diagnostics } = stores;
  const { logError } = diagnostics.getState();
  const pendingQueue = createPendingQueue(stores);
  let accountSync: AccountSync | null = null;
  let isStarted = false;
  let pushRegistration: Promise<unknown> | undefined;
  let revisionListener: { uid: string; unsubscribe(): void } | null = null;

  return createStore<SyncState>((set, get) => {
    function setStatus(changes: Partial<SyncStatus>) {
      if (!deepEqual({ ...get(), ...changes }, get())) set(changes);
    }

    function openAccountSync(uid: string): AccountSync {
      return createAccountSync(stores, {
        uid,
        pendingQueue,
        canRetry: () => isStarted && device.getState().isForeground,
        onAccountDeleted: () => account.getState().handleRemoteDeletion(uid),
        getStatus: get,
        setStatus,
      });
    }

    /** Replaces `accountSync` if the signed-in account has changed. */
    function getAccountSync(): AccountSync | null {
      const uid = account.getState().user?.uid;
      if (uid === accountSync?.uid) return accountSync;

      accountSync?.close();
      setStatus(IDLE_STATUS);
      accountSync = uid ? openAccountSync(uid) : null;
      accountSync?.updateCounts();
      return accountSync;
    }

    /** Listens, and syncs at once, whenever the app becomes signed in, online and visible. */
    function updateRevisionListener() {
      const current = getAccountSync();
      const { isForeground, isOnline } = device.getState();
      const shouldListen = isStarted && isForeground && isOnline && settings.getState().syncOn;
      const uid = shouldListen ? current?.uid : undefined;
      if (uid === revisionListener?.uid) return;

      revisionListener?.unsubscribe();
      revisionListener = null;
      if (!current || !uid) return current?.cancelRetries();
      void current.pull();
      let previousRevision = 0;
      revisionListener = {
        uid,
        unsubscribe: services.backend.subscribeToRevision(uid, (revision) => {
          // The revision decreases if the account is deleted, or the server restored from a backup.
          void (revision < previousRevision ? current.pull() : current.pull(revision));
          previousRevision = revision;
        }),
      };
      pushRegistration ??= services.push
        .register()
        .catch((error) => logError('push.register', error));
    }

    return {
      ...IDLE_STATUS,

      async syncNow() {
        await account
          .getState()
          .refresh()
          .catch((error) => logError('sync.account', error));
        await getAccountSync()?.pull();
      },

      async retry() {
        setStatus({ rejectedEdits: {}, isPhotoQuotaReached: false });
        await get().syncNow();
        await getAccountSync()?.transferPhotos();
      },

      start() {
        isStarted = true;
        const unsubscribers = [
          account.subscribe(updateRevisionListener),
          device.subscribe(updateRevisionListener),
          settings.subscribe(updateRevisionListener),
          records.getState().subscribeToCommits(({ put = [], purge = [], deviceValues }) => {
            if (deviceValues?.[syncCheckpoint.key] === null) void accountSync?.pull();
            if (put.length + purge.length > 0) accountSync?.updateCounts();
            if (put.some(({ syncState }) => syncState === 'pending')) void accountSync?.push();
          }),
          entitlement.subscribe((state, previous) => {
            if (!state.hasAccountEntitlement || previous.hasAccountEntitlement) return;
            setStatus({ rejectedEdits: {} });
            void accountSync?.push();
          }),
          services.push.onMessage(() => void get().syncNow()),
        ];
        updateRevisionListener();

        return () => {
          isStarted = false;
          unsubscribers.forEach((unsubscribe) => unsubscribe());
          updateRevisionListener();
        };
      },
    };
  });
}
