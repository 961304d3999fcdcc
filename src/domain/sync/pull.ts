import { findRecord, listAllRecords } from '../records/recordTables';
import type { StoredRecord } from '../records/recordTypes';
import type { SyncUpdate } from './checkpoint';
import { addLocalChildren, type LocalState } from './localState';
import { formatKey, type PullResponse } from './protocol';
import { toStoredRecord } from './versions';

export function isLastPage({ cursor, latestRevision }: PullResponse): boolean {
  return cursor.revision === latestRevision;
}

/** An edit that is only on this device is never replaced. Its push brings the stored version. */
function shouldReplace(local: StoredRecord | undefined, stored: StoredRecord): boolean {
  if (!local) return true;
  if (local.syncState !== 'synced') return false;
  return (
    local.ownerId !== stored.ownerId ||
    local.revision !== stored.revision ||
    local.mutationId !== stored.mutationId
  );
}

/** A record that is absent from the page of its revision is on a later page, or no longer exists. */
function collectMissingKeys(
  earlierKeys: string[],
  syncedRecords: StoredRecord[],
  page: PullResponse,
): Set<string> {
  const endRevision = isLastPage(page) ? Infinity : page.cursor.revision;
  const missingKeys = new Set(earlierKeys);
  for (const record of syncedRecords) {
    if (record.revision > page.afterRevision && record.revision <= endRevision) {
      missingKeys.add(formatKey(record));
    }
  }
  for (const record of page.records) missingKeys.delete(formatKey(record));
  return missingKeys;
}

export function applyPullResponse(
  { uid, collection, checkpoint }: LocalState,
  page: PullResponse,
): SyncUpdate {
  const isFirstPage = page.afterRevision === 0;
  const readableRecords = page.records.flatMap((record) => toStoredRecord(record, uid) ?? []);
  const put = readableRecords.filter((stored) =>
    shouldReplace(findRecord(collection, stored), stored),
  );
  const syncedRecords = listAllRecords(collection).filter(
    ({ ownerId, syncState }) => ownerId === uid && syncState === 'synced',
  );
  const earlierKeys = isFirstPage ? [] : checkpoint.missingKeys;
  const missingKeys = collectMissingKeys(earlierKeys, syncedRecords, page);
  const nextCheckpoint = {
    ...checkpoint,
    cursor: page.cursor,
    missingKeys: isLastPage(page) ? [] : [...missingKeys],
    hasUnreadableRecords:
      readableRecords.length < page.records.length ||
      (!isFirstPage && checkpoint.hasUnreadableRecords),
  };
  if (!isLastPage(page)) return { put, checkpoint: nextCheckpoint };

  const purge: StoredRecord[] = [];
  for (const record of syncedRecords) {
    if (!missingKeys.has(formatKey(record))) continue;
    // A record newer than the latest purge was lost by the server, so it is uploaded again.
    if (record.revision < page.cursor.purgeRevision) purge.push(record);
    else put.push({ ...record, syncState: 'pending', revision: 0 });
  }
  return { put, purge: addLocalChildren(collection, purge), checkpoint: nextCheckpoint };
}
