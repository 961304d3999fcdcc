import { getCalendars, listEvents } from 'expo-calendar';
import { Platform } from 'react-native';

import { createPhoneCalendar } from './phoneCalendar';

jest.mock('expo-calendar', () => ({
  CalendarType: { BIRTHDAYS: 'birthdays' },
  EntityTypes: { EVENT: 'event' },
  EventStatus: { CANCELED: 'canceled' },
  getCalendars: jest.fn(),
  listEvents: jest.fn(),
}));

const CALENDARS = [
  { id: 'home', type: 'local' },
  { id: 'contacts', type: 'birthdays' },
];

function listEntriesFor(fields) {
  getCalendars.mockResolvedValue(CALENDARS);
  listEvents.mockResolvedValue([
    {
      id: 'entry',
      calendarId: 'home',
      title: 'Concert',
      startDate: '2027-03-01T00:00:00.000Z',
      allDay: false,
      timeZone: 'Europe/Lisbon',
      recurrenceRule: null,
      ...fields,
    },
  ]);
  return createPhoneCalendar().listEntries(1000, 2000);
}

test('reads the interval from all calendars', async () => {
  await listEntriesFor({});
  expect(listEvents).toHaveBeenCalledWith(CALENDARS, new Date(1000), new Date(2000));
});

test('converts a timed event', async () => {
  expect(await listEntriesFor({ recurrenceRule: { frequency: 'weekly' } })).toEqual([
    {
      seriesId: 'entry',
      title: 'Concert',
      startMs: Date.UTC(2027, 2, 1),
      allDay: false,
      timeZone: 'Europe/Lisbon',
      frequency: 'weekly',
      isInBirthdayCalendar: false,
    },
  ]);
});

test('an all-day event is read in UTC on Android and in the device zone on iOS', async () => {
  const [entry] = await listEntriesFor({ allDay: true });
  expect(entry.timeZone).toBe(Platform.OS === 'android' ? 'UTC' : null);
});

test('an edited instance belongs to its original series', async () => {
  expect(await listEntriesFor({ originalId: 'series' })).toMatchObject([{ seriesId: 'series' }]);
});

test('marks events of the birthday calendar', async () => {
  const [entry] = await listEntriesFor({ calendarId: 'contacts' });
  expect(entry.isInBirthdayCalendar).toBe(true);
});

test('leaves out cancelled events', async () => {
  expect(await listEntriesFor({ status: 'canceled' })).toEqual([]);
});
