import type { PushService } from '../src/services/push/PushService';
import type { FakeDevice } from './fakeDevice';

export interface FakePush extends PushService {
  emitMessage(): void;
}

export function createFakePush(device: FakeDevice): FakePush {
  const listeners = new Set<() => void>();
  return {
    register: async () => 'fake-push-token',
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitMessage() {
      if (device.isOnline()) listeners.forEach((listener) => listener());
    },
  };
}
