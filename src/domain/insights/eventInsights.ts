import { type Direction, getCounterSegment } from '../counter';
import { getNextMilestone, type Milestone } from '../milestones';
import { getNextOccurrence, getOccurrence, type Occurrence } from '../occurrences';
import type { EventSchedule } from '../records/event';
import { getEventChildren } from '../records/recordTables';
import type { EventRecord } from '../records/recordTypes';
import { getCounterSchedule, getStreakSummary } from '../resets';
import { addLocalDays, getDateAt, toDate } from '../time/calendar';
import { getLocalDayMs, HOUR_MS } from '../time/localTime';
import { createMapTask, type PausableTask } from '../timeSlicing';
import { countWorkingDays } from '../units';
import {
  type InsightContext,
  type InsightTables,
  listOccurrenceDays,
  listUnarchivedEvents,
} from './overview';

const MILESTONE_COUNT = 4;
const REPEAT_COUNT = 5;
const MAX_STREAK_COUNT = 10;
const NEARBY_DAY_COUNT = 7;
const MAX_NEARBY_EVENT_COUNT = 5;
const SATURDAY = 6;

export interface EventInsights {
  direction: Direction;
  /** The distance between now and the counted occurrence. */
  totals: { days: number; hours: number; weekends: number; workingDays: number };
  /** The lengths in days of the latest streaks, oldest first; empty if there is no reset. */
  streakDays: number[];
  bestDays: number;
  averageDays: number;
  milestones: Milestone[];
  /** Empty if the event does not repeat. */
  nextOccurrences: Occurrence[];
  /** Other events within NEARBY_DAY_COUNT days of the next occurrence, by date. */
  nearbyEvents: { event: EventRecord; dayMs: number }[];
}

function listMilestones(schedule: EventSchedule, { nowMs, deviceTimeZone }: InsightContext) {
  const milestones: Milestone[] = [];
  let milestone = getNextMilestone(schedule, nowMs, deviceTimeZone);
  while (milestone && milestones.length < MILESTONE_COUNT) {
    milestones.push(milestone);
    milestone = getNextMilestone(schedule, milestone.occurrence.instantMs, deviceTimeZone);
  }
  // "100 days to go" for a later repeat would seem to follow "1 day to go" for this one.
  return milestones.filter(
    ({ occurrence }) => occurrence.index === milestones[0]?.occurrence.index,
  );
}

function* listNearbyEvents(
  tables: InsightTables,
  eventId: string,
  occurrence: Occurrence,
  deviceTimeZone: string,
): PausableTask<EventInsights['nearbyEvents']> {
  const centerDayMs = getLocalDayMs(occurrence.instantMs, deviceTimeZone);
  const startDayMs = addLocalDays(centerDayMs, -NEARBY_DAY_COUNT);
  const endDayMs = addLocalDays(centerDayMs, NEARBY_DAY_COUNT + 1);
  const otherEvents = listUnarchivedEvents(tables).filter(({ id }) => id !== eventId);
  const occurrencesByEvent = yield* createMapTask(otherEvents, (event) =>
    listOccurrenceDays(event, startDayMs, endDayMs, deviceTimeZone).map((dayMs) => ({
      event,
      dayMs,
    })),
  );
  return occurrencesByEvent
    .flat()
    .sort(
      (first, second) => Math.abs(first.dayMs - centerDayMs) - Math.abs(second.dayMs - centerDayMs),
    )
    .slice(0, MAX_NEARBY_EVENT_COUNT)
    .sort((first, second) => first.dayMs - second.dayMs);
}

export function* createEventInsightsTask(
  tables: InsightTables,
  event: EventRecord,
  workingWeekdays: number[],
  context: InsightContext,
): PausableTask<EventInsights> {
  const { nowMs, deviceTimeZone } = context;
  const resets = getEventChildren(tables, 'reset', event.id);
  const schedule = getCounterSchedule(event, resets);
  // Auto mode gives the true distance where an explicit mode holds the counter at zero.
  const { direction, days, occurrence } = getCounterSegment(
    { ...schedule, mode: 'auto', repeat: schedule.mode === 'countup' ? 'none' : schedule.repeat },
    nowMs,
    deviceTimeZone,
  );
  const countWeekdays = (weekdays: number[]) =>
    countWorkingDays(getDateAt(nowMs, occurrence.timeZone), toDate(occurrence.localMs), weekdays);

  const streaks = getStreakSummary(event, resets, nowMs, deviceTimeZone);
  const completedDays = streaks.completed.map((streak) => streak.days).reverse();
  const next = getNextOccurrence(event, nowMs, deviceTimeZone);
  return {
    direction,
    totals: {
      days,
      hours: Math.floor(Math.abs(nowMs - occurrence.instantMs) / HOUR_MS),
      weekends: countWeekdays([SATURDAY]),
      workingDays: countWeekdays(workingWeekdays),
    },
    streakDays:
      completedDays.length > 0
        ? [...completedDays, streaks.currentDays].slice(-MAX_STREAK_COUNT)
        : [],
    bestDays: streaks.bestDays,
    averageDays: streaks.averageDays,
    milestones: listMilestones(schedule, context),
    nextOccurrences: Array.from(
      { length: event.repeat === 'none' ? 0 : REPEAT_COUNT },
      (_, offset) => getOccurrence(event, next.index + offset, deviceTimeZone),
    ),
    nearbyEvents: yield* listNearbyEvents(tables, event.id, next, deviceTimeZone),
  };
}
