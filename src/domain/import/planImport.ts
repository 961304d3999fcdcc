import { type Category, EVENT_DEFAULTS, toKnownCategory } from '../records/event';
import type { RecordCollection } from '../records/recordTables';
import type { RecordEdit } from '../records/recordTypes';
import { getDuplicateKey, getImportedEventId } from './duplicates';
import type { ImportDraft } from './importTypes';

const CATEGORY_STYLES: Partial<Record<Category, { emoji: string; themeId: string }>> = {
  birthday: { emoji: '🎂', themeId: 'rose' },
  anniversary: { emoji: '💍', themeId: 'dusk' },
  travel: { emoji: '✈️', themeId: 'ocean' },
  holiday: { emoji: '🎉', themeId: 'night' },
};

export interface ImportPlanContext {
  collection: RecordCollection;
  defaultThemeId: string;
  createId(): string;
}

export function getDraftEmoji({ emoji, category = '' }: ImportDraft): string {
  return emoji || (CATEGORY_STYLES[toKnownCategory(category)]?.emoji ?? '');
}

/** The edits that create the event of `draft` and its reminders. */
export function planImport(draft: ImportDraft, context: ImportPlanContext): RecordEdit[] {
  const { lineNumber, notices: _notices, reminderOffsets, ...fields } = draft;
  const derivedId = getImportedEventId(getDuplicateKey(draft));
  // Reusing the id of a deleted event would bring back its resets and its capsule.
  const eventId = context.collection.deleted.event.has(derivedId) ? context.createId() : derivedId;
  const style = CATEGORY_STYLES[toKnownCategory(fields.category ?? '')];
  const content = {
    ...EVENT_DEFAULTS,
    ...fields,
    emoji: getDraftEmoji(draft),
    themeId: style?.themeId ?? context.defaultThemeId,
    // Independent of the clock, so that imports of one file on two devices do not conflict.
    sortIndex: lineNumber,
  };
  return [
    { type: 'event', id: eventId, content },
    ...reminderOffsets.map((offsetMinutes): RecordEdit => ({
      type: 'reminder',
      id: `${eventId}-${offsetMinutes}`,
      content: { eventId, offsetMinutes, soundId: null, enabled: true },
    })),
  ];
}
