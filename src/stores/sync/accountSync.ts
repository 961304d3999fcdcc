import { listPendingRecords } from '../../domain/sync/localState';
import { formatKey } from '../../domain/sync/protocol';
import type { CoreStores } from '../Stores';
import type { PendingQueue } from './pendingQueue';
import { createPhotoTransfer } from './photoTransfer';
import { createRecordTransfer } from './recordTransfer';
import { createRetryingTask } from './retryingTask';
import { createSyncSession } from './syncSession';
import { isRejected, type StatusAccess, toSyncFailure } from './syncStatus';

/** Sync for one signed-in account. None of its promises rejects. */
export interface AccountSync {
  uid: string;
  /** Sends the pending edits. Pulls only if the cursor is behind a reported revision. */
  push(): Promise<void>;
  /** Pushes, then pulls: always, or only if the cursor is behind `revision`. */
  pull(revision?: number): Promise<void>;
  transferPhotos(): Promise<void>;
  updateCounts(): void;
  cancelRetries(): void;
  close(): void;
}

interface AccountSyncOptions extends StatusAccess {
  uid: string;
  pendingQueue: PendingQueue;
  canRetry(): boolean;
  onAccountDeleted(): Promise<void>;
}

export function createAccountSync(stores: CoreStores, options: AccountSyncOptions): AccountSync {
  const { uid, pendingQueue, getStatus } = options;
  const session = createSyncSession(stores, uid);
  let isClosed = false;

  // A request that outlives its account must not change the next account's status.
  const setStatus: StatusAccess['setStatus'] = (changes) => {
    if (!isClosed) options.setStatus(changes);
  };
  const shouldRetry = () => options.canRetry() && session.canSend();
  const { logError } = stores.diagnostics.getState();

  function updateCounts() {
    const { collection, checkpoint } = session.getLocalState();
    const status = getStatus();
    const pendingRecords = listPendingRecords(collection, uid);
    const rejectedKeys = new Set(
      pendingRecords.filter((record) => isRejected(status, record)).map(formatKey),
    );
    const photoStates = Object.values(checkpoint.photos);
    setStatus({
      pendingCount: pendingRecords.length,
      rejectedEdits: Object.fromEntries(
        Object.entries(status.rejectedEdits).filter(([key]) => rejectedKeys.has(key)),
      ),
      queuedPhotoCount: photoStates.filter((state) => state === 'queued').length,
      hasUnreadableRecords: checkpoint.hasUnreadableRecords,
    });
  }

  async function reportFailure(field: 'failure' | 'photoFailure', error: unknown) {
    const failure = toSyncFailure(error);
    if (failure !== 'unreachable') logError(`sync.${field}`, error);
    if (failure === 'accountDeleted') {
      await options.onAccountDeleted().catch((cause) => logError('sync.signOut', cause));
    }
    setStatus({ [field]: failure });
  }

  // Photos have a task of their own, so that a slow upload never delays an edit.
  const photoTransfer = createPhotoTransfer(stores, { session, getStatus, setStatus });
  const photoTask = createRetryingTask({
    async run() {
      await photoTransfer.run().finally(updateCounts);
      setStatus({ photoFailure: null });
    },
    onError: (error) => reportFailure('photoFailure', error),
    shouldRetry,
  });

  const recordTransfer = createRecordTransfer(stores, {
    session,
    pendingQueue,
    getStatus,
    setStatus,
    onPulled: photoTransfer.forgetUnavailable,
  });
  const recordTask = createRetryingTask({
    async run() {
      await recordTransfer.run().finally(updateCounts);
      if (session.canSend()) void photoTask.request();
    },
    onError: (error) => reportFailure('failure', error),
    shouldRetry,
  });

  function cancelRetries() {
    recordTask.cancelRetry();
    photoTask.cancelRetry();
  }

  return {
    uid,
    push: recordTask.request,
    pull(revision) {
      recordTransfer.requestPull(revision);
      return recordTask.request();
    },
    transferPhotos: photoTask.request,
    updateCounts,
    cancelRetries,
    close() {
      isClosed = true;
      session.close();
      cancelRetries();
    },
  };
}
