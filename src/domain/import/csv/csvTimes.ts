import { toAsciiDigit } from '../../parseCount';
import { HOUR_MS, MINUTE_MS } from '../../time/localTime';
import { findTimeMs } from '../dateFields';

export interface CsvTime {
  /** Since midnight. */
  timeMs: number;
  /** The UTC offset, if the text has one. */
  offsetMs: number | undefined;
}

const CLOCK = /(\d{1,2})(?:[:.h](\d\d))?(?::(\d\d)(?:[.,]\d+)?)?/;
const MERIDIEM = /(?:([ap])\.?\s?m\.?)?/;
const OFFSET = /(z|utc|gmt)?(?:([+-])(\d\d?):?(\d\d)?)?/;
const TIME = new RegExp(`^${CLOCK.source}\\s*${MERIDIEM.source}\\s*${OFFSET.source}$`, 'i');

/** The brackets of Notion's "6:30 PM (GMT+2)", and the suffix of "18:30 Uhr". */
const TIME_DECORATION = /[()]| (uhr|uur|hrs|h)$/gi;

/** Where the time begins in "2027-04-17T18:30", "17 April 2027 18:30" or "4/17/2027 6 PM". */
const TIME_START = /(?:\s|T)(?=\d{1,2}:\d\d|\d{1,2}(?:\.\d\d)?\s*[ap]\.?\s?m\b)/i;

/** Removes what locale formatting adds: native digits, direction marks and special spaces. */
function normalizeDateText(text: string): string {
  return Array.from(text, toAsciiDigit)
    .join('')
    .replace(/[\u061c\u200e\u200f]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

export function splitDateAndTime(cell: string): [dateText: string, timeText: string] {
  const text = normalizeDateText(cell);
  const index = text.search(TIME_START);
  if (index < 0) return [text, ''];
  return [text.slice(0, index).replace(/(,|،| at)$/i, ''), text.slice(index + 1)];
}

/** Returns undefined unless all of `text` is one valid time. */
export function parseCsvTime(text: string): CsvTime | undefined {
  const [, hourText, minutes, seconds = 0, meridiem, utcMark, sign, offsetHours, offsetMinutes] =
    TIME.exec(normalizeDateText(text).replace(TIME_DECORATION, '')) ?? [];
  if (minutes === undefined && meridiem === undefined) return undefined;
  if (meridiem && Number(hourText) > 12) return undefined;

  const hours = meridiem
    ? (Number(hourText) % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0)
    : Number(hourText);
  const timeMs = findTimeMs(hours, Number(minutes ?? 0), Number(seconds));
  const distanceMs = Number(offsetHours ?? 0) * HOUR_MS + Number(offsetMinutes ?? 0) * MINUTE_MS;
  if (timeMs === undefined || distanceMs > 14 * HOUR_MS) return undefined;
  return { timeMs, offsetMs: utcMark || sign ? (sign === '-' ? -1 : 1) * distanceMs : undefined };
}
