import { getAllDayLocalMs } from '../occurrences';
import type { EventDraft } from '../records/event';
import type { RecordCollection } from '../records/recordTables';
import { MINUTE_MS } from '../time/localTime';
import type { ImportDraft, SkippedRow } from './importTypes';

const FNV_PRIME = 16_777_619;
const FNV_OFFSET_BASIS = 2_166_136_261;

/** Equal for events with the same title, ignoring case and spacing, on the same date and minute. */
export function getDuplicateKey(event: EventDraft): string {
  const title = event.title.normalize('NFC').toLowerCase().replace(/\s+/g, ' ').trim();
  if (!event.allDay) return `${Math.floor(Date.parse(event.targetAt) / MINUTE_MS)} timed ${title}`;

  const date = new Date(getAllDayLocalMs(event.targetAt, { ...event, mode: 'auto' })).toISOString();
  return `${date.slice(event.yearUnknown ? 5 : 0, 10)} ${title}`;
}

function hashFnv1a(characters: string[]): string {
  const hash = characters.reduce(
    (value, character) => Math.imul(value ^ character.charCodeAt(0), FNV_PRIME),
    FNV_OFFSET_BASIS,
  );
  return (hash >>> 0).toString(16).padStart(8, '0');
}

/**
 * An imported event's id derives from its key. The row is therefore recognised after the user has
 * edited the event, and an import of one file on two devices gives one record.
 */
export function getImportedEventId(duplicateKey: string): string {
  const characters = duplicateKey.split('');
  return `import-${hashFnv1a(characters)}${hashFnv1a(characters.reverse())}`;
}

/**
 * Returns a function that passes a new draft through, and skips one that repeats a stored event or
 * an earlier draft. `storedKeys` holds the duplicate keys of the active events.
 */
export function createDuplicateFilter({ active }: RecordCollection, storedKeys: string[]) {
  const seenKeys = new Set(storedKeys);
  return (draft: ImportDraft): ImportDraft | SkippedRow => {
    const key = getDuplicateKey(draft);
    const isDuplicate = seenKeys.has(key) || active.event.has(getImportedEventId(key));
    seenKeys.add(key);
    const { lineNumber, title } = draft;
    return isDuplicate ? { lineNumber, title, reason: 'duplicate', value: '' } : draft;
  };
}
