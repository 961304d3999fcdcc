import { formatKey } from '../../../src/domain/sync/protocol';
import { filterUnreferencedPhotos } from './media';
import { formatEventKey } from './recordDocuments';
import type { AccountTransaction, RecordDocument, SyncStorage } from './SyncStorage';

const PURGE_BATCH_SIZE = 100;

/** True for a record that was stored before its event, which has arrived since. */
async function isFormerOrphan(
  transaction: AccountTransaction,
  { record, eventId }: RecordDocument,
): Promise<boolean> {
  if (record.deletedAt !== null || eventId === null) return false;
  return (await transaction.getDocuments([formatEventKey(eventId)])).length > 0;
}

/** Resolves to true if more documents may be due. */
async function purgeBatch(transaction: AccountTransaction, nowMs: number): Promise<boolean> {
  const counters = await transaction.getCounters();
  const dueDocuments = await transaction.listDueDocuments(nowMs, PURGE_BATCH_SIZE);
  if (dueDocuments.length === 0) return false;

  const kept: RecordDocument[] = [];
  const purged: RecordDocument[] = [];
  for (const document of dueDocuments) {
    const { type, id } = document.record;
    ((await isFormerOrphan(transaction, document)) ? kept : purged).push(document);
    if (type === 'event') purged.push(...(await transaction.listEventChildren(id)));
  }
  const purgedKeys = new Set(purged.map(({ record }) => formatKey(record)));
  const photoPaths = [...new Set(purged.flatMap((document) => document.photoPaths))];
  const removePhotoPaths = await filterUnreferencedPhotos(transaction, photoPaths, purgedKeys);

  const revision = counters.revision + 1;
  const photoCount = counters.photoCount - removePhotoPaths.length;
  transaction.write({
    counters: purged.length > 0 ? { revision, purgeRevision: revision, photoCount } : counters,
    putDocuments: kept
      .filter(({ record }) => !purgedKeys.has(formatKey(record)))
      .map((document) => ({ ...document, purgeAtMs: null })),
    removeKeys: [...purgedKeys],
    removePhotoPaths,
  });
  return dueDocuments.length === PURGE_BATCH_SIZE;
}

async function purgeAccount(storage: SyncStorage, uid: string, nowMs: number): Promise<void> {
  let hasMore = true;
  while (hasMore) {
    hasMore = await storage.update(uid, (transaction) => purgeBatch(transaction, nowMs));
  }
}

/** Removes expired soft deletes and losing versions. A failure affects only its own account. */
export async function purgeRecords(storage: SyncStorage, nowMs: number): Promise<void> {
  const errors: unknown[] = [];
  for (const uid of await storage.listUidsWithDueDocuments(nowMs)) {
    await purgeAccount(storage, uid, nowMs).catch((error) => errors.push(error));
  }
  if (errors.length > 0) {
    throw new AggregateError(errors, `The purge failed for ${errors.length} accounts`);
  }
}
