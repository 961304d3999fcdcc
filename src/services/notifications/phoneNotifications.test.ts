import { startActivityAsync } from 'expo-intent-launcher';
import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createPhoneNotifications } from './phoneNotifications';

jest.mock('expo-application', () => ({ applicationId: 'com.yonday.app' }));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { REQUEST_SCHEDULE_EXACT_ALARM: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM' },
  startActivityAsync: jest.fn(),
}));
jest.mock('../../../modules/exact-alarms', () => ({ canScheduleExactAlarms: () => false }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date', CALENDAR: 'calendar' },
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const isAndroid = Platform.OS === 'android';
const DATA = {
  fireAtMs: 1_800_000_000_000,
  fingerprint: 'first',
  target: { screen: 'event', eventId: 'trip' },
};
const REQUEST = { ...DATA, id: 'reminder', title: 'Trip', body: 'Soon', soundId: 'harp' };
const OWN_REQUEST = { identifier: 'reminder', content: { data: DATA } };
const PUSH_REQUEST = { identifier: 'push', content: { data: {} } };

beforeEach(() => jest.resetAllMocks());

test.each([
  [{ status: 'granted', canAskAgain: true }, 'granted'],
  [{ status: 'denied', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: false }, 'denied'],
])('getPermission maps %j to %s', async (response, expected) => {
  ExpoNotifications.getPermissionsAsync.mockResolvedValue(response);
  expect(await createPhoneNotifications().getPermission()).toBe(expected);
});

test('schedule passes an absolute time, the sound file and its channel', async () => {
  const androidTrigger = { type: 'date', date: DATA.fireAtMs, channelId: 'reminders-harp' };
  const utcFields = { year: 2027, month: 1, day: 15, hour: 8, minute: 0, second: 0 };
  await createPhoneNotifications().schedule(REQUEST);
  expect(ExpoNotifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'reminder',
    content: { title: 'Trip', body: 'Soon', sound: 'harp.wav', data: DATA },
    trigger: isAndroid ? androidTrigger : { type: 'calendar', timezone: 'UTC', ...utcFields },
  });
});

test('setChannel creates one channel for each sound, on Android only', async () => {
  const notifications = createPhoneNotifications();
  await notifications.setChannel({ soundId: 'harp', name: 'Harp' });
  await notifications.setChannel({ soundId: null, name: 'Reminders' });
  const androidCalls = [
    ['reminders-harp', { name: 'Harp', importance: 6, enableVibrate: true, sound: 'harp.wav' }],
    ['reminders-system', { name: 'Reminders', importance: 6, enableVibrate: true }],
  ];
  expect(ExpoNotifications.setNotificationChannelAsync.mock.calls).toEqual(
    isAndroid ? androidCalls : [],
  );
});

test('an alarm from an earlier launch is unconfirmed on Android only', async () => {
  ExpoNotifications.getAllScheduledNotificationsAsync.mockResolvedValue([OWN_REQUEST]);
  expect(await createPhoneNotifications().listScheduled()).toEqual([
    { id: 'reminder', fireAtMs: DATA.fireAtMs, fingerprint: 'first', isAlarmConfirmed: !isAndroid },
  ]);
});

test('an alarm scheduled since launch is confirmed', async () => {
  ExpoNotifications.getAllScheduledNotificationsAsync.mockResolvedValue([OWN_REQUEST]);
  const notifications = createPhoneNotifications();
  await notifications.schedule(REQUEST);
  expect(await notifications.listScheduled()).toMatchObject([{ isAlarmConfirmed: true }]);
});

test('only Android asks the native module about exact alarms', () => {
  expect(createPhoneNotifications().canScheduleExactAlarms()).toBe(!isAndroid);
});

test('requestExactAlarms opens the settings page for this app', async () => {
  await createPhoneNotifications().requestExactAlarms();
  expect(startActivityAsync).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM', {
    data: 'package:com.yonday.app',
  });
});

test.each([
  ['a reminder', OWN_REQUEST, true],
  ['a push message', PUSH_REQUEST, false],
])('in the foreground, %s sets shouldShowBanner', async (_description, request, expected) => {
  createPhoneNotifications();
  const [[{ handleNotification }]] = ExpoNotifications.setNotificationHandler.mock.calls;
  expect((await handleNotification({ request })).shouldShowBanner).toBe(expected);
});

test('dismissDelivered leaves the notifications of other features', async () => {
  ExpoNotifications.getPresentedNotificationsAsync.mockResolvedValue([
    { request: OWN_REQUEST },
    { request: PUSH_REQUEST },
  ]);
  await createPhoneNotifications().dismissDelivered();
  expect(ExpoNotifications.dismissNotificationAsync.mock.calls).toEqual([['reminder']]);
});

test('the tap that launched the app is reported and cleared', () => {
  ExpoNotifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: OWN_REQUEST },
  });
  const listener = jest.fn();
  createPhoneNotifications().subscribeToTaps(listener);
  expect(listener.mock.calls).toEqual([[DATA.target]]);
  expect(ExpoNotifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('a tap while the app runs is reported', () => {
  const listener = jest.fn();
  createPhoneNotifications().subscribeToTaps(listener);
  const [[handleResponse]] = ExpoNotifications.addNotificationResponseReceivedListener.mock.calls;
  handleResponse({ notification: { request: OWN_REQUEST } });
  expect(listener.mock.calls).toEqual([[DATA.target]]);
});
