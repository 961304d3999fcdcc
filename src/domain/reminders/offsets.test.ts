import { parseOffset, splitOffset, toOffsetAmount } from './offsets';

test.each([
  ['0', 'minutes', 0],
  ['525600', 'minutes', 525_600],
  ['365', 'days', 525_600],
  [' ٣ ', 'hours', 180],
])('parseOffset reads %p %s as %d minutes', (text, unit, expected) => {
  expect(parseOffset(text, unit)).toBe(expected);
});

test.each([
  ['525601', 'minutes'],
  ['53', 'weeks'],
  ['-1', 'days'],
  ['1.5', 'hours'],
  ['', 'days'],
])('parseOffset rejects %p %s', (text, unit) => {
  expect(parseOffset(text, unit)).toBeNull();
});

test.each([
  [0, 0, 'minutes'],
  [90, 90, 'minutes'],
  [1500, 25, 'hours'],
  [20_160, 2, 'weeks'],
])('toOffsetAmount converts %d minutes to %d %s', (offsetMinutes, count, unit) => {
  expect(toOffsetAmount(offsetMinutes)).toEqual({ count, unit });
});

test('splitOffset leaves out the parts that are 0', () => {
  expect(splitOffset(1470)).toEqual([
    { unit: 'days', count: 1 },
    { unit: 'minutes', count: 30 },
  ]);
});
