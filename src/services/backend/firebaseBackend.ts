import type { Auth } from 'firebase/auth';
import type { FirestoreSettings } from 'firebase/firestore';
import { type Functions, type FunctionsError, httpsCallable } from 'firebase/functions';

import { type Backend, BACKEND_ERROR_CODES, BackendError } from './Backend';

function toBackendError({ code, message, details }: FunctionsError): BackendError {
  // The SDK reports a request that got no response as "internal" with HTTP status 0.
  if (code === 'functions/internal' && message.endsWith('[0]')) {
    return new BackendError('unavailable', 'The request got no response');
  }
  const backendCode = BACKEND_ERROR_CODES.find((name) => code === `functions/${name}`);
  return new BackendError(backendCode ?? 'internal', message, details);
}

interface BackendClient {
  auth: Auth;
  functions: Functions;
  firestoreSettings: FirestoreSettings;
}

export function createFirebaseBackend(
  { auth, functions, firestoreSettings }: BackendClient,
  functionsUrl: string,
): Backend {
  async function sendRequest(functionName: string, request: unknown) {
    try {
      return (await httpsCallable(functions, functionName)(request)).data;
    } catch (error) {
      throw toBackendError(error as FunctionsError);
    }
  }

  return {
    async call(functionName, request) {
      const user = auth.currentUser;
      try {
        return await sendRequest(functionName, request);
      } catch (error) {
        if (!user || (error as BackendError).code !== 'unauthenticated') throw error;
        // The SDK sends no ID token if its refresh failed, and an expired one if the device's clock
        // has been set back. A refresh that Firebase refuses signs the user out.
        await user.getIdToken(true).catch(({ message }) => {
          throw new BackendError('unavailable', `The ID token refresh failed: ${message}`);
        });
        if (auth.currentUser?.uid !== user.uid) throw error;
        return sendRequest(functionName, request);
      }
    },

    subscribeToRevision(uid, listener) {
      // eslint-disable-next-line @typescript-eslint/no-require-imports -- keeps it out of the launch
      const sdk: typeof import('firebase/firestore') = require('firebase/firestore');
      return sdk.onSnapshot(
        sdk.doc(sdk.initializeFirestore(functions.app, firestoreSettings), 'users', uid),
        (snapshot) => listener(snapshot.get('revision') ?? 0),
        // The rules end the subscription when the user signs out. The SDK retries network errors.
        () => undefined,
      );
    },

    getFunctionUrl: (functionName) => `${functionsUrl}/${functionName}`,
  };
}
