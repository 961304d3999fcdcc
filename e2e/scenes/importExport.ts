import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { loadSampleEvents, navigate, press } from '../support/actions';
import { chooseFile } from '../support/chooseFile';
import type { Scene } from '../support/Scene';

const BACKUP = readFileSync(
  join(__dirname, '../../src/domain/backup/fixtures/version1.yonday'),
  'utf8',
);

const CALENDAR_EVENTS = [
  'SUMMARY:Mum’s birthday|DTSTART:19660228|RRULE:FREQ=YEARLY|CATEGORIES:Birthday',
  'SUMMARY:Flight to New York|DTSTART;TZID=Eastern Standard Time:20270312T093000|CATEGORIES:Travel|BEGIN:VALARM|TRIGGER:-P1D|END:VALARM',
  'SUMMARY:Thanksgiving|DTSTART:20201126|RRULE:FREQ=YEARLY;BYMONTH=11;BYDAY=4TH|CATEGORIES:Holiday',
  'SUMMARY:Pottery class|DTSTART:20260902T190000|RRULE:FREQ=WEEKLY;COUNT=10',
  'SUMMARY:Half marathon|DTSTART:20270404T100000',
  'SUMMARY:Team dinner|DTSTART:20270205T190000|STATUS:CANCELLED',
  'SUMMARY:Dentist|DTSTART:20270230T090000',
  'DTSTART:20270301',
];

const CALENDAR = [
  'BEGIN:VCALENDAR',
  ...CALENDAR_EVENTS.map((lines) => `BEGIN:VEVENT|${lines}|END:VEVENT`),
  'END:VCALENDAR',
]
  .join('|')
  .replaceAll('|', '\r\n');

const AMBIGUOUS_CSV = 'Name;Birthday\nGrandad;03/04/1948\nDad;11/02/1964\nThe twins;07/07/2019';

export const scenes: Scene[] = [
  {
    name: 'import',
    async run(page, capture) {
      await navigate(page, 'Import');
      await capture('import');
      await chooseFile(page, 'Choose a file', 'shopping.csv', 'Milk,2');
      await capture('import-error');
      await chooseFile(page, 'Choose a file', 'dates.csv', 'Title,Date\nExam,next week');
      await capture('import-nothing-usable');
      await chooseFile(page, 'Choose a file', 'Family calendar.ics', CALENDAR);
      await press(page, /^Pottery class/);
      await capture('import-preview');
      await press(page, 'Skipped (3)');
      await capture('import-skipped');
      await press(page, 'Import 4 events');
      await capture('import-done');
    },
  },
  {
    name: 'import-date-order',
    async run(page, capture) {
      await navigate(page, 'Import');
      await chooseFile(page, 'Choose a file', 'Birthdays.csv', AMBIGUOUS_CSV);
      await capture('import-date-order');
      await page.getByRole('radio').first().click();
      await capture('import-date-order-answered');
    },
  },
  {
    name: 'import-reading',
    async run(page, capture) {
      await page.evaluate(() => {
        const readForever = () => new Promise<never>(() => undefined);
        const file = {
          name: 'Family calendar.ics',
          byteCount: 1,
          readText: readForever,
          readBytes: readForever,
        };
        yonday.services.filePicker.pickFile = async () => file;
      });
      await navigate(page, 'Import');
      await press(page, 'Choose a file');
      await capture('import-reading');
    },
  },
  {
    name: 'backup',
    async run(page, capture) {
      await navigate(page, 'Backup');
      await capture('backup-empty');
      await chooseFile(page, 'Restore a backup', 'dates.csv', AMBIGUOUS_CSV);
      await capture('backup-restore-error');
      await press(page, 'Close');
      await chooseFile(page, 'Restore a backup', 'backup.yonday', BACKUP.slice(0, -10));
      await capture('backup-restore-damaged');
      await press(page, 'Close');
      await loadSampleEvents(page);
      await chooseFile(page, 'Restore a backup', 'backup.yonday', BACKUP);
      await capture('backup-restore');
      await press(page, 'Restore');
      await capture('backup-restored');
    },
  },
  {
    name: 'backup-create',
    async run(page, capture) {
      await loadSampleEvents(page);
      await page.evaluate(() => {
        const content = {
          eventId: 'sample-trip',
          message: 'Dear future me',
          mediaPaths: [],
          unlockAt: '2030-01-01T00:00:00.000Z',
          openedAt: null,
        };
        return yonday.stores.records.getState().save([{ type: 'capsule', id: 'letter', content }]);
      });
      await navigate(page, 'Backup');
      await capture('backup');
    },
  },
];
