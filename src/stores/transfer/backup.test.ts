import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import fc from 'fast-check';

import { createPickedFile } from '../../../dev/fakeFilePicker';
import { createSqliteFile } from '../../../tests/support/sqliteFile';
import { createTestServices } from '../../../tests/support/testServices';
import { addEvent, openStores } from '../../../tests/support/testStores';
import { getCapsuleState } from '../../domain/capsules';
import { MODES, REPEATS } from '../../domain/records/event';
import { listAllRecords } from '../../domain/records/recordTables';
import { getPhotoPaths } from '../../domain/records/recordTypes';
import { createBackupFile } from './exportActions';
import { readBackupFile, restoreBackup } from './restoreActions';

const FIXTURE = readFileSync(
  join(__dirname, '../../domain/backup/fixtures/version1.yonday'),
  'utf8',
);

const openFreshInstall = () =>
  openStores(createTestServices({ databaseFile: createSqliteFile(':memory:') }));
const getActive = (stores) => stores.records.getState().active;
const readContent = (content) => readBackupFile(createPickedFile('backup.yonday', content));
const restoreContent = async (stores, content) => restoreBackup(stores, await readContent(content));
const renameTrip = (stores, title) =>
  stores.records.getState().save([{ type: 'event', id: 'trip', content: { title } }]);

async function createContent(stores, includesSealedCapsules = true) {
  return (await createBackupFile(stores, { includesSealedCapsules })).file.content;
}

async function openWithFixture() {
  const stores = await openFreshInstall();
  await restoreContent(stores, FIXTURE);
  return stores;
}

async function readUserData(stores) {
  const records = listAllRecords(stores.records.getState());
  return {
    records: records.map(({ mutationId: _mutationId, ...record }) => record),
    photos: await Promise.all(records.flatMap(getPhotoPaths).map(stores.photos.getState().read)),
  };
}

const textArbitrary = fc.string({ unit: 'binary', maxLength: 60 });
const instantArbitrary = fc
  .integer({ min: -2e12, max: 7e12 })
  .map((ms) => new Date(ms).toISOString());
const photoArbitrary = fc.uint8Array({ maxLength: 200 });
const buildList = (fields) => fc.array(fc.record(fields), { maxLength: 2 });
const eventArbitrary = fc.record({
  fields: fc.record({
    title: textArbitrary.map((text) => `a${text}`),
    notes: textArbitrary,
    targetAt: instantArbitrary,
    allDay: fc.boolean(),
    archived: fc.boolean(),
    mode: fc.constantFrom(...MODES),
    repeat: fc.constantFrom(...REPEATS),
  }),
  background: fc.option(photoArbitrary),
  unit: fc.constantFrom('days', 'weeks'),
  reminders: buildList({
    offsetMinutes: fc.nat(525_600),
    soundId: fc.constant(null),
    enabled: fc.boolean(),
  }),
  resets: buildList({ resetAt: instantArbitrary, note: textArbitrary }),
  capsules: buildList({
    message: textArbitrary,
    unlockAt: instantArbitrary,
    openedAt: fc.option(instantArbitrary),
    photos: fc.array(photoArbitrary, { maxLength: 5 }),
  }),
});

async function addGeneratedEvent(
  stores,
  { fields, background, unit, reminders, resets, capsules },
) {
  const addPhoto = stores.photos.getState().add;
  const eventId = await addEvent(stores, {
    ...fields,
    backgroundUrl: background && (await addPhoto(background)),
  });
  const saveChild = (type, content) =>
    stores.records
      .getState()
      .save([
        { type, id: stores.services.cryptography.createId(), content: { ...content, eventId } },
      ]);

  await stores.events.updateDisplay(eventId, { unit });
  for (const reminder of reminders) await saveChild('reminder', reminder);
  for (const reset of resets) await saveChild('reset', reset);
  for (const { photos, ...capsule } of capsules) {
    await saveChild('capsule', { ...capsule, mediaPaths: await Promise.all(photos.map(addPhoto)) });
  }
}

test('backup then restore on a fresh install gives equal data', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(eventArbitrary, { minLength: 1, maxLength: 4 }), async (events) => {
      const [source, target] = [await openFreshInstall(), await openFreshInstall()];
      for (const event of events) await addGeneratedEvent(source, event);
      await restoreContent(target, await createContent(source));
      expect(await readUserData(target)).toEqual(await readUserData(source));
    }),
    { seed: 9, numRuns: 40 },
  );
});

test('a version 1 backup restores and writes back every entry', async () => {
  const listEntries = (text) =>
    text
      .trim()
      .split('\n')
      .slice(1)
      .map((line) => JSON.parse(line));
  const content = new TextDecoder().decode(await createContent(await openWithFixture()));
  expect(listEntries(content)).toMatchObject(listEntries(FIXTURE));
});

describe('contents', () => {
  test('a sealed capsule and its photos are omitted unless chosen', async () => {
    const content = new TextDecoder().decode(await createContent(await openWithFixture(), false));
    expect(content).not.toMatch(/Dear future me|capsule-photo/);
  });

  test('a sealed capsule is still sealed after a restore', async () => {
    const stores = await openWithFixture();
    expect(getCapsuleState(getActive(stores).capsule.get('letter'), stores.clock.getNowMs())).toBe(
      'sealed',
    );
  });

  test('the records of a deleted event are omitted', async () => {
    const stores = await openWithFixture();
    await stores.events.setDeleted('trip', true);
    expect(new TextDecoder().decode(await createContent(stores))).not.toContain('"trip"');
  });

  test('photos that are not on the device are counted', async () => {
    const stores = await openWithFixture();
    stores.services.photoDirectory.files.clear();
    const { missingPhotoCount } = await createBackupFile(stores, { includesSealedCapsules: true });
    expect(missingPhotoCount).toBe(2);
  });
});

describe('merging', () => {
  test('events that the backup lacks stay', async () => {
    const stores = await openFreshInstall();
    await addEvent(stores, { id: 'exam' });
    await restoreContent(stores, FIXTURE);
    expect([...getActive(stores).event.keys()]).toEqual(['exam', 'trip', 'habit']);
  });

  test('a second restore changes nothing', async () => {
    const stores = await openWithFixture();
    const active = getActive(stores);
    await restoreContent(stores, FIXTURE);
    expect(getActive(stores)).toBe(active);
  });

  test('an edit made after the backup stays', async () => {
    const stores = await openWithFixture();
    await renameTrip(stores, 'Porto');
    await restoreContent(stores, FIXTURE);
    expect(getActive(stores).event.get('trip').title).toBe('Porto');
  });

  test('a later backup wins over one that was restored before it', async () => {
    const source = await openWithFixture();
    await renameTrip(source, 'Porto');
    const target = await openWithFixture();
    await restoreContent(target, await createContent(source));
    expect(getActive(target).event.get('trip').title).toBe('Porto');
  });

  test('a deleted event returns', async () => {
    const stores = await openWithFixture();
    await stores.events.setDeleted('trip', true);
    await restoreContent(stores, FIXTURE);
    expect(getActive(stores).event.has('trip')).toBe(true);
  });

  test('an unlocked badge replaces a locked one that was updated later', async () => {
    const stores = await openFreshInstall();
    const content = { code: 'firstEvent', unlockedAt: null, progress: 0, target: 1 };
    await stores.records.getState().save([{ type: 'achievement', id: 'firstEvent', content }]);
    await restoreContent(stores, FIXTURE);
    expect(getActive(stores).achievement.get('firstEvent').unlockedAt).toBe(
      '2026-12-01T10:00:00.000Z',
    );
  });

  test('a signed-in restore is pending upload', async () => {
    const stores = await openFreshInstall();
    stores.records.getState().setOwnerId('user');
    await restoreContent(stores, FIXTURE);
    expect(getActive(stores).event.get('trip')).toMatchObject({
      ownerId: 'user',
      syncState: 'pending',
    });
  });
});

describe('bad files', () => {
  test.each([
    ['notBackup', ''],
    ['notBackup', 'title,date\nTrip,2027-04-17'],
    ['newerVersion', '{"format":"yonday-backup","version":2}'],
    ['damaged', FIXTURE.split('\n')[0]],
  ])('%s is refused', async (code, content) => {
    await expect(readContent(content)).rejects.toMatchObject({ code });
  });

  test.each([
    ['a truncated last line', FIXTURE.slice(0, -10), 1],
    ['a photo path outside the directory', FIXTURE.replace('"path":"', '"path":"../'), 1],
    ['an invalid event with a reset and a display', FIXTURE.replace('"countup"', '"sideways"'), 3],
  ])('%s is counted as damage', async (_name, content, damagedCount) => {
    expect(await readContent(content)).toMatchObject({ damagedCount });
  });
});
