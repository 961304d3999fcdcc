import { getNextOccurrence, getOccurrence } from '../occurrences';
import { CATEGORIES, type Category, type EventSchedule, toKnownCategory } from '../records/event';
import { getEventChildren, type RecordTables } from '../records/recordTables';
import type { EventRecord } from '../records/recordTypes';
import { canCountUp, getStreakSummary } from '../resets';
import { addLocalDays, addLocalMonths, getWeekday } from '../time/calendar';
import { getLocalDayMs, toInstantMs } from '../time/localTime';
import { createMapTask, type PausableTask } from '../timeSlicing';

const MONTH_COUNT = 12;
export const DENSITY_WEEK_COUNT = 16;
export const UPCOMING_DAY_COUNT = 30;
const RANKED_COUNT_UP_COUNT = 3;

export type InsightTables = Pick<RecordTables, 'event' | 'reset'>;

export interface InsightContext {
  nowMs: number;
  deviceTimeZone: string;
}

export interface Overview {
  /** From the current month. Each occurrence of a repeat counts. */
  months: { monthMs: number; count: number }[];
  /** From the current week, whose past days are null. */
  weeks: { weekMs: number; count: number; dayCounts: (number | null)[] }[];
  /** Occurrences in UPCOMING_DAY_COUNT days from today. */
  upcomingCount: number;
  /** Longest first, by each event's best streak. */
  countUps: { event: EventRecord; days: number }[];
  /** Largest first, without empty categories. */
  categories: { category: Category; count: number }[];
}

export function listUnarchivedEvents({ event }: InsightTables): EventRecord[] {
  return [...event.values()].filter(({ archived }) => !archived);
}

/** The device's dates on which the event occurs, from `startDayMs` up to but excluding `endDayMs`. */
export function listOccurrenceDays(
  schedule: EventSchedule,
  startDayMs: number,
  endDayMs: number,
  deviceTimeZone: string,
): number[] {
  const days: number[] = [];
  const beforeStartMs = toInstantMs(startDayMs, deviceTimeZone) - 1;
  let occurrence = getNextOccurrence(schedule, beforeStartMs, deviceTimeZone);
  for (;;) {
    const dayMs = getLocalDayMs(occurrence.instantMs, deviceTimeZone);
    if (dayMs >= endDayMs) return days;
    if (dayMs >= startDayMs) days.push(dayMs);
    if (schedule.repeat === 'none') return days;
    occurrence = getOccurrence(schedule, occurrence.index + 1, deviceTimeZone);
  }
}

function* rankCountUps(
  tables: InsightTables,
  { nowMs, deviceTimeZone }: InsightContext,
): PausableTask<Overview['countUps']> {
  const events = listUnarchivedEvents(tables).filter(canCountUp);
  const countUps = yield* createMapTask(events, (event) => {
    const resets = getEventChildren(tables, 'reset', event.id);
    return { event, days: getStreakSummary(event, resets, nowMs, deviceTimeZone).bestDays };
  });
  return countUps
    .filter(({ days }) => days > 0)
    .sort((first, second) => second.days - first.days)
    .slice(0, RANKED_COUNT_UP_COUNT);
}

function countCategories(events: EventRecord[]): Overview['categories'] {
  return CATEGORIES.map((category) => ({
    category,
    count: events.filter((event) => toKnownCategory(event.category) === category).length,
  }))
    .filter(({ count }) => count > 0)
    .sort((first, second) => second.count - first.count);
}

/** Archived events are excluded. `firstWeekday` is 1 (Monday) to 7. */
export function* createOverviewTask(
  tables: InsightTables,
  context: InsightContext & { firstWeekday: number },
): PausableTask<Overview> {
  const { nowMs, deviceTimeZone, firstWeekday } = context;
  const events = listUnarchivedEvents(tables);
  const todayMs = getLocalDayMs(nowMs, deviceTimeZone);
  const firstMonthMs = addLocalDays(todayMs, 1 - new Date(todayMs).getUTCDate());
  const firstWeekMs = addLocalDays(todayMs, -((getWeekday(todayMs) - firstWeekday + 7) % 7));
  const endMs = addLocalMonths(firstMonthMs, MONTH_COUNT);

  const countsByDay = new Map<number, number>();
  for (const [index, event] of events.entries()) {
    for (const dayMs of listOccurrenceDays(event, firstMonthMs, endMs, deviceTimeZone)) {
      countsByDay.set(dayMs, (countsByDay.get(dayMs) ?? 0) + 1);
    }
    yield index / events.length;
  }
  const countOccurrences = (startDayMs: number, endDayMs: number) =>
    [...countsByDay]
      .filter(([dayMs]) => dayMs >= startDayMs && dayMs < endDayMs)
      .reduce((sum, [, count]) => sum + count, 0);

  const months = Array.from({ length: MONTH_COUNT }, (_, index) => {
    const monthMs = addLocalMonths(firstMonthMs, index);
    return { monthMs, count: countOccurrences(monthMs, addLocalMonths(monthMs, 1)) };
  });
  const weeks = Array.from({ length: DENSITY_WEEK_COUNT }, (_, weekIndex) => {
    const weekMs = addLocalDays(firstWeekMs, 7 * weekIndex);
    const dayCounts = Array.from({ length: 7 }, (_day, dayIndex) => {
      const dayMs = addLocalDays(weekMs, dayIndex);
      return dayMs < todayMs ? null : (countsByDay.get(dayMs) ?? 0);
    });
    const count = countOccurrences(Math.max(weekMs, todayMs), addLocalDays(weekMs, 7));
    return { weekMs, count, dayCounts };
  });
  return {
    months,
    weeks,
    upcomingCount: countOccurrences(todayMs, addLocalDays(todayMs, UPCOMING_DAY_COUNT)),
    countUps: yield* rankCountUps(tables, context),
    categories: countCategories(events),
  };
}

/** The first item with the highest count, or undefined if every count is 0. */
export function findPeak<Item extends { count: number }>(items: Item[]): Item | undefined {
  const maxCount = Math.max(1, ...items.map(({ count }) => count));
  return items.find(({ count }) => count === maxCount);
}
