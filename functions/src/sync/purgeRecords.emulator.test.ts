import { randomUUID } from 'node:crypto';

import { DAY_MS } from '../../../src/domain/time/localTime';
import { buildChange, createSyncApi } from '../../../tests/support/sync/changes';
import { createFirestoreServer } from '../../../tests/support/sync/emulatorSync';
import { TEST_NOW } from '../../../tests/support/testServices';
import { buildEvent } from '../../../tests/support/testStores';
import { getMedia, putMedia } from './media';

const PHOTO_EVENT = buildEvent({ backgroundUrl: 'photo.jpg' });
const REMINDER_CHANGE = buildChange({
  type: 'reminder',
  content: { eventId: 'trip', offsetMinutes: 60, soundId: null, enabled: true },
});

function createAccount() {
  const uid = randomUUID();
  const server = createFirestoreServer(uid);
  const { push, pull } = createSyncApi({ uid, call: (name, data) => server.handlers[name](data) });
  return {
    push,
    putPhoto: () => putMedia(server.storage, uid, 'photo.jpg', Buffer.from([1])),
    getPhoto: () => getMedia(server.storage, uid, 'photo.jpg'),
    /** Purges `dayCount` days after TEST_NOW, and resolves to the types of the remaining records. */
    async purgeOnDay(dayCount) {
      server.nowMs = Date.parse(TEST_NOW) + dayCount * DAY_MS;
      await server.purge();
      return (await pull()).records.map(({ type }) => type);
    },
  };
}

test('a deleted event and its reminder are purged after 30 days', async () => {
  const account = createAccount();
  await account.push([buildChange({ deletedAt: TEST_NOW }), REMINDER_CHANGE]);

  expect(await account.purgeOnDay(29)).toEqual(['event', 'reminder']);
  expect(await account.purgeOnDay(30)).toEqual([]);
});

test('the 30 days start when the server receives the deletion', async () => {
  const account = createAccount();
  await account.push([buildChange({ deletedAt: '2026-01-01T00:00:00.000Z' })]);

  expect(await account.purgeOnDay(1)).toEqual(['event']);
});

test('a restored event is not purged', async () => {
  const account = createAccount();
  await account.push([buildChange({ deletedAt: TEST_NOW })]);
  await account.push([buildChange({ baseRevision: 1 })]);

  expect(await account.purgeOnDay(30)).toEqual(['event']);
});

test('a losing version is purged after 7 days', async () => {
  const account = createAccount();
  await account.push([buildChange()]);
  await account.push([buildChange({ content: buildEvent({ title: 'Concurrent' }) })]);

  expect(await account.purgeOnDay(6)).toEqual(['event', 'losingVersion']);
  expect(await account.purgeOnDay(7)).toEqual(['event']);
});

test('a reminder whose event never arrives is purged', async () => {
  const account = createAccount();
  await account.push([REMINDER_CHANGE]);

  expect(await account.purgeOnDay(30)).toEqual([]);
});

test('a reminder that arrived before its event is kept', async () => {
  const account = createAccount();
  await account.push([REMINDER_CHANGE]);
  await account.push([buildChange()]);

  expect(await account.purgeOnDay(30)).toEqual(['reminder', 'event']);
});

test('a photo is purged with its event', async () => {
  const account = createAccount();
  await account.push([buildChange({ content: PHOTO_EVENT, deletedAt: TEST_NOW })]);
  await account.putPhoto();

  await account.purgeOnDay(30);

  expect(await account.getPhoto()).toBeNull();
});

test('a photo that a duplicate of the event shares is kept', async () => {
  const account = createAccount();
  await account.push([
    buildChange({ content: PHOTO_EVENT, deletedAt: TEST_NOW }),
    buildChange({ content: PHOTO_EVENT, id: 'duplicate' }),
  ]);
  await account.putPhoto();

  await account.purgeOnDay(30);

  expect(await account.getPhoto()).not.toBeNull();
});

test('more deletions than fit in one transaction are all purged', async () => {
  const account = createAccount();
  await account.push(
    Array.from({ length: 101 }, (_, index) => buildChange({ id: `${index}`, deletedAt: TEST_NOW })),
  );

  expect(await account.purgeOnDay(30)).toEqual([]);
});
