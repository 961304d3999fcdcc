import {
  CATEGORIES,
  type Category,
  eventSchema,
  type EventSchedule,
  MAX_NOTES_LENGTH,
  MAX_TITLE_LENGTH,
  MODES,
} from '../records/event';
import { countCharacters } from '../records/fields';
import { normalizeSearchText } from '../searchText';
import { isDateInRange, toDate } from '../time/calendar';
import { type ImportNotice, type ImportRow, RowError } from './importTypes';

/** The year stored when a file has none. It is a leap year, so that 29 February is valid. */
export const UNKNOWN_YEAR = 2000;

/** What a decoder substitutes for bytes that are not UTF-8. */
const REPLACEMENT_CHARACTER = '\uFFFD';

const CATEGORY_SYNONYMS = new Map<string, Category>([
  ['birthdays', 'birthday'],
  ['anniversaries', 'anniversary'],
  ['wedding', 'anniversary'],
  ['trip', 'travel'],
  ['vacation', 'travel'],
  ['holidays', 'holiday'],
  ['business', 'work'],
  ['education', 'school'],
]);

export interface RowSchedule extends Pick<EventSchedule, 'allDay' | 'timeZone' | 'repeat'> {
  instantMs: number;
  yearUnknown: boolean;
  reminderOffsets: number[];
  notices: ImportNotice[];
}

/** The text of a row as the file has it. */
export interface RowText {
  lineNumber: number;
  title: string;
  notes: string;
  category: string;
  emoji: string;
  mode: string;
}

export function findCategory(text: string): Category | undefined {
  const name = normalizeSearchText(text).replace(/[^a-z]/g, '');
  return CATEGORIES.find((category) => category === name) ?? CATEGORY_SYNONYMS.get(name);
}

function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength || countCharacters(text) <= maxLength) return text;
  const kept = Array.from(text).slice(0, maxLength - 1);
  return `${kept.join('').trimEnd()}…`;
}

/** Throws a RowError that quotes `sourceText` unless `localMs` is in the supported years. */
export function assertDateInRange(localMs: number, sourceText: string): void {
  if (!isDateInRange(toDate(localMs))) throw new RowError('dateOutOfRange', sourceText);
}

/** Returns a draft, or a skipped row if the title is blank or `readSchedule` throws. */
export function createRow(text: RowText, readSchedule: () => RowSchedule): ImportRow {
  const { lineNumber } = text;
  const fullTitle = text.title.replace(/\s+/g, ' ').trim();
  const fullNotes = text.notes.trim();
  const title = truncateText(fullTitle, MAX_TITLE_LENGTH);
  const notes = truncateText(fullNotes, MAX_NOTES_LENGTH);

  try {
    const { instantMs, notices: scheduleNotices, ...schedule } = readSchedule();
    if (title === '') throw new RowError('missingTitle');

    const notices = [...scheduleNotices];
    if (title !== fullTitle) notices.push('titleShortened');
    if (notes !== fullNotes) notices.push('notesShortened');
    if (`${title}${notes}`.includes(REPLACEMENT_CHARACTER)) notices.push('damagedText');
    return {
      ...schedule,
      lineNumber,
      title,
      notes,
      notices,
      targetAt: new Date(instantMs).toISOString(),
      category: findCategory(text.category) ?? 'other',
      emoji: eventSchema.shape.emoji.safeParse(text.emoji).data ?? '',
      mode: MODES.find((mode) => mode === text.mode.toLowerCase()) ?? 'auto',
    };
  } catch (error) {
    const { reason, value } = error instanceof RowError ? error : new RowError('malformed');
    return { lineNumber, title, reason, value: truncateText(value, MAX_TITLE_LENGTH) };
  }
}
