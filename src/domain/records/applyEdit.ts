import { z } from 'zod';

import { findRecord, type RecordCollection } from './recordTables';
import { RECORD_TYPES, type RecordEdit, type StoredRecord } from './recordTypes';

export interface EditContext {
  nowMs: number;
  /** The signed-in account, or null. */
  ownerId: string | null;
  mutationId: string;
}

function getOwnerId(collection: RecordCollection, edit: RecordEdit, context: EditContext) {
  if (!RECORD_TYPES[edit.type].isSynced) return null;
  const eventId = 'eventId' in edit.content ? edit.content.eventId : undefined;
  const owningRecord =
    findRecord(collection, edit) ??
    (eventId ? findRecord(collection, { type: 'event', id: eventId }) : undefined);
  return owningRecord ? owningRecord.ownerId : context.ownerId;
}

/**
 * Returns the record that results from `edit`, or throws if it is invalid. Stored fields that this
 * version does not know are kept.
 */
export function applyEdit(
  collection: RecordCollection,
  edit: RecordEdit,
  context: EditContext,
): StoredRecord {
  const previous = findRecord(collection, edit);
  const result = RECORD_TYPES[edit.type].schema.safeParse({ ...previous, ...edit.content });
  if (!result.success) {
    throw new Error(`Invalid ${edit.type} record ${edit.id}: ${z.prettifyError(result.error)}`);
  }

  // `updatedAt` increases even if the device's clock has been set back.
  const updatedMs = Math.max(
    context.nowMs,
    previous ? Date.parse(previous.updatedAt) + 1 : -Infinity,
  );
  const updatedAt = new Date(updatedMs).toISOString();
  const ownerId = getOwnerId(collection, edit, context);
  return {
    ...previous,
    ...result.data,
    type: edit.type,
    id: edit.id,
    ownerId,
    createdAt: previous?.createdAt ?? updatedAt,
    updatedAt,
    deletedAt: edit.isDeleted ? updatedAt : null,
    syncState: ownerId === null ? 'local' : 'pending',
    revision: previous?.revision ?? 0,
    mutationId: context.mutationId,
  } as StoredRecord;
}
