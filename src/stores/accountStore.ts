import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  createForeignOwnerFilter,
  type OwnerFilter,
  type OwnershipChange,
  planAdoption,
  planRelease,
  planRemoval,
} from '../domain/records/ownership';
import { createTaskQueue } from '../domain/taskQueue';
import type { AuthUser, SignInRequest } from '../services/auth/AuthService';
import { BackendError } from '../services/backend/Backend';
import { defineDeviceValue } from './deviceValue';
import type { RecordData } from './recordStore';
import type { CoreStores } from './Stores';
import { syncCheckpoint } from './sync/checkpointValue';

/** The uid that chose to leave other accounts' events on this device. */
export const foreignEventsKeptBy = defineDeviceValue(
  'foreignEventsKeptBy',
  z.string().nullable(),
  null,
);

/** Why a session ended that the user did not end on this device; null once they have been told. */
export const signOutReason = defineDeviceValue(
  'signOutReason',
  z.enum(['accountDeleted', 'signInRevoked']).nullable(),
  null,
);

interface LocalDataChoice {
  /** Whether the account's records stay on this device. */
  shouldKeepEvents: boolean;
}

interface AccountState {
  /** Set only after the records with no owner have been adopted. */
  user: AuthUser | null;
  /** False until the persisted login has been read. */
  isLoaded: boolean;
  /** Reads the current login. Background work awaits this before it reads `user`. */
  refresh(): Promise<void>;
  /** Works offline. Kept records keep their owner, so they upload to no other account. */
  signOut(choice: LocalDataChoice): Promise<void>;
  /** Rejects with an AuthError or a BackendError, and can then be called again. */
  deleteAccount(confirmation: SignInRequest, choice: LocalDataChoice): Promise<void>;
  /** Signs out of an account that another device has deleted. Its records stay, with no owner. */
  handleRemoteDeletion(uid: string): Promise<void>;
  /** Settles the events that other accounts left on this device. */
  resolveForeignEvents(choice: LocalDataChoice): Promise<void>;
  start(): () => void;
}

export type AccountStore = StoreApi<AccountState>;

export function createAccountStore(stores: CoreStores): AccountStore {
  const { services, settings, records, photos, diagnostics } = stores;
  const { auth, backend } = services;
  const enqueue = createTaskQueue();
  let unconfirmedDeletionUid: string | null = null;

  function changeOwnership(planChange: (data: RecordData) => OwnershipChange) {
    return records.getState().commit((data) => {
      const change = planChange(data);
      const isAdoptionOnly =
        change.purge.length === 0 && change.put.every(({ ownerId }) => ownerId !== null);
      // Without a checkpoint, the next sync downloads everything that the device no longer has.
      return isAdoptionOnly ? change : { ...change, deviceValues: { [syncCheckpoint.key]: null } };
    });
  }

  async function removeRecords(isOwner: OwnerFilter) {
    await changeOwnership((data) => planRemoval(data, isOwner));
    await photos
      .getState()
      .removeUnreferenced()
      .catch((error) => diagnostics.getState().logError('account.removePhotos', error));
  }

  const releaseRecords = (uid: string) => changeOwnership((data) => planRelease(data, uid));

  /** `endSession` clears `lastSyncAt`, so it outlasts only a login that Firebase has ended. */
  async function recordRevokedSignIn() {
    if (settings.getState().lastSyncAt === null) return;
    await signOutReason.update(records, (reason) => reason ?? 'signInRevoked');
    await settings.getState().update({ lastSyncAt: null });
  }

  /** Resolves to false if the server needs a new sign-in first. */
  async function repeatDeletion(): Promise<boolean> {
    try {
      await backend.call('deleteAccount', {});
      return true;
    } catch (error) {
      if (error instanceof BackendError && error.code === 'failed-precondition') return false;
      throw error;
    }
  }

  async function deleteCloudAccount(uid: string, confirmation: SignInRequest) {
    // If only the response was lost, the user no longer exists and cannot reauthenticate.
    if (unconfirmedDeletionUid === uid && (await repeatDeletion())) return;
    const request = await auth.reauthenticate(confirmation);
    unconfirmedDeletionUid = uid;
    await backend.call('deleteAccount', request);
  }

  return createStore<AccountState>((set, get) => {
    async function endSession() {
      await auth.signOut();
      records.getState().setOwnerId(null);
      set({ user: null });
      await settings.getState().update({ lastSyncAt: null });
    }

    /**
     * The login goes last. If the process ends before that, the next sync finds the account deleted,
     * so no record is left with an owner that can never sign in again.
     */
    function endDeletedSession(settleRecords: () => Promise<void>) {
      return enqueue(async () => {
        records.getState().setOwnerId(null);
        await settleRecords();
        await endSession();
      });
    }

    function requireUid(): string {
      const { user } = get();
      if (!user) throw new Error('This action requires a signed-in user');
      return user.uid;
    }

    return {
      user: null,
      isLoaded: false,

      refresh: () =>
        enqueue(async () => {
          const user = await auth.getUser();
          if (get().isLoaded && user?.uid === get().user?.uid) return;
          records.getState().setOwnerId(user?.uid ?? null);
          // If this write fails, the next launch repeats it.
          await (
            user ? changeOwnership((data) => planAdoption(data, user.uid)) : recordRevokedSignIn()
          ).catch((error) => diagnostics.getState().logError('account.changeUser', error));
          set({ user, isLoaded: true });
        }),

      async signOut({ shouldKeepEvents }) {
        const uid = get().user?.uid;
        await enqueue(endSession);
        if (!uid || shouldKeepEvents) return;
        await removeRecords((ownerId) => ownerId === uid);
      },

      async deleteAccount(confirmation, { shouldKeepEvents }) {
        const uid = requireUid();
        await deleteCloudAccount(uid, confirmation);
        await endDeletedSession(() =>
          shouldKeepEvents ? releaseRecords(uid) : removeRecords((ownerId) => ownerId === uid),
        );
      },

      async handleRemoteDeletion(uid) {
        // This device's own deletion must still apply the user's choice of what to keep.
        if (uid !== get().user?.uid || uid === unconfirmedDeletionUid) return;
        await endDeletedSession(async () => {
          await releaseRecords(uid);
          await signOutReason.update(records, () => 'accountDeleted');
        });
      },

      async resolveForeignEvents({ shouldKeepEvents }) {
        const uid = requireUid();
        await (shouldKeepEvents
          ? foreignEventsKeptBy.update(records, () => uid)
          : removeRecords(createForeignOwnerFilter(uid)));
      },

      start() {
        const refreshUser = () =>
          get()
            .refresh()
            .catch((error) => diagnostics.getState().logError('account.refresh', error));
        void refreshUser();
        return auth.subscribe(refreshUser);
      },
    };
  });
}
