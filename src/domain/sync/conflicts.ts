import { findRecord, type RecordCollection } from '../records/recordTables';
import type { EventRecord, RecordEdit, StoredRecord } from '../records/recordTypes';
import { toStoredRecord } from './versions';

type LosingVersion = StoredRecord<'losingVersion'>;

export interface Conflict {
  losingVersion: LosingVersion;
  /** The losing edit in the form of a record. */
  losing: StoredRecord;
  /** Undefined if the record has been purged. */
  current: StoredRecord | undefined;
  /** The event concerned: the active one, or else the losing edit of a deleted one. */
  event: EventRecord;
}

function toConflict(collection: RecordCollection, losingVersion: LosingVersion): Conflict | null {
  const { recordType, recordId, content, editedAt, isDeletion, ownerId } = losingVersion;
  const losing = toStoredRecord(
    {
      type: recordType,
      id: recordId,
      content,
      createdAt: editedAt,
      updatedAt: editedAt,
      deletedAt: isDeletion ? editedAt : null,
      mutationId: losingVersion.id,
      revision: 0,
    },
    ownerId,
  );
  if (!losing) return null;
  // The other records of a deleted event are hidden, and so are their conflicts.
  const event = collection.active.event.get(losingVersion.subjectEventId) ?? losing;
  if (event.type !== 'event') return null;
  return { losingVersion, losing, current: findRecord(collection, losing), event };
}

/** The conflicts that await review, latest first. Pass `eventId` for those of one event. */
export function listConflicts(
  collection: RecordCollection,
  nowMs: number,
  eventId?: string,
): Conflict[] {
  return [...collection.active.losingVersion.values()]
    .filter(({ subjectEventId }) => eventId === undefined || subjectEventId === eventId)
    .filter(({ expiresAt }) => Date.parse(expiresAt) > nowMs)
    .sort((first, second) => Date.parse(second.editedAt) - Date.parse(first.editedAt))
    .flatMap((losingVersion) => toConflict(collection, losingVersion) ?? []);
}

function createReplacement(record: StoredRecord): RecordEdit {
  const { type, id, deletedAt } = record;
  return { type, id, content: record, isDeleted: deletedAt !== null } as RecordEdit;
}

export function planKeepCurrent({ losingVersion }: Conflict): RecordEdit[] {
  return [{ type: 'losingVersion', id: losingVersion.id, content: {}, isDeleted: true }];
}

export function planUndoKeepCurrent({ losingVersion }: Conflict): RecordEdit[] {
  return [createReplacement(losingVersion)];
}

export function planRestore(conflict: Conflict): RecordEdit[] {
  return [createReplacement(conflict.losing), ...planKeepCurrent(conflict)];
}

/** Reverses `planRestore`, given the conflict as it was before. */
export function planUndoRestore(conflict: Conflict): RecordEdit[] {
  const { losing, current } = conflict;
  return [
    createReplacement(current ?? { ...losing, deletedAt: losing.updatedAt }),
    ...planUndoKeepCurrent(conflict),
  ];
}
