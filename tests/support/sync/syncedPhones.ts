import { getEventChildren } from '../../../src/domain/records/recordTables';
import { listConflicts } from '../../../src/domain/sync/conflicts';
import { BackendError } from '../../../src/services/backend/Backend';
import { TEST_USER } from '../fakeCloud';
import { createTestServices } from '../testServices';
import { addEvent, openStores } from '../testStores';
import { createSyncServer } from './syncServer';

export const EVENT_ID = 'trip';

export function createConnectedServices(server, options) {
  const services = createTestServices(options);
  Object.assign(services.backend.handlers, server.handlers, {
    // The other functions that a signed-in app calls at launch.
    getEntitlement: () => ({ premium: false, productId: null, expiresAt: null }),
    listShareLinks: () => ({ links: [] }),
  });
  services.auth.setUser(TEST_USER);
  return services;
}

/** Shorthands for what sync tests do with one phone's stores. */
export function createPhoneDriver(stores) {
  const { services, records, sync, clock } = stores;
  const getTables = () => records.getState().active;
  return {
    stores,
    services,
    getTables,
    sync: () => sync.getState().syncNow(),
    getStatus: () => sync.getState(),
    setOnline: (isOnline) => services.device.overrides.setState({ isOnline }),
    save: (edit) => records.getState().save([edit]),
    rename: (title) =>
      records.getState().save([{ type: 'event', id: EVENT_ID, content: { title } }]),
    getEvent: () => getTables().event.get(EVENT_ID),
    listChildren: (type) => getEventChildren(getTables(), type, EVENT_ID),
    listConflicts: () => listConflicts(records.getState(), clock.getNowMs()),
    /** The sync and media functions called since the previous `takeCalls`. */
    takeCalls: () =>
      services.backend.calls
        .splice(0)
        .map(({ functionName }) => functionName)
        .filter((name) => /Changes$|Media$/.test(name)),
    /** The next call of `functionName` reaches the server, then `action` runs, then it returns. */
    interceptNextResponse(functionName, action) {
      const { handlers } = services.backend;
      const handler = handlers[functionName];
      handlers[functionName] = async (request) => {
        handlers[functionName] = handler;
        const response = await handler(request);
        await action();
        return response;
      };
    },
  };
}

export function dropResponse() {
  throw new BackendError('unavailable', 'The request got no response');
}

export function exceedDeadline() {
  throw new BackendError('deadline-exceeded', 'The request timed out');
}

export function refuseDeletedAccount() {
  throw new BackendError('permission-denied', 'The account has been deleted', {
    reason: 'accountDeleted',
  });
}

/** A signed-in phone that syncs only when told to. */
export async function openPhone(services) {
  const stores = await openStores(services);
  await stores.account.getState().refresh();
  return createPhoneDriver(stores);
}

export async function syncInOrder(...phones) {
  for (const phone of phones) await phone.sync();
}

/** Two phones that share the event "Trip". The second one's clock is a minute ahead. */
export async function openSyncedPhones(options = {}) {
  const server = createSyncServer();
  const first = await openPhone(createConnectedServices(server, options));
  const second = await openPhone(
    createConnectedServices(server, { ...options, now: '2027-01-10T14:01:00.000Z' }),
  );
  await addEvent(first.stores, { id: EVENT_ID });
  await syncInOrder(first, second);
  return { server, first, second, account: server.storage.getAccount(TEST_USER.uid) };
}

export function buildEventEdits(eventCount, buildContent) {
  return Array.from({ length: eventCount }, (_, index) => ({
    type: 'event',
    id: `event-${index}`,
    content: buildContent({ title: `Event ${index}` }),
  }));
}
