import { type Direction, getCountedOccurrence } from './counter';
import { addDaysToOccurrence, getOccurrence, type Occurrence } from './occurrences';
import type { EventSchedule } from './records/event';
import { canCountUp } from './resets';
import { addLocalMonths } from './time/calendar';
import { DAY_MS } from './time/localTime';

export interface Milestone {
  direction: Direction;
  unit: 'days' | 'years';
  count: number;
  /** The milestone's own instant and local time, with the index of the occurrence it refers to. */
  occurrence: Occurrence;
}

const DAYS_TO_GO = [1000, 500, 365, 100, 30, 7, 1];
const DAYS_SINCE = [7, 30, 100, 200, 365, 500];
/** After the last of DAYS_SINCE, each multiple of this is a milestone. */
const DAYS_SINCE_STEP = 1000;
const AVERAGE_YEAR_DAYS = 365.2425;

function createMilestone(
  origin: Occurrence,
  direction: Direction,
  unit: Milestone['unit'],
  count: number,
): Milestone {
  const signedCount = direction === 'countup' ? count : -count;
  const localMs =
    unit === 'years'
      ? addLocalMonths(origin.localMs, 12 * signedCount)
      : origin.localMs + signedCount * DAY_MS;
  const instantMs = addDaysToOccurrence(origin, (localMs - origin.localMs) / DAY_MS);
  return { direction, unit, count, occurrence: { ...origin, localMs, instantMs } };
}

/** A few milestones of `origin` that are certain to include the first one after `afterMs`. */
function listCandidates(origin: Occurrence, direction: Direction, afterMs: number): Milestone[] {
  const sign = direction === 'countup' ? 1 : -1;
  const distanceDays = Math.max(0, (sign * (afterMs - origin.instantMs)) / DAY_MS);
  const listNearest = (estimate: number) =>
    [-1, 0, 1].map((offset) => Math.round(estimate) + offset).filter((count) => count > 0);

  const dayCounts =
    direction === 'countup'
      ? [
          ...DAYS_SINCE,
          ...listNearest(distanceDays / DAYS_SINCE_STEP).map((count) => count * DAYS_SINCE_STEP),
        ]
      : DAYS_TO_GO;
  // Years come first, so that "1 year" is preferred to "365 days" on the same date.
  return [
    ...listNearest(distanceDays / AVERAGE_YEAR_DAYS).map((count) =>
      createMilestone(origin, direction, 'years', count),
    ),
    ...dayCounts.map((count) => createMilestone(origin, direction, 'days', count)),
  ];
}

function findEarliestAfter(milestones: Milestone[], afterMs: number): Milestone | null {
  return (
    milestones
      .filter(({ occurrence }) => occurrence.instantMs > afterMs)
      .sort((first, second) => first.occurrence.instantMs - second.occurrence.instantMs)[0] ?? null
  );
}

/** The first milestone later than `afterMs`. Pass the schedule from `getCounterSchedule`. */
export function getNextMilestone(
  schedule: EventSchedule,
  afterMs: number,
  deviceTimeZone: string,
): Milestone | null {
  const origin = getCountedOccurrence(schedule, afterMs, deviceTimeZone);
  const toGo =
    schedule.mode === 'countup'
      ? null
      : findEarliestAfter(listCandidates(origin, 'countdown', afterMs), afterMs);
  if (toGo) return toGo;
  if (canCountUp(schedule)) {
    return findEarliestAfter(listCandidates(origin, 'countup', afterMs), afterMs);
  }
  if (schedule.repeat === 'none') return null;

  // A milestone at or before `origin` would fall while the counter still shows `origin`.
  const following = getOccurrence(schedule, origin.index + 1, deviceTimeZone);
  return findEarliestAfter(
    listCandidates(following, 'countdown', origin.instantMs),
    origin.instantMs,
  );
}
