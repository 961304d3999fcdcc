import { createStore, type StoreApi } from 'zustand/vanilla';

import { createLocale, type Locale } from '../i18n/locale';
import type { DeviceStore } from './deviceStore';
import type { SettingsStore } from './settingsStore';

export type LocaleStore = StoreApi<Locale>;

/** Derived from the language setting and the device. It changes only when one of those does. */
export function createLocaleStore(settings: SettingsStore, device: DeviceStore): LocaleStore {
  function readPreferences() {
    const { languageTags, uses24HourClock, firstWeekday } = device.getState();
    return { language: settings.getState().language, languageTags, uses24HourClock, firstWeekday };
  }

  let preferencesJson = JSON.stringify(readPreferences());
  const store = createStore<Locale>(() => createLocale(readPreferences()));

  function updateLocale() {
    const preferences = readPreferences();
    if (JSON.stringify(preferences) === preferencesJson) return;
    preferencesJson = JSON.stringify(preferences);
    store.setState(createLocale(preferences), true);
  }
  settings.subscribe(updateLocale);
  device.subscribe(updateLocale);
  return store;
}
