import { addEvent, launchStores } from '../../tests/support/testStores';

test('a saved event is in the store', async () => {
  const stores = await launchStores();
  const eventId = await addEvent(stores);
  expect(stores.records.getState().active.event.get(eventId).title).toBe('Trip');
});
