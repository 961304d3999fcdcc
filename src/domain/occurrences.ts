import type { EventSchedule } from './records/event';
import { addLocalDays, addLocalMonths, countCalendarMonths } from './time/calendar';
import {
  DAY_MS,
  floorToDay,
  floorToSecond,
  getLocalDayMs,
  toInstantMs,
  toLocalMs,
} from './time/localTime';
import { findSupportedTimeZone } from './time/timeZones';

export interface Occurrence {
  /** 0 for `targetAt` itself, then 1, 2, … for each repeat. */
  index: number;
  instantMs: number;
  /** The wall-clock reading in `timeZone`; midnight for an all-day event. */
  localMs: number;
  /** The zone in which days are measured: the event's, or the device's for an all-day event. */
  timeZone: string;
}

/** The event's zone, or the device's if this platform does not know the event's. */
export function getEventTimeZone(
  schedule: Pick<EventSchedule, 'timeZone'>,
  deviceTimeZone: string,
): string {
  return findSupportedTimeZone(schedule.timeZone) ?? deviceTimeZone;
}

/** Reads `isoInstant` (the event's target, start or reset) as a local midnight. */
export function getAllDayLocalMs(isoInstant: string, schedule: EventSchedule): number {
  const instantMs = Date.parse(isoInstant);
  const timeZone = findSupportedTimeZone(schedule.timeZone);
  // The instant is a midnight in the unknown zone, so the nearest UTC midnight has its date.
  return floorToDay(timeZone ? toLocalMs(instantMs, timeZone) : instantMs + DAY_MS / 2);
}

function getFirstOccurrence(schedule: EventSchedule, deviceTimeZone: string): Occurrence {
  if (schedule.allDay) {
    const localMs = getAllDayLocalMs(schedule.targetAt, schedule);
    const instantMs = toInstantMs(localMs, deviceTimeZone);
    return { index: 0, instantMs, localMs, timeZone: deviceTimeZone };
  }
  const timeZone = getEventTimeZone(schedule, deviceTimeZone);
  const instantMs = floorToSecond(Date.parse(schedule.targetAt));
  return { index: 0, instantMs, localMs: toLocalMs(instantMs, timeZone), timeZone };
}

function repeatOccurrence(first: Occurrence, schedule: EventSchedule, index: number): Occurrence {
  if (index === 0) return first;
  const localMs =
    schedule.repeat === 'weekly'
      ? addLocalDays(first.localMs, index * 7)
      : addLocalMonths(first.localMs, schedule.repeat === 'yearly' ? index * 12 : index);
  return { ...first, index, localMs, instantMs: toInstantMs(localMs, first.timeZone) };
}

/** `index` must be 0 unless the event repeats. */
export function getOccurrence(
  schedule: EventSchedule,
  index: number,
  deviceTimeZone: string,
): Occurrence {
  return repeatOccurrence(getFirstOccurrence(schedule, deviceTimeZone), schedule, index);
}

/** Returns an index that is at most that of the next occurrence, and at most 2 below it. */
function estimateIndex(first: Occurrence, schedule: EventSchedule, nowMs: number): number {
  const earliestLocalMs = nowMs - 2 * DAY_MS;
  const periodCount =
    schedule.repeat === 'weekly'
      ? (earliestLocalMs - first.localMs) / (7 * DAY_MS)
      : countCalendarMonths(first.localMs, earliestLocalMs) /
        (schedule.repeat === 'yearly' ? 12 : 1);
  return Math.max(0, Math.floor(periodCount));
}

/** The first occurrence that has not ended, in constant time. Without a repeat, the only one. */
export function getNextOccurrence(
  schedule: EventSchedule,
  nowMs: number,
  deviceTimeZone: string,
): Occurrence {
  const first = getFirstOccurrence(schedule, deviceTimeZone);
  if (schedule.repeat === 'none') return first;

  let occurrence = repeatOccurrence(first, schedule, estimateIndex(first, schedule, nowMs));
  while (getOccurrenceEndMs(occurrence, schedule) <= nowMs) {
    occurrence = repeatOccurrence(first, schedule, occurrence.index + 1);
  }
  return occurrence;
}

/** A timed occurrence ends at its instant, and an all-day one at the end of its date. */
export function getOccurrenceEndMs(occurrence: Occurrence, schedule: EventSchedule): number {
  return schedule.allDay ? addDaysToOccurrence(occurrence, 1) : occurrence.instantMs;
}

/** The instant `dayCount` calendar days after the occurrence (before it, if negative). */
export function addDaysToOccurrence(occurrence: Occurrence, dayCount: number): number {
  if (dayCount === 0) return occurrence.instantMs;
  return toInstantMs(addLocalDays(occurrence.localMs, dayCount), occurrence.timeZone);
}

/** The next midnight after `instantMs` in `timeZone`. */
export function getEndOfDayMs(instantMs: number, timeZone: string): number {
  return toInstantMs(addLocalDays(getLocalDayMs(instantMs, timeZone), 1), timeZone);
}
