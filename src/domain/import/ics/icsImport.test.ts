import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import {
  buildCalendar,
  buildVevent,
  formatDraftDate,
  parseFile,
} from '../../../../tests/support/importFiles';

const VALID_EVENT = buildVevent('DTSTART:20270417');
const outlookText = readFileSync(join(__dirname, '../fixtures/outlook.ics'), 'utf8');

function parseEvent(...lines) {
  return parseFile(buildCalendar(buildVevent(...lines))).drafts[0];
}

describe('text', () => {
  test('a byte-order mark is ignored', () => {
    expect(parseFile(`\uFEFF${buildCalendar(VALID_EVENT)}`).drafts).toHaveLength(1);
  });

  test('folded lines are joined', () => {
    const draft = parseEvent('SUMMARY:Lis', ' bon tr', '\tip', 'DTSTART:2027', ' 0417');
    expect(draft.title).toBe('Lisbon trip');
  });

  test('escaped characters are restored', () => {
    const draft = parseEvent('DESCRIPTION:a\\, b\\;\\nc\\\\d', 'DTSTART:20270417');
    expect(draft.notes).toBe('a, b;\nc\\d');
  });

  test('a long title is shortened to 80 code points, with a notice', () => {
    expect(parseEvent(`SUMMARY:${'🎂'.repeat(90)}`, 'DTSTART:20270417')).toMatchObject({
      title: `${'🎂'.repeat(79)}…`,
      notices: ['titleShortened'],
    });
  });

  test('concatenated calendars are all read', () => {
    expect(parseFile(buildCalendar(VALID_EVENT).repeat(2)).drafts).toHaveLength(2);
  });
});

describe('time zones', () => {
  test.each([
    ['America/New_York', 'America/New_York', '2027-07-14T13:00:00.000Z'],
    ['Eastern Standard Time', 'America/New_York', '2027-07-14T13:00:00.000Z'],
    ['"Tokyo Standard Time"', 'Asia/Tokyo', '2027-07-14T00:00:00.000Z'],
    ['GMT+0300', 'Etc/GMT-3', '2027-07-14T06:00:00.000Z'],
    ['Japan', 'Japan', '2027-07-14T00:00:00.000Z'],
    ['/mozilla.org/20050126_1/Europe/London', 'Europe/London', '2027-07-14T08:00:00.000Z'],
  ])('TZID=%s needs no VTIMEZONE', (timeZoneId, timeZone, targetAt) => {
    const draft = parseEvent(`DTSTART;TZID=${timeZoneId}:20270714T090000`);
    expect(draft).toMatchObject({ timeZone, targetAt, notices: [] });
  });

  test('a custom VTIMEZONE maps to a zone with the same offsets', () => {
    expect(parseFile(outlookText).drafts[0]).toMatchObject({
      timeZone: 'America/Los_Angeles',
      targetAt: '2027-07-14T16:00:00.000Z',
    });
  });

  test.each(['Mars/Olympus', 'BST'])('the unknown TZID %s gives a notice', (timeZoneId) => {
    const draft = parseEvent(`DTSTART;TZID=${timeZoneId}:20270714T090000`);
    expect(draft).toMatchObject({ timeZone: 'Europe/Berlin', notices: ['unknownTimeZone'] });
  });

  test('a floating time is in the device zone', () => {
    expect(parseEvent('DTSTART:20270714T090000').targetAt).toBe('2027-07-14T07:00:00.000Z');
  });

  test.each([
    ['20270714T090000', '2027-07-14T00:00:00.000Z'],
    ['20270714T090000Z', '2027-07-14T09:00:00.000Z'],
  ])('X-WR-TIMEZONE is the zone of %s', (start, targetAt) => {
    const text = buildCalendar('X-WR-TIMEZONE:Asia/Tokyo', buildVevent(`DTSTART:${start}`));
    expect(parseFile(text).drafts[0]).toMatchObject({ timeZone: 'Asia/Tokyo', targetAt });
  });

  test('a UTC time in the repeated hour keeps its instant', () => {
    expect(parseEvent('DTSTART:20271031T013000Z').targetAt).toBe('2027-10-31T01:30:00.000Z');
  });

  test.each([
    'DTSTART;VALUE=DATE:20270417',
    'DTSTART;VALUE=DATE:20270417T000000',
    'DTSTART:20270417',
    'dtstart:2027-04-17',
  ])('%s is all-day', (line) => expect(formatDraftDate(parseEvent(line))).toBe('2027-04-17'));

  test("Outlook's all-day flag is read", () => {
    expect(formatDraftDate(parseFile(outlookText).drafts[1])).toBe('2027-08-01');
  });
});

describe('repeats', () => {
  test.each([
    ['19660417', 'FREQ=YEARLY', 'yearly'],
    ['19660417', 'FREQ=YEARLY;BYMONTH=4;BYMONTHDAY=17', 'yearly'],
    ['19660417', 'FREQ=YEARLY;BYMONTHDAY=17', 'yearly'],
    ['20240229', 'FREQ=YEARLY', 'yearly'],
    ['20260131', 'FREQ=MONTHLY;BYMONTHDAY=-1', 'monthly'],
    ['20260105', 'freq=weekly; BYDAY= MO;WKST=SU;', 'weekly'],
    ['20260105', 'FREQ=DAILY;INTERVAL=7', 'weekly'],
    ['20270417', '', 'none'],
    ['20270417', 'FREQ=WEEKLY;COUNT=1', 'none'],
  ])('%s with RRULE:%s keeps its start and repeats %s', (start, rule, repeat) => {
    const draft = parseEvent(`DTSTART:${start}`, `RRULE:${rule}`);
    expect([formatDraftDate(draft).replace(/-/g, ''), draft.repeat, draft.notices]).toEqual([
      start,
      repeat,
      [],
    ]);
  });

  test.each([
    ['20261221', 'FREQ=WEEKLY;INTERVAL=2', '2027-01-18'],
    ['20201126', 'FREQ=YEARLY;BYMONTH=11;BYDAY=4TH', '2027-11-25'],
    ['20260105', 'FREQ=WEEKLY;BYDAY=WE, FR', '2027-01-13'],
    ['20260130', 'FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1', '2027-01-29'],
    ['20260511', 'FREQ=YEARLY;BYWEEKNO=20;BYDAY=MO', '2027-05-17'],
    ['20240229', 'FREQ=YEARLY;INTERVAL=3', '2027-02-28'],
    ['20230417', 'FREQ=YEARLY;INTERVAL=2;BYMONTHDAY=17', '2027-04-17'],
    ['19700101T090000', 'FREQ=HOURLY;INTERVAL=8', '2027-01-10 17:00'],
    ['19700101', 'FREQ=DAILY', '2027-01-10'],
    ['20260701T090000', 'FREQ=DAILY', '2027-01-11 09:00'],
    ['20270101T090000', 'FREQ=HOURLY;INTERVAL=8', '2027-01-10 17:00'],
  ])('%s with RRULE:%s imports its next occurrence, %s', (start, rule, date) => {
    const draft = parseEvent(`DTSTART:${start}`, `RRULE:${rule}`);
    expect([formatDraftDate(draft), draft.repeat, draft.notices]).toEqual([
      date,
      'none',
      ['nextOccurrenceOnly'],
    ]);
  });

  test.each([
    ['20260105', 'FREQ=WEEKLY;COUNT=3', '2026-01-19'],
    ['20260105T090000', 'FREQ=WEEKLY;UNTIL=20260112T080000Z', '2026-01-12 09:00'],
    ['20260105T090000', 'FREQ=WEEKLY;UNTIL=20260112', '2026-01-12 09:00'],
    ['20240229', 'FREQ=YEARLY;COUNT=2', '2025-02-28'],
    ['20260105', 'FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30', '2026-01-05'],
  ])('%s with RRULE:%s has ended, on %s', (start, rule, date) => {
    const draft = parseEvent(`DTSTART:${start}`, `RRULE:${rule}`);
    expect([formatDraftDate(draft), draft.repeat, draft.notices]).toEqual([
      date,
      'none',
      ['seriesEnded'],
    ]);
  });

  test('a series that ends in the future repeats, with a notice', () => {
    const draft = parseEvent('DTSTART:20260105', 'RRULE:FREQ=WEEKLY;UNTIL=20271231');
    expect(draft).toMatchObject({ repeat: 'weekly', notices: ['seriesSimplified'] });
  });

  test('an invalid rule imports the start, with a notice', () => {
    const draft = parseEvent('DTSTART:20270417', 'RRULE:FREQ=SOMETIMES');
    expect(draft).toMatchObject({ repeat: 'none', notices: ['repeatIgnored'] });
  });

  test("Apple's placeholder year 1604 is an unknown year", () => {
    const draft = parseEvent('DTSTART;VALUE=DATE:16040417', 'RRULE:FREQ=YEARLY');
    expect([formatDraftDate(draft), draft.yearUnknown]).toEqual(['2000-04-17', true]);
  });
});

describe('exceptions', () => {
  const buildSeries = (interval, ...lines) =>
    buildVevent(
      'UID:1',
      'DTSTART:20261221T090000',
      `RRULE:FREQ=WEEKLY;INTERVAL=${interval}`,
      ...lines,
    );
  const buildOverride = (...lines) =>
    buildVevent('UID:1', 'RECURRENCE-ID:20270118T090000', 'DTSTART:20270119T100000', ...lines);

  test('an override is not a second event', () => {
    expect(parseFile(buildCalendar(buildOverride(), buildSeries(1)))).toMatchObject({
      drafts: [{ repeat: 'weekly', notices: ['seriesSimplified'] }],
      skippedRows: [{ reason: 'occurrenceOverride' }],
    });
  });

  test.each([
    ['an override', [buildSeries(2), buildOverride()], '2027-01-19 10:00'],
    [
      'a cancelled override',
      [buildSeries(2), buildOverride('STATUS:CANCELLED')],
      '2027-02-01 09:00',
    ],
    ['EXDATE', [buildSeries(2, 'EXDATE:20270104T090000,20270118T080000Z')], '2027-02-01 09:00'],
    ['RDATE', [buildSeries(2, 'RDATE:20270112T090000')], '2027-01-12 09:00'],
  ])('the next occurrence respects %s', (_name, events, date) => {
    expect(parseFile(buildCalendar(...events)).drafts.map(formatDraftDate)).toEqual([date]);
  });

  test('an override without its series is an event', () => {
    expect(formatDraftDate(parseFile(buildCalendar(buildOverride())).drafts[0])).toBe(
      '2027-01-19 10:00',
    );
  });
});

describe('alarms', () => {
  test.each([
    ['20270417T180000', 'TRIGGER:-PT15M', [15]],
    ['20270417T180000', 'TRIGGER:-P1W', [10_080]],
    ['20270417T180000', 'TRIGGER;VALUE=DATE-TIME:20270417T140000Z', [120]],
    ['20270417T180000', 'TRIGGER;RELATED=END:-PT90M', [30]],
    ['20270417T180000', 'TRIGGER:PT5M', []],
    ['20270417T180000', 'TRIGGER:soon', []],
    ['20270417', 'TRIGGER:-PT15H', [1440]],
    ['20270417', 'TRIGGER:PT9H', [0]],
  ])('%s with %s gives the offsets %j', (start, trigger, offsets) => {
    const draft = parseEvent(
      `DTSTART:${start}`,
      'DURATION:PT1H',
      'BEGIN:VALARM',
      trigger,
      'END:VALARM',
    );
    expect(draft.reminderOffsets).toEqual(offsets);
  });
});

describe('one bad event', () => {
  test.each([
    ['cancelled', buildVevent('DTSTART:20270417', 'STATUS:CANCELLED')],
    ['missingDate', buildVevent()],
    ['missingTitle', buildVevent('SUMMARY:', 'DTSTART:20270417')],
    ['invalidDate', buildVevent('DTSTART:20270230')],
    ['dateOutOfRange', buildVevent('DTSTART:22010101')],
    ['malformed', ['BEGIN:VEVENT', 'SUMMARY:Trip', 'DTSTART:20270417']],
    ['malformed', buildVevent('DTSTART:20200101T000000', 'RRULE:FREQ=SECONDLY;COUNT=999999999')],
    ['notAnEvent', ['BEGIN:VTODO', 'SUMMARY:Pack', 'END:VTODO']],
  ])('is skipped as %s, and the next is imported', (reason, lines) => {
    expect(parseFile(buildCalendar(lines, VALID_EVENT))).toMatchObject({
      drafts: [{ title: 'Trip' }],
      skippedRows: [{ reason, lineNumber: 3 }],
    });
  });

  test('a calendar with no usable event is an error', () => {
    const text = buildCalendar(buildVevent('DTSTART:20270230'));
    expect(() => parseFile(text)).toThrow('line 3 (invalidDate "20270230")');
  });
});
