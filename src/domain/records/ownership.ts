import { listAllRecords, type RecordCollection } from './recordTables';
import { RECORD_TYPES, type StoredRecord } from './recordTypes';

/** The synced records that have no owner, changed so that they upload to `ownerId`. */
export function adoptRecords(collection: RecordCollection, ownerId: string): StoredRecord[] {
  return listAllRecords(collection)
    .filter((record) => record.ownerId === null && RECORD_TYPES[record.type].isSynced)
    .map((record) => ({ ...record, ownerId, syncState: 'pending' }));
}
