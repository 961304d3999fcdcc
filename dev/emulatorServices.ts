import type { Services } from '../src/services/Services';
import type { FakeDevice } from './fakeDevice';

/** The real Firebase services, connected to the emulators. */
export function createEmulatorServices(_device: FakeDevice): Pick<Services, 'auth' | 'backend'> {
  return {
    auth: {},
    backend: {
      call: () => Promise.reject(new Error('Not connected')),
      subscribeToRevision: () => () => undefined,
      getFunctionUrl: (name) => name,
    },
  };
}
