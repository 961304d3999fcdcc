import {
  addDaysToOccurrence,
  getEndOfDayMs,
  getNextOccurrence,
  getOccurrence,
  type Occurrence,
} from './occurrences';
import type { EventSchedule } from './records/event';
import {
  DAY_MS,
  floorToSecond,
  getLocalDayMs,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
} from './time/localTime';

export type Direction = 'countdown' | 'countup';

/**
 * `today`: the date of an all-day event. `arrived`: a countdown held at zero after its target.
 * `notStarted`: a count-up held at zero before its target.
 */
export type CounterPhase = 'counting' | 'today' | 'arrived' | 'notStarted';

export interface TimeParts {
  hours: number;
  minutes: number;
  seconds: number;
}

export interface Counter extends TimeParts {
  direction: Direction;
  occurrenceAt: string;
  days: number;
}

/** An interval in which `days` is constant and the rest of the counter is one subtraction. */
export interface CounterSegment {
  direction: Direction;
  phase: CounterPhase;
  days: number;
  /** The instant from which hours, minutes and seconds are measured. */
  dayBoundaryMs: number;
  /** The first second of the next segment, or Infinity if the counter never changes again. */
  endMs: number;
  /** Whether hours, minutes and seconds run. If false, they are 0. */
  isTicking: boolean;
  occurrence: Occurrence;
}

function getHeldSegment(occurrence: Occurrence, phase: 'arrived' | 'notStarted'): CounterSegment {
  return {
    direction: phase === 'arrived' ? 'countdown' : 'countup',
    phase,
    days: 0,
    dayBoundaryMs: occurrence.instantMs,
    endMs: phase === 'arrived' ? Infinity : occurrence.instantMs,
    isTicking: false,
    occurrence,
  };
}

function getAllDaySegment(
  schedule: EventSchedule,
  occurrence: Occurrence,
  nowMs: number,
): CounterSegment {
  const daysAhead = (occurrence.localMs - getLocalDayMs(nowMs, occurrence.timeZone)) / DAY_MS;
  if (schedule.mode === 'countdown' && daysAhead < 0) return getHeldSegment(occurrence, 'arrived');

  const isAlwaysCountdown =
    schedule.mode === 'countdown' || (schedule.mode === 'auto' && schedule.repeat !== 'none');
  return {
    direction: isAlwaysCountdown || daysAhead > 0 ? 'countdown' : 'countup',
    phase: daysAhead === 0 ? 'today' : 'counting',
    days: Math.abs(daysAhead),
    dayBoundaryMs: addDaysToOccurrence(occurrence, -daysAhead),
    endMs: getEndOfDayMs(nowMs, occurrence.timeZone),
    isTicking: false,
    occurrence,
  };
}

/** The largest number of calendar days from the occurrence toward `nowMs` that does not pass it. */
function countWholeDays(occurrence: Occurrence, nowMs: number, sign: 1 | -1): number {
  const isReached = (dayCount: number) =>
    sign * (nowMs - addDaysToOccurrence(occurrence, sign * dayCount)) >= 0;

  let dayCount = Math.floor(Math.abs(nowMs - occurrence.instantMs) / DAY_MS);
  while (isReached(dayCount + 1)) dayCount += 1;
  while (!isReached(dayCount)) dayCount -= 1;
  return dayCount;
}

function getTimedSegment(occurrence: Occurrence, nowMs: number): CounterSegment {
  const common = { phase: 'counting', isTicking: true, occurrence } as const;
  if (occurrence.instantMs > nowMs) {
    const days = countWholeDays(occurrence, nowMs, -1);
    const dayBoundaryMs = addDaysToOccurrence(occurrence, -days);
    // "1 day 00:00:00" is displayed for a second; at the occurrence the direction changes at once.
    const endMs = days === 0 ? dayBoundaryMs : dayBoundaryMs + SECOND_MS;
    return { ...common, direction: 'countdown', days, dayBoundaryMs, endMs };
  }
  const days = countWholeDays(occurrence, nowMs, 1);
  const dayBoundaryMs = addDaysToOccurrence(occurrence, days);
  const endMs = addDaysToOccurrence(occurrence, days + 1);
  return { ...common, direction: 'countup', days, dayBoundaryMs, endMs };
}

/** The occurrence that the counter measures to or from. */
export function getCountedOccurrence(
  schedule: EventSchedule,
  nowMs: number,
  deviceTimeZone: string,
): Occurrence {
  return schedule.mode === 'countup'
    ? getOccurrence(schedule, 0, deviceTimeZone)
    : getNextOccurrence(schedule, nowMs, deviceTimeZone);
}

export function getCounterSegment(
  schedule: EventSchedule,
  nowMs: number,
  deviceTimeZone: string,
): CounterSegment {
  const secondMs = floorToSecond(nowMs);
  const occurrence = getCountedOccurrence(schedule, secondMs, deviceTimeZone);
  const isAhead = occurrence.instantMs > secondMs;

  if (schedule.mode === 'countup' && isAhead) return getHeldSegment(occurrence, 'notStarted');
  if (schedule.allDay) return getAllDaySegment(schedule, occurrence, secondMs);
  if (schedule.mode === 'countdown' && !isAhead) return getHeldSegment(occurrence, 'arrived');
  return getTimedSegment(occurrence, secondMs);
}

/** One tick: `nowMs` must lie within `segment`. Makes no Intl call. */
export function getTimeParts(
  segment: Pick<CounterSegment, 'isTicking' | 'dayBoundaryMs'>,
  nowMs: number,
): TimeParts {
  const elapsedMs = segment.isTicking ? Math.abs(floorToSecond(nowMs) - segment.dayBoundaryMs) : 0;
  return {
    hours: Math.floor(elapsedMs / HOUR_MS),
    minutes: Math.floor(elapsedMs / MINUTE_MS) % 60,
    seconds: Math.floor(elapsedMs / SECOND_MS) % 60,
  };
}

export function getCounter(
  schedule: EventSchedule,
  nowMs: number,
  deviceTimeZone: string,
): Counter {
  const segment = getCounterSegment(schedule, nowMs, deviceTimeZone);
  return {
    direction: segment.direction,
    occurrenceAt: new Date(segment.occurrence.instantMs).toISOString(),
    days: segment.days,
    ...getTimeParts(segment, nowMs),
  };
}

/** When the "Today" mark of a timed repeat's previous occurrence ends; -Infinity if it has none. */
export function getTodayMarkEndMs(schedule: EventSchedule, nextOccurrence: Occurrence): number {
  if (schedule.allDay || nextOccurrence.index === 0) return -Infinity;
  const previous = getOccurrence(schedule, nextOccurrence.index - 1, nextOccurrence.timeZone);
  return getEndOfDayMs(previous.instantMs, previous.timeZone);
}
