import { z } from 'zod';

import { parseDate } from './time/calendar';
import { DAY_MS } from './time/localTime';

/** The run of consecutive local dates, ending at `lastDate`, on which the app was open. */
export const visitStreakSchema = z.object({ lastDate: z.iso.date(), dayCount: z.int().min(1) });

export type VisitStreak = z.infer<typeof visitStreakSchema>;

/** Returns `streak` itself if a visit on `date` changes nothing. */
export function addVisit(streak: VisitStreak | null, date: string): VisitStreak {
  if (!streak) return { lastDate: date, dayCount: 1 };
  const elapsedDays = (parseDate(date) - parseDate(streak.lastDate)) / DAY_MS;
  // Travel to the west can return the device to the previous date.
  if (elapsedDays === 0 || elapsedDays === -1) return streak;
  return { lastDate: date, dayCount: elapsedDays === 1 ? streak.dayCount + 1 : 1 };
}
