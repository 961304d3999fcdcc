import { setTimeout as sleep } from 'node:timers/promises';

import { TEST_PASSWORD } from '../../dev/testLogins';
import { createEmulatorPhonePair, waitForState } from '../support/sync/emulatorSync';
import { createPhoneDriver, EVENT_ID } from '../support/sync/syncedPhones';
import { addEvent, launchStores } from '../support/testStores';

/** Long enough for a revision to come back through the listener. */
const SETTLE_MS = 1500;

const waitForTitle = (phone, title) =>
  waitForState(phone.stores.records, ({ active }) => active.event.get(EVENT_ID)?.title === title);

async function launchPhones() {
  const phones = [];
  for (const services of await createEmulatorPhonePair()) {
    phones.push(createPhoneDriver(await launchStores(services)));
  }
  await addEvent(phones[0].stores, { id: EVENT_ID });
  await waitForTitle(phones[1], 'Trip');
  return phones;
}

test('acceptance check 8: an offline edit reaches the other device within 30 seconds', async () => {
  const [first, second] = await launchPhones();
  first.setOnline(false);
  await first.rename('Lisbon');
  expect(first.getEvent().syncState).toBe('pending');

  first.setOnline(true);
  await waitForTitle(second, 'Lisbon');

  expect(second.listConflicts()).toEqual([]);
});

test('one edit costs one push here and one pull on the other device', async () => {
  const [first, second] = await launchPhones();
  await sleep(SETTLE_MS);
  await Promise.all([first.sync(), second.sync()]);
  [first, second].forEach((phone) => phone.takeCalls());

  await first.rename('Lisbon');
  await waitForTitle(second, 'Lisbon');
  await sleep(SETTLE_MS);

  expect([first.takeCalls(), second.takeCalls()]).toEqual([['pushChanges'], ['pullChanges']]);
});

test('a reset made on one device shows on the other', async () => {
  const [first, second] = await launchPhones();
  const reset = { eventId: EVENT_ID, resetAt: '2027-01-09T12:00:00.000Z', note: 'Again' };

  await first.stores.events.addReset(reset);
  await waitForState(second.stores.records, ({ active }) => active.reset.size > 0);

  expect(second.listChildren('reset')).toMatchObject([reset]);
});

test('a photo appears on the second device', async () => {
  const [first, second] = await launchPhones();
  const bytes = new Uint8Array([1, 2, 3]);
  const path = await first.stores.photos.getState().add(bytes);

  await first.save({ type: 'event', id: EVENT_ID, content: { backgroundUrl: path } });
  await waitForState(second.stores.photos, ({ writeCounts }) => path in writeCounts);

  expect(await second.stores.photos.getState().read(path)).toEqual(bytes);
});

test('deleting the account on one device signs the other out and leaves it the events', async () => {
  const [first, second] = await launchPhones();
  const { user, deleteAccount } = first.stores.account.getState();
  const confirmation = { provider: 'password', email: user.email, password: TEST_PASSWORD };

  await deleteAccount(confirmation, { shouldKeepEvents: false });
  await waitForState(second.stores.account, (account) => account.user === null);

  expect(first.getEvent()).toBeUndefined();
  expect(second.getEvent()).toMatchObject({ title: 'Trip', ownerId: null });
});
