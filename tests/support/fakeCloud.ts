import { simulateAuthNetwork } from '../../dev/simulatedNetwork';
import { TEST_PASSWORD } from '../../dev/testLogins';
import { AuthError } from '../../src/services/auth/AuthService';
import { BackendError } from '../../src/services/backend/Backend';

export const TEST_USER = { uid: 'first', email: 'first@example.com', provider: 'password' };
export const OTHER_USER = { uid: 'second', email: 'second@example.com', provider: 'password' };

/** Any address signs in with TEST_PASSWORD, and its uid is the part before the "@". */
function createFakeAuth(device) {
  const listeners = new Set();
  const resetEmails = [];
  let currentUser = null;

  function setUser(user) {
    currentUser = user;
    listeners.forEach((listener) => listener());
  }

  function verifyRequest({ provider, email = `${provider}@example.com`, password }) {
    if (provider === 'password' && password !== TEST_PASSWORD) {
      throw new AuthError('invalidCredentials', `Wrong password for ${email}`);
    }
    return { uid: email.split('@')[0], email, provider };
  }

  async function signIn(request, signal) {
    if (signal?.aborted) throw new AuthError('cancelled', 'The sign-in signal was aborted');
    setUser(verifyRequest(request));
  }

  const service = {
    getUser: async () => currentUser,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    signIn,
    signUp: ({ email }, signal) =>
      signIn({ provider: 'password', email, password: TEST_PASSWORD }, signal),
    sendPasswordReset: async (email) => void resetEmails.push(email),
    async reauthenticate(request) {
      verifyRequest(request);
      return request.provider === 'apple' ? { appleAuthorizationCode: 'apple-code' } : {};
    },
    signOut: async () => setUser(null),
  };
  const auth = {
    ...simulateAuthNetwork(service, device, () => auth.delayMs),
    delayMs: 0,
    resetEmails,
    setUser,
  };
  return auth;
}

/** In-memory `auth` and `backend`. A test supplies the functions it needs in `backend.handlers`. */
export function createFakeCloud(device) {
  const revisionListeners = new Set();
  const backend = {
    handlers: {},
    calls: [],
    async call(functionName, request) {
      backend.calls.push({ functionName, request });
      const handler = backend.handlers[functionName];
      if (!device.isOnline() || !handler) {
        throw new BackendError('unavailable', `${functionName} is unreachable`);
      }
      return handler(request);
    },
    subscribeToRevision(_uid, listener) {
      revisionListeners.add(listener);
      return () => revisionListeners.delete(listener);
    },
    emitRevision: (revision) => revisionListeners.forEach((listener) => listener(revision)),
    getFunctionUrl: (functionName) => `https://functions.example/${functionName}`,
  };
  return { auth: createFakeAuth(device), backend };
}

/** Signs `user` in to opened stores. Before launch, use `services.auth.setUser(TEST_USER)`. */
export async function signInTestUser(stores, user = TEST_USER) {
  stores.services.auth.setUser(user);
  await stores.account.getState().refresh();
}
