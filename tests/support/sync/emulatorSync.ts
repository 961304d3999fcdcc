import { createFirestoreStorage } from '../../../functions/src/sync/firestoreStorage';
import { createCloudMediaStore } from '../../../src/services/mediaStore/cloudMediaStore';
import { createAdminDependencies } from '../emulatorAdmin';
import { createEmulatorPhone, createSignedInClient } from '../emulatorClient';
import { createSyncServer } from './syncServer';

/** The handlers on the Firestore emulator. The purge leaves other tests' accounts alone. */
export function createFirestoreServer(uid) {
  const storage = createFirestoreStorage(createAdminDependencies().firestore);
  return createSyncServer({
    ...storage,
    listUidsWithDueDocuments: async (nowMs) =>
      (await storage.listUidsWithDueDocuments(nowMs)).filter((dueUid) => dueUid === uid),
  });
}

/** The services of two phones that are signed in to one new account, with the real MediaStore. */
export async function createEmulatorPhonePair() {
  const firstClient = await createSignedInClient();
  const secondClient = await createSignedInClient(firstClient.login);
  return [firstClient, secondClient].map((client) => {
    const services = createEmulatorPhone(client);
    return { ...services, mediaStore: createCloudMediaStore(services.backend) };
  });
}

/** Resolves once `predicate` holds for the zustand `store`, and rejects after `timeoutMs`. */
export function waitForState(store, predicate, timeoutMs = 30_000) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      unsubscribe();
      reject(new Error(`${predicate} did not hold within ${timeoutMs} ms`));
    }, timeoutMs);
    const unsubscribe = store.subscribe(checkState);
    function checkState() {
      if (!predicate(store.getState())) return;
      clearTimeout(timer);
      unsubscribe();
      resolve();
    }
    checkState();
  });
}
