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

export function createFirebaseBackend(
  functions: Functions,
  firestoreSettings: FirestoreSettings,
  functionsUrl: string,
): Backend {
  return {
    async call(functionName, request) {
      try {
        return (await httpsCallable(functions, functionName)(request)).data;
      } catch (error) {
        throw toBackendError(error as FunctionsError);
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
