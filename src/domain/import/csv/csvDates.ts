import { normalizeSearchText } from '../../searchText';
import type { PausableTask } from '../../timeSlicing';
import { type DateOrder, RowError } from '../importTypes';
import { parseCsvTime, splitDateAndTime } from './csvTimes';
import { findMonth, WORD_PATTERN } from './monthNames';

export interface CsvDate {
  /** Two or four digits, or undefined if the text has no year. */
  yearText: string | undefined;
  month: number;
  day: number;
}

/** The two numbers of a date such as 03/04/2027, of which either can be the month. */
const NUMERIC_DATE =
  /^(?:[a-zà-ÿ]+\.?,? )?(\d\d?) ?[/. -] ?(\d\d?)(?: ?[/. -] ?(\d{4}|\d\d))?\.?$/i;

/** Matched against the output of `toDateTokens`, in which a month name is "m" and its number. */
const UNAMBIGUOUS_DATES = [
  /^(?<year>\d{4}) m?(?<month>\d\d?) (?<day>\d\d?)$/,
  /^(?<year>\d{4})(?<month>\d\d)(?<day>\d\d)$/,
  /^(?<day>\d\d?) m(?<month>\d\d?)(?: (?<year>\d{4}|\d\d))?$/,
  /^m(?<month>\d\d?) (?<day>\d\d?)(?: (?<year>\d{4}|\d\d))?$/,
];

/** ISO 8601 and vCard's "--04-17", and "4月17日". */
const YEARLESS_DATES = [/^--(\d\d)-?(\d\d)$/, /^(\d\d?)[月월] ?(\d\d?)[日일]$/];

const TOKEN_PATTERN = new RegExp(`\\d+|${WORD_PATTERN.source}`, 'g');

/** "Saturday, April 17th, 2027" gives "m4 17 2027". Other words are dropped. */
function toDateTokens(dateText: string): string {
  const tokens = normalizeSearchText(dateText).match(TOKEN_PATTERN) ?? [];
  return tokens
    .flatMap((token) => {
      if (/^\d/.test(token)) return [token];
      const month = findMonth(token);
      return month ? [`m${month}`] : [];
    })
    .join(' ');
}

function matchNumericDate(dateText: string) {
  const [, first, second, yearText] = NUMERIC_DATE.exec(dateText) ?? [];
  const leadingWord = /^[a-z]+/.exec(normalizeSearchText(dateText))?.[0];
  if (!first || (leadingWord && findMonth(leadingWord))) return undefined;
  return { first: Number(first), second: Number(second), yearText };
}

/** The order that two numbers prove, because only one of them can be a month. */
function findProvenOrder(first: number, second: number): DateOrder | undefined {
  if (first > 12 && first <= 31 && second <= 12) return 'dayFirst';
  return second > 12 && second <= 31 && first <= 12 ? 'monthFirst' : undefined;
}

interface DateColumn {
  /** Undefined if the cells prove neither order or both. */
  dateOrder: DateOrder | undefined;
  /** Several cells have a time and each is 00:00, which is how databases export plain dates. */
  hasOnlyMidnights: boolean;
}

export function* inspectDateColumn(cells: string[]): PausableTask<DateColumn> {
  const orders = new Set<DateOrder>();
  const timesMs: (number | undefined)[] = [];
  for (const cell of cells) {
    const [dateText, timeText] = splitDateAndTime(cell);
    const numbers = matchNumericDate(dateText);
    const order = numbers && findProvenOrder(numbers.first, numbers.second);
    if (order) orders.add(order);
    if (timeText) timesMs.push(parseCsvTime(timeText)?.timeMs);
    yield 0;
  }
  return {
    dateOrder: orders.size === 1 ? [...orders][0] : undefined,
    hasOnlyMidnights: timesMs.length > 1 && timesMs.every((timeMs) => timeMs === 0),
  };
}

/** Returns undefined if `dateText` has no known form. Throws a RowError if it needs `columnOrder`. */
export function parseCsvDate(dateText: string, columnOrder?: DateOrder): CsvDate | undefined {
  const [, month, day] =
    YEARLESS_DATES.map((pattern) => pattern.exec(dateText)).find(Boolean) ?? [];
  if (month) return { yearText: undefined, month: Number(month), day: Number(day) };

  const numbers = matchNumericDate(dateText);
  if (numbers) {
    const { first, second, yearText } = numbers;
    const order = findProvenOrder(first, second) ?? columnOrder;
    const hasTwoReadings = first !== second && [first, second].every((n) => n >= 1 && n <= 12);
    if (!order && hasTwoReadings) throw new RowError('ambiguousDate', dateText);
    return order === 'monthFirst'
      ? { yearText, month: first, day: second }
      : { yearText, month: second, day: first };
  }

  const tokens = toDateTokens(dateText);
  const groups = UNAMBIGUOUS_DATES.map((pattern) => pattern.exec(tokens)).find(Boolean)?.groups;
  return groups && { yearText: groups.year, month: Number(groups.month), day: Number(groups.day) };
}
