import { AuthError, type AuthService } from '../src/services/auth/AuthService';
import { type Backend, BackendError } from '../src/services/backend/Backend';
import type { Device } from '../src/services/device/Device';

/** Makes sign-in requests fail while `device` is offline, and wait for `getDelayMs` otherwise. */
export function simulateAuthNetwork(
  auth: AuthService,
  device: Device,
  getDelayMs: () => number = () => 0,
): AuthService {
  function wrapRequest<Arguments extends unknown[], Result>(
    sendRequest: (...requestArguments: Arguments) => Promise<Result>,
  ) {
    return async (...requestArguments: Arguments) => {
      if (!device.isOnline()) throw new AuthError('unavailable', 'The fake device is offline');
      const delayMs = getDelayMs();
      if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
      return sendRequest(...requestArguments);
    };
  }

  return {
    ...auth,
    signIn: wrapRequest(auth.signIn),
    signUp: wrapRequest(auth.signUp),
    sendPasswordReset: wrapRequest(auth.sendPasswordReset),
    reauthenticate: wrapRequest(auth.reauthenticate),
  };
}

/** Makes calls fail, and withholds revisions, while `device` is offline. */
export function simulateBackendNetwork(backend: Backend, device: Device): Backend {
  return {
    ...backend,
    async call(functionName, request) {
      if (!device.isOnline()) throw new BackendError('unavailable', 'The fake device is offline');
      return backend.call(functionName, request);
    },
    subscribeToRevision(uid, listener) {
      let withheldRevision: number | null = null;
      function deliverRevision() {
        if (withheldRevision === null || !device.isOnline()) return;
        const revision = withheldRevision;
        withheldRevision = null;
        listener(revision);
      }
      const unsubscribers = [
        device.subscribe(deliverRevision),
        backend.subscribeToRevision(uid, (revision) => {
          withheldRevision = revision;
          deliverRevision();
        }),
      ];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
  };
}
