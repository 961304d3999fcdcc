import { impactAsync, notificationAsync } from 'expo-haptics';

import { HAPTIC_PATTERNS } from '../../domain/settings';
import { phoneHaptics } from './phoneHaptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test.each([
  ['standard', ['medium']],
  ['soft', ['soft']],
  ['crisp', ['rigid']],
  ['heartbeat', ['heavy', 'light']],
])('an action in the %s pattern plays the impacts %j', async (pattern, expectedStyles) => {
  await Promise.all([phoneHaptics.play('action', pattern), jest.advanceTimersByTimeAsync(1000)]);
  expect(impactAsync.mock.calls.flat()).toEqual(expectedStyles);
});

test.each(HAPTIC_PATTERNS)('an error in the %s pattern is the system’s', async (pattern) => {
  await phoneHaptics.play('error', pattern);
  expect(notificationAsync.mock.calls).toEqual([['error']]);
});
