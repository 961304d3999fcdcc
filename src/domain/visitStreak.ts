import { parseDate } from './time/calendar';
import { DAY_MS } from './time/localTime';

/** Exceeds the longest streak that a badge needs, with room for dates from an incorrect clock. */
const MAX_VISIT_COUNT = 30;

/**
 * `visitDates` are the local dates on which the app was open, in order of visit. Returns the same
 * array if `date` is already the latest.
 */
export function addVisit(visitDates: string[], date: string): string[] {
  if (visitDates.at(-1) === date) return visitDates;
  return [...visitDates.filter((visited) => visited !== date), date].slice(-MAX_VISIT_COUNT);
}

/** The length of the run of consecutive dates that contains the latest visit. */
export function countStreakDays(visitDates: string[]): number {
  const dayIndexes = visitDates.map((date) => parseDate(date) / DAY_MS);
  const latestIndex = dayIndexes.at(-1);
  if (latestIndex === undefined) return 0;

  let firstIndex = latestIndex;
  while (dayIndexes.includes(firstIndex - 1)) firstIndex--;
  // Travel to the west can return the device to the previous date.
  let lastIndex = latestIndex;
  while (dayIndexes.includes(lastIndex + 1)) lastIndex++;
  return lastIndex - firstIndex + 1;
}
