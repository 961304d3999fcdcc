import { listAllRecords, type RecordCollection } from '../records/recordTables';
import type { RecordKey, StoredRecord } from '../records/recordTypes';
import type { Checkpoint } from './checkpoint';

/** The device's side of the exchange with the account `uid`. */
export interface LocalState {
  uid: string;
  collection: RecordCollection;
  checkpoint: Checkpoint;
}

export function listPendingRecords(collection: RecordCollection, uid: string): StoredRecord[] {
  return listAllRecords(collection).filter(
    ({ ownerId, syncState }) => ownerId === uid && syncState === 'pending',
  );
}

/** Adds the records that never sync, such as widgets, of each event in `keys`. */
export function addLocalChildren(collection: RecordCollection, keys: RecordKey[]): RecordKey[] {
  const eventIds = new Set(keys.filter(({ type }) => type === 'event').map(({ id }) => id));
  if (eventIds.size === 0) return keys;
  const children = listAllRecords(collection).filter(
    (record) => record.syncState === 'local' && 'eventId' in record && eventIds.has(record.eventId),
  );
  return [...keys, ...children];
}
