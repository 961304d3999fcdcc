import { createFakeDevice } from '../../../dev/fakeDevice';
import { BackendError } from '../../../src/services/backend/Backend';
import { signInTestUser } from '../fakeCloud';
import { createSqliteFile } from '../sqliteFile';
import { createTestServices } from '../testServices';
import { openStores } from '../testStores';

/** One in-memory database that survives restarts. */
function createPersistentMemoryFile() {
  const file = createSqliteFile(':memory:');
  let connection;
  return {
    ...file,
    connect: () => (connection ??= file.connect()),
    close: async () => (await connection).closeAsync(),
  };
}

/** The real stores, with ids and a clock that depend only on the simulation's seed. */
export async function createSimulatedPhone({ name, uid, server, clockOffsetMs, sendRequest }) {
  const databaseFile = createPersistentMemoryFile();
  const defaults = createTestServices({ databaseFile });
  const device = createFakeDevice({ ...defaults.device, getNowMs: () => server.nowMs });
  device.overrides.setState({ clockOffsetMs });
  let idCount = 0;

  const phone = {
    name,
    device,
    stores: null,
    isSyncing: false,
    close: databaseFile.close,
    createId: () => `${name}-${++idCount}`,
    setOnline: (isOnline) => device.overrides.setState({ isOnline }),
    /** Discards everything that is not in the database or AsyncStorage. */
    async restart() {
      phone.stores = await openStores(services);
      await signInTestUser(phone.stores, { uid, email: null, provider: 'password' });
      await phone.stores.records.getState().purgeExpired();
    },
    async sync() {
      phone.isSyncing = true;
      await phone.stores.sync.getState().syncNow();
      phone.isSyncing = false;
      if (phone.stores.sync.getState().failure === 'unexpected') {
        throw new Error(`Sync on phone ${name} failed with an unexpected error`);
      }
    },
  };
  const services = {
    ...defaults,
    device,
    cryptography: { ...defaults.cryptography, createId: phone.createId },
    backend: {
      ...defaults.backend,
      async call(functionName, request) {
        const response = await sendRequest(phone, functionName, request);
        if (!response) throw new BackendError('unavailable', `${functionName} got no response`);
        return response;
      },
    },
  };
  await phone.restart();
  return phone;
}
