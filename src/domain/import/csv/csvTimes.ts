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

/** Where the time begins in "2027-04-17T18:30", "17 April 2027 18:30" or "4/17/2027 6 PM". */
const TIME_START = /(?:\s|T)(?=\d{1,2}:\d\d|\d{1,2}(?:\.\d\d)?\s*[ap]\.?\s?m\b)/i;

export function splitDateAndTime(text: string): [dateText: string, timeText: string] {
  const index = text.search(TIME_START);
  return index < 0 ? [text, ''] : [text.slice(0, index), text.slice(index + 1)];
}

/** Returns undefined unless all of `text` is one valid time. */
export function parseCsvTime(text: string): CsvTime | undefined {
  const [, hourText, minutes, seconds = 0, meridiem, utcMark, sign, offsetHours, offsetMinutes] =
    TIME.exec(text) ?? [];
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
