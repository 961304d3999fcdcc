import { BackendError } from '../../src/services/backend/Backend';

/** In-memory `auth` and `backend`. A test supplies the functions it needs in `backend.handlers`. */
export function createFakeCloud(device) {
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
    subscribeToRevision: () => () => undefined,
    getFunctionUrl: (functionName) => `https://functions.example/${functionName}`,
  };
  return { auth: {}, backend };
}
