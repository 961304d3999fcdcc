import { getCounterSegment } from './counter';
import { getEventTimeZone } from './occurrences';
import type { EventSchedule } from './records/event';
import type { ResetContent } from './records/reset';
import { getDateAt, toIsoInstant } from './time/calendar';
import { floorToSecond } from './time/localTime';

/** A completed stretch of a count-up, from its start or a reset to the next reset. */
export interface Streak<Reset> {
  days: number;
  endedBy: Reset;
}

export interface StreakSummary<Reset> {
  /** Latest first. */
  completed: Streak<Reset>[];
  currentDays: number;
  /** The longest streak, the current one included. */
  bestDays: number;
  /** The rounded mean of all streaks, the current one included. */
  averageDays: number;
}

type ResetTime = Pick<ResetContent, 'resetAt'>;

/** Whether the event counts up once its target has passed. */
export function canCountUp({ mode, repeat }: EventSchedule): boolean {
  return mode === 'countup' || (mode === 'auto' && repeat === 'none');
}

/** Oldest first. A reset before `targetAt` is inactive: the event's date was edited past it. */
function listActiveResets<Reset extends ResetTime>(
  schedule: EventSchedule,
  resets: readonly Reset[],
): Reset[] {
  if (!canCountUp(schedule)) return [];
  return resets
    .filter((reset) => Date.parse(reset.resetAt) >= Date.parse(schedule.targetAt))
    .sort((first, second) => Date.parse(first.resetAt) - Date.parse(second.resetAt));
}

function countUpFrom({ allDay, timeZone }: EventSchedule, targetAt: string): EventSchedule {
  return { targetAt, allDay, timeZone, mode: 'countup', repeat: 'none' };
}

/** The schedule that counters, milestones, widgets and share links use. */
export function getCounterSchedule(
  schedule: EventSchedule,
  resets: readonly ResetTime[],
): EventSchedule {
  const latestReset = listActiveResets(schedule, resets).pop();
  return latestReset ? countUpFrom(schedule, latestReset.resetAt) : schedule;
}

export function getStreakSummary<Reset extends ResetTime>(
  schedule: EventSchedule,
  resets: readonly Reset[],
  nowMs: number,
  deviceTimeZone: string,
): StreakSummary<Reset> {
  let startAt = schedule.targetAt;
  const completed: Streak<Reset>[] = [];
  for (const reset of listActiveResets(schedule, resets)) {
    // All-day starts and resets are dates in the event's zone, wherever the device is.
    const { days } = getCounterSegment(
      countUpFrom(schedule, startAt),
      Date.parse(reset.resetAt),
      getEventTimeZone(schedule, deviceTimeZone),
    );
    completed.unshift({ days, endedBy: reset });
    startAt = reset.resetAt;
  }

  const currentDays = getCounterSegment(countUpFrom(schedule, startAt), nowMs, deviceTimeZone).days;
  const lengths = [currentDays, ...completed.map((streak) => streak.days)];
  const totalDays = lengths.reduce((sum, days) => sum + days, 0);
  return {
    completed,
    currentDays,
    bestDays: Math.max(...lengths),
    averageDays: Math.round(totalDays / lengths.length),
  };
}

export type ResetError = 'inFuture' | 'beforeStart';

/**
 * The `resetAt` for a reset now, or at an `earlier` date and time on the device. `schedule` comes
 * from `getCounterSchedule`.
 */
export function planReset(
  schedule: EventSchedule,
  earlier: { date: string; time: string } | null,
  nowMs: number,
  deviceTimeZone: string,
): { resetAt: string; error: ResetError | null } {
  const getResetAt = (date: string, time: string) =>
    schedule.allDay
      ? toIsoInstant(date, '00:00', getEventTimeZone(schedule, 'UTC'))
      : toIsoInstant(date, time, deviceTimeZone);
  const latestAt = schedule.allDay
    ? getResetAt(getDateAt(nowMs, deviceTimeZone), '00:00')
    : new Date(floorToSecond(nowMs)).toISOString();

  const resetAt = earlier ? getResetAt(earlier.date, earlier.time) : latestAt;
  if (resetAt > latestAt) return { resetAt, error: 'inFuture' };
  const isBeforeStart = Date.parse(resetAt) < Date.parse(schedule.targetAt);
  return { resetAt, error: isBeforeStart ? 'beforeStart' : null };
}
