import { addVisit } from './visitStreak';

const STREAK = { lastDate: '2027-02-28', dayCount: 3 };

test('the first visit starts a streak', () => {
  expect(addVisit(null, '2027-02-28')).toEqual({ lastDate: '2027-02-28', dayCount: 1 });
});

test.each([
  ['a second visit on the same date changes nothing', '2027-02-28', STREAK],
  ['the next date extends the streak', '2027-03-01', { lastDate: '2027-03-01', dayCount: 4 }],
  ['a missed date restarts the streak', '2027-03-02', { lastDate: '2027-03-02', dayCount: 1 }],
  ['travel back to the previous date changes nothing', '2027-02-27', STREAK],
  [
    'a clock set far back restarts the streak',
    '2026-01-01',
    { lastDate: '2026-01-01', dayCount: 1 },
  ],
])('%s', (_title, date, expected) => {
  expect(addVisit(STREAK, date)).toEqual(expected);
});
