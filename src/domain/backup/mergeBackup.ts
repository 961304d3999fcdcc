import { deepEqual } from 'fast-equals';

import { achievementSchema } from '../records/achievement';
import { applyEdit, type EditContext } from '../records/applyEdit';
import { mergeAchievements } from '../records/merges';
import { findRecord, type RecordCollection } from '../records/recordTables';
import type { StoredRecord } from '../records/recordTypes';
import type { BackupRecord } from './backupFormat';

export type RestoreAction = 'add' | 'update' | 'keep';

/** The later version wins, except that a deleted event always returns. */
export function getRestoreAction(
  collection: RecordCollection,
  record: BackupRecord,
): RestoreAction {
  const stored = findRecord(collection, record);
  if (!stored || (stored.type === 'event' && stored.deletedAt !== null)) return 'add';
  return Date.parse(record.updatedAt) > Date.parse(stored.updatedAt) ? 'update' : 'keep';
}

/** Returns the record to store for `record`, or null if the stored one stays. */
export function mergeBackupRecord(
  collection: RecordCollection,
  record: BackupRecord,
  context: EditContext,
): StoredRecord | null {
  const stored = findRecord(collection, record);
  if (record.type === 'achievement' && stored?.type === 'achievement') {
    const storedContent = achievementSchema.parse(stored);
    const content = mergeAchievements(storedContent, record.content);
    if (deepEqual(content, storedContent)) return null;
    return applyEdit(collection, { ...record, content }, context);
  }
  if (getRestoreAction(collection, record) === 'keep') return null;

  const restored = applyEdit(collection, record, context);
  // Keeping the backup's `updatedAt` lets a later version, from sync or another backup, still win.
  // Only the return of a deleted record is a new edit.
  const updatedAt = stored?.deletedAt ? restored.updatedAt : record.updatedAt;
  return { ...restored, createdAt: record.createdAt, updatedAt };
}
