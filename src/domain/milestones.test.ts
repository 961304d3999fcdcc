import { getNextMilestone } from './milestones';
import { toDate } from './time/calendar';

function describeNext(targetDate, today, fields = {}) {
  const schedule = {
    targetAt: `${targetDate}T00:00:00Z`,
    allDay: true,
    timeZone: 'UTC',
    mode: 'auto',
    repeat: 'none',
    ...fields,
  };
  const milestone = getNextMilestone(schedule, Date.parse(`${today}T12:00:00Z`), 'UTC');
  return (
    milestone &&
    `${milestone.count} ${milestone.unit} ${milestone.direction} on ${toDate(milestone.occurrence.localMs)}`
  );
}

test.each([
  ['2027-06-01', '2027-01-10', '100 days countdown on 2027-02-21'],
  ['2027-01-22', '2027-01-10', '7 days countdown on 2027-01-15'],
  ['2037-06-01', '2027-01-10', '10 years countdown on 2027-06-01'],
  ['2027-01-11', '2027-01-10', '7 days countup on 2027-01-18'],
  ['2026-03-01', '2027-01-10', '1 years countup on 2027-03-01'],
  ['2024-05-01', '2027-01-10', '1000 days countup on 2027-01-26'],
  ['2020-02-29', '2027-01-10', '7 years countup on 2027-02-28'],
])('for %s seen from %s, the next milestone is %s', (targetDate, today, expected) => {
  expect(describeNext(targetDate, today)).toBe(expected);
});

test('a countdown that stops at zero has no milestone after its last day', () => {
  expect(describeNext('2027-01-11', '2027-01-10', { mode: 'countdown' })).toBeNull();
});

test('a repeat continues with the milestones of its following occurrence', () => {
  expect(describeNext('2027-01-11', '2027-01-10', { repeat: 'yearly' })).toBe(
    '100 days countdown on 2027-10-03',
  );
});
