import type { AppLockService, AuthenticationResult } from '../src/services/appLock/AppLockService';
import type { FakeDevice, PermissionStatus } from './fakeDevice';

const RESULTS: Record<PermissionStatus, AuthenticationResult> = {
  granted: 'success',
  denied: 'failed',
  undetermined: 'noPasscode',
};

interface FakeAppLock extends AppLockService {
  promptCount: number;
  isSwitcherProtected: boolean;
}

/** The `biometrics` permission of `device` decides the result of each authentication. */
export function createFakeAppLock(device: FakeDevice): FakeAppLock {
  const appLock: FakeAppLock = {
    promptCount: 0,
    isSwitcherProtected: false,
    async authenticate() {
      appLock.promptCount += 1;
      return RESULTS[device.overrides.getState().permissions.biometrics];
    },
    async setSwitcherProtection(isEnabled) {
      appLock.isSwitcherProtected = isEnabled;
    },
  };
  return appLock;
}
