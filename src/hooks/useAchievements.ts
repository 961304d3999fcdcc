import { useCallback } from 'react';

import { type Achievement, listAchievements } from '../domain/achievements';
import { MINUTE_MS } from '../domain/time/localTime';
import { countStreakDays } from '../domain/visitStreak';
import { visitDates } from '../stores/achievementStore';
import { useRecords } from './useRecords';
import { useTimedValue } from './useTick';

export function useAchievements(): Achievement[] {
  const tables = useRecords((data) => data.active);
  const visitDayCount = countStreakDays(useRecords(visitDates.read));

  // A count-up can gain a day at any minute.
  const computeAchievements = useCallback(
    (nowMs: number, timeZone: string) => ({
      achievements: listAchievements({ tables, visitDayCount, nowMs, timeZone }),
      endMs: nowMs + MINUTE_MS,
    }),
    [tables, visitDayCount],
  );
  return useTimedValue(computeAchievements).achievements;
}
