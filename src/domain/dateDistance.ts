import {
  addLocalDays,
  addLocalMonths,
  MAX_YEAR,
  MIN_YEAR,
  parseDate,
  toDate,
} from './time/calendar';

export const DISTANCE_UNITS = ['days', 'weeks', 'months', 'years'] as const;
export const DISTANCE_DIRECTIONS = ['future', 'past'] as const;

export interface DateDistance {
  count: number;
  unit: (typeof DISTANCE_UNITS)[number];
  direction: (typeof DISTANCE_DIRECTIONS)[number];
}

/** The date "in 100 days" or "3 weeks ago". Null if it is outside the valid years. */
export function getDateAtDistance(today: string, { count, unit, direction }: DateDistance) {
  const signedCount = direction === 'future' ? count : -count;
  const localMs =
    unit === 'days' || unit === 'weeks'
      ? addLocalDays(parseDate(today), signedCount * (unit === 'weeks' ? 7 : 1))
      : addLocalMonths(parseDate(today), signedCount * (unit === 'years' ? 12 : 1));
  const year = new Date(localMs).getUTCFullYear();
  return year >= MIN_YEAR && year <= MAX_YEAR ? toDate(localMs) : null;
}
