import { act, screen } from '@testing-library/react-native';

import { setPremium } from './support/premium';
import { advanceTime, press, renderApp } from './support/renderApp';
import { addEvent } from './support/testStores';

const CSV = 'title,date\nExam,2027-06-02\nMove,2027-09-01\nParty,soon';
const SEALED_CAPSULE = {
  eventId: 'trip',
  message: 'Dear future me',
  mediaPaths: [],
  unlockAt: '2030-01-01T00:00:00.000Z',
  openedAt: null,
};

const listEvents = (app) => [...app.stores.records.getState().active.event.values()];
const getSharedText = (app) =>
  Buffer.from(app.services.fileSharing.sharedFiles[0].content).toString();

async function openImport(name, content, options) {
  const app = await renderApp(options);
  await app.navigate('Import');
  app.services.filePicker.queueFile(name, content);
  await press('Choose a file');
  return app;
}

async function openBackup() {
  const app = await renderApp({
    events: [{ id: 'trip' }],
    prepare: ({ records }) =>
      records.getState().save([{ type: 'capsule', id: 'letter', content: SEALED_CAPSULE }]),
  });
  await app.navigate('Backup');
  return app;
}

describe('Import', () => {
  test('only the selected rows are imported', async () => {
    const app = await openImport('dates.csv', CSV);
    await press(/^Move/);
    await press('Import 1 event');

    expect(screen.getByText('1 event added')).toBeOnTheScreen();
    expect(listEvents(app)).toMatchObject([{ title: 'Exam' }]);
  });

  test('a skipped row shows its reason', async () => {
    await openImport('dates.csv', CSV);
    await press('Skipped (1)');

    expect(screen.getByText(/“soon” isn’t a date/)).toBeOnTheScreen();
  });

  test('nothing can be imported until the date order is answered', async () => {
    await openImport('dates.csv', 'title,date\nExam,03/04/2027\nMove,2027-09-01');

    expect(screen.getByRole('button', { name: 'Import 1 event' })).toBeDisabled();
  });

  test('the chosen date order is applied', async () => {
    const app = await openImport('dates.csv', 'title,date\nExam,03/04/2027');
    await press('4 Mar');
    await press('Import 1 event');

    expect(listEvents(app)).toMatchObject([{ targetAt: '2027-03-03T23:00:00.000Z' }]);
  });

  test('a file with nothing usable is an error', async () => {
    await openImport('dates.csv', 'title,date\nParty,soon');

    expect(screen.getByText('There are no events in it that Yonday can import.')).toBeOnTheScreen();
  });

  test('a failed save keeps the preview and its selection', async () => {
    const app = await openImport('dates.csv', CSV);
    await press(/^Move/);
    app.services.databaseFile.sqlite.pragma('query_only = true');
    await press('Import 1 event');
    await advanceTime(100);

    expect(screen.getByText(/That couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Import 1 event' })).toBeEnabled();
  });
});

describe('Backup', () => {
  test('the lack of encryption is stated before export', async () => {
    await openBackup();

    expect(screen.getByText(/aren’t encrypted/)).toBeOnTheScreen();
  });

  test('a sealed capsule is left out by default', async () => {
    const app = await openBackup();
    await press('Create a backup');

    expect(getSharedText(app)).not.toContain(SEALED_CAPSULE.message);
  });

  test('a sealed capsule is included when ticked', async () => {
    const app = await openBackup();
    await press('Include sealed time capsules');
    await press('Create a backup');

    expect(getSharedText(app)).toContain(SEALED_CAPSULE.message);
  });

  test.each([
    ['Calendar (.ics)', 'yonday-2027-01-10.ics'],
    ['Spreadsheet (.csv)', 'yonday-2027-01-10.csv'],
  ])('%s goes to the share sheet', async (label, name) => {
    const app = await openBackup();
    await press(label);

    expect(app.services.fileSharing.sharedFiles).toMatchObject([
      { name, content: expect.stringContaining('Trip') },
    ]);
  });

  test('a backup chosen in Import is restored on a fresh install', async () => {
    const source = await openBackup();
    await press('Create a backup');
    const [{ name, content }] = source.services.fileSharing.sharedFiles;
    screen.unmount();

    await openImport(name, content);
    await press('Restore');

    expect(screen.getByRole('button', { name: /until Trip/ })).toBeOnTheScreen();
  });
});

describe('Insights', () => {
  async function openInsights(options) {
    const app = await renderApp(options);
    await app.navigate('Tabs', { screen: 'Insights' });
    return app;
  }

  test('a locked chart opens the Paywall', async () => {
    const app = await openInsights({ events: [{}] });
    await press('Events per month, Premium');

    expect(app.navigation.getState().routes.at(-1)).toMatchObject({
      name: 'Paywall',
      params: { feature: 'insights' },
    });
  });

  test.each([
    'Events per month, January, 1 event',
    'The next 16 weeks, 18 Jan, 1 event',
    'Categories, Travel, 1 event',
  ])('a chart is spoken as "%s"', async (name) => {
    await openInsights({ events: [{ category: 'travel' }], prepare: setPremium });

    expect(screen.getByRole('img', { name })).toBeOnTheScreen();
  });

  test('the charts follow a save', async () => {
    const app = await openInsights({ prepare: setPremium });
    await act(() => addEvent(app.stores, { category: 'work' }));

    expect(screen.getByRole('img', { name: 'Categories, Work, 1 event' })).toBeOnTheScreen();
  });

  test('each empty chart says what to add', async () => {
    await openInsights({ prepare: setPremium });

    expect(screen.getAllByText(/^Add an? /)).toHaveLength(4);
  });

  test("an event's insights list its milestones", async () => {
    const app = await renderApp({ events: [{ id: 'trip' }], prepare: setPremium });
    await app.navigate('EventInsights', { eventId: 'trip' });

    expect(screen.getByText('7 days to go')).toBeOnTheScreen();
  });
});
