import { createPickedFile } from '../../../dev/fakeFilePicker';
import { buildCalendar, buildVevent } from '../../../tests/support/importFiles';
import { addEvent, openStores } from '../../../tests/support/testStores';
import { createCsvFile, createIcsFile } from './exportActions';
import { importDrafts, previewImport } from './importActions';

const CSV = 'title,date\nExam,2027-06-02\nMove,2027-09-01';

const previewText = (stores, text) => previewImport(stores, createPickedFile('dates', text));
const listEvents = (stores) => [...stores.records.getState().active.event.values()];

async function importText(stores, text, onProgress) {
  await importDrafts(stores, (await previewText(stores, text)).drafts, onProgress);
}

function buildLargeCsv(rowCount) {
  const rows = Array.from({ length: rowCount }, (_, index) => `Event ${index},2027-06-02`);
  return ['title,date', ...rows].join('\n');
}

test('an alarm becomes a reminder', async () => {
  const stores = await openStores();
  const alarm = ['BEGIN:VALARM', 'TRIGGER:-PT15M', 'END:VALARM'];
  await importText(stores, buildCalendar(buildVevent('DTSTART:20270417T180000', ...alarm)));
  expect([...stores.records.getState().active.reminder.values()]).toMatchObject([
    { eventId: listEvents(stores)[0].id, offsetMinutes: 15, enabled: true },
  ]);
});

test('a second import skips every row as a duplicate', async () => {
  const stores = await openStores();
  await importText(stores, CSV);
  expect(await previewText(stores, CSV)).toMatchObject({
    drafts: [],
    skippedRows: [{ reason: 'duplicate' }, { reason: 'duplicate' }],
  });
});

test('a row is a duplicate after its event has been renamed', async () => {
  const stores = await openStores();
  await importText(stores, CSV);
  const [{ id }] = listEvents(stores);
  await stores.records.getState().save([{ type: 'event', id, content: { title: 'Final exam' } }]);
  expect((await previewText(stores, CSV)).drafts).toEqual([]);
});

test('a row that repeats an earlier row is a duplicate', async () => {
  const { skippedRows } = await previewText(await openStores(), `${CSV}\nEXAM,2 June 2027`);
  expect(skippedRows).toMatchObject([{ lineNumber: 4, reason: 'duplicate' }]);
});

test('a deleted event can be imported again', async () => {
  const stores = await openStores();
  await importText(stores, CSV);
  await stores.events.setDeleted(listEvents(stores)[0].id, true);
  await importText(stores, CSV);
  expect(listEvents(stores).map(({ title }) => title)).toEqual(['Move', 'Exam']);
});

test.each([
  ['.ics', createIcsFile],
  ['.csv', createCsvFile],
])("importing the app's own %s export adds nothing", async (_format, createFile) => {
  const stores = await openStores();
  await addEvent(stores);
  await addEvent(stores, { allDay: true, timeZone: 'Asia/Tokyo', repeat: 'yearly' });
  await addEvent(stores, { title: 'Birthday', allDay: true, repeat: 'yearly', yearUnknown: true });
  const { content } = await createFile(stores);
  expect((await previewText(stores, content)).drafts).toEqual([]);
});

test('an all-day reminder is exported at the time chosen in Settings', async () => {
  const stores = await openStores();
  const eventId = await addEvent(stores, { allDay: true });
  const content = { eventId, offsetMinutes: 1440, soundId: null, enabled: true };
  await stores.records.getState().save([{ type: 'reminder', id: 'reminder', content }]);
  expect((await createIcsFile(stores)).content).toContain('TRIGGER:-PT900M');
});

test('a file over 20 MB is refused without being read', async () => {
  const file = { name: 'large.ics', byteCount: 21 * 1024 * 1024, readText: jest.fn() };
  await expect(previewImport(await openStores(), file)).rejects.toMatchObject({ code: 'tooLarge' });
  expect(file.readText).not.toHaveBeenCalled();
});

test('5,000 events are saved in one commit', async () => {
  const stores = await openStores();
  const listener = jest.fn();
  stores.records.getState().subscribeToCommits(listener);
  await importText(stores, buildLargeCsv(5000));
  expect(listener.mock.calls.map(([change]) => change.put.length)).toEqual([5000]);
});

test('a full disk imports nothing', async () => {
  const stores = await openStores();
  stores.services.databaseFile.sqlite.pragma('max_page_count = 20');
  await expect(importText(stores, buildLargeCsv(1000))).rejects.toMatchObject({
    code: 'SQLITE_FULL',
  });
  expect(listEvents(await openStores(stores.services))).toEqual([]);
});
