import { getCounter } from '../counter';
import { getDateAt, toIsoInstant } from './calendar';

test.each([
  ['a gap moves forward', '2027-03-28', '02:30', 'Europe/Berlin', '2027-03-28T01:30:00.000Z'],
  [
    'an overlap is the earlier instant',
    '2027-10-31',
    '02:30',
    'Europe/Berlin',
    '2027-10-31T00:30:00.000Z',
  ],
  [
    'a gap at midnight keeps the date',
    '2027-09-05',
    '00:00',
    'America/Santiago',
    '2027-09-05T04:00:00.000Z',
  ],
  [
    'an offset can have seconds',
    '1960-01-01',
    '00:00',
    'Africa/Monrovia',
    '1960-01-01T00:44:30.000Z',
  ],
  [
    'daylight saving can last less than a week',
    '2000-10-11',
    '12:00',
    'America/Recife',
    '2000-10-11T14:00:00.000Z',
  ],
  [
    'a skipped date becomes the next',
    '2011-12-30',
    '12:00',
    'Pacific/Apia',
    '2011-12-30T22:00:00.000Z',
  ],
])('toIsoInstant: %s', (_name, date, time, timeZone, expected) => {
  expect(toIsoInstant(date, time, timeZone)).toBe(expected);
});

test('a clock set back across midnight does not return to the previous date', () => {
  expect(getDateAt(Date.parse('2010-11-07T02:45:00Z'), 'America/St_Johns')).toBe('2010-11-07');
});

describe('an event in a time zone that the platform lacks', () => {
  const schedule = { timeZone: 'Mars/Olympus', mode: 'auto', repeat: 'none' };
  const nowMs = Date.parse('2027-01-10T12:00:00Z');

  test('counts to its instant if it is timed', () => {
    const timed = { ...schedule, allDay: false, targetAt: '2027-01-12T13:00:00.000Z' };

    expect(getCounter(timed, nowMs, 'Europe/Berlin')).toMatchObject({ days: 2, hours: 1 });
  });

  test('keeps its date if it is all-day', () => {
    const allDay = { ...schedule, allDay: true, targetAt: '2027-01-11T21:00:00.000Z' };

    expect(getCounter(allDay, nowMs, 'America/New_York').days).toBe(2);
  });
});
