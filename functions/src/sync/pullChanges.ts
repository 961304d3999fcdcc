import {
  MAX_PULL_RECORD_COUNT,
  type PullRequest,
  type PullResponse,
  takeBatch,
} from '../../../src/domain/sync/protocol';
import type { SyncStorage } from './SyncStorage';

export function pullChanges(
  storage: SyncStorage,
  uid: string,
  { cursor }: PullRequest,
): Promise<PullResponse> {
  return storage.read(uid, async (transaction) => {
    const { revision: latestRevision, purgeRevision } = await transaction.getCounters();
    // A cursor is ahead of the server only if the database was restored from a backup.
    const isValidCursor =
      cursor.purgeRevision === purgeRevision && cursor.revision <= latestRevision;
    const afterRevision = isValidCursor ? cursor.revision : 0;

    const documents = await transaction.listChangedDocuments(afterRevision, MAX_PULL_RECORD_COUNT);
    const records = takeBatch(documents.map((document) => document.record));
    const hasMore = documents.length === MAX_PULL_RECORD_COUNT || records.length < documents.length;
    const lastRecord = hasMore ? records.at(-1) : undefined;
    return {
      records,
      afterRevision,
      cursor: { revision: lastRecord?.revision ?? latestRevision, purgeRevision },
      latestRevision,
    };
  });
}
