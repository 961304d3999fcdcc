import { countWorkingDays, getUnitSegment } from './units';

const WEEKDAYS = [1, 2, 3, 4, 5];

function getSegment(unit, targetAt, now, allDay = true) {
  const schedule = { targetAt, allDay, timeZone: 'UTC', mode: 'auto', repeat: 'none' };
  return getUnitSegment(schedule, { unit, workingWeekdays: WEEKDAYS }, Date.parse(now), 'UTC');
}

const formatAmounts = ({ amounts }) =>
  amounts.map(({ count, unit }) => `${count} ${unit}`).join(', ');

test.each([
  ['2027-01-15', '2027-01-18', WEEKDAYS, 1],
  ['2027-01-18', '2027-01-15', WEEKDAYS, 1],
  ['2027-01-15', '2027-01-15', WEEKDAYS, 0],
  ['2027-01-15', '2027-01-17', WEEKDAYS, 0],
  ['2027-01-15', '2027-01-17', [7, 7], 1],
  ['2026-12-31', '2027-12-31', WEEKDAYS, 261],
  ['2027-01-01', '2027-02-01', [], 0],
])('from %s to %s, weekdays %j give %i working days', (startDate, endDate, weekdays, expected) => {
  expect(countWorkingDays(startDate, endDate, weekdays)).toBe(expected);
});

test.each([
  ['years', '2028-01-31', '2028-02-28', '28 days'],
  ['years', '2028-02-28', '2028-01-31', '28 days'],
  ['years', '2028-01-31', '2028-02-29', '1 months'],
  ['years', '2024-02-29', '2027-02-28', '3 years'],
  ['years', '2017-09-12', '2027-01-10', '9 years, 3 months, 29 days'],
  ['weeks', '2027-01-27', '2027-01-10', '2 weeks, 3 days'],
  ['weeks', '2027-01-13', '2027-01-10', '3 days'],
  ['hours', '2027-01-13', '2027-01-10', '72 hours'],
  ['workingDays', '2027-01-18', '2027-01-15', '1 workingDays'],
])('in %s, %s seen from %s is %s', (unit, targetDate, today, expected) => {
  expect(formatAmounts(getSegment(unit, `${targetDate}T00:00:00Z`, today))).toBe(expected);
});

test('a segment in hours ends when the hour count changes', () => {
  const segment = getSegment('hours', '2027-01-12T09:15:00Z', '2027-01-10T12:00:00Z', false);

  expect(new Date(segment.endMs).toISOString()).toBe('2027-01-10T12:15:01.000Z');
});

test('a timed segment in working days ends at midnight', () => {
  const segment = getSegment('workingDays', '2027-01-18T09:00:00Z', '2027-01-14T12:00:00Z', false);

  expect(new Date(segment.endMs).toISOString()).toBe('2027-01-15T00:00:00.000Z');
});
