import { DAY_MS } from '../time/localTime';
import { listAllRecords, type RecordCollection } from './recordTables';
import type { StoredRecord } from './recordTypes';

export const DELETED_RETENTION_DAYS = 30;

function isExpired({ deletedAt, syncState }: StoredRecord, nowMs: number): boolean {
  // A pending delete has not reached the server, and purging it would let the record return.
  if (deletedAt === null || syncState === 'pending') return false;
  return nowMs - Date.parse(deletedAt) >= DELETED_RETENTION_DAYS * DAY_MS;
}

/** Soft deletes and losing versions past their retention, and the records of such an event. */
export function listExpiredRecords(collection: RecordCollection, nowMs: number): StoredRecord[] {
  return listAllRecords(collection).filter((record) => {
    if (record.type === 'losingVersion') return Date.parse(record.expiresAt) <= nowMs;
    if (isExpired(record, nowMs)) return true;
    // A pending record stays, because an edit on another device can still restore its event.
    if (!('eventId' in record) || record.syncState === 'pending') return false;
    const deletedEvent = collection.deleted.event.get(record.eventId);
    return deletedEvent !== undefined && isExpired(deletedEvent, nowMs);
  });
}
