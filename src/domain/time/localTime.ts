import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';

// A "local" millisecond value is a wall-clock reading encoded as if it were UTC. Calendar
// arithmetic on it is therefore independent of the process's time zone.

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function floorToSecond(ms: number): number {
  return Math.floor(ms / SECOND_MS) * SECOND_MS;
}

export function floorToDay(ms: number): number {
  return Math.floor(ms / DAY_MS) * DAY_MS;
}

/** The only source of UTC offsets. Throws a RangeError if the platform lacks `timeZone`. */
export function readOffsetMs(instantMs: number, timeZone: string): number {
  const text = formatInTimeZone(instantMs, timeZone, 'xxx:ss');
  const sign = text.startsWith('-') ? -1 : 1;
  const [hours = 0, minutes = 0, localSeconds = 0] = text.slice(1).split(':').map(Number);
  // 'xxx' truncates offsets such as Monrovia's -00:44:30, so the local seconds supply the rest.
  const seconds = (sign * (localSeconds - new Date(instantMs).getUTCSeconds()) + 60) % 60;
  return sign * (hours * HOUR_MS + minutes * MINUTE_MS + seconds * SECOND_MS);
}

const midnightOffsets = new Map<string, number>();

function getMidnightOffsetMs(utcMidnightMs: number, timeZone: string): number {
  const cacheKey = `${timeZone} ${utcMidnightMs}`;
  const offsetMs = midnightOffsets.get(cacheKey) ?? readOffsetMs(utcMidnightMs, timeZone);
  midnightOffsets.set(cacheKey, offsetMs);
  return offsetMs;
}

/** Cached by UTC day, because Intl is slow on Hermes. Only a day with a transition is uncached. */
export function getOffsetMs(instantMs: number, timeZone: string): number {
  const dayStartMs = floorToDay(instantMs);
  const startOffsetMs = getMidnightOffsetMs(dayStartMs, timeZone);
  const endOffsetMs = getMidnightOffsetMs(dayStartMs + DAY_MS, timeZone);
  return startOffsetMs === endOffsetMs
    ? startOffsetMs
    : readOffsetMs(floorToSecond(instantMs), timeZone);
}

export function toLocalMs(instantMs: number, timeZone: string): number {
  return instantMs + getOffsetMs(instantMs, timeZone);
}

/** A time in a gap moves forward by the gap's length. A time in an overlap is the earlier instant. */
export function toInstantMs(localMs: number, timeZone: string): number {
  const offsetBeforeMs = getMidnightOffsetMs(floorToDay(localMs) - DAY_MS, timeZone);
  const offsetAfterMs = getMidnightOffsetMs(floorToDay(localMs) + 2 * DAY_MS, timeZone);
  if (offsetBeforeMs === offsetAfterMs) return localMs - offsetBeforeMs;

  const validOffsetMs = [offsetBeforeMs, offsetAfterMs].find(
    (offsetMs) => getOffsetMs(localMs - offsetMs, timeZone) === offsetMs,
  );
  return localMs - (validOffsetMs ?? offsetBeforeMs);
}

/** The local midnight of the date that contains `instantMs`. */
export function getLocalDayMs(instantMs: number, timeZone: string): number {
  const dayMs = floorToDay(toLocalMs(instantMs, timeZone));
  // A clock set back across midnight does not return to the previous date.
  return toInstantMs(dayMs + DAY_MS, timeZone) <= instantMs ? dayMs + DAY_MS : dayMs;
}
