import { type FirebaseOptions, initializeApp } from 'firebase/app';
import { type Auth, initializeAuth, inMemoryPersistence, type Persistence } from 'firebase/auth';
import type { FirestoreSettings } from 'firebase/firestore';
import { type Functions, getFunctions } from 'firebase/functions';

import { FUNCTIONS_REGION } from '../../domain/functionsUrl';
import { createFirebaseAuth } from '../auth/firebaseAuth';
import type { IdentityProviders } from '../auth/IdentityProviders';
import { createFirebaseBackend } from '../backend/firebaseBackend';
import type { Services } from '../Services';

export interface FirebaseClient {
  auth: Auth;
  stagingAuth: Auth;
  firestoreSettings: FirestoreSettings;
  functions: Functions;
}

/** Makes no request unless `persistence` holds a login. */
export function createFirebaseClient(
  options: FirebaseOptions,
  persistence: Persistence,
  appName = 'yonday',
): FirebaseClient {
  const app = initializeApp(options, appName);
  const stagingApp = initializeApp(options, `${appName}-staging`);
  return {
    auth: initializeAuth(app, { persistence }),
    stagingAuth: initializeAuth(stagingApp, { persistence: inMemoryPersistence }),
    firestoreSettings: {},
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}

export function createFirebaseServices(
  client: FirebaseClient,
  functionsUrl: string,
  identityProviders: IdentityProviders,
): Pick<Services, 'auth' | 'backend'> {
  return {
    auth: createFirebaseAuth(client.auth, client.stagingAuth, identityProviders),
    backend: createFirebaseBackend(client, functionsUrl),
  };
}
