import { getMedia, putMedia, removeMedia } from '../../functions/src/sync/media';
import { TEST_USER } from '../support/fakeCloud';
import {
  exceedDeadline,
  openPhone,
  openSyncedPhones,
  syncInOrder,
} from '../support/sync/syncedPhones';
import { addEvent } from '../support/testStores';

const LOCAL_PHOTO = new Uint8Array([1]);
const REMOTE_PHOTO = new Uint8Array([2]);
const REMOVED_PHOTO = new Uint8Array([3]);

/** What each phone holds after the divergent edits of `openDivergedPhones` have synced. */
const CONVERGED_STATE = {
  titles: ['Later', 'Local', 'Remote', 'Without photo'],
  losingTitles: ['Earlier'],
  photos: [[...LOCAL_PHOTO], [...REMOTE_PHOTO]],
  pendingCount: 0,
  queuedPhotoCount: 0,
  failure: null,
  photoFailure: null,
};

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => undefined));

const syncWithPhotos = (phone) => phone.getStatus().retry();

/** Routes the phone's MediaStore through `backend.handlers` to the functions' own handlers. */
function connectMediaStore({ services: { backend, mediaStore } }, { storage }) {
  Object.assign(backend.handlers, {
    putMedia: ({ path, bytes }) => putMedia(storage, TEST_USER.uid, path, bytes),
    getMedia: ({ path }) => getMedia(storage, TEST_USER.uid, path),
    removeMedia: ({ path }) => removeMedia(storage, TEST_USER.uid, path),
  });
  Object.assign(mediaStore, {
    put: (path, bytes) => backend.call('putMedia', { path, bytes }),
    get: (path) => backend.call('getMedia', { path }),
    remove: (path) => backend.call('removeMedia', { path }),
  });
}

async function addEventWithPhoto({ stores }, title, bytes) {
  return addEvent(stores, { title, backgroundUrl: await stores.photos.getState().add(bytes) });
}

/** The next sync of `phone` calls every function, and loses one conflict to `other`. */
async function openDivergedPhones() {
  const { server, account, first: phone, second: other } = await openSyncedPhones();
  [phone, other].forEach((device) => connectMediaStore(device, server));
  const id = await addEventWithPhoto(phone, 'Without photo', REMOVED_PHOTO);
  await syncWithPhotos(phone);

  await other.rename('Later');
  await addEventWithPhoto(other, 'Remote', REMOTE_PHOTO);
  await syncWithPhotos(other);

  await phone.rename('Earlier');
  await addEventWithPhoto(phone, 'Local', LOCAL_PHOTO);
  await phone.save({ type: 'event', id, content: { backgroundUrl: null } });
  return { phone, other, account };
}

async function readState(phone) {
  const events = [...phone.getTables().event.values()];
  const paths = events.flatMap(({ backgroundUrl }) => backgroundUrl ?? []);
  const photos = await Promise.all(paths.map(phone.stores.photos.getState().read));
  const { pendingCount, queuedPhotoCount, failure, photoFailure } = phone.getStatus();
  return {
    titles: events.map(({ title }) => title).sort(),
    losingTitles: phone.listConflicts().map(({ losing }) => losing.title),
    photos: photos.map((bytes) => bytes && [...bytes]).sort(),
    pendingCount,
    queuedPhotoCount,
    failure,
    photoFailure,
  };
}

async function expectConvergence({ phone, other, account }) {
  await syncWithPhotos(phone);
  expect(account.counters.photoCount).toBe(CONVERGED_STATE.photos.length);
  await syncWithPhotos(other);
  expect(await readState(phone)).toEqual(CONVERGED_STATE);
  expect(await readState(other)).toEqual(CONVERGED_STATE);
}

describe.each([
  ['before', exceedDeadline],
  ['after', (runHandler) => runHandler().then(exceedDeadline)],
])('a timeout %s the handler runs is reported and loses nothing:', (_name, timeOut) => {
  test.each([
    ['pushChanges', 'failure'],
    ['pullChanges', 'failure'],
    ['putMedia', 'photoFailure'],
    ['getMedia', 'photoFailure'],
    ['removeMedia', 'photoFailure'],
  ])('%s', async (functionName, statusField) => {
    const setup = await openDivergedPhones();
    const { handlers } = setup.phone.services.backend;
    const handler = handlers[functionName];
    handlers[functionName] = (request) => timeOut(() => handler(request));

    await syncWithPhotos(setup.phone);

    expect(setup.phone.getStatus()[statusField]).toBe('unreachable');
    handlers[functionName] = handler;
    await expectConvergence(setup);
  });
});

/**
 * A step is an SQL statement, a write to AsyncStorage or a file, a request or a response. After
 * `stepCount` steps nothing more takes effect, as if the process had ended.
 */
function limitSteps({ databaseFile, keyValueStore, photoDirectory, backend }, stepCount) {
  let attemptedCount = 0;
  const spies = [];
  function countStep() {
    if (++attemptedCount > stepCount) throw new Error('The process has ended');
  }
  function wrapStep(object, methodName, countResponse = (response) => response) {
    const method = object[methodName].bind(object);
    const spy = jest.spyOn(object, methodName);
    spies.push(spy);
    spy.mockImplementation((...parameters) => {
      countStep();
      return countResponse(method(...parameters));
    });
  }
  wrapStep(databaseFile.sqlite, 'exec');
  wrapStep(databaseFile.sqlite, 'prepare');
  wrapStep(keyValueStore, 'setItem');
  wrapStep(photoDirectory, 'write');
  wrapStep(backend, 'call', (response) => response.finally(countStep));
  return {
    hasEnded: () => attemptedCount > stepCount,
    restore: () => spies.forEach((spy) => spy.mockRestore()),
  };
}

test('a process that ends at any step of a sync loses and duplicates nothing', async () => {
  let stepCount = 0;
  for (let hasEnded = true; hasEnded; stepCount++) {
    const setup = await openDivergedPhones();
    const { services } = setup.phone;
    const limit = limitSteps(services, stepCount);

    await syncWithPhotos(setup.phone);
    hasEnded = limit.hasEnded();
    limit.restore();
    services.databaseFile.sqlite.close();

    await expectConvergence({ ...setup, phone: await openPhone(services) });
  }
  // At least the requests, responses and transactions of the five functions.
  expect(stepCount).toBeGreaterThan(25);
}, 120_000);

test('a full disk is reported, and the pull completes once there is space', async () => {
  const { first, second } = await openSyncedPhones();
  for (let index = 0; index < 10; index++)
    await addEvent(first.stores, { notes: 'ü'.repeat(1000) });
  const { sqlite } = second.services.databaseFile;
  sqlite.pragma('max_page_count = 1');

  await syncInOrder(first, second);
  expect(second.getStatus().failure).toBe('storageFull');

  sqlite.pragma('max_page_count = 10000');
  await second.sync();
  expect(second.getTables().event.size).toBe(11);
});
