import fc from 'fast-check';
import ICAL from 'ical.js';

import { parseFile } from '../../../tests/support/importFiles';
import { TEST_NOW } from '../../../tests/support/testServices';
import { buildEvent } from '../../../tests/support/testStores';
import { getOccurrence } from '../occurrences';
import { CATEGORIES, MODES, REPEATS } from '../records/event';
import { toDate, toIsoInstant } from '../time/calendar';
import { writeCsv } from './writeCsv';
import { writeIcs } from './writeIcs';

const writeEventIcs = (event) => writeIcs([{ id: 'trip', ...event }], Date.parse(TEST_NOW));

const textArbitrary = fc
  .array(fc.constantFrom(...'aé語🎂,;:"\'\\=+-@'), { minLength: 1, maxLength: 80 })
  .map((characters) => characters.join(''));

const eventArbitrary = fc
  .record({
    title: textArbitrary,
    notes: fc.array(textArbitrary, { maxLength: 3 }).map((lines) => lines.join('\n')),
    date: fc.oneof(
      fc.integer({ min: 0, max: 30_000 }).map((dayIndex) => toDate(dayIndex * 86_400_000)),
      fc.constantFrom('2028-02-29', '2027-01-29', '2027-01-30', '2027-01-31'),
    ),
    allDay: fc.boolean(),
    zone: fc.constantFrom('UTC', 'America/New_York', 'Australia/Lord_Howe'),
    repeat: fc.constantFrom(...REPEATS),
    mode: fc.constantFrom(...MODES),
    category: fc.constantFrom(...CATEGORIES),
    emoji: fc.constantFrom('', '✈️'),
  })
  .map(({ date, zone, ...fields }) => {
    const timeZone = fields.allDay ? 'Europe/Berlin' : zone;
    const targetAt = toIsoInstant(date, fields.allDay ? '00:00' : '18:30', timeZone);
    return { ...fields, timeZone, targetAt };
  });

describe.each([
  ['.ics', writeEventIcs],
  ['.csv', (event) => writeCsv([event])],
])('%s', (_format, writeEvent) => {
  test('importing an export gives the same event', async () => {
    await fc.assert(
      fc.asyncProperty(eventArbitrary, async (fields) => {
        expect(parseFile(await writeEvent(buildEvent(fields))).drafts).toMatchObject([
          { ...fields, notices: [] },
        ]);
      }),
      { seed: 9, numRuns: 150 },
    );
  });

  test('an unknown year stays unknown', async () => {
    const event = buildEvent({ allDay: true, repeat: 'yearly', yearUnknown: true });
    expect(parseFile(await writeEvent(event)).drafts[0].yearUnknown).toBe(true);
  });
});

test.each(['=SUM(A1)', '+1', '-1', '@home'])(
  'the title %s is text in a spreadsheet',
  async (title) => {
    const text = await writeCsv([buildEvent({ title })]);
    expect(text.split('\r\n')[1]).toMatch(`"'${title}",`);
  },
);

test('no .ics line exceeds 75 octets', () => {
  const lines = writeEventIcs(buildEvent({ notes: 'é語🎂'.repeat(100) })).split('\r\n');
  expect(Math.max(...lines.map((line) => Buffer.byteLength(line)))).toBeLessThanOrEqual(75);
});

test('a line break in a title cannot add an .ics property', () => {
  expect(writeEventIcs(buildEvent({ title: 'a\r\nSTATUS:CANCELLED' }))).not.toMatch(/^STATUS/m);
});

test.each([
  ['weekly', '2027-03-01T14:00:00.000Z'],
  ['monthly', '2027-01-31T14:00:00.000Z'],
  ['yearly', '2028-02-29T14:00:00.000Z'],
])('ical.js expands a %s export to the same instants as the app', (repeat, targetAt) => {
  const event = buildEvent({ repeat, targetAt, timeZone: 'America/New_York' });
  const calendar = ICAL.Component.fromString(writeEventIcs(event));
  const iterator = new ICAL.Event(calendar.getFirstSubcomponent('vevent')).iterator();
  const indexes = [0, 1, 2, 3, 4];
  expect(indexes.map(() => iterator.next().toUnixTime() * 1000)).toEqual(
    indexes.map((index) => getOccurrence(event, index, 'UTC').instantMs),
  );
});
