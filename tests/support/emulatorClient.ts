import { randomUUID } from 'node:crypto';

import { deleteApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';

import { connectToEmulators } from '../../dev/connectToEmulators';
import { createFakeIdentityProviders } from '../../dev/fakeIdentityProviders';
import { simulateAuthNetwork, simulateBackendNetwork } from '../../dev/simulatedNetwork';
import { TEST_PASSWORD } from '../../dev/testLogins';
import { createFirebaseServices } from '../../src/services/firebase/firebaseClient';
import { registerCleanup } from './cleanup';
import { createTestServices } from './testServices';

export function getEmulatorAddress() {
  const json = process.env.EXPO_PUBLIC_EMULATOR_ADDRESS;
  if (!json) throw new Error('No emulators: run this through dev/scripts/withEmulators.ts');
  return JSON.parse(json);
}

/** A login that no other test uses, so that tests share the emulators without clearing them. */
export function buildLogin() {
  return { email: `${randomUUID()}@example.com`, password: TEST_PASSWORD };
}

/** The real `auth` and `backend` services, signed out. */
export function createEmulatorClient() {
  const { client, functionsUrl } = connectToEmulators(
    getEmulatorAddress(),
    inMemoryPersistence,
    randomUUID(),
  );
  registerCleanup(() => Promise.all([client.auth.app, client.stagingAuth.app].map(deleteApp)));
  const identityProviders = createFakeIdentityProviders();
  identityProviders.subject = randomUUID();
  const services = createFirebaseServices(client, functionsUrl, identityProviders);
  return { ...services, call: services.backend.call, identityProviders, firebase: client };
}

/** A client that is signed in to `login`, or to a new account. */
export async function createSignedInClient(existingLogin) {
  const client = createEmulatorClient();
  const login = existingLogin ?? buildLogin();
  await (existingLogin
    ? client.auth.signIn({ provider: 'password', ...login })
    : client.auth.signUp(login));
  return { ...client, login, uid: (await client.auth.getUser()).uid };
}

/** One phone on the real clock that uses `client`. `backend.calls` lists its calls. */
export function createEmulatorPhone(client = createEmulatorClient(), options = {}) {
  const services = createTestServices({ now: new Date().toISOString(), ...options });
  const backend = simulateBackendNetwork(client.backend, services.device);
  const calls = [];
  function call(functionName, request) {
    calls.push({ functionName, request });
    return backend.call(functionName, request);
  }
  return {
    ...services,
    auth: simulateAuthNetwork(client.auth, services.device),
    backend: { ...backend, call, calls },
  };
}
