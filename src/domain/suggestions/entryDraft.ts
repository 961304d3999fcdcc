import { getOccurrence } from '../occurrences';
import {
  type EventContent,
  type EventDraft,
  type EventSchedule,
  MAX_TITLE_LENGTH,
} from '../records/event';
import { getDateAt, toDate, toIsoInstant } from '../time/calendar';
import { findSupportedTimeZone } from '../time/timeZones';
import type { CalendarEntry } from './calendarEntry';
import type { SuggestionKind } from './classifyEntry';

/** The instances of one series in the next 12 months, soonest first. */
export type Series = [CalendarEntry, ...CalendarEntry[]];

const KIND_CONTENT: Record<SuggestionKind, Partial<EventContent>> = {
  birthday: { emoji: '🎂', category: 'birthday', themeId: 'rose' },
  anniversary: { emoji: '💍', category: 'anniversary', themeId: 'dusk' },
  trip: { emoji: '✈️', category: 'travel', themeId: 'ocean' },
  allDay: { emoji: '🌟', themeId: 'night' },
  appointment: { emoji: '📌', themeId: 'dune' },
  routine: { emoji: '🗓️', themeId: 'sage' },
};

/** A series with fewer instances in 12 months ends, or skips some, so it is not a plain repeat. */
const MIN_INSTANCE_COUNTS = { weekly: 52, monthly: 12 };

function getEntryTimeZone({ timeZone }: CalendarEntry, deviceTimeZone: string): string {
  return (timeZone && findSupportedTimeZone(timeZone)) || deviceTimeZone;
}

export function getEntryDate(entry: CalendarEntry, deviceTimeZone: string): string {
  return getDateAt(entry.startMs, getEntryTimeZone(entry, deviceTimeZone));
}

function toSchedule(entry: CalendarEntry, deviceTimeZone: string): EventSchedule {
  const common = { allDay: entry.allDay, mode: 'auto', repeat: 'none' } as const;
  if (!entry.allDay) {
    const timeZone = getEntryTimeZone(entry, deviceTimeZone);
    return { ...common, timeZone, targetAt: new Date(entry.startMs).toISOString() };
  }
  const targetAt = toIsoInstant(getEntryDate(entry, deviceTimeZone), '00:00', deviceTimeZone);
  return { ...common, timeZone: deviceTimeZone, targetAt };
}

/** A rule such as "every second Tuesday" has no equivalent, so only its next instance is used. */
function getRepeat(series: Series, kind: SuggestionKind, deviceTimeZone: string) {
  const [first] = series;
  const { frequency } = first;
  // Birthday calendars list each year's birthday as an entry without a rule.
  if (kind === 'birthday' && first.allDay) return 'yearly';
  if (frequency === 'yearly')
    return kind === 'birthday' || kind === 'anniversary' ? 'yearly' : 'none';
  if (frequency !== 'weekly' && frequency !== 'monthly') return 'none';
  if (series.length < MIN_INSTANCE_COUNTS[frequency]) return 'none';

  const schedule = { ...toSchedule(first, deviceTimeZone), repeat: frequency };
  const isRegular = series.every(
    (entry, index) =>
      getEntryDate(entry, deviceTimeZone) ===
      toDate(getOccurrence(schedule, index, deviceTimeZone).localMs),
  );
  return isRegular ? frequency : 'none';
}

export function createEntryDraft(
  series: Series,
  kind: SuggestionKind,
  deviceTimeZone: string,
): EventDraft & EventSchedule {
  const [first] = series;
  const repeat = getRepeat(series, kind, deviceTimeZone);
  return {
    ...KIND_CONTENT[kind],
    ...toSchedule(first, deviceTimeZone),
    title: Array.from(first.title.trim()).slice(0, MAX_TITLE_LENGTH).join(''),
    repeat,
    // The calendar gives the next date, not the year of birth.
    yearUnknown: repeat === 'yearly',
  };
}
