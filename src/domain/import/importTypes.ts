import type { EventDraft } from '../records/event';

export const MAX_IMPORT_MEGABYTES = 20;

export type DateOrder = 'dayFirst' | 'monthFirst';

/** A difference between the file and the draft, which the preview shows. */
export type ImportNotice =
  | 'titleShortened'
  | 'notesShortened'
  | 'damagedText'
  | 'nextOccurrenceOnly'
  | 'seriesEnded'
  | 'seriesSimplified'
  | 'repeatIgnored'
  | 'unknownTimeZone'
  | 'centuryAssumed';

export type SkipReason =
  | 'missingTitle'
  | 'missingDate'
  | 'invalidDate'
  | 'ambiguousDate'
  | 'dateOutOfRange'
  | 'extraColumns'
  | 'cancelled'
  | 'occurrenceOverride'
  | 'notAnEvent'
  | 'malformed'
  | 'duplicate';

export type ImportDraft = EventDraft & {
  /** The 1-based line of the file on which the row or VEVENT starts. */
  lineNumber: number;
  reminderOffsets: number[];
  notices: ImportNotice[];
};

export interface SkippedRow {
  lineNumber: number;
  title: string;
  reason: SkipReason;
  /** The text in the file that caused the skip, or an empty string. */
  value: string;
}

export type ImportRow = ImportDraft | SkippedRow;

export interface ImportResult {
  drafts: ImportDraft[];
  skippedRows: SkippedRow[];
}

export interface ImportContext {
  deviceTimeZone: string;
  nowMs: number;
  /** The user's answer for numeric dates whose column does not determine the order. */
  dateOrder?: DateOrder;
}

/** Defers the work for one row, so that a caller can spread a file over several frames. */
export type RowParser = () => ImportRow;

export type ImportErrorCode = 'tooLarge' | 'notText' | 'missingHeader' | 'noEvents';

/** A failure of the whole file. */
export class ImportError extends Error {
  constructor(
    readonly code: ImportErrorCode,
    message: string,
    readonly skippedRows: SkippedRow[] = [],
  ) {
    super(message);
  }
}

/** A failure of one row. */
export class RowError extends Error {
  constructor(
    readonly reason: SkipReason,
    readonly value = '',
  ) {
    super(`Row skipped with reason ${reason} and value "${value}"`);
  }
}
