import fc from 'fast-check';

import { buildDisplayContext, buildWidgetConfig } from '../../../tests/support/widgetFixtures';
import { getCounter, getTimeParts } from '../../domain/counter';
import { MODES, REPEATS } from '../../domain/records/event';
import { DAY_MS } from '../../domain/time/localTime';
import { getReadingText, readCounter } from '../../domain/widgets/readCounter';
import { buildLiveActivity } from './buildLiveActivity';
import { buildSnapshot } from './buildSnapshot';

const NOW_MS = Date.parse('2027-01-10T14:00:00.000Z');
const TRIP = { id: 'trip', targetAt: '2027-01-22T17:00:00.000Z' };
const WEDDING = { id: 'wedding', targetAt: '2027-06-11T22:00:00.000Z', allDay: true };

function buildFor(event, config = {}, overrides = {}) {
  const context = buildDisplayContext([event], overrides);
  return buildSnapshot(context, [buildWidgetConfig(event.id, config)], NOW_MS);
}

function readAt(event, isoInstant, timeZone = 'Europe/Berlin') {
  const timeline = buildFor(event).snapshot.timelines[event.id];
  return readCounter(timeline, Date.parse(isoInstant), timeZone);
}

describe('timeline', () => {
  const timeZones = fc.constantFrom(
    'Europe/Berlin',
    'America/Santiago',
    'America/Havana',
    'Australia/Lord_Howe',
    'Pacific/Kiritimati',
    'Pacific/Pago_Pago',
  );
  const schedules = fc.record({
    targetAt: fc
      .integer({ min: NOW_MS - 800 * DAY_MS, max: NOW_MS + 500 * DAY_MS })
      .map((instantMs) => new Date(instantMs).toISOString()),
    allDay: fc.boolean(),
    timeZone: timeZones,
    mode: fc.constantFrom(...MODES),
    repeat: fc.constantFrom(...REPEATS),
  });
  const instants = fc.array(fc.integer({ min: NOW_MS, max: NOW_MS + 400 * DAY_MS }), {
    minLength: 20,
  });

  function toCounter({ amounts, countsDown, timerMs }, nowMs) {
    return {
      direction: countsDown ? 'countdown' : 'countup',
      days: Number(amounts[0]?.number.replace(',', '') ?? 0),
      ...getTimeParts({ isTicking: timerMs !== null, dayBoundaryMs: timerMs }, nowMs),
    };
  }

  test('agrees with getCounter over 400 days, in any zone that the device moves to', () => {
    const property = fc.property(schedules, timeZones, instants, (schedule, zone, instantsMs) => {
      const timeline = buildFor({ id: 'event', ...schedule }).snapshot.timelines.event;
      const read = (nowMs) => readCounter(timeline, nowMs, zone);
      const boundariesMs = instantsMs
        .flatMap((nowMs) => [read(nowMs).endMs - 1, read(nowMs).endMs])
        .filter((nowMs) => nowMs <= NOW_MS + 400 * DAY_MS);

      for (const nowMs of [...instantsMs, ...boundariesMs]) {
        const { occurrenceAt: _occurrenceAt, ...expected } = getCounter(schedule, nowMs, zone);
        expect(toCounter(read(nowMs), nowMs)).toEqual(expected);
      }
    });
    fc.assert(property, { seed: 8, numRuns: 120 });
  });

  test('an all-day event on 12 June reads 2 days at 23:59 on the 10th and 1 day at midnight', () => {
    const timeline = buildFor(WEDDING).snapshot.timelines.wedding;
    const texts = ['2027-06-10T23:59+02:00', '2027-06-11T00:00+02:00'].map((isoInstant) =>
      getReadingText(readCounter(timeline, Date.parse(isoInstant), 'Europe/Berlin')),
    );
    expect(texts).toEqual(['2 days to go', '1 day to go']);
  });

  test('has no reading past its last segment', () => {
    expect(readAt(TRIP, '2028-03-01T00:00Z')).toBeNull();
  });

  test('has no reading if the clock is set back before its start', () => {
    expect(readAt(TRIP, '2027-01-01T00:00Z')).toBeNull();
  });

  test('uses the chosen unit', () => {
    const reading = readAt({ ...TRIP, display: { unit: 'weeks' } }, '2027-01-10T14:00Z');
    expect(getReadingText(reading)).toBe('1 week 5 days to go');
  });

  test('makes the timer the headline on the last day', () => {
    expect(readAt(TRIP, '2027-01-22T10:00Z')).toMatchObject({
      amounts: [],
      caption: 'to go',
      timerMs: Date.parse(TRIP.targetAt),
    });
  });

  test('counts the hours to an all-day event from the midnight of the current zone', () => {
    const event = { ...WEDDING, display: { unit: 'hours' } };
    expect(readAt(event, '2027-03-01T00:00Z', 'Asia/Tokyo').timerMs).toBe(
      Date.parse('2027-06-12T00:00+09:00'),
    );
  });

  test('moves the date and the progress range to the next repeat', () => {
    const event = { ...TRIP, repeat: 'weekly', startAt: '2027-01-01T00:00:00.000Z' };
    expect(readAt(event, '2027-01-23T00:00Z')).toMatchObject({
      dateText: 'Fri 29 Jan · 18:00',
      progress: { startMs: Date.parse(TRIP.targetAt), endMs: Date.parse('2027-01-29T17:00Z') },
    });
  });

  test('measures the progress of a count-up toward its next milestone', () => {
    const { progress } = readAt(TRIP, '2027-02-01T00:00Z');
    expect(progress.endMs - progress.startMs).toBe(30 * DAY_MS);
  });
});

describe('look', () => {
  const photoEvent = { ...TRIP, emoji: '✈️', colors: ['#203040'], backgroundUrl: 'beach.jpg' };
  const listPhotos = ({ images }) => [...images.values()].flatMap(({ photo }) => photo ?? []);

  test('has the photo of the event in every shape', () => {
    expect(listPhotos(buildFor(photoEvent))).toHaveLength(3);
  });

  test('replaces the photo with the theme of the configuration', () => {
    expect(listPhotos(buildFor(photoEvent, { themeId: 'ocean' }))).toEqual([]);
  });

  test('holds no title, emoji or photo while titles are hidden', () => {
    const { snapshot, images } = buildFor(photoEvent, {}, { hidesTitles: true });
    expect(JSON.stringify([snapshot, [...images.values()]])).not.toMatch(/Trip|✈️|beach/);
  });

  test('holds no notes', () => {
    const { snapshot } = buildFor({ ...TRIP, notes: 'Passport number' });
    expect(JSON.stringify(snapshot)).not.toContain('Passport');
  });
});

describe('live activity content', () => {
  function buildContent(event, nowMs = NOW_MS) {
    const context = buildDisplayContext([event]);
    return buildLiveActivity(context, context.tables.event.get(event.id), NOW_MS, nowMs);
  }
  const doors = { id: 'doors', targetAt: '2027-01-10T16:00:00.000Z', repeat: 'weekly' };

  test('finishes at zero with no update', () => {
    expect(buildContent(doors)).toMatchObject({
      frame: { isFinished: false, timerMs: Date.parse(doors.targetAt) },
      nextFrame: { isFinished: true, timerMs: null },
      nextFrameMs: Date.parse(doors.targetAt),
    });
  });

  test('stays finished when the app opens after zero', () => {
    expect(buildContent(doors, Date.parse('2027-01-10T17:00Z')).frame.isFinished).toBe(true);
  });

  test('crosses a day boundary with no update', () => {
    const { frame, nextFrame } = buildContent(TRIP);
    expect([frame.text, nextFrame.text]).toEqual(['12 days to go', '11 days to go']);
  });

  test('fits in the 4 KB of ActivityKit with the longest title', () => {
    const content = buildContent({ ...TRIP, id: 'x'.repeat(100), title: '🎸'.repeat(80) });
    expect(Buffer.byteLength(JSON.stringify(content))).toBeLessThan(2048);
  });
});
