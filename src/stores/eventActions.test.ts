import { addEvent, openStores } from '../../tests/support/testStores';

const getData = (stores) => stores.records.getState();
const PHOTO = new TextEncoder().encode('JFIF pixels');

async function deleteAndPurgeAt(now) {
  const stores = await openStores();
  const eventId = await addEvent(stores);
  await stores.events.updateDisplay(eventId, { unit: 'weeks' });
  await stores.events.setDeleted(eventId, true);
  stores.services.device.setNow(now);
  await getData(stores).purgeExpired();
  return getData(await openStores(stores.services));
}

test('a deleted event is kept for 30 days', async () => {
  expect((await deleteAndPurgeAt('2027-02-09T13:00:00Z')).deleted.event.size).toBe(1);
});

test('a deleted event is purged after 30 days, with its other records', async () => {
  const { deleted, active } = await deleteAndPurgeAt('2027-02-09T15:00:00Z');

  expect([deleted.event.size, active.eventDisplay.size]).toEqual([0, 0]);
});

test('an invalid edit is rejected with its field, and nothing is saved', async () => {
  const stores = await openStores();

  await expect(addEvent(stores, { title: '' })).rejects.toThrow('title');
  expect(getData(stores).active.event.size).toBe(0);
});

test('updatedAt increases after the clock is set back', async () => {
  const stores = await openStores();
  const eventId = await addEvent(stores);
  const { updatedAt } = getData(stores).active.event.get(eventId);
  stores.services.device.setNow('2026-01-10T14:00:00Z');

  await stores.events.setArchived(eventId, true);

  expect(Date.parse(getData(stores).active.event.get(eventId).updatedAt)).toBe(
    Date.parse(updatedAt) + 1,
  );
});

test('a failing commit listener does not fail the save', async () => {
  const stores = await openStores();
  getData(stores).subscribeToCommits(() => Promise.reject(new Error('Listener failed')));

  await addEvent(stores);

  expect(getData(stores).active.event.size).toBe(1);
});

test('any text is stored unchanged', async () => {
  const stores = await openStores();
  const notes = `'); DROP TABLE records; -- "\\ \u0000 \n 👨‍👩‍👧 \ud83d`;
  const eventId = await addEvent(stores, { notes });

  expect(getData(await openStores(stores.services)).active.event.get(eventId).notes).toBe(notes);
});

test('a duplicate has copies of the reminders', async () => {
  const stores = await openStores();
  const eventId = await addEvent(stores);
  const reminder = { id: 'reminder', offsetMinutes: 60, soundId: null, enabled: true };
  await stores.events.saveEvent({
    eventId,
    content: {},
    savedReminders: [reminder],
    removedReminderIds: [],
  });

  const copyId = await stores.events.duplicateEvent(eventId);

  expect([...getData(stores).active.reminder.values()].map((record) => record.eventId)).toEqual([
    eventId,
    copyId,
  ]);
});

describe('a photo', () => {
  test('is encrypted at rest', async () => {
    const { photos, services } = await openStores();
    const path = await photos.getState().add(PHOTO);

    expect(Buffer.from(services.photoDirectory.files.get(path)).includes('JFIF')).toBe(false);
    expect(await photos.getState().read(path)).toEqual(PHOTO);
  });

  test('that is damaged reads as missing', async () => {
    const { photos, services } = await openStores();
    const path = await photos.getState().add(PHOTO);
    services.photoDirectory.files.get(path)[14] ^= 1;

    expect(await photos.getState().read(path)).toBeNull();
  });

  test('that no record uses is removed at the next launch', async () => {
    const stores = await openStores();
    const backgroundUrl = await stores.photos.getState().add(PHOTO);
    await stores.photos.getState().add(PHOTO);
    await addEvent(stores, { backgroundUrl });

    await (await openStores(stores.services)).photos.getState().removeUnreferenced();

    expect(await stores.services.photoDirectory.list()).toEqual([backgroundUrl]);
  });
});
