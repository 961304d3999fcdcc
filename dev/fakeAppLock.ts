import type { AppLockService } from '../src/services/appLock/AppLockService';
import type { FakeDevice } from './fakeDevice';

export function createFakeAppLock(_device: FakeDevice): AppLockService {
  return {};
}
