import type { AppLockService } from './AppLockService';

export function createPhoneAppLock(): AppLockService {
  return {};
}
