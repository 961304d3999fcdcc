import { DAY_MS } from '../time/localTime';
import { listAllRecords, type RecordCollection } from './recordTables';
import type { StoredRecord } from './recordTypes';

export const DELETED_RETENTION_DAYS = 30;

function isExpired({ deletedAt, syncState }: StoredRecord, nowMs: number): boolean {
  // A pending delete has not reached the server, and purging it would let the record return.
  if (deletedAt === null || syncState === 'pending') return false;
  return nowMs - Date.parse(deletedAt) >= DELETED_RETENTION_DAYS * DAY_MS;
}

/** Soft deletes past their retention, and the records that belong to such an event. */
export function listExpiredRecords(collection: RecordCollection, nowMs: number): StoredRecord[] {
  return listAllRecords(collection).filter((record) => {
    const deletedEvent = 'eventId' in record && collection.deleted.event.get(record.eventId);
    return isExpired(record, nowMs) || (deletedEvent && isExpired(deletedEvent, nowMs));
  });
}
