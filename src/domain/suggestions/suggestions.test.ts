import {
  BERLIN_SETTINGS,
  buildCalendarEntry,
  buildEventRecords,
  buildTables,
} from '../../../tests/support/reminders';
import { TEST_NOW } from '../../../tests/support/testServices';
import { getDateAt } from '../time/calendar';
import { DAY_MS } from '../time/localTime';
import { suggestEvents, suggestReminders } from './suggestions';

const CONTEXT = { ...BERLIN_SETTINGS, nowMs: Date.parse(TEST_NOW) };
const KEYWORDS = { birthday: 'Geburtstag', anniversary: 'Hochzeitstag', trip: 'Urlaub、旅行' };
const TIMED = { allDay: false, timeZone: 'UTC' };

function suggestFromEntries(entryFields, { events = [], ...context } = {}) {
  const entries = entryFields.map(buildCalendarEntry);
  return suggestEvents(entries, events, KEYWORDS, { ...CONTEXT, ...context });
}

function buildMeetings(count, intervalDays) {
  return Array.from({ length: count }, (_, index) => ({
    ...TIMED,
    title: 'Team meeting',
    frequency: 'weekly',
    startMs: Date.parse('2027-01-11T09:00:00Z') + index * intervalDays * DAY_MS,
  }));
}

describe('suggestEvents', () => {
  test('ranks occasions, then all-day entries, then appointments, then routine meetings', () => {
    const suggestions = suggestFromEntries([
      ...buildMeetings(3, 7),
      { ...TIMED, title: 'Dentist', startAt: '2027-01-12T09:00:00Z' },
      { title: 'Festival' },
      { title: 'Our anniversary', startAt: '2027-09-01T00:00:00Z' },
      { ...TIMED, title: 'Flight to Rome', startAt: '2027-06-01T09:00:00Z' },
    ]);
    expect(suggestions.map(({ event }) => event.title)).toEqual([
      'Flight to Rome',
      'Our anniversary',
      'Festival',
      'Dentist',
      'Team meeting',
    ]);
  });

  test.each([
    [{ title: 'Grandpa', isInBirthdayCalendar: true }, 'birthday'],
    [{ title: 'Omas GEBURTSTAG' }, 'birthday'],
    [{ title: 'Sommerurlaub' }, 'trip'],
    [{ title: '京都旅行' }, 'trip'],
    [{ title: 'Triple jump final' }, 'allDay'],
    [{ title: 'Trip planning', frequency: 'weekly' }, 'routine'],
  ])('classifies %j as %s', (entry, expectedKind) => {
    expect(suggestFromEntries([entry])[0].kind).toBe(expectedKind);
  });

  test('suggests a recurring series once, from its next instance', () => {
    expect(suggestFromEntries(buildMeetings(52, 7).reverse())).toMatchObject([
      { event: { targetAt: '2027-01-11T09:00:00.000Z', repeat: 'weekly' } },
    ]);
  });

  test.each([
    ['ends after three weeks', buildMeetings(3, 7)],
    ['has several instances a week', buildMeetings(100, 3)],
  ])('a series that %s does not become a weekly repeat', (_description, entries) => {
    expect(suggestFromEntries(entries)[0].event.repeat).toBe('none');
  });

  test('a birthday repeats yearly with an unknown year', () => {
    expect(suggestFromEntries([{ title: 'Mum’s birthday' }])[0].event).toMatchObject({
      category: 'birthday',
      repeat: 'yearly',
      yearUnknown: true,
    });
  });

  test('an entry that two calendars hold is suggested once', () => {
    expect(suggestFromEntries([{ seriesId: 'home' }, { seriesId: 'work' }])).toHaveLength(1);
  });

  test('an entry that is already an event is left out', () => {
    const events = buildEventRecords({
      title: 'Mum',
      repeat: 'yearly',
      allDay: true,
      targetAt: '1966-02-28T23:00:00.000Z',
    });
    expect(suggestFromEntries([{ title: 'Mum’s birthday' }], { events })).toEqual([]);
  });

  test('an event with the same title on another date does not hide an entry', () => {
    const events = buildEventRecords({ title: 'Festival' });
    expect(suggestFromEntries([{ title: 'Festival' }], { events })).toHaveLength(1);
  });

  test('an Android all-day entry keeps its date west of UTC', () => {
    const [{ event }] = suggestFromEntries([{}], { deviceTimeZone: 'America/Los_Angeles' });
    expect(getDateAt(Date.parse(event.targetAt), event.timeZone)).toBe('2027-03-01');
  });

  test('an iOS all-day entry keeps its date east of UTC', () => {
    const entry = { timeZone: null, startAt: '2027-02-28T15:00:00Z' };
    const [{ event }] = suggestFromEntries([entry], { deviceTimeZone: 'Asia/Tokyo' });
    expect(getDateAt(Date.parse(event.targetAt), event.timeZone)).toBe('2027-03-01');
  });

  test('an entry with an unknown time zone takes the zone of the device', () => {
    const [{ event }] = suggestFromEntries([{ ...TIMED, timeZone: 'Customized Time Zone' }]);
    expect(event.timeZone).toBe('Europe/Berlin');
  });

  test('untitled entries and entries that have begun are left out', () => {
    expect(suggestFromEntries([{ title: ' ' }, { startAt: '2027-01-09T00:00:00Z' }])).toEqual([]);
  });

  test('a title is cut to 80 characters without splitting an emoji', () => {
    expect(suggestFromEntries([{ title: '🎉'.repeat(90) }])[0].event.title).toBe('🎉'.repeat(80));
  });

  test.each([
    ['a birthday', { title: 'Birthday' }, [10_080, 0]],
    ['a distant trip', { title: 'Trip', startAt: '2027-08-01T00:00Z' }, [43_200, 10_080, 1440]],
    ['a trip in three days', { title: 'Trip', startAt: '2027-01-13T00:00Z' }, [1440]],
    ['an appointment tonight', { ...TIMED, startAt: '2027-01-10T19:00Z' }, [60]],
    ['an all-day entry tomorrow', { startAt: '2027-01-11T00:00Z' }, [0]],
  ])('proposes offsets that suit %s', (_description, entry, expectedOffsets) => {
    expect(suggestFromEntries([entry])[0].proposedOffsets).toEqual(expectedOffsets);
  });
});

describe('suggestReminders', () => {
  test('proposes reminders for an upcoming event that has none', () => {
    const tables = buildTables(buildEventRecords({ category: 'travel' }));
    expect(suggestReminders(tables, CONTEXT)).toMatchObject([
      { eventId: 'trip', proposedOffsets: [10_080, 1440] },
    ]);
  });

  test('maxCount keeps the soonest events', () => {
    const tables = buildTables([
      ...buildEventRecords({ id: 'later', targetAt: '2027-06-01T00:00:00.000Z' }),
      ...buildEventRecords({ id: 'sooner' }),
    ]);
    expect(suggestReminders(tables, CONTEXT, 1)).toMatchObject([{ eventId: 'sooner' }]);
  });

  test.each([
    ['has a reminder', { offsets: [0] }],
    ['has passed', { targetAt: '2026-01-01T00:00:00.000Z' }],
    ['is archived', { archived: true }],
  ])('leaves out an event that %s', (_description, fields) => {
    expect(suggestReminders(buildTables(buildEventRecords(fields)), CONTEXT)).toEqual([]);
  });
});
