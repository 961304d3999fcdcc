import { getCounter } from './counter';
import counterCases from './fixtures/counter-cases.json';

test.each(counterCases)('$name', ({ schedule, now, deviceTimeZone, expected }) => {
  expect(getCounter(schedule, Date.parse(now), deviceTimeZone)).toEqual(expected);
});
