import type { EventSchedule } from '../../records/event';
import { toInstantMs } from '../../time/localTime';
import { assertDateInRange, type RowSchedule, UNKNOWN_YEAR } from '../createRow';
import { findDayMs } from '../dateFields';
import { type ImportContext, type ImportNotice, RowError } from '../importTypes';
import { findTimeZoneByName } from '../timeZoneNames';
import type { ColumnName } from './csvColumns';
import { parseCsvDate } from './csvDates';
import { parseCsvTime, splitDateAndTime } from './csvTimes';

/** A row's trimmed cells. A column that the file lacks is undefined. */
export type CsvFields = Partial<Record<ColumnName, string>>;

interface CsvContext extends ImportContext {
  hasOnlyMidnights: boolean;
}

const TRUE_TEXT = /^(true|yes|y|1|x)$/i;
const FALSE_TEXT = /^(false|no|n|0)$/i;
/** Outlook writes 0/0/00 for a contact without a birthday. */
const BLANK_TEXT = /^(|-|n\/?a|null|tb[acd]|all.day|0\/0\/00)$/i;

const REPEAT_PATTERNS: [EventSchedule['repeat'], RegExp][] = [
  ['yearly', /^(yearly|annual(ly)?|every year)$/i],
  ['monthly', /^(monthly|every month)$/i],
  ['weekly', /^(weekly|every week)$/i],
  ['none', /^(|-|none|never|once|no|false)$/i],
];

/** What address books write for an unknown year. */
const PLACEHOLDER_YEARS = ['0000', '1604'];

/** A two-digit year is at most this far ahead, unless it is a birth year. */
const MAX_YEARS_AHEAD = 20;

/** Rows of Birday's export and of a list of birth dates repeat yearly and have no time. */
function isAnnualList(fields: CsvFields): boolean {
  return fields.yearMatter !== undefined || fields.date === undefined;
}

function expandYear(yearText: string, latestYear: number): number {
  const year = Number(yearText);
  return yearText.length === 2 ? latestYear - ((latestYear - year) % 100) : year;
}

function readRepeat(fields: CsvFields, hasYear: boolean): EventSchedule['repeat'] | undefined {
  const text = fields.repeat ?? '';
  const isAnnualCategory =
    fields.repeat === undefined && /^(birthday|anniversar)/i.test(fields.category ?? '');
  if (text === '' && (isAnnualList(fields) || isAnnualCategory || !hasYear)) return 'yearly';
  return REPEAT_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0];
}

/** Returns undefined for an all-day row. */
function readTime(fields: CsvFields, embeddedTimeText: string) {
  const text = BLANK_TEXT.test(fields.time ?? '') ? embeddedTimeText : fields.time;
  if (!text || isAnnualList(fields) || TRUE_TEXT.test(fields.allDay ?? '')) return undefined;
  const time = parseCsvTime(text);
  if (!time) throw new RowError('invalidDate', text);
  return time;
}

/** Throws a RowError. */
export function readCsvSchedule(fields: CsvFields, context: CsvContext): RowSchedule {
  const cell = fields.date ?? fields.birthDate ?? '';
  if (BLANK_TEXT.test(cell)) throw new RowError('missingDate');

  const [dateText, timeText] = splitDateAndTime(cell);
  const date = parseCsvDate(dateText, context.dateOrder);
  if (!date) throw new RowError('invalidDate', cell);

  const yearText = PLACEHOLDER_YEARS.includes(date.yearText ?? '') ? undefined : date.yearText;
  const repeat = readRepeat(fields, yearText !== undefined);
  // Only a yearly event can do without a year.
  if (!yearText && repeat !== 'yearly') throw new RowError('invalidDate', cell);

  const currentYear = new Date(context.nowMs).getUTCFullYear();
  const latestYear = currentYear + (isAnnualList(fields) ? 0 : MAX_YEARS_AHEAD);
  const yearUnknown = !yearText || FALSE_TEXT.test(fields.yearMatter ?? '');
  const year = yearUnknown ? UNKNOWN_YEAR : expandYear(yearText, latestYear);
  const dayMs = findDayMs(year, date.month, date.day);
  if (dayMs === undefined) throw new RowError('invalidDate', cell);
  assertDateInRange(dayMs, cell);

  const time = readTime(fields, context.hasOnlyMidnights ? '' : timeText);
  const timeZoneText = (time && fields.timeZone) ?? '';
  const namedTimeZone = findTimeZoneByName(timeZoneText);
  const timeZone = namedTimeZone ?? context.deviceTimeZone;
  const localMs = dayMs + (time?.timeMs ?? 0);

  const notices: ImportNotice[] = [];
  if (!repeat) notices.push('repeatIgnored');
  if (!yearUnknown && yearText.length === 2) notices.push('centuryAssumed');
  if (timeZoneText && !namedTimeZone) notices.push('unknownTimeZone');
  return {
    allDay: !time,
    timeZone,
    repeat: repeat ?? 'none',
    instantMs:
      time?.offsetMs === undefined ? toInstantMs(localMs, timeZone) : localMs - time.offsetMs,
    yearUnknown,
    reminderOffsets: [],
    notices,
  };
}
