import { useCallback } from 'react';

import { getTodayMarkEndMs } from '../domain/counter';
import { getEndOfDayMs, getNextOccurrence, getOccurrenceEndMs } from '../domain/occurrences';
import { getProgressInterval, getProgressPercent, type ProgressInterval } from '../domain/progress';
import type { EventContent, EventSchedule } from '../domain/records/event';
import type { UnitChoice } from '../domain/records/eventDisplay';
import { getUnitSegment, type UnitSegment } from '../domain/units';
import { useTick, useTimedValue } from './useTick';

/** Infinity if no instant is later than `nowMs`. */
function getFirstAfter(nowMs: number, instants: number[]): number {
  return Math.min(...instants.filter((instantMs) => instantMs > nowMs));
}

/** Re-renders once for each segment. Hours, minutes and seconds tick in `TimeDigits`. */
export function useUnitSegment(schedule: EventSchedule, unitChoice: UnitChoice): UnitSegment {
  return useTimedValue(
    useCallback(
      (nowMs, timeZone) => getUnitSegment(schedule, unitChoice, nowMs, timeZone),
      [schedule, unitChoice],
    ),
  );
}

/** The event's next occurrence, and whether a repeat occurred earlier today. */
export function useNextOccurrence(schedule: EventSchedule) {
  return useTimedValue(
    useCallback(
      (nowMs: number, timeZone: string) => {
        const occurrence = getNextOccurrence(schedule, nowMs, timeZone);
        const markEndMs = getTodayMarkEndMs(schedule, occurrence);
        return {
          occurrence,
          hasTodayMark: nowMs < markEndMs,
          endMs: getFirstAfter(nowMs, [markEndMs, getOccurrenceEndMs(occurrence, schedule)]),
        };
      },
      [schedule],
    ),
  );
}

/** Null if the event has no start date. */
export function useProgress(event: EventContent): (ProgressInterval & { percent: number }) | null {
  const { interval } = useTimedValue(
    useCallback(
      (nowMs: number, deviceTimeZone: string) => {
        const { instantMs, timeZone } = getNextOccurrence(event, nowMs, deviceTimeZone);
        return {
          interval: getProgressInterval(event, nowMs, deviceTimeZone),
          endMs: getFirstAfter(nowMs, [instantMs, getEndOfDayMs(nowMs, timeZone)]),
        };
      },
      [event],
    ),
  );
  const percent = useTick((nowMs) => (interval ? getProgressPercent(interval, nowMs) : 0));
  return interval && { ...interval, percent };
}
