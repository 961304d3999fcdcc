import fc from 'fast-check';
import { Temporal } from 'temporal-polyfill';

import { getCounter, getCounterSegment, getTimeParts } from './counter';
import { MODES, REPEATS } from './records/event';
import { DAY_MS, SECOND_MS } from './time/localTime';

const TIME_ZONES = Intl.supportedValuesOf('timeZone');
const PARAMETERS = { seed: 20270110, numRuns: 400 };

const timeZone = fc.constantFrom(...TIME_ZONES);
const createInstant = (startYear, endYear) =>
  fc
    .integer({ min: Date.UTC(startYear, 0) / 1000, max: Date.UTC(endYear, 0) / 1000 })
    .map((seconds) => seconds * SECOND_MS);
const instant = fc.oneof(createInstant(1900, 2200), createInstant(2020, 2032));
const schedule = fc.record({
  targetAt: instant.map((instantMs) => new Date(instantMs).toISOString()),
  allDay: fc.boolean(),
  timeZone,
  mode: fc.constantFrom(...MODES),
  repeat: fc.constantFrom(...REPEATS),
});

const toTuple = ({ days, hours, minutes, seconds }) => [days, hours, minutes, seconds];
const toRank = ({ days, hours, minutes, seconds }) =>
  ((days * 100 + hours) * 60 + minutes) * 60 + seconds;

/** The rule for a timed event, written directly in Temporal. */
function getExpectedParts(target, nowMs) {
  const sign = target.epochMilliseconds > nowMs ? -1 : 1;
  const getBoundaryMs = (days) => target.add({ days: sign * days }).epochMilliseconds;
  let days = Math.floor(Math.abs(nowMs - target.epochMilliseconds) / DAY_MS) + 2;
  while (sign * (nowMs - getBoundaryMs(days)) < 0) days -= 1;
  const seconds = Math.abs(nowMs - getBoundaryMs(days)) / SECOND_MS;
  return [days, Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60, seconds % 60];
}

function expectAgreementWithTemporal(targetMs, nowMs, zone) {
  const target = Temporal.Instant.fromEpochMilliseconds(targetMs).toZonedDateTimeISO(zone);
  const timed = {
    targetAt: new Date(targetMs).toISOString(),
    allDay: false,
    timeZone: zone,
    mode: 'auto',
    repeat: 'none',
  };
  expect([zone, ...toTuple(getCounter(timed, nowMs, 'UTC'))]).toEqual([
    zone,
    ...getExpectedParts(target, nowMs),
  ]);
}

test('no part is negative', () => {
  fc.assert(
    fc.property(schedule, instant, timeZone, (event, nowMs, zone) =>
      toTuple(getCounter(event, nowMs, zone)).every((part) => part >= 0),
    ),
    PARAMETERS,
  );
});

test('a countdown never increases within an occurrence', () => {
  fc.assert(
    fc.property(schedule, instant, fc.nat(2 * DAY_MS), timeZone, (event, nowMs, stepMs, zone) => {
      const [earlier, later] = [
        getCounter(event, nowMs, zone),
        getCounter(event, nowMs + stepMs, zone),
      ];
      fc.pre(later.direction === 'countdown' && later.occurrenceAt === earlier.occurrenceAt);
      return toRank(later) <= toRank(earlier);
    }),
    PARAMETERS,
  );
});

test('a segment gives the right counter until its last second', () => {
  fc.assert(
    fc.property(schedule, instant, timeZone, (event, nowMs, zone) => {
      const segment = getCounterSegment(event, nowMs, zone);
      const lastMs = Math.min(segment.endMs - SECOND_MS, nowMs + 2 * DAY_MS);
      expect(getCounter(event, lastMs, zone)).toMatchObject({
        direction: segment.direction,
        days: segment.days,
        ...getTimeParts(segment, lastMs),
      });
    }),
    PARAMETERS,
  );
});

test('segments join without gaps', () => {
  fc.assert(
    fc.property(schedule, instant, timeZone, (event, nowMs, zone) => {
      const segment = getCounterSegment(event, nowMs, zone);
      fc.pre(segment.endMs !== Infinity);
      expect(segment.endMs).toBeGreaterThan(nowMs);
      expect(getCounterSegment(event, segment.endMs - SECOND_MS, zone)).toEqual(segment);
      expect(getCounterSegment(event, segment.endMs, zone).endMs).toBeGreaterThan(segment.endMs);
    }),
    PARAMETERS,
  );
});

test('a timed counter agrees with Temporal at any two instants', () => {
  fc.assert(fc.property(instant, instant, timeZone, expectAgreementWithTemporal), PARAMETERS);
});

test('a timed counter agrees with Temporal around a transition in every zone', () => {
  for (const zone of TIME_ZONES) {
    const transition = Temporal.Instant.from('2027-12-01T00:00Z')
      .toZonedDateTimeISO(zone)
      .getTimeZoneTransition('previous');
    const transitionMs = transition?.epochMilliseconds ?? 0;
    for (const targetOffsetMs of [-5 * DAY_MS + 900_000, 5 * DAY_MS - 900_000]) {
      for (const nowOffsetMs of [-1_800_000, 0, 1_800_000]) {
        expectAgreementWithTemporal(
          transitionMs + targetOffsetMs,
          transitionMs + nowOffsetMs,
          zone,
        );
      }
    }
  }
});
