import type { CalendarEntry } from '../src/domain/suggestions/calendarEntry';
import { DAY_MS, floorToDay, HOUR_MS } from '../src/domain/time/localTime';
import type { Calendar } from '../src/services/calendar/Calendar';
import type { FakeDevice } from './fakeDevice';
import { createFakePermission } from './fakePermission';

/** In Android's form: all-day entries start at midnight in UTC. */
function listSampleEntries(nowMs: number): CalendarEntry[] {
  const createEntry = (title: string, dayCount: number, fields?: Partial<CalendarEntry>) => ({
    seriesId: title,
    title,
    startMs: floorToDay(nowMs) + dayCount * DAY_MS + (fields?.allDay === false ? 9 * HOUR_MS : 0),
    allDay: true,
    timeZone: 'UTC',
    frequency: null,
    isInBirthdayCalendar: false,
    ...fields,
  });
  const timed = { allDay: false, timeZone: null };

  return [
    createEntry('Grandpa’s birthday', 18, { frequency: 'yearly', isInBirthdayCalendar: true }),
    createEntry('Flight to Reykjavík', 64, timed),
    createEntry('Our anniversary', 131, { frequency: 'yearly' }),
    createEntry('Lantern festival', 41),
    createEntry('Dentist', 9, timed),
    ...Array.from({ length: 52 }, (_, weekIndex) =>
      createEntry('Team meeting', 1 + 7 * weekIndex, { ...timed, frequency: 'weekly' }),
    ),
  ];
}

export function createFakeCalendar(device: FakeDevice) {
  /** Null `entries` stands for the samples. */
  const contents = { entries: null as CalendarEntry[] | null, isUnreadable: false };

  const listEntries: Calendar['listEntries'] = async (startMs, endMs) => {
    if (device.overrides.getState().permissions.calendar !== 'granted') {
      throw new Error('The calendar permission is not granted');
    }
    if (contents.isUnreadable) throw new Error('The calendar provider is unavailable');
    const entries = contents.entries ?? listSampleEntries(device.getNowMs());
    return entries.filter((entry) => entry.startMs >= startMs && entry.startMs < endMs);
  };

  return { ...createFakePermission(device, 'calendar'), contents, listEntries };
}
