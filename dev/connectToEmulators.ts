import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFunctionsEmulator } from 'firebase/functions';

import { createFirebaseClient } from '../src/services/firebase/firebaseClient';
import {
  EMULATOR_PROJECT_ID,
  type EmulatorAddress,
  getEmulatorFunctionsUrl,
} from './emulatorAddress';

export function connectToEmulators(
  address: EmulatorAddress,
  persistence: Persistence,
  appName?: string,
) {
  const { host, ports } = address;
  const options = { projectId: EMULATOR_PROJECT_ID, apiKey: EMULATOR_PROJECT_ID };
  const client = createFirebaseClient(options, persistence, appName);
  for (const auth of [client.auth, client.stagingAuth]) {
    connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  }
  client.firestoreSettings = { host: `${host}:${ports.firestore}`, ssl: false };
  connectFunctionsEmulator(client.functions, host, ports.functions);
  return { client, functionsUrl: getEmulatorFunctionsUrl(address) };
}
