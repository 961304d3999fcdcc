import { getDateAtDistance } from './dateDistance';
import { parseCount } from './parseCount';

test.each([
  [100, 'days', 'future', '2027-05-11'],
  [3, 'weeks', 'past', '2027-01-10'],
  [1, 'months', 'future', '2027-02-28'],
  [66, 'years', 'past', '1961-01-31'],
  [200, 'years', 'future', null],
  [999_999_999, 'days', 'past', null],
])('%i %s in the %s from 2027-01-31 is %s', (count, unit, direction, expected) => {
  expect(getDateAtDistance('2027-01-31', { count, unit, direction })).toBe(expected);
});

test.each([
  [' 100 ', 100],
  ['١٢', 12],
  ['۴۵', 45],
  ['1.5', null],
  ['-3', null],
  ['', null],
])('parseCount(%j) is %s', (text, expected) => {
  expect(parseCount(text)).toBe(expected);
});
