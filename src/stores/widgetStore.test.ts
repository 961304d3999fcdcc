import { setPremium } from '../../tests/support/premium';
import { addEvent, launchStores, openStores } from '../../tests/support/testStores';
import { buildWidgetConfig } from '../../tests/support/widgetFixtures';
import { getReadingText, readCounter } from '../domain/widgets/readCounter';

const getFiles = (stores) => stores.services.widgets.files.getState();
const readSnapshot = (stores) => JSON.parse(getFiles(stores).json);
const refresh = (stores) => stores.widgets.getState().refresh();

async function addWidget(stores, eventId, eventFields = {}) {
  await addEvent(stores, { id: eventId, ...eventFields });
  await stores.widgets.getState().saveConfig(buildWidgetConfig(eventId));
  await refresh(stores);
}

function waitForWrite({ services }) {
  return new Promise((resolve) => services.widgets.files.subscribe(resolve));
}

afterEach(() => jest.useRealTimers());

describe('writing', () => {
  test('writes from stores that were not started, as the background task does', async () => {
    const stores = await openStores();
    await addWidget(stores, 'a');
    expect(readSnapshot(stores).widgets).toMatchObject([
      { title: 'Trip', url: 'yonday://event/a' },
    ]);
  });

  test('does not rewrite after an edit of an event that has no widget', async () => {
    const stores = await openStores();
    await addWidget(stores, 'a');
    await addEvent(stores, { title: 'Dentist' });
    await refresh(stores);
    expect(getFiles(stores).writeCount).toBe(1);
  });

  test('does not rewrite an unchanged snapshot after a restart', async () => {
    const stores = await openStores();
    await addWidget(stores, 'a');
    await refresh(await openStores(stores.services));
    expect(getFiles(stores).writeCount).toBe(1);
  });

  test.each([
    ['an edit', (stores) => addEvent(stores, { id: 'a', title: 'Lisbon' }), 'Lisbon'],
    [
      'a privacy change',
      ({ settings }) => settings.getState().update({ hideTitlesOnLockScreen: true }),
      '"title":"Event"',
    ],
    [
      'a locale change',
      ({ services }) => services.device.overrides.setState({ languageTags: ['en-US'] }),
      'Jan 22',
    ],
    [
      'a zone change',
      ({ services }) => services.device.overrides.setState({ timeZone: 'Asia/Tokyo' }),
      'Berlin',
    ],
  ])('rewrites by itself after %s', async (_name, applyChange, expectedText) => {
    const stores = await launchStores();
    await addWidget(stores, 'a');
    await applyChange(stores);
    await waitForWrite(stores);
    expect(getFiles(stores).json).toContain(expectedText);
  });

  test('writes a pending change before timers stop in the background', async () => {
    const stores = await launchStores();
    await addWidget(stores, 'a');
    await addEvent(stores, { id: 'a', title: 'Lisbon' });
    stores.services.device.overrides.setState({ isForeground: false });
    await new Promise(setImmediate);
    expect(getFiles(stores).json).toContain('Lisbon');
  });

  test('spreads the timeline of an edited event over many tasks', async () => {
    jest.useFakeTimers();
    const stores = await openStores();
    await addWidget(stores, 'a');
    await addEvent(stores, { id: 'a', title: 'Lisbon' });
    const stop = stores.widgets.getState().start();

    let taskCount = 0;
    for (; jest.getTimerCount() > 0; taskCount += 1) jest.runOnlyPendingTimers();
    stop();
    expect(taskCount).toBeGreaterThan(30);
  });

  test('counts from the latest reset', async () => {
    const stores = await openStores();
    await addWidget(stores, 'a', { targetAt: '2026-01-01T08:00:00.000Z' });
    await stores.events.addReset({ eventId: 'a', resetAt: '2027-01-07T08:00:00.000Z', note: '' });
    await refresh(stores);
    const reading = readCounter(readSnapshot(stores).timelines.a, stores.clock.getNowMs(), 'UTC');
    expect(getReadingText(reading)).toBe('3 days since');
  });

  test('drops the configurations of a deleted event', async () => {
    const stores = await openStores();
    await addWidget(stores, 'a');
    await stores.events.setDeleted('a', true);
    await refresh(stores);
    expect(readSnapshot(stores)).toMatchObject({ widgets: [], timelines: {} });
  });

  test('reports a failed write', async () => {
    const stores = await openStores();
    stores.services.widgets.files.setState({ isFailing: true });
    await addWidget(stores, 'a');
    expect(stores.widgets.getState().hasFailed).toBe(true);
  });
});

describe('photos', () => {
  const photoFields = { colors: ['#203040'], backgroundUrl: 'beach.jpg' };
  const countPhotos = (stores) => getFiles(stores).images.filter(({ photo }) => photo).length;

  test('draws a photo once it has synced', async () => {
    const stores = await openStores();
    await addWidget(stores, 'a', photoFields);
    expect(countPhotos(stores)).toBe(0);

    await stores.photos.getState().write('beach.jpg', new Uint8Array([1]));
    await refresh(stores);
    expect(countPhotos(stores)).toBe(3);
  });

  test('draws the other images if a photo cannot be decoded', async () => {
    const stores = await openStores();
    const { writeImage } = stores.services.widgets;
    stores.services.widgets.writeImage = (image) =>
      image.photo ? Promise.reject(new Error('Invalid JPEG')) : writeImage(image);
    await stores.photos.getState().write('beach.jpg', new Uint8Array([1]));
    await addWidget(stores, 'a', photoFields);
    await addWidget(stores, 'b');
    expect(getFiles(stores).images).toHaveLength(3);
  });

  test('removes the photo files when titles are hidden', async () => {
    const stores = await openStores();
    await stores.photos.getState().write('beach.jpg', new Uint8Array([1]));
    await addWidget(stores, 'a', photoFields);
    await stores.settings.getState().update({ hideTitlesOnLockScreen: true });
    await refresh(stores);
    expect(countPhotos(stores)).toBe(0);
  });
});

describe('limit', () => {
  test('rejects the third configuration of a free user', async () => {
    const stores = await openStores();
    await addWidget(stores, 'a');
    await addWidget(stores, 'b');
    await expect(addWidget(stores, 'c')).rejects.toThrow('widgetCount');
  });

  test('keeps the two oldest working after a lapse, and locks the others', async () => {
    const stores = await openStores();
    await setPremium(stores);
    for (const eventId of ['a', 'b', 'c']) await addWidget(stores, eventId);
    await setPremium(stores, false);
    await refresh(stores);
    expect(readSnapshot(stores).widgets).toMatchObject([
      { timelineId: 'a' },
      { timelineId: 'b' },
      { timelineId: null, url: 'yonday://paywall' },
    ]);
  });
});
