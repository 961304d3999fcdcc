import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { AppLockService } from './AppLockService';

const MAX_BLUR_INTENSITY = 1;
const CANCELLATION_ERRORS = ['user_cancel', 'system_cancel', 'app_cancel'];

export function createPhoneAppLock(): AppLockService {
  return {
    async authenticate(promptMessage) {
      if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'noPasscode';
      const result = await authenticateAsync({ promptMessage, disableDeviceFallback: false });
      if (result.success) return 'success';
      return CANCELLATION_ERRORS.includes(result.error) ? 'cancelled' : 'failed';
    },

    async setSwitcherProtection(isEnabled) {
      if (Platform.OS === 'ios') {
        return isEnabled
          ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
          : disableAppSwitcherProtectionAsync();
      }
      // The library ignores a repeated call until this one, but each new activity needs the flag.
      await allowScreenCaptureAsync();
      // FLAG_SECURE blanks the app in Recents. It also blocks screenshots.
      if (isEnabled) await preventScreenCaptureAsync();
    },
  };
}
