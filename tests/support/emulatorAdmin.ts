import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { EMULATOR_PROJECT_ID } from '../../dev/emulatorAddress';
import { registerCleanup } from './cleanup';

/** FunctionDependencies on the emulators, to inspect data or to call a handler in this process. */
export function createAdminDependencies({ getNowMs = () => Date.now() } = {}) {
  if (!process.env.FIRESTORE_EMULATOR_HOST) {
    throw new Error('No emulators: run this through dev/scripts/withEmulators.ts');
  }
  const app = initializeApp({ projectId: EMULATOR_PROJECT_ID }, randomUUID());
  const firestore = getFirestore(app);
  registerCleanup(async () => {
    await firestore.terminate();
    await deleteApp(app);
  });
  return { firestore, auth: getAuth(app), clock: { getNowMs } };
}
