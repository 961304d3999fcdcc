import { addNotificationReceivedListener, getDevicePushTokenAsync } from 'expo-notifications';

import { createPhonePush } from './phonePush';

jest.mock('expo-notifications', () => ({
  addNotificationReceivedListener: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
}));

test('register resolves to the device token', async () => {
  getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'token' });

  expect(await createPhonePush().register()).toBe('token');
});

test.each([
  [{ type: 'push' }, 1],
  [{ type: 'timeInterval' }, 0],
  [null, 0],
])('a notification with trigger %j gives %i messages', (trigger, expectedCount) => {
  const listener = jest.fn();
  createPhonePush().onMessage(listener);

  const [receiveNotification] = addNotificationReceivedListener.mock.lastCall;
  receiveNotification({ request: { trigger } });

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});
