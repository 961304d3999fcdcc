import { getProgressInterval, getProgressPercent } from './progress';

const EVENT = {
  startAt: '2027-01-01T00:00:00.000Z',
  targetAt: '2027-01-11T00:00:00.000Z',
  allDay: false,
  timeZone: 'UTC',
  mode: 'auto',
  repeat: 'none',
};

function getPercent(event, now) {
  return getProgressPercent(getProgressInterval(event, Date.parse(now), 'UTC'), Date.parse(now));
}

test.each([
  ['2026-12-01T00:00:00Z', 0],
  ['2027-01-06T00:00:00Z', 50],
  ['2027-01-10T23:59:59Z', 99],
  ['2027-02-01T00:00:00Z', 100],
])('progress at %s is %i percent', (now, expected) => {
  expect(getPercent(EVENT, now)).toBe(expected);
});

test('after the first occurrence of a repeat, progress starts at the previous one', () => {
  expect(getPercent({ ...EVENT, repeat: 'weekly' }, '2027-01-14T12:00:00Z')).toBe(50);
});

test('an event without startAt has no progress', () => {
  expect(getProgressInterval({ ...EVENT, startAt: null }, 0, 'UTC')).toBeNull();
});
