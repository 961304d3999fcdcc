import { getCountedOccurrence } from './counter';
import { getOccurrenceEndMs } from './occurrences';
import type { EventSchedule } from './records/event';
import { getEventChildren, type RecordTables } from './records/recordTables';
import type { EventRecord } from './records/recordTypes';
import { getCounterSchedule } from './resets';
import { createSearchMatcher, normalizeSearchText } from './searchText';
import type { Settings } from './settings';
import { floorToSecond } from './time/localTime';

export const EVENT_FILTERS = ['all', 'upcoming', 'past', 'archived'] as const;

export type EventFilter = (typeof EVENT_FILTERS)[number];

export interface EventListQuery {
  filter: EventFilter;
  searchText: string;
  sortOrder: Settings['sortOrder'];
}

export interface EventList {
  eventIds: string[];
  /** When an occurrence next ends, which can change the order and the filters' contents. */
  endMs: number;
}

type ListTables = Pick<RecordTables, 'event' | 'eventOrder' | 'reset'>;

interface DatePosition {
  event: EventRecord;
  occurrenceMs: number;
  isUpcoming: boolean;
  computedAtMs: number;
  endMs: number;
  targetAt: string;
  deviceTimeZone: string;
}

// Records are immutable, so a save recomputes these values only for the event that it replaced.
const datePositions = new WeakMap<EventRecord, DatePosition>();
const searchTexts = new WeakMap<EventRecord, string>();

function getCountedInterval(schedule: EventSchedule, nowMs: number, deviceTimeZone: string) {
  // A fixed instant needs no UTC offset, and offsets are most of the cost of a launch.
  if (!schedule.allDay && schedule.repeat === 'none') {
    const targetMs = floorToSecond(Date.parse(schedule.targetAt));
    return { startMs: targetMs, endMs: targetMs };
  }
  const occurrence = getCountedOccurrence(schedule, nowMs, deviceTimeZone);
  return { startMs: occurrence.instantMs, endMs: getOccurrenceEndMs(occurrence, schedule) };
}

function getDatePosition(
  event: EventRecord,
  tables: ListTables,
  nowMs: number,
  deviceTimeZone: string,
): DatePosition {
  const schedule = getCounterSchedule(event, getEventChildren(tables, 'reset', event.id));
  const cached = datePositions.get(event);
  if (
    cached?.targetAt === schedule.targetAt &&
    cached.deviceTimeZone === deviceTimeZone &&
    nowMs >= cached.computedAtMs &&
    nowMs < cached.endMs
  ) {
    return cached;
  }

  const { startMs, endMs } = getCountedInterval(schedule, nowMs, deviceTimeZone);
  const position = {
    event,
    occurrenceMs: startMs,
    isUpcoming: endMs > nowMs,
    computedAtMs: nowMs,
    endMs: endMs > nowMs ? endMs : Infinity,
    targetAt: schedule.targetAt,
    deviceTimeZone,
  };
  datePositions.set(event, position);
  return position;
}

function getSearchText(event: EventRecord): string {
  const text =
    searchTexts.get(event) ?? normalizeSearchText(`${event.emoji} ${event.title} ${event.notes}`);
  searchTexts.set(event, text);
  return text;
}

export function getSortIndex(tables: Pick<RecordTables, 'eventOrder'>, event: EventRecord): number {
  return tables.eventOrder.get(event.id)?.sortIndex ?? event.sortIndex;
}

/** Breaks ties identically on every device. */
function compareIds(first: EventRecord, second: EventRecord): number {
  return first.id < second.id ? -1 : 1;
}

export function compareManually(tables: ListTables, first: EventRecord, second: EventRecord) {
  return getSortIndex(tables, first) - getSortIndex(tables, second) || compareIds(first, second);
}

/** Upcoming events first, soonest at the top; then past events, latest at the top. */
function compareByDate(first: DatePosition, second: DatePosition): number {
  if (first.isUpcoming !== second.isUpcoming) return first.isUpcoming ? -1 : 1;
  const differenceMs = first.occurrenceMs - second.occurrenceMs;
  return (first.isUpcoming ? differenceMs : -differenceMs) || compareIds(first.event, second.event);
}

export function listEvents(
  tables: ListTables,
  { filter, searchText, sortOrder }: EventListQuery,
  nowMs: number,
  deviceTimeZone: string,
): EventList {
  const matchesSearch = createSearchMatcher(searchText);
  const positions = [...tables.event.values()]
    .filter((event) => event.archived === (filter === 'archived'))
    .filter((event) => searchText === '' || matchesSearch(getSearchText(event)))
    .map((event) => getDatePosition(event, tables, nowMs, deviceTimeZone));

  const eventIds = positions
    .filter(({ isUpcoming }) => filter !== (isUpcoming ? 'past' : 'upcoming'))
    .sort((first, second) =>
      sortOrder === 'date'
        ? compareByDate(first, second)
        : compareManually(tables, first.event, second.event),
    )
    .map(({ event }) => event.id);
  const endMs = positions.reduce(
    (earliestMs, position) => Math.min(earliestMs, position.endMs),
    Infinity,
  );
  return { eventIds, endMs };
}
