import { utc } from '@date-fns/utc';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';

import { DAY_MS, getLocalDayMs, MINUTE_MS, toInstantMs, toLocalMs } from './localTime';

// A `date` is YYYY-MM-DD and a `time` is HH:mm, both without a time zone.

export const MIN_YEAR = 1900;
export const MAX_YEAR = 2200;

export function toDate(localMs: number): string {
  return new Date(localMs).toISOString().slice(0, 10);
}

export function toTime(localMs: number): string {
  return new Date(localMs).toISOString().slice(11, 16);
}

/** Returns the local millisecond value of `date` at `time`. */
export function parseDate(date: string, time = '00:00'): number {
  return Date.parse(`${date}T${time}:00.000Z`);
}

export function getDateAt(instantMs: number, timeZone: string): string {
  return toDate(getLocalDayMs(instantMs, timeZone));
}

export function getTimeAt(instantMs: number, timeZone: string): string {
  return toTime(toLocalMs(instantMs, timeZone));
}

/** Returns the ISO instant of `date` at `time` in `timeZone`. */
export function toIsoInstant(date: string, time: string, timeZone: string): string {
  return new Date(toInstantMs(parseDate(date, time), timeZone)).toISOString();
}

export function getMinuteOfDay(time: string): number {
  return parseDate('1970-01-01', time) / MINUTE_MS;
}

export function isDateInRange(date: string): boolean {
  return date >= `${MIN_YEAR}-01-01` && date <= `${MAX_YEAR}-12-31`;
}

/** Returns 1 (Monday) to 7 (Sunday). */
export function getWeekday(localMs: number): number {
  return new Date(localMs).getUTCDay() || 7;
}

export function addLocalDays(localMs: number, dayCount: number): number {
  return localMs + dayCount * DAY_MS;
}

/** Clamps to the last day of the resulting month. */
export function addLocalMonths(localMs: number, monthCount: number): number {
  return addMonths(localMs, monthCount, { in: utc }).getTime();
}

export function countCalendarMonths(startLocalMs: number, endLocalMs: number): number {
  return differenceInCalendarMonths(endLocalMs, startLocalMs, { in: utc });
}
