import { BackendError } from '../../src/services/backend/Backend';
import { syncCheckpoint } from '../../src/stores/sync/checkpointValue';
import { EVENT_ID, openPhone, openSyncedPhones, syncInOrder } from '../support/sync/syncedPhones';
import { addEvent } from '../support/testStores';

const PHOTO_BYTES = new Uint8Array([1, 2, 3]);

const syncWithPhotos = (phone) => phone.getStatus().retry();

const setBackground = (phone, backgroundUrl) =>
  phone.save({ type: 'event', id: EVENT_ID, content: { backgroundUrl } });

async function openPhonesWithPhoto() {
  const { first, second } = await openSyncedPhones();
  const { mediaStore } = first.services;
  Object.assign(second.services.mediaStore, mediaStore);
  const path = await first.stores.photos.getState().add(PHOTO_BYTES);
  await setBackground(first, path);
  return { first, second, mediaStore, path };
}

test('a failed upload stays queued and keeps the local copy', async () => {
  const { first, mediaStore, path } = await openPhonesWithPhoto();
  mediaStore.controls.setState({ shouldFail: true });

  await syncWithPhotos(first);

  expect(first.getStatus().queuedPhotoCount).toBe(1);
  expect(await first.stores.photos.getState().read(path)).toEqual(PHOTO_BYTES);
});

test('a failed upload does not block the edit', async () => {
  const { first, second, mediaStore, path } = await openPhonesWithPhoto();
  mediaStore.controls.setState({ shouldFail: true });

  await syncInOrder(first, second);

  expect(second.getEvent().backgroundUrl).toBe(path);
});

test('a queued upload survives a restart and reaches the other device', async () => {
  const { first, second, mediaStore, path } = await openPhonesWithPhoto();
  mediaStore.controls.setState({ shouldFail: true });
  await syncWithPhotos(first);
  mediaStore.controls.setState({ shouldFail: false });
  await syncWithPhotos(second);

  await syncWithPhotos(await openPhone(first.services));
  await syncWithPhotos(second);

  expect(await second.stores.photos.getState().read(path)).toEqual(PHOTO_BYTES);
});

test('a queued upload survives a reset of the checkpoint', async () => {
  const { first, mediaStore, path } = await openPhonesWithPhoto();
  mediaStore.controls.setState({ shouldFail: true });
  await syncWithPhotos(first);
  mediaStore.controls.setState({ shouldFail: false });

  await syncCheckpoint.update(first.stores.records, () => null);
  await syncWithPhotos(first);

  expect(await mediaStore.get(path)).toEqual(PHOTO_BYTES);
});

test('a photo that no record refers to is removed from the MediaStore', async () => {
  const { first, mediaStore, path } = await openPhonesWithPhoto();
  await syncWithPhotos(first);

  await setBackground(first, null);
  await syncWithPhotos(first);

  expect(await mediaStore.get(path)).toBeNull();
});

test('a photo past the quota stays queued and is reported', async () => {
  const { first, mediaStore } = await openPhonesWithPhoto();
  mediaStore.put = () =>
    Promise.reject(
      new BackendError('resource-exhausted', 'Quota reached', { reason: 'photoQuota' }),
    );

  await syncWithPhotos(first);

  expect(first.getStatus()).toMatchObject({ queuedPhotoCount: 1, isPhotoQuotaReached: true });
});

test('an overloaded server is not reported as a full quota', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  const { first, mediaStore } = await openPhonesWithPhoto();
  mediaStore.put = () => Promise.reject(new BackendError('resource-exhausted', 'HTTP status 429'));

  await syncWithPhotos(first);

  expect(first.getStatus()).toMatchObject({
    isPhotoQuotaReached: false,
    photoFailure: 'unexpected',
  });
});

test('an unreachable server is not asked for the remaining photos', async () => {
  const { first, mediaStore, path } = await openPhonesWithPhoto();
  await addEvent(first.stores, {
    backgroundUrl: await first.stores.photos.getState().add(PHOTO_BYTES),
  });
  mediaStore.put = jest.fn().mockRejectedValue(new BackendError('deadline-exceeded', 'Timeout'));

  await syncWithPhotos(first);

  expect(mediaStore.put).toHaveBeenCalled();
  expect(mediaStore.put.mock.calls.filter(([sentPath]) => sentPath !== path)).toEqual([]);
});
