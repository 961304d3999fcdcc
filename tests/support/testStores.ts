import { completeEventDraft } from '../../src/domain/records/event';
import { createLaunchStore } from '../../src/stores/launchStore';
import { startStores } from '../../src/stores/startStores';
import { registerCleanup } from './cleanup';
import { createTestServices, TEST_NOW } from './testServices';

/** Opens the stores without starting their subscriptions, as the background task does. */
export async function openStores(services = createTestServices()) {
  const launch = createLaunchStore(services);
  await launch.getState().open();
  const { stores, failure } = launch.getState();
  if (!stores) throw new Error(`The database did not open: ${failure}`);
  return stores;
}

/** Opens and starts the stores, as the app does. */
export async function launchStores(services = createTestServices()) {
  const stores = await openStores(services);
  const stop = startStores(stores);
  registerCleanup(stop);
  return { ...stores, stop };
}

/** By default "Trip", 12 days and 3 hours after TEST_NOW. */
export function buildEvent(fields = {}) {
  return completeEventDraft(
    {
      title: 'Trip',
      targetAt: '2027-01-22T17:00:00.000Z',
      allDay: false,
      timeZone: 'Europe/Berlin',
      repeat: 'none',
      ...fields,
    },
    Date.parse(TEST_NOW),
  );
}

/** Saves an event and resolves to its id. */
export async function addEvent(
  stores,
  { id = stores.services.cryptography.createId(), ...fields } = {},
) {
  await stores.records.getState().save([{ type: 'event', id, content: buildEvent(fields) }]);
  return id;
}
