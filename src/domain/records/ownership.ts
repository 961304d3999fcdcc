import { listAllRecords, type RecordCollection, type RecordTables } from './recordTables';
import { RECORD_TYPES, type StoredRecord } from './recordTypes';

export interface OwnershipChange {
  put: StoredRecord[];
  purge: StoredRecord[];
}

export type OwnerFilter = (ownerId: string | null) => boolean;

/** Matches the accounts other than `uid`. */
export function createForeignOwnerFilter(uid: string): OwnerFilter {
  return (ownerId) => ownerId !== null && ownerId !== uid;
}

export function countOwnedEvents(events: RecordTables['event'], isOwner: OwnerFilter): number {
  return [...events.values()].filter(({ ownerId }) => isOwner(ownerId)).length;
}

export function hasPendingRecords(collection: RecordCollection, isOwner: OwnerFilter): boolean {
  return listAllRecords(collection).some(
    ({ ownerId, syncState }) => syncState === 'pending' && isOwner(ownerId),
  );
}

function planTransfer(
  collection: RecordCollection,
  previousOwnerId: string | null,
  ownerId: string | null,
): OwnershipChange {
  const records = listAllRecords(collection).filter(
    (record) => record.ownerId === previousOwnerId && RECORD_TYPES[record.type].isSynced,
  );
  const syncState = ownerId === null ? 'local' : 'pending';
  return {
    put: records
      .filter(({ type }) => type !== 'losingVersion')
      .map((record) => ({ ...record, ownerId, syncState, revision: 0 })),
    // Only the server creates a losing version, so it cannot move to another account.
    purge: records.filter(({ type }) => type === 'losingVersion'),
  };
}

/** Gives the records with no owner to `uid`, to be uploaded. */
export function planAdoption(collection: RecordCollection, uid: string): OwnershipChange {
  const { put, purge } = planTransfer(collection, null, uid);
  // Every account uses the same achievement ids, so another account's would block this one's.
  const isForeign = createForeignOwnerFilter(uid);
  const foreignAchievements = [...collection.active.achievement.values()].filter(({ ownerId }) =>
    isForeign(ownerId),
  );
  return { put, purge: [...purge, ...foreignAchievements] };
}

/** Leaves the records of `uid` on the device, as if they had never been uploaded. */
export function planRelease(collection: RecordCollection, uid: string): OwnershipChange {
  return planTransfer(collection, uid, null);
}

/** Removes the matching owners' records from the device, with their events' unsynced children. */
export function planRemoval(collection: RecordCollection, isOwner: OwnerFilter): OwnershipChange {
  const records = listAllRecords(collection);
  const eventIds = new Set(
    records.filter(({ type, ownerId }) => type === 'event' && isOwner(ownerId)).map(({ id }) => id),
  );
  return {
    put: [],
    purge: records.filter(
      (record) => isOwner(record.ownerId) || ('eventId' in record && eventIds.has(record.eventId)),
    ),
  };
}
