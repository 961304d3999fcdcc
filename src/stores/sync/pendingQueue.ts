import { z } from 'zod';

import type { StoredRecord } from '../../domain/records/recordTypes';
import { formatKey } from '../../domain/sync/protocol';
import { createTaskQueue } from '../../domain/taskQueue';
import type { BaseStores } from '../Stores';

const STORAGE_KEY = 'pendingQueue';
/** Android cannot read an AsyncStorage value above 2 MB. Later records follow in table order. */
const MAX_STORED_KEY_COUNT = 2000;

export interface PendingQueue {
  /** Makes `pendingRecords` the queue's contents, and resolves to them, longest waiting first. */
  replace(pendingRecords: StoredRecord[]): Promise<StoredRecord[]>;
}

/**
 * The upload order, as record types and ids. Each record's `syncState` decides whether it is in the
 * queue, so a failure of AsyncStorage loses only the order.
 */
export function createPendingQueue({ services, diagnostics }: BaseStores): PendingQueue {
  const enqueue = createTaskQueue();
  const logError = (error: unknown) => diagnostics.getState().logError('sync.queue', error);
  let storedKeys: string[] | undefined;

  async function readKeys(): Promise<string[]> {
    try {
      const json = await services.keyValueStore.getItem(STORAGE_KEY);
      return z.array(z.string()).parse(JSON.parse(json ?? '[]'));
    } catch (error) {
      logError(error);
      return [];
    }
  }

  return {
    replace: (pendingRecords) =>
      enqueue(async () => {
        storedKeys ??= await readKeys();
        const recordsByKey = new Map(pendingRecords.map((record) => [formatKey(record), record]));
        const waitingKeys = storedKeys.filter((key) => recordsByKey.has(key));
        const keys = [...new Set([...waitingKeys, ...recordsByKey.keys()])];

        const nextKeys = keys.slice(0, MAX_STORED_KEY_COUNT);
        if (waitingKeys.length !== storedKeys.length || nextKeys.length !== storedKeys.length) {
          storedKeys = nextKeys;
          await services.keyValueStore
            .setItem(STORAGE_KEY, JSON.stringify(nextKeys))
            .catch(logError);
        }
        return keys.flatMap((key) => recordsByKey.get(key) ?? []);
      }),
  };
}
