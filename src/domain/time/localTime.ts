import { format } from 'date-fns-tz/format';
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

/** Every UTC offset since this instant is a whole number of minutes. */
const WHOLE_MINUTE_OFFSETS_MS = Date.UTC(1972, 1, 1);

/** Shorter than the closest pair of transitions in a zone: 6.96 days, in America/Recife in 2000. */
const OFFSET_INTERVAL_MS = 6 * DAY_MS;

/** The only source of UTC offsets. Throws a RangeError if the platform lacks `timeZone`. */
export function readOffsetMs(instantMs: number, timeZone: string): number {
  const instant = new Date(instantMs);
  // 'xxx' truncates offsets such as Monrovia's -00:44:30. The local seconds supply the rest, at the
  // cost of a second Intl call.
  const text =
    instantMs < WHOLE_MINUTE_OFFSETS_MS
      ? formatInTimeZone(instant, timeZone, 'xxx:ss')
      : format(instant, 'xxx', { timeZone });
  const sign = text.startsWith('-') ? -1 : 1;
  const utcSeconds = instant.getUTCSeconds();
  const [hours = 0, minutes = 0, localSeconds = utcSeconds] = text.slice(1).split(':').map(Number);
  const seconds = (sign * (localSeconds - utcSeconds) + 60) % 60;
  return sign * (hours * HOUR_MS + minutes * MINUTE_MS + seconds * SECOND_MS);
}

const cachedOffsets = new Map<string, number>();

function readCachedOffsetMs(instantMs: number, timeZone: string): number {
  const cacheKey = `${timeZone} ${instantMs}`;
  const offsetMs = cachedOffsets.get(cacheKey) ?? readOffsetMs(instantMs, timeZone);
  cachedOffsets.set(cacheKey, offsetMs);
  return offsetMs;
}

/** The midnights of an interval without a transition share the two reads at its ends. */
function getMidnightOffsetMs(utcMidnightMs: number, timeZone: string): number {
  const startMs = Math.floor(utcMidnightMs / OFFSET_INTERVAL_MS) * OFFSET_INTERVAL_MS;
  const startOffsetMs = readCachedOffsetMs(startMs, timeZone);
  return startOffsetMs === readCachedOffsetMs(startMs + OFFSET_INTERVAL_MS, timeZone)
    ? startOffsetMs
    : readCachedOffsetMs(utcMidnightMs, timeZone);
}

/** Cached, because Intl is slow on Hermes. Only a day with a transition is uncached. */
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
