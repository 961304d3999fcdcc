import { setPremium } from '../../tests/support/premium';
import { addEvent, launchStores, openStores } from '../../tests/support/testStores';
import { liveActivitiesValue } from './liveActivityStore';

const getSystem = (stores) => stores.services.liveActivities.system;
const listContents = (stores) => Object.values(getSystem(stores).getState().contents);
const listStored = (stores) => liveActivitiesValue.read(stores.records.getState());
const reconcile = (stores) => stores.liveActivities.getState().reconcile();

async function startFor(stores, id) {
  await addEvent(stores, { id, title: id });
  return stores.liveActivities.getState().startActivity(id);
}

test('starts a static activity for a free user', async () => {
  const stores = await openStores();
  await startFor(stores, 'a');
  expect(listContents(stores)).toMatchObject([{ title: 'a', isAnimated: false }]);
});

test('refuses the second activity of a free user', async () => {
  const stores = await openStores();
  await startFor(stores, 'a');
  expect(await startFor(stores, 'b')).toBe('limitReached');
});

test('starts several animated activities for a subscriber', async () => {
  const stores = await openStores();
  await setPremium(stores);
  await startFor(stores, 'a');
  await startFor(stores, 'b');
  expect(listContents(stores)).toMatchObject([{ isAnimated: true }, { isAnimated: true }]);
});

test('starts one activity for two simultaneous requests', async () => {
  const stores = await openStores();
  await setPremium(stores);
  await Promise.all([startFor(stores, 'a'), startFor(stores, 'a')]);
  expect(listContents(stores)).toHaveLength(1);
});

test('reports that the system has denied activities', async () => {
  const stores = await openStores();
  getSystem(stores).setState({ isAllowed: false });
  expect(await startFor(stores, 'a')).toBe('denied');
});

test('keeps only the oldest activity after a lapse, and makes it static', async () => {
  const stores = await openStores();
  await setPremium(stores);
  await startFor(stores, 'a');
  await startFor(stores, 'b');
  await setPremium(stores, false);
  await reconcile(stores);
  expect(listContents(stores)).toMatchObject([{ title: 'a', isAnimated: false }]);
});

test('ends an activity when the user stops it', async () => {
  const stores = await openStores();
  await startFor(stores, 'a');
  await stores.liveActivities.getState().stopActivity('a');
  expect(listContents(stores)).toEqual([]);
});

test('ends an activity by itself when its event is deleted', async () => {
  const stores = await launchStores();
  await startFor(stores, 'a');
  await stores.events.setDeleted('a', true);
  await new Promise((resolve) => getSystem(stores).subscribe(resolve));
  expect(listContents(stores)).toEqual([]);
});

test('hides the title of a running activity', async () => {
  const stores = await openStores();
  await startFor(stores, 'a');
  await stores.settings.getState().update({ hideTitlesOnLockScreen: true });
  await reconcile(stores);
  expect(listContents(stores)).toMatchObject([{ title: 'Event', emoji: '' }]);
});

test('removes the record of an activity that was dismissed while the app was closed', async () => {
  const stores = await openStores();
  await startFor(stores, 'a');
  getSystem(stores).setState({ contents: {} });
  const restarted = await openStores(stores.services);
  await reconcile(restarted);
  expect(listStored(restarted)).toEqual([]);
});

test('ends a system activity that has no record', async () => {
  const stores = await openStores();
  await stores.services.liveActivities.start({ endsMs: Infinity });
  await reconcile(stores);
  expect(listContents(stores)).toEqual([]);
});

test('dismisses an expired activity that the system still shows', async () => {
  const stores = await openStores();
  await startFor(stores, 'a');
  stores.services.liveActivities.listIds = async () =>
    Object.keys(getSystem(stores).getState().contents);
  stores.services.device.setNow('2027-01-10T22:05:00.000Z');
  await reconcile(stores);
  expect(listContents(stores)).toEqual([]);
});

test('frees the limit after 8 hours', async () => {
  const stores = await openStores();
  await startFor(stores, 'a');
  stores.services.device.setNow('2027-01-10T22:05:00.000Z');
  expect(await startFor(stores, 'b')).toBe('started');
});
