import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import { createFirebaseClient, FUNCTIONS_REGION } from '../src/services/firebase/firebaseClient';
import { EMULATOR_PROJECT_ID, type EmulatorAddress } from './emulatorAddress';

export function connectToEmulators(
  { host, ports }: EmulatorAddress,
  persistence: Persistence,
  appName?: string,
) {
  const options = { projectId: EMULATOR_PROJECT_ID, apiKey: EMULATOR_PROJECT_ID };
  const client = createFirebaseClient(options, persistence, appName);
  for (const auth of [client.auth, client.stagingAuth]) {
    connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  }
  connectFirestoreEmulator(client.firestore, host, ports.firestore);
  connectFunctionsEmulator(client.functions, host, ports.functions);
  const functionsUrl = `http://${host}:${ports.functions}/${EMULATOR_PROJECT_ID}/${FUNCTIONS_REGION}`;
  return { client, functionsUrl };
}
