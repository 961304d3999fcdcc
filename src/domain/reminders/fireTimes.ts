import { getNextMilestone, type Milestone } from '../milestones';
import {
  addDaysToOccurrence,
  getNextOccurrence,
  getOccurrence,
  type Occurrence,
} from '../occurrences';
import type { EventSchedule } from '../records/event';
import { addLocalDays, getMinuteOfDay } from '../time/calendar';
import { DAY_MS, MINUTE_MS, toInstantMs } from '../time/localTime';
import { DAY_MINUTES } from './offsets';

export interface ReminderSettings {
  deviceTimeZone: string;
  /** HH:mm on the device, from which the offsets of all-day events are measured. */
  allDayReminderTime: string;
}

/** Exceeds any difference between calendar and elapsed time, plus the all-day reminder time. */
const SEARCH_MARGIN_MS = 2 * DAY_MS;

const AVERAGE_PERIODS_MS = {
  weekly: 7 * DAY_MS,
  monthly: (365.2425 / 12) * DAY_MS,
  yearly: 365.2425 * DAY_MS,
};
/** Exceeds the error of an average period, plus that of ignoring time zones and times of day. */
const ESTIMATE_MARGIN_MS = 8 * DAY_MS;

/** Whole days of `offsetMinutes` are calendar days; the rest is elapsed time. */
export function getFireAtMs(
  { allDay }: EventSchedule,
  occurrence: Occurrence,
  offsetMinutes: number,
  { allDayReminderTime }: ReminderSettings,
): number {
  const dayCount = Math.floor(offsetMinutes / DAY_MINUTES);
  const remainderMs = (offsetMinutes % DAY_MINUTES) * MINUTE_MS;
  if (!allDay) return addDaysToOccurrence(occurrence, -dayCount) - remainderMs;

  const localMs = occurrence.localMs + getMinuteOfDay(allDayReminderTime) * MINUTE_MS;
  return toInstantMs(addLocalDays(localMs, -dayCount), occurrence.timeZone) - remainderMs;
}

/** A reminder's first time later than `afterMs`, or null if it has passed and does not repeat. */
export function getNextReminderTime(
  schedule: EventSchedule,
  offsetMinutes: number,
  afterMs: number,
  settings: ReminderSettings,
): { fireAtMs: number; occurrence: Occurrence } | null {
  const searchStartMs = afterMs + Math.max(0, offsetMinutes * MINUTE_MS - SEARCH_MARGIN_MS);
  let occurrence = getNextOccurrence(schedule, searchStartMs, settings.deviceTimeZone);
  for (;;) {
    const fireAtMs = getFireAtMs(schedule, occurrence, offsetMinutes, settings);
    if (fireAtMs > afterMs) return { fireAtMs, occurrence };
    if (schedule.repeat === 'none') return null;
    occurrence = getOccurrence(schedule, occurrence.index + 1, settings.deviceTimeZone);
  }
}

/** A lower bound for `getNextReminderTime` that needs no time zone, and so makes no Intl call. */
export function getReminderLowerBoundMs(
  { targetAt, repeat }: EventSchedule,
  offsetMinutes: number,
  afterMs: number,
): number {
  const firstMs = Date.parse(targetAt) - offsetMinutes * MINUTE_MS;
  const elapsedMs = afterMs - ESTIMATE_MARGIN_MS - firstMs;
  if (elapsedMs <= 0) return firstMs - ESTIMATE_MARGIN_MS;
  if (repeat === 'none') return Infinity;
  const periodMs = AVERAGE_PERIODS_MS[repeat];
  return firstMs + Math.ceil(elapsedMs / periodMs) * periodMs - ESTIMATE_MARGIN_MS;
}

/** An all-day milestone begins at midnight, and is announced at the all-day reminder time. */
export function getNextMilestoneTime(
  schedule: EventSchedule,
  afterMs: number,
  settings: ReminderSettings,
): { fireAtMs: number; milestone: Milestone } | null {
  let milestone = getNextMilestone(schedule, afterMs - SEARCH_MARGIN_MS, settings.deviceTimeZone);
  while (milestone) {
    const fireAtMs = getFireAtMs(schedule, milestone.occurrence, 0, settings);
    if (fireAtMs > afterMs) return { fireAtMs, milestone };
    milestone = getNextMilestone(schedule, milestone.occurrence.instantMs, settings.deviceTimeZone);
  }
  return null;
}
