import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { formatDraftDate, parseFile } from '../../../../tests/support/importFiles';

const BIRDAY_HEADER = 'type, name, surname, yearMatter, date, notes';

function buildDateColumn(...cells) {
  return ['title;date', ...cells.map((cell, index) => `Event ${index};${cell}`)].join('\n');
}

describe('layout', () => {
  test.each([
    ['commas', 'title,date\nTrip,2027-04-17'],
    ['semicolons', 'name;date\r\nTrip;2027-04-17\r\n'],
    ['tabs', 'subject\tstart date\nTrip\t2027-04-17'],
    ['a byte-order mark and spaced headers', '\uFEFF  START Date , TITLE \n2027-04-17, Trip '],
    ['a title line', 'My dates, 2027\n\nTitle;Date\nTrip;2027-04-17'],
    ['empty rows', 'title,date\n\n,\nTrip,2027-04-17\n , \n'],
    ['an empty first column', ',title,date\n,Trip,2027-04-17,'],
  ])('a file with %s is read', (_name, text) => {
    expect(parseFile(text)).toMatchObject({
      drafts: [{ title: 'Trip', targetAt: '2027-04-16T22:00:00.000Z', allDay: true }],
      skippedRows: [],
    });
  });

  test('a stray quote does not swallow the following rows', () => {
    const { drafts } = parseFile('title,date\n"Big" day,2027-04-17\n"A, B",2027-04-18');
    expect(drafts.map(({ title }) => title)).toEqual(['"Big" day', 'A, B']);
  });

  test('a stray quote leaves the other quoted cells intact', () => {
    const text = 'title,date,notes\nTrip,2027-04-17,"a\nb"\n"Big" day,2027-04-18,"c, d"';
    expect(parseFile(text).drafts.map(({ notes }) => notes)).toEqual(['a\nb', 'c, d']);
  });

  test('a space may precede a quoted cell', () => {
    expect(parseFile('date, title\n2027-04-17, "A, B"').drafts[0].title).toBe('A, B');
  });

  test('an unquoted date keeps the year after its comma', () => {
    const [draft] = parseFile('title,date,notes\nExam,April 17, 2027,Room 4').drafts;
    expect([formatDraftDate(draft), draft.notes]).toEqual(['2027-04-17', 'Room 4']);
  });

  test('line numbers count the lines inside a quoted cell', () => {
    const { skippedRows } = parseFile('title,date,notes\nTrip,2027-04-17,"a\nb"\nExam,soon,');
    expect(skippedRows).toEqual([
      { lineNumber: 4, title: 'Exam', reason: 'invalidDate', value: 'soon' },
    ]);
  });

  test('a row with more cells than the header is skipped', () => {
    const { skippedRows } = parseFile('title,date\nTrip,2027-04-17\nExam,part 2,2027-04-18');
    expect(skippedRows).toMatchObject([{ reason: 'extraColumns', value: '2027-04-18' }]);
  });

  test('text that was not UTF-8 gives a notice', () => {
    expect(parseFile('title,date\nCaf\uFFFD,2027-04-17').drafts[0].notices).toEqual([
      'damagedText',
    ]);
  });
});

describe('dates', () => {
  test.each([
    '2027-04-17',
    '2027/4/17',
    '20270417',
    '17.04.2027',
    '4/17/2027',
    'Sat 17/04/2027',
    '17 April 2027',
    '17-APR-27',
    'Saturday, April 17th, 2027',
    '17 de abril de 2027',
    '17 квітня 2027 р.',
    '2027年4月17日',
    'sáb 17/04/2027',
    '١٧\u200f/٤\u200f/٢٠٢٧',
  ])('%s is 17 April 2027', (cell) => {
    expect(formatDraftDate(parseFile(buildDateColumn(cell)).drafts[0])).toBe('2027-04-17');
  });

  test.each([
    ['2027-04-17T18:30', '2027-04-17 18:30'],
    ['2027-04-17T18:30:00.000Z', '2027-04-17 20:30'],
    ['2027-04-17 18:30-04:00', '2027-04-18 00:30'],
    ['April 17, 2027 at 6 pm', '2027-04-17 18:00'],
    ['4/17/2027, 6:30:00\u202fPM', '2027-04-17 18:30'],
    ['April 17, 2027 6:30 PM (GMT+1)', '2027-04-17 19:30'],
    ['17.04.2027 18:30 Uhr', '2027-04-17 18:30'],
    ['4/17/2027 12:05 AM', '2027-04-17 00:05'],
  ])('%s is %s on the device', (cell, date) => {
    expect(formatDraftDate(parseFile(buildDateColumn(cell)).drafts[0])).toBe(date);
  });

  test.each(['--04-17', '--0417', '17 April', '17/04', '0000-04-17', '1604-04-17'])(
    '%s repeats with an unknown year',
    (cell) => {
      const [draft] = parseFile(buildDateColumn(cell)).drafts;
      expect([formatDraftDate(draft), draft.repeat, draft.yearUnknown]).toEqual([
        '2000-04-17',
        'yearly',
        true,
      ]);
    },
  );

  test.each([
    ['', 'missingDate'],
    ['2027-02-29', 'invalidDate'],
    ['April 2027', 'invalidDate'],
    ['15-17 May 2027', 'invalidDate'],
    ['17 listopada 2027 x 3', 'invalidDate'],
    ['46494', 'invalidDate'],
    ['2027-04-17 25:00', 'invalidDate'],
    ['2027-04-17 10:00 EST', 'invalidDate'],
    ['1899-12-31', 'dateOutOfRange'],
  ])('"%s" is skipped as %s', (cell, reason) => {
    expect(parseFile(buildDateColumn('2027-04-17', cell)).skippedRows).toMatchObject([{ reason }]);
  });

  test('a two-digit birth year is in the past, with a notice', () => {
    const [draft] = parseFile('name,birthday\nGran,17/04/38').drafts;
    expect([formatDraftDate(draft), draft.notices]).toEqual(['1938-04-17', ['centuryAssumed']]);
  });

  test.each([
    ['00:00:00Z', ['2027-04-17', '2027-04-18']],
    ['09:00:00Z', ['2027-04-17 02:00', '2027-04-18 11:00']],
  ])('a column with the times 00:00:00Z and %s gives %j', (time, dates) => {
    const text = buildDateColumn('2027-04-17T00:00:00Z', `2027-04-18T${time}`);
    expect(parseFile(text).drafts.map(formatDraftDate)).toEqual(dates);
  });

  test('the all-day column overrides the time column', () => {
    const text =
      'Subject,Start Date,Start Time,All day event\nA,4/17/2027,12:00:00 AM,True\nB,4/17/2027,9:00:00 AM,False';
    expect(parseFile(text).drafts.map(formatDraftDate)).toEqual(['2027-04-17', '2027-04-17 09:00']);
  });
});

describe('day-month order', () => {
  test.each([
    ['25/12/2027', '2027-04-03'],
    ['12/25/2027', '2027-03-04'],
  ])('%s later in the column makes 03/04/2027 %s', (proof, date) => {
    expect(formatDraftDate(parseFile(buildDateColumn('03/04/2027', proof)).drafts[0])).toBe(date);
  });

  test.each([
    ['proves no order', ['03/04/2027', '05/05/2027']],
    ['proves both orders', ['03/04/2027', '25/12/2027', '12/25/2027']],
  ])('a column that %s is not guessed', (_name, cells) => {
    expect(parseFile(buildDateColumn(...cells)).skippedRows).toMatchObject([
      { reason: 'ambiguousDate', value: '03/04/2027' },
    ]);
  });

  test("the user's answer settles an ambiguous column", () => {
    const { drafts } = parseFile(buildDateColumn('03/04/2027'), 'monthFirst');
    expect(drafts.map(formatDraftDate)).toEqual(['2027-03-04']);
  });
});

describe('birthday lists', () => {
  test.each([
    ['Outlook', 'Title,First Name,Last Name,Birthday\nMr.,Grandad,Senior,4/17/1948'],
    ['Google', 'Name,Given Name,Family Name,Birthday\nGrandad Senior,Grandad,Senior,1948-04-17'],
  ])("a contact in %s's layout is titled with the full name", (_app, text) => {
    expect(parseFile(text).drafts[0].title).toBe('Grandad Senior');
  });

  test.each([
    ['name,date,type\nMum,1966-04-17,Birthday', 'yearly'],
    ['name,date,type,repeat\nParty,2027-04-17,Birthday,', 'none'],
  ])('the birthday in %j repeats %s', (text, repeat) => {
    expect(parseFile(text).drafts[0].repeat).toBe(repeat);
  });
});

describe('Birday', () => {
  test('its rows repeat yearly, with or without a known year', () => {
    const text = readFileSync(join(__dirname, '../fixtures/birday.csv'), 'utf8');
    const rows = parseFile(text).drafts.map((draft) => [
      draft.title,
      formatDraftDate(draft),
      draft.repeat,
      draft.yearUnknown,
      draft.category,
    ]);
    expect(rows).toEqual([
      ['Mum', '1966-04-17', 'yearly', false, 'birthday'],
      ["Uncle Zoë's side", '2000-02-29', 'yearly', true, 'birthday'],
      ['Our wedding', '2017-06-24', 'yearly', false, 'anniversary'],
      ['Grandad', '2000-11-11', 'yearly', true, 'other'],
    ]);
  });

  test('an unquoted note keeps all its lines', () => {
    const { drafts } = parseFile(
      `${BIRDAY_HEADER}\nBIRTHDAY,Mum,,true,1966-04-17,Tulips\nNo lilies\n`,
    );
    expect(drafts[0].notes).toBe('Tulips\nNo lilies');
  });
});

test.each([
  ['an empty file', ' \n', 'The file is empty'],
  ['a header alone', 'title,date\n', 'no usable events'],
  ['a missing date column', 'title,place\nTrip,Lisbon', 'a date column'],
  ['binary data', 'PK\u0003\u0004\0\0', 'not UTF-8 text'],
  ['more than 20 MB', 'x'.repeat(21 * 1024 * 1024), 'larger than 20 MB'],
])('%s is an error that names the cause', (_name, text, message) => {
  expect(() => parseFile(text)).toThrow(message);
});
