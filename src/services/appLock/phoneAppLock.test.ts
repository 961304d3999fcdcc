import * as LocalAuthentication from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import { createPhoneAppLock } from './phoneAppLock';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  getEnrolledLevelAsync: jest.fn(async () => 1),
  authenticateAsync: jest.fn(async () => ({ success: true })),
}));
jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
  allowScreenCaptureAsync: jest.fn(),
}));

const appLock = createPhoneAppLock();

beforeEach(() => jest.clearAllMocks());

test('the prompt allows the device passcode', async () => {
  expect(await appLock.authenticate('Confirm')).toBe('success');
  expect(LocalAuthentication.authenticateAsync).toHaveBeenCalledWith({
    promptMessage: 'Confirm',
    disableDeviceFallback: false,
  });
});

test.each([
  ['user_cancel', 'cancelled'],
  ['lockout', 'failed'],
  ['not_available', 'failed'],
])('the error %s gives %s', async (error, expected) => {
  LocalAuthentication.authenticateAsync.mockResolvedValueOnce({ success: false, error });

  expect(await appLock.authenticate('Confirm')).toBe(expected);
});

test('a device with no screen lock gives noPasscode', async () => {
  LocalAuthentication.getEnrolledLevelAsync.mockResolvedValueOnce(0);

  expect(await appLock.authenticate('Confirm')).toBe('noPasscode');
});

test.each([
  [true, { ios: 'enableAppSwitcherProtectionAsync', android: 'preventScreenCaptureAsync' }],
  [false, { ios: 'disableAppSwitcherProtectionAsync', android: 'allowScreenCaptureAsync' }],
])('setSwitcherProtection(%s) calls the API of the platform', async (isEnabled, functionNames) => {
  await appLock.setSwitcherProtection(isEnabled);

  expect(ScreenCapture[functionNames[Platform.OS]]).toHaveBeenCalledTimes(1);
});

test('protection first clears the state that an earlier activity left, on Android only', async () => {
  await appLock.setSwitcherProtection(true);

  const expectedCount = Platform.OS === 'android' ? 1 : 0;
  expect(ScreenCapture.allowScreenCaptureAsync).toHaveBeenCalledTimes(expectedCount);
});
