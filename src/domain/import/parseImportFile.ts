import { createMapTask, type PausableTask, runToCompletion } from '../timeSlicing';
import { splitCsvRows } from './csv/splitCsvRows';
import { splitIcsRows } from './ics/splitIcsRows';
import {
  type DateOrder,
  type ImportContext,
  type ImportDraft,
  ImportError,
  type ImportResult,
  type ImportRow,
  MAX_IMPORT_MEGABYTES,
  type SkippedRow,
} from './importTypes';

const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;

export function assertImportSize(byteCount: number): void {
  if (byteCount <= MAX_IMPORT_BYTES) return;
  throw new ImportError('tooLarge', `The file is larger than ${MAX_IMPORT_MEGABYTES} MB`);
}

/** Returns `fileText` without a byte-order mark and with line feeds as line endings. */
function normalizeText(fileText: string): string {
  assertImportSize(fileText.length);
  if (fileText.includes('\0')) {
    throw new ImportError('notText', 'The file contains NUL characters, so it is not UTF-8 text');
  }
  const text = fileText
    .replace(/^\uFEFF/, '')
    .replace(/\r+\n?/g, '\n')
    .trimEnd();
  if (text === '') throw new ImportError('noEvents', 'The file is empty');
  return text;
}

export function findAmbiguousRow(skippedRows: SkippedRow[]): SkippedRow | undefined {
  return skippedRows.find(({ reason }) => reason === 'ambiguousDate');
}

/** A row that only awaits the date order counts as usable. */
function collectImportRows(rows: ImportRow[]): ImportResult {
  const drafts = rows.filter((row): row is ImportDraft => !('reason' in row));
  const skippedRows = rows.filter((row): row is SkippedRow => 'reason' in row);
  if (drafts.length > 0 || findAmbiguousRow(skippedRows)) return { drafts, skippedRows };

  const [first] = skippedRows;
  const cause = first
    ? `${skippedRows.length} skipped, first at line ${first.lineNumber} (${first.reason} "${first.value}")`
    : 'it has no rows or VEVENTs';
  throw new ImportError('noEvents', `The file has no usable events: ${cause}`, skippedRows);
}

/** `parseImportFile` as a task. The content decides the format, whatever the file's name. */
export function* createParseTask(
  fileText: string,
  context: ImportContext,
): PausableTask<ImportResult> {
  const text = normalizeText(fileText);
  const rowParsers = /^\s*BEGIN:VCALENDAR/i.test(text)
    ? yield* splitIcsRows(text, context)
    : yield* splitCsvRows(text, context);
  return collectImportRows(yield* createMapTask(rowParsers, (parseRow) => parseRow()));
}

/**
 * Parses an .ics or .csv file, and throws an ImportError if nothing in it is usable. Without
 * `dateOrder`, a date such as 03/04/2027 whose column proves no order is skipped as 'ambiguousDate'.
 */
export function parseImportFile(
  text: string,
  deviceTimeZone: string,
  nowMs: number,
  dateOrder?: DateOrder,
): ImportResult {
  return runToCompletion(createParseTask(text, { deviceTimeZone, nowMs, dateOrder }));
}
