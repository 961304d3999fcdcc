import { getNextOccurrence } from '../occurrences';
import type { EventDraft, EventSchedule } from '../records/event';
import { getEventChildren, type RecordTables } from '../records/recordTables';
import type { EventRecord } from '../records/recordTypes';
import type { ReminderSettings } from '../reminders/fireTimes';
import { normalizeSearchText } from '../searchText';
import { getDateAt, toDate } from '../time/calendar';
import type { CalendarEntry } from './calendarEntry';
import { createClassifier, type Keywords, type SuggestionKind } from './classifyEntry';
import { createEntryDraft, getEntryDate, type Series } from './entryDraft';
import { proposeOffsets } from './proposeOffsets';

export interface Suggestion {
  /** Stable between readings, so that a decision can be remembered. */
  id: string;
  /** The event that gets the reminders, or null if accepting creates it from `event`. */
  eventId: string | null;
  event: EventDraft & EventSchedule;
  kind: SuggestionKind;
  proposedOffsets: number[];
}

export interface SuggestionContext extends ReminderSettings {
  nowMs: number;
}

const KIND_RANKS: Record<SuggestionKind, number> = {
  birthday: 0,
  anniversary: 0,
  trip: 0,
  allDay: 1,
  appointment: 2,
  routine: 3,
};

const CATEGORY_KINDS: Record<string, SuggestionKind> = {
  birthday: 'birthday',
  anniversary: 'anniversary',
  travel: 'trip',
};

/** Leaves out what has begun, and all-day entries of today. */
function listUpcomingSeries(entries: CalendarEntry[], context: SuggestionContext): Series[] {
  const { nowMs, deviceTimeZone } = context;
  const today = getDateAt(nowMs, deviceTimeZone);
  const upcomingEntries = entries
    .filter((entry) => entry.title.trim() !== '')
    .filter((entry) =>
      entry.allDay ? getEntryDate(entry, deviceTimeZone) > today : entry.startMs > nowMs,
    )
    .sort((first, second) => first.startMs - second.startMs);

  const seriesById = new Map<string, Series>();
  for (const entry of upcomingEntries) {
    const series = seriesById.get(entry.seriesId);
    if (series) series.push(entry);
    else seriesById.set(entry.seriesId, [entry]);
  }
  return [...seriesById.values()];
}

/** Collects events, and recognises another with the same date and a title that contains theirs. */
function createEventIndex({ nowMs, deviceTimeZone }: SuggestionContext) {
  const titlesByDate = new Map<string, string[]>();
  const getDate = (event: EventSchedule) =>
    toDate(getNextOccurrence(event, nowMs, deviceTimeZone).localMs);
  // The spaces make "Mum" match "Mum's birthday" but not "Mumbai".
  const getWords = (title: string) =>
    ` ${normalizeSearchText(title)
      .replace(/[\s'.,:;!?()-]+/g, ' ')
      .trim()} `;

  return {
    add(event: Suggestion['event']) {
      const date = getDate(event);
      titlesByDate.set(date, [...(titlesByDate.get(date) ?? []), event.title]);
    },
    has(event: Suggestion['event']) {
      const words = getWords(event.title);
      const titles = (titlesByDate.get(getDate(event)) ?? []).map(getWords);
      return titles.some((title) => title.includes(words) || words.includes(title));
    },
  };
}

/** Occasions first and routine meetings last, each group by date. A series appears once. */
export function suggestEvents(
  entries: CalendarEntry[],
  events: Iterable<EventRecord>,
  keywords: Keywords,
  context: SuggestionContext,
): Suggestion[] {
  const classifyEntry = createClassifier(keywords);
  const knownEvents = createEventIndex(context);
  for (const event of events) knownEvents.add(event);

  const suggestions: Suggestion[] = [];
  for (const series of listUpcomingSeries(entries, context)) {
    const [first] = series;
    const kind = classifyEntry(first);
    const event = createEntryDraft(series, kind, context.deviceTimeZone);
    if (knownEvents.has(event)) continue;
    // Two calendars can hold the same entry.
    knownEvents.add(event);
    const proposedOffsets = proposeOffsets(kind, event, context.nowMs, context);
    suggestions.push({
      id: `entry:${first.seriesId}`,
      eventId: null,
      event,
      kind,
      proposedOffsets,
    });
  }
  return suggestions.sort((first, second) => KIND_RANKS[first.kind] - KIND_RANKS[second.kind]);
}

function getEventKind({ category, repeat, allDay }: EventRecord): SuggestionKind {
  if (repeat === 'weekly') return 'routine';
  return CATEGORY_KINDS[category] ?? (allDay ? 'allDay' : 'appointment');
}

/** Reminders for the soonest `maxCount` upcoming events that have none. */
export function suggestReminders(
  tables: Pick<RecordTables, 'event' | 'reminder'>,
  context: SuggestionContext,
  maxCount = Infinity,
): Suggestion[] {
  const { nowMs, deviceTimeZone } = context;
  return [...tables.event.values()]
    .filter((event) => !event.archived)
    .filter((event) => getEventChildren(tables, 'reminder', event.id).length === 0)
    .map((event) => ({ event, nextMs: getNextOccurrence(event, nowMs, deviceTimeZone).instantMs }))
    .filter(({ nextMs }) => nextMs > nowMs)
    .sort((first, second) => first.nextMs - second.nextMs)
    .slice(0, maxCount)
    .map(({ event }) => {
      const kind = getEventKind(event);
      const proposedOffsets = proposeOffsets(kind, event, nowMs, context);
      return { id: `event:${event.id}`, eventId: event.id, event, kind, proposedOffsets };
    });
}
