import { buildLinkVersion } from '../../../tests/support/shareLinks';
import { getCounter } from '../counter';
import { getViewerSchedule, toPublicEvent } from './publicEvent';

const NOW_MS = Date.parse('2027-01-10T14:00:00.000Z');

function getPublicEvent(fields) {
  return toPublicEvent(buildLinkVersion(fields).content, NOW_MS);
}

describe('toPublicEvent', () => {
  test('has exactly title, targetAt, theme and emoji', () => {
    expect(getPublicEvent({ notes: 'Private', emoji: '✈️', themeId: 'dusk' })).toStrictEqual({
      title: 'Trip',
      targetAt: '2027-01-22T17:00:00.000Z',
      theme: { id: 'dusk', fontId: 'sans', colors: [] },
      emoji: '✈️',
    });
  });

  test("gives a repeat's next occurrence", () => {
    const event = getPublicEvent({ targetAt: '2020-07-01T08:00:00.000Z', repeat: 'monthly' });
    expect(event.targetAt).toBe('2027-02-01T09:00:00.000Z');
  });

  test("gives a repeating count-up's start", () => {
    const targetAt = '2020-07-01T08:00:00.000Z';
    expect(getPublicEvent({ targetAt, repeat: 'yearly', mode: 'countup' }).targetAt).toBe(targetAt);
  });

  test('gives a plain date without the birth year for a birthday', () => {
    const birthday = {
      targetAt: '1990-03-13T11:00:00.000Z',
      timeZone: 'Pacific/Auckland',
      allDay: true,
      repeat: 'yearly',
    };
    expect(getPublicEvent(birthday).targetAt).toBe('2027-03-14');
  });

  test('has neither the path nor the colour of a background photo', () => {
    const { theme } = getPublicEvent({ backgroundUrl: 'photo.jpg', colors: ['#808080'] });
    expect(theme).toStrictEqual({ id: 'sage', fontId: 'sans', colors: [] });
  });
});

describe('getViewerSchedule', () => {
  test.each([
    ['Pacific/Honolulu', 4],
    ['Pacific/Auckland', 3],
  ])('counts to the same date in %s', (timeZone, expectedDays) => {
    const schedule = getViewerSchedule('2027-01-14', timeZone);
    expect(getCounter(schedule, NOW_MS, timeZone).days).toBe(expectedDays);
  });

  test('counts up from the instant of a timed event', () => {
    const schedule = getViewerSchedule('2027-01-10T14:00:00.000Z', 'UTC');
    expect(getCounter(schedule, NOW_MS, 'UTC').direction).toBe('countup');
  });
});
