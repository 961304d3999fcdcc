import { BackendError } from '../../src/services/backend/Backend';

/** Makes calls of `functionName` time out, and returns a function that restores its handler. */
export function simulateTimeout({ backend: { handlers } }, functionName) {
  const handler = handlers[functionName];
  handlers[functionName] = () => {
    throw new BackendError('deadline-exceeded', `${functionName} timed out`);
  };
  return () => void (handlers[functionName] = handler);
}
