import NetInfo from '@react-native-community/netinfo';
import { getCalendars, getLocales } from 'expo-localization';
import { AppState } from 'react-native';

import type { Device, DeviceSettings } from './Device';

/** expo-localization numbers the weekdays from Sunday. */
const EXPO_MONDAY = 2;

/** Android reports no change of time zone to expo-localization while the app is open. */
const POLL_INTERVAL_MS = 60_000;

function getSettings(): DeviceSettings {
  const [calendar] = getCalendars();
  return {
    timeZone: calendar.timeZone ?? 'UTC',
    languageTags: getLocales().map((locale) => locale.languageTag),
    uses24HourClock: calendar.uses24hourClock,
    firstWeekday: (calendar.firstWeekday ?? EXPO_MONDAY) - 1 || 7,
  };
}

export function createPhoneDevice(): Device {
  // The default reachability probe would contact a third party's server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  let isOnline = true;

  return {
    getNowMs: () => Date.now(),
    getSettings,
    isForeground: () => AppState.currentState !== 'background',
    isOnline: () => isOnline,
    subscribe(listener) {
      const appStateSubscription = AppState.addEventListener('change', listener);
      const unsubscribeFromNetwork = NetInfo.addEventListener(({ isConnected }) => {
        isOnline = isConnected !== false;
        listener();
      });
      const pollTimer = setInterval(listener, POLL_INTERVAL_MS);
      return () => {
        clearInterval(pollTimer);
        appStateSubscription.remove();
        unsubscribeFromNetwork();
      };
    },
  };
}
