import { DAY_MS, floorToDay, getOffsetMs, MINUTE_MS } from '../time/localTime';
import type { PausableTask } from '../timeSlicing';
import { formatIcsDateTime } from './icsText';

const WEEK_MS = 7 * DAY_MS;
const PAST_WEEK_COUNT = 53;
const FUTURE_WEEK_COUNT = 530;
const FIRST_OBSERVANCE_MS = Date.UTC(1899, 0, 1);

function formatOffset(offsetMs: number): string {
  const time = formatIcsDateTime(Math.abs(offsetMs)).slice(9, 13);
  return `${offsetMs < 0 ? '-' : '+'}${time}`;
}

/** Binary search for the first minute with a new offset in the week from `weekStartMs`. */
function findTransitionMs(weekStartMs: number, timeZone: string): number {
  const initialOffsetMs = getOffsetMs(weekStartMs, timeZone);
  let beforeMs = weekStartMs;
  let afterMs = weekStartMs + WEEK_MS;
  while (afterMs - beforeMs > MINUTE_MS) {
    const middleMs = beforeMs + Math.floor((afterMs - beforeMs) / MINUTE_MS / 2) * MINUTE_MS;
    if (getOffsetMs(middleMs, timeZone) === initialOffsetMs) beforeMs = middleMs;
    else afterMs = middleMs;
  }
  return afterMs;
}

function writeObservance(localStartMs: number, fromOffsetMs: number, toOffsetMs: number) {
  const name = toOffsetMs > fromOffsetMs ? 'DAYLIGHT' : 'STANDARD';
  return [
    `BEGIN:${name}`,
    `DTSTART:${formatIcsDateTime(localStartMs)}`,
    `TZOFFSETFROM:${formatOffset(fromOffsetMs)}`,
    `TZOFFSETTO:${formatOffset(toOffsetMs)}`,
    `END:${name}`,
  ];
}

/** The lines of a VTIMEZONE with each transition from a year before `nowMs` to ten years after. */
export function* writeIcsTimeZone(timeZone: string, nowMs: number): PausableTask<string[]> {
  const startMs = floorToDay(nowMs) - PAST_WEEK_COUNT * WEEK_MS;
  const initialOffsetMs = getOffsetMs(startMs, timeZone);
  const lines = writeObservance(FIRST_OBSERVANCE_MS, initialOffsetMs, initialOffsetMs);

  for (let weekIndex = 0; weekIndex < PAST_WEEK_COUNT + FUTURE_WEEK_COUNT; weekIndex += 1) {
    yield 1;
    const weekStartMs = startMs + weekIndex * WEEK_MS;
    const fromOffsetMs = getOffsetMs(weekStartMs, timeZone);
    const toOffsetMs = getOffsetMs(weekStartMs + WEEK_MS, timeZone);
    if (fromOffsetMs === toOffsetMs) continue;
    const localStartMs = findTransitionMs(weekStartMs, timeZone) + fromOffsetMs;
    lines.push(...writeObservance(localStartMs, fromOffsetMs, toOffsetMs));
  }
  return ['BEGIN:VTIMEZONE', `TZID:${timeZone}`, ...lines, 'END:VTIMEZONE'];
}
