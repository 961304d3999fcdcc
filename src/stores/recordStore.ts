import { createStore, type StoreApi } from 'zustand/vanilla';

import { applyEdit } from '../domain/records/applyEdit';
import { listExpiredRecords } from '../domain/records/purge';
import {
  EMPTY_COLLECTION,
  type RecordCollection,
  updateCollection,
} from '../domain/records/recordTables';
import type { RecordEdit } from '../domain/records/recordTypes';
import { createTaskQueue } from '../domain/taskQueue';
import type { Database, DatabaseChange, DatabaseContents } from '../services/database/database';
import type { BaseStores } from './Stores';

export interface RecordData extends RecordCollection {
  deviceValues: DatabaseContents['deviceValues'];
  /** The account that owns new records; null while signed out. */
  ownerId: string | null;
}

export interface RecordState extends RecordData {
  /**
   * The only write path. `planChange` runs after all earlier writes, on the latest data. The store
   * is updated only after the transaction commits.
   */
  commit(planChange: (data: RecordData) => DatabaseChange): Promise<void>;
  /** Validates and commits a user's edits. Pass a function if they depend on the stored data. */
  save(edits: RecordEdit[] | ((data: RecordData) => RecordEdit[])): Promise<void>;
  /** Calls `listener` after each commit. An error in `listener` is logged and fails nothing. */
  subscribeToCommits(listener: (change: DatabaseChange) => void | Promise<void>): () => void;
  setOwnerId(ownerId: string | null): void;
  purgeExpired(): Promise<void>;
}

export type RecordStore = StoreApi<RecordState>;

function isEmptyChange({ put = [], purge = [], deviceValues = {} }: DatabaseChange): boolean {
  return put.length + purge.length + Object.keys(deviceValues).length === 0;
}

export function createRecordStore(
  { services, clock, diagnostics }: BaseStores,
  database: Database,
  contents: DatabaseContents,
): RecordStore {
  const enqueue = createTaskQueue();
  const commitListeners = new Set<Parameters<RecordState['subscribeToCommits']>[0]>();

  function notifyListeners(change: DatabaseChange) {
    for (const listener of commitListeners) {
      Promise.resolve(change)
        .then(listener)
        .catch((error) => diagnostics.getState().logError('records.listener', error));
    }
  }

  return createStore<RecordState>((set, get) => ({
    ...updateCollection(EMPTY_COLLECTION, contents.records, []),
    deviceValues: contents.deviceValues,
    ownerId: null,

    commit: (planChange) =>
      enqueue(async () => {
        const change = planChange(get());
        if (isEmptyChange(change)) return;
        await database.write(change);
        set((data) => ({
          ...updateCollection(data, change.put ?? [], change.purge ?? []),
          deviceValues: { ...data.deviceValues, ...change.deviceValues },
        }));
        notifyListeners(change);
      }),

    save: (edits) =>
      get().commit((data) => {
        const context = {
          nowMs: clock.getNowMs(),
          ownerId: data.ownerId,
          mutationId: services.cryptography.createId(),
        };
        const editList = typeof edits === 'function' ? edits(data) : edits;
        return { put: editList.map((edit) => applyEdit(data, edit, context)) };
      }),

    subscribeToCommits(listener) {
      commitListeners.add(listener);
      return () => commitListeners.delete(listener);
    },

    setOwnerId: (ownerId) => set({ ownerId }),

    purgeExpired: () =>
      get().commit((data) => ({ purge: listExpiredRecords(data, clock.getNowMs()) })),
  }));
}
