import AsyncStorage from '@react-native-async-storage/async-storage';
import { browserLocalPersistence, getReactNativePersistence } from 'firebase/auth';
import { Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { createFirebaseServices } from '../src/services/firebase/firebaseClient';
import type { Services } from '../src/services/Services';
import { connectToEmulators } from './connectToEmulators';
import { DEFAULT_EMULATOR_PORTS, type EmulatorAddress, LOOPBACK_HOST } from './emulatorAddress';
import type { FakeDevice } from './fakeDevice';
import { createFakeIdentityProviders, type ProviderOutcome } from './fakeIdentityProviders';
import { simulateAuthNetwork, simulateBackendNetwork } from './simulatedNetwork';

declare global {
  /** Set by the browser tests, whose emulators start on free ports after the bundle is built. */
  var emulatorAddress: EmulatorAddress | undefined;
}

/** What the dev menu changes. */
export const signInControls = createStore<{ outcome: ProviderOutcome; delayMs: number }>(() => ({
  outcome: 'authorized',
  delayMs: 0,
}));

function getEmulatorAddress(): EmulatorAddress {
  if (globalThis.emulatorAddress) return globalThis.emulatorAddress;
  const json = process.env.EXPO_PUBLIC_EMULATOR_ADDRESS;
  return json ? JSON.parse(json) : { host: LOOPBACK_HOST, ports: DEFAULT_EMULATOR_PORTS };
}

/** The real Firebase services, connected to the emulators. */
export function createEmulatorServices(device: FakeDevice): Pick<Services, 'auth' | 'backend'> {
  const persistence =
    Platform.OS === 'web' ? browserLocalPersistence : getReactNativePersistence(AsyncStorage);
  const { client, functionsUrl } = connectToEmulators(getEmulatorAddress(), persistence);
  const { auth, backend } = createFirebaseServices(
    client,
    functionsUrl,
    createFakeIdentityProviders(() => signInControls.getState().outcome),
  );
  return {
    auth: simulateAuthNetwork(auth, device, () => signInControls.getState().delayMs),
    backend: simulateBackendNetwork(backend, device),
  };
}
