import type { PushService } from '../src/services/push/PushService';
import type { FakeDevice } from './fakeDevice';

export function createFakePush(_device: FakeDevice): PushService {
  return {};
}
