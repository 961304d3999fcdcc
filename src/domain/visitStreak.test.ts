import { addVisit, countStreakDays } from './visitStreak';

const VISIT_DATES = ['2027-02-26', '2027-02-27', '2027-02-28'];

test('the first visit starts a streak', () => {
  expect(countStreakDays(addVisit([], '2027-02-28'))).toBe(1);
});

test('a second visit on the same date changes nothing', () => {
  expect(addVisit(VISIT_DATES, '2027-02-28')).toBe(VISIT_DATES);
});

test.each([
  ['the next date extends the streak', ['2027-03-01'], 4],
  ['a missed date restarts the streak', ['2027-03-02'], 1],
  ['travel back to the previous date keeps the streak', ['2027-02-27'], 3],
  ['a clock set far back restarts the streak', ['2026-01-01'], 1],
  ['the streak continues after a clock that was a year behind', ['2026-02-28', '2027-03-01'], 4],
  ['the streak continues after a clock that was a year ahead', ['2028-02-28', '2027-03-01'], 4],
])('%s', (_title, laterDates, expectedDayCount) => {
  expect(countStreakDays(laterDates.reduce(addVisit, VISIT_DATES))).toBe(expectedDayCount);
});

test('only the latest 30 dates are kept', () => {
  const dates = Array.from({ length: 31 }, (_, index) => `${2000 + index}-01-01`);
  expect(dates.reduce(addVisit, [])).toEqual(dates.slice(1));
});
