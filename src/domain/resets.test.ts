import { getCounter } from './counter';
import { getCounterSchedule, getStreakSummary, planReset } from './resets';

const ZONE = 'Europe/Berlin';
const NOW_MS = Date.parse('2027-01-10T14:00:00Z');
const HABIT = {
  targetAt: '2026-10-02T08:00:00.000Z',
  allDay: false,
  timeZone: ZONE,
  mode: 'countup',
  repeat: 'none',
};
const RESETS = [{ resetAt: '2026-12-31T12:00:00.000Z' }, { resetAt: '2026-10-22T12:00:00.000Z' }];

test('a count-up counts from its latest reset', () => {
  expect(getCounter(getCounterSchedule(HABIT, RESETS), NOW_MS, ZONE).days).toBe(10);
});

test('a reset before the edited start is ignored', () => {
  const edited = { ...HABIT, targetAt: '2027-01-05T08:00:00.000Z' };

  expect(getCounterSchedule(edited, RESETS)).toBe(edited);
});

test('a countdown ignores resets', () => {
  const countdown = { ...HABIT, mode: 'countdown' };

  expect(getCounterSchedule(countdown, RESETS)).toBe(countdown);
});

test('the summary has each streak, the best and the average', () => {
  expect(getStreakSummary(HABIT, RESETS, NOW_MS, ZONE)).toMatchObject({
    completed: [{ days: 69 }, { days: 20 }],
    currentDays: 10,
    bestDays: 69,
    averageDays: 33,
  });
});

test('an all-day reset made abroad restarts on the date that the device shows', () => {
  const allDay = { ...HABIT, allDay: true };
  const { resetAt } = planReset(allDay, null, NOW_MS, 'Pacific/Auckland');

  expect(
    getCounter(getCounterSchedule(allDay, [{ resetAt }]), NOW_MS, 'Pacific/Auckland').days,
  ).toBe(0);
});

test.each([
  ['2027-01-10', '15:01', 'inFuture'],
  ['2026-10-01', '12:00', 'beforeStart'],
  ['2027-01-09', '12:00', null],
])('a reset on %s at %s has the error %s', (date, time, expected) => {
  expect(planReset(HABIT, { date, time }, NOW_MS, ZONE).error).toBe(expected);
});
