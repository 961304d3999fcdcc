import { getCounterSegment } from './counter';
import { getEventTimeZone } from './occurrences';
import type { EventSchedule } from './records/event';
import type { ResetContent } from './records/reset';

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
