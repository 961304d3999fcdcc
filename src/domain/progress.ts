import { getNextOccurrence, getOccurrence } from './occurrences';
import type { EventContent, EventSchedule } from './records/event';
import { DAY_MS, floorToDay, getLocalDayMs } from './time/localTime';

export interface ProgressInterval {
  startMs: number;
  endMs: number;
  /** Calendar days from the start's date to the end's date. */
  totalDays: number;
  /** Calendar days from the start's date to today, clamped to 0 and `totalDays`. */
  elapsedDays: number;
}

/** Returns null if the event has no `startAt`. */
export function getProgressInterval(
  event: EventSchedule & Pick<EventContent, 'startAt'>,
  nowMs: number,
  deviceTimeZone: string,
): ProgressInterval | null {
  if (event.startAt === null) return null;

  const end = getNextOccurrence(event, nowMs, deviceTimeZone);
  const start =
    end.index > 0
      ? getOccurrence(event, end.index - 1, deviceTimeZone)
      : getOccurrence({ ...event, targetAt: event.startAt }, 0, deviceTimeZone);
  const startDayMs = floorToDay(start.localMs);
  const totalDays = (floorToDay(end.localMs) - startDayMs) / DAY_MS;
  const elapsedDays = (getLocalDayMs(nowMs, end.timeZone) - startDayMs) / DAY_MS;
  return {
    startMs: start.instantMs,
    endMs: end.instantMs,
    totalDays,
    elapsedDays: Math.min(totalDays, Math.max(0, elapsedDays)),
  };
}

/** Returns 0 to 100, rounded down so that 100 means that the end has been reached. */
export function getProgressPercent(
  { startMs, endMs }: Pick<ProgressInterval, 'startMs' | 'endMs'>,
  nowMs: number,
): number {
  if (nowMs >= endMs) return 100;
  if (nowMs <= startMs) return 0;
  return Math.floor((100 * (nowMs - startMs)) / (endMs - startMs));
}
