import { useCallback } from 'react';

import { getCounterSegment } from '../domain/counter';
import type { EventRecord } from '../domain/records/recordTypes';
import { getCounterSchedule, getStreakSummary } from '../domain/resets';
import { useEventChildren } from './useRecords';
import { useTimedValue } from './useTick';

export function useStreakSummary(event: EventRecord) {
  const resets = useEventChildren('reset', event.id);
  return useTimedValue(
    useCallback(
      (nowMs: number, timeZone: string) => {
        const { direction, phase, endMs } = getCounterSegment(
          getCounterSchedule(event, resets),
          nowMs,
          timeZone,
        );
        const isCountingUp = direction === 'countup' && phase !== 'notStarted';
        return { ...getStreakSummary(event, resets, nowMs, timeZone), isCountingUp, endMs };
      },
      [event, resets],
    ),
  );
}
