import { parseDate } from '../domain/time/calendar';
import { loadBundle } from './bundles';
import { detectLanguage } from './languages';
import { createLocale } from './locale';

const getLocale = (tag, preferences = {}) =>
  createLocale({
    language: 'system',
    languageTags: [tag],
    uses24HourClock: null,
    firstWeekday: 1,
    ...preferences,
  });

test.each([
  [['zh-TW'], 'zh-Hant'],
  [['zh-HK'], 'zh-Hant'],
  [['zh-Hans-HK'], 'zh-Hans'],
  [['zh'], 'zh-Hans'],
  [['pt-AO'], 'pt-PT'],
  [['pt-BR'], 'pt-BR'],
  [['no'], 'nb'],
  [['iw-IL'], 'he'],
  [['in'], 'id'],
  [['tl'], 'fil'],
  [['de-CH'], 'de'],
  [['sw', 'fr-CA'], 'fr'],
  [['sw', 'constructor'], 'en'],
])('the preferences %j give %s', (tags, expected) => {
  expect(detectLanguage(tags)).toBe(expected);
});

test('the language setting overrides the device', () => {
  expect(getLocale('de-DE', { language: 'ja' }).language).toBe('ja');
});

test('a missing key falls back to English', () => {
  const { duration } = loadBundle('ar');
  const { weeks } = duration;
  delete duration.weeks;

  const text = getLocale('ar-MA').t('duration.weeks', { count: 3 });

  duration.weeks = weeks;
  expect(text).toBe('3 weeks');
});

test.each([
  [1, 'день'],
  [2, 'дня'],
  [5, 'дней'],
  [11, 'дней'],
  [21, 'день'],
])('in Russian, %i days is "%s"', (count, expected) => {
  expect(getLocale('ru').t('counter.unit.days', { count })).toBe(expected);
});

test('a placeholder in a title stays text', () => {
  expect(
    getLocale('en').t('counter.spoken.countdown', { duration: '1 day', title: '%{duration} $&' }),
  ).toBe('1 day until %{duration} $&');
});

test('a Latin title is isolated inside an Arabic sentence', () => {
  expect(getLocale('ar').t('counter.spoken.today', { title: 'Trip (2)' })).toContain(
    '\u2068Trip (2)\u2069',
  );
});

test.each([
  ['de-DE', '1.234'],
  ['ar-EG', '١٬٢٣٤'],
  ['fa-IR', '۱٬۲۳۴'],
])('1234 in %s is %s', (tag, expected) => {
  expect(getLocale(tag).formatNumber(1234)).toBe(expected);
});

test.each(['th-TH', 'fa-IR'])('a date in %s has the year of the date sheet', (tag) => {
  const locale = getLocale(tag);

  expect(locale.formatDate(parseDate('2027-06-12'), 'long')).toContain(
    locale.formatPlainNumber(2027),
  );
});

test.each([
  ['en-US', null, /^9:05\sPM$/],
  ['en-US', true, /^21:05$/],
  ['de-DE', null, /^21:05$/],
])('the time in %s with uses24HourClock %s matches %s', (tag, uses24HourClock, expected) => {
  expect(getLocale(tag, { uses24HourClock }).formatTime(parseDate('2027-06-12', '21:05'))).toMatch(
    expected,
  );
});

test('a translated phrase inside an Arabic sentence stays right-to-left', () => {
  const { t } = getLocale('ar');
  const duration = t('common.list', { first: 'أ', second: 'ب' });

  expect(t('counter.spoken.countdown', { duration, title: 'Trip' })).toContain(`\u2067${duration}`);
});
