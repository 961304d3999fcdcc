import { createTestServices } from '../../tests/support/testServices';
import { openStores } from '../../tests/support/testStores';
import { BackendError } from '../services/backend/Backend';

async function listNames({ diagnostics }) {
  return (await diagnostics.getState().readLog()).map(({ name }) => name);
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => undefined));
afterEach(() => jest.restoreAllMocks());

test('the log survives a restart', async () => {
  const stores = await openStores();
  stores.diagnostics.getState().logScreen('Home');
  await listNames(stores);

  expect(await listNames(await openStores(stores.services))).toEqual(['Home']);
});

test('an error is logged by its code, without its message', async () => {
  const stores = await openStores();

  stores.diagnostics.getState().logError('sync.push', new BackendError('internal', 'Secret trip'));

  expect(await listNames(stores)).toEqual(['sync.push:internal']);
  expect(stores.services.keyValueStore.items.get('diagnosticsLog')).not.toContain('Secret');
});

test('a name that is not an identifier is not logged', async () => {
  const stores = await openStores();

  stores.diagnostics.getState().logScreen('Trip to Lisbon');

  expect(await listNames(stores)).toEqual([]);
});

test('the log keeps the latest 50 entries', async () => {
  const stores = await openStores();
  const names = Array.from({ length: 60 }, (_, index) => `Screen${index}`);

  names.forEach(stores.diagnostics.getState().logScreen);

  expect(await listNames(stores)).toEqual(names.slice(10));
});

test('opting out clears the log', async () => {
  const stores = await openStores();
  stores.diagnostics.getState().logScreen('Home');

  await stores.settings.getState().update({ analyticsOptOut: true });

  expect(await listNames(stores)).toEqual([]);
});

test('nothing is logged after opting out', async () => {
  const stores = await openStores(createTestServices({ settings: { analyticsOptOut: true } }));

  stores.diagnostics.getState().logScreen('Home');

  expect(await listNames(stores)).toEqual([]);
});

test('a corrupt log is replaced', async () => {
  const stores = await openStores();
  stores.services.keyValueStore.items.set('diagnosticsLog', '[{');

  stores.diagnostics.getState().logScreen('Home');

  expect(await listNames(stores)).toEqual(['Home']);
});
