import type { z } from 'zod';

import { achievementSchema } from './achievement';
import { capsuleSchema } from './capsule';
import { eventSchema } from './event';
import { eventDisplaySchema } from './eventDisplay';
import { eventOrderSchema } from './eventOrder';
import { losingVersionSchema } from './losingVersion';
import { keepLater, mergeAchievements, mergeCapsules } from './merges';
import { reminderSchema } from './reminder';
import { resetSchema } from './reset';
import { widgetConfigSchema } from './widgetConfig';

/**
 * Every kind of user content. Storage, sync and backup all work from this table. `merge` combines
 * two concurrent edits; without it, or if it returns null, the earlier one becomes a losing version.
 * The server creates a record with `isPremium` only for an account that has subscribed.
 */
export const RECORD_TYPES = {
  event: { schema: eventSchema, isSynced: true },
  eventOrder: { schema: eventOrderSchema, isSynced: true, merge: keepLater },
  eventDisplay: { schema: eventDisplaySchema, isSynced: true, merge: keepLater },
  reset: { schema: resetSchema, isSynced: true },
  reminder: { schema: reminderSchema, isSynced: true },
  capsule: { schema: capsuleSchema, isSynced: true, merge: mergeCapsules, isPremium: true },
  achievement: { schema: achievementSchema, isSynced: true, merge: mergeAchievements },
  losingVersion: { schema: losingVersionSchema, isSynced: true },
  widgetConfig: { schema: widgetConfigSchema, isSynced: false },
} as const;

export type RecordType = keyof typeof RECORD_TYPES;

export const RECORD_TYPE_NAMES = Object.keys(RECORD_TYPES) as RecordType[];

export type RecordContent<Type extends RecordType> = z.infer<(typeof RECORD_TYPES)[Type]['schema']>;

export interface RecordKey {
  type: RecordType;
  id: string;
}

export interface RecordMetadata {
  id: string;
  ownerId: string | null;
  createdAt: string;
  updatedAt: string;
  deletedAt: string | null;
  /** "conflict" is derived from the event's losing versions, and is not stored. */
  syncState: 'local' | 'synced' | 'pending';
  /** The server revision from which this version was edited; 0 before the first upload. */
  revision: number;
  /** Unique to each local edit. */
  mutationId: string;
}

export type StoredRecord<Type extends RecordType = RecordType> = {
  [Name in Type]: { type: Name } & RecordMetadata & RecordContent<Name>;
}[Type];

export type EventRecord = StoredRecord<'event'>;

/** A user's edit. `content` is merged over the stored content, and the result is validated. */
export type RecordEdit = {
  [Name in RecordType]: {
    type: Name;
    id: string;
    content: Partial<RecordContent<Name>>;
    /** True soft-deletes the record. Any other edit of a deleted record restores it. */
    isDeleted?: boolean;
  };
}[RecordType];

/** The types whose records belong to an event. */
export type EventChildType = Extract<StoredRecord, { eventId: string }>['type'];

export function getPhotoPaths(record: StoredRecord): string[] {
  if (record.type === 'capsule') return record.mediaPaths;
  if (record.type === 'losingVersion') return record.photoPaths;
  return record.type === 'event' && record.backgroundUrl ? [record.backgroundUrl] : [];
}
