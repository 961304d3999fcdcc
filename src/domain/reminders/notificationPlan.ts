import type { Milestone } from '../milestones';
import type { Occurrence } from '../occurrences';
import { getEventChildren, type RecordTables } from '../records/recordTables';
import type { EventRecord } from '../records/recordTypes';
import { getCounterSchedule } from '../resets';
import { DAY_MS, MINUTE_MS } from '../time/localTime';
import {
  getNextMilestoneTime,
  getNextReminderTime,
  getReminderLowerBoundMs,
  type ReminderSettings,
} from './fireTimes';

/** iOS keeps 64 pending notifications. The refill notification is the 61st. */
const MAX_PLANNED_COUNT = 60;

/** The tables that a plan depends on. */
export const PLAN_RECORD_TYPES = ['event', 'reminder', 'capsule', 'eventDisplay', 'reset'] as const;

type PlanTables = Pick<RecordTables, (typeof PLAN_RECORD_TYPES)[number]>;

type EventNotification = { id: string; fireAtMs: number; event: EventRecord } & (
  | { kind: 'reminder'; offsetMinutes: number; soundId: string | null; occurrence: Occurrence }
  | { kind: 'milestone'; milestone: Milestone }
  | { kind: 'capsule' }
);

/** `refill` asks the user to open the app, so that the notifications after it are scheduled. */
export type PlannedNotification =
  EventNotification | { kind: 'refill'; id: string; fireAtMs: number };

/** Returns a reminder's, milestone's or capsule's first notification later than `afterMs`. */
type Source = (afterMs: number) => EventNotification | null;

interface PlanInterval {
  startMs: number;
  endMs: number;
}

/** With many events the first interval fills the plan, so most reminders are never computed. */
const INTERVAL_DAY_COUNTS = [7, 60, Infinity];

/** Reminders and milestones of one event that coincide share an id, and so make one notification. */
function getEventNotificationId(event: EventRecord, fireAtMs: number): string {
  return `event:${event.id}:${fireAtMs}`;
}

function listReminderSources(
  tables: PlanTables,
  event: EventRecord,
  { startMs, endMs }: PlanInterval,
  settings: ReminderSettings,
): Source[] {
  return getEventChildren(tables, 'reminder', event.id)
    .filter((reminder) => reminder.enabled)
    .filter(({ offsetMinutes }) => getReminderLowerBoundMs(event, offsetMinutes, startMs) < endMs)
    .sort((first, second) => first.offsetMinutes - second.offsetMinutes)
    .map(({ offsetMinutes, soundId }) => (afterMs) => {
      const time = getNextReminderTime(event, offsetMinutes, afterMs, settings);
      if (!time) return null;
      const id = getEventNotificationId(event, time.fireAtMs);
      return { kind: 'reminder', id, event, offsetMinutes, soundId, ...time };
    });
}

function listMilestoneSources(
  tables: PlanTables,
  event: EventRecord,
  settings: ReminderSettings,
): Source[] {
  if (!tables.eventDisplay.get(event.id)?.notifiesMilestones) return [];
  const schedule = getCounterSchedule(event, getEventChildren(tables, 'reset', event.id));
  return [
    (afterMs) => {
      const time = getNextMilestoneTime(schedule, afterMs, settings);
      if (!time) return null;
      const id = getEventNotificationId(event, time.fireAtMs);
      return { kind: 'milestone', id, event, ...time };
    },
  ];
}

function listCapsuleSources(tables: PlanTables, event: EventRecord): Source[] {
  return getEventChildren(tables, 'capsule', event.id)
    .filter((capsule) => capsule.openedAt === null)
    .map((capsule) => (afterMs) => {
      const fireAtMs = Date.parse(capsule.unlockAt);
      if (fireAtMs <= afterMs) return null;
      return { kind: 'capsule', id: `capsule:${capsule.id}:${fireAtMs}`, event, fireAtMs };
    });
}

/** In order of precedence. Archiving pauses reminders and milestones; a capsule still unlocks. */
function listSources(
  tables: PlanTables,
  interval: PlanInterval,
  settings: ReminderSettings,
): Source[] {
  return [...tables.event.values()].flatMap((event) => [
    ...listCapsuleSources(tables, event),
    ...(event.archived ? [] : listReminderSources(tables, event, interval, settings)),
    ...(event.archived ? [] : listMilestoneSources(tables, event, settings)),
  ]);
}

/** Merges the sources in order of time, reading from each only as far as needed. */
function takeSoonest(
  sources: Source[],
  { startMs, endMs }: PlanInterval,
  maxCount: number,
): EventNotification[] {
  const cursors = sources.map((source) => ({ source, next: source(startMs) }));
  const notificationsById = new Map<string, EventNotification>();

  while (notificationsById.size < maxCount) {
    let soonest: (typeof cursors)[number] | undefined;
    for (const cursor of cursors) {
      const soonestMs = soonest?.next?.fireAtMs ?? endMs;
      if (cursor.next && cursor.next.fireAtMs < soonestMs) soonest = cursor;
    }
    if (!soonest?.next) break;
    const { next } = soonest;
    if (!notificationsById.has(next.id)) notificationsById.set(next.id, next);
    soonest.next = soonest.source(next.fireAtMs);
  }
  return [...notificationsById.values()];
}

/** The soonest notifications later than `afterMs`, followed by a refill if more remain. */
export function planNotifications(
  tables: PlanTables,
  afterMs: number,
  settings: ReminderSettings,
): PlannedNotification[] {
  let soonest: EventNotification[] = [];
  for (const dayCount of INTERVAL_DAY_COUNTS) {
    const interval = { startMs: afterMs, endMs: afterMs + dayCount * DAY_MS };
    soonest = takeSoonest(listSources(tables, interval, settings), interval, MAX_PLANNED_COUNT + 1);
    if (soonest.length > MAX_PLANNED_COUNT) break;
  }
  if (soonest.length <= MAX_PLANNED_COUNT) return soonest;

  const planned = soonest.slice(0, MAX_PLANNED_COUNT);
  const fireAtMs = Math.max(...planned.map((notification) => notification.fireAtMs)) + MINUTE_MS;
  return [...planned, { kind: 'refill', id: `refill:${fireAtMs}`, fireAtMs }];
}
