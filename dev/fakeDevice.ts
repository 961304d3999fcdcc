import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Device, DeviceSettings } from '../src/services/device/Device';

export type PermissionName = 'notifications' | 'exactAlarms' | 'calendar' | 'biometrics';
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

/** What the dev menu and the tests set. An absent value comes from the underlying device. */
export interface DeviceOverrides extends Partial<DeviceSettings> {
  clockOffsetMs: number;
  isOnline?: boolean;
  isForeground?: boolean;
  permissions: Record<PermissionName, PermissionStatus>;
}

export interface FakeDevice extends Device {
  overrides: StoreApi<DeviceOverrides>;
  /** The clock keeps running from `isoInstant`. */
  setNow(isoInstant: string): void;
  setPermission(name: PermissionName, status: PermissionStatus): void;
}

export function createFakeDevice(underlying: Device): FakeDevice {
  const overrides = createStore<DeviceOverrides>(() => ({
    clockOffsetMs: 0,
    permissions: {
      notifications: 'undetermined',
      exactAlarms: 'granted',
      calendar: 'undetermined',
      biometrics: 'granted',
    },
  }));

  return {
    overrides,
    getNowMs: () => underlying.getNowMs() + overrides.getState().clockOffsetMs,
    isOnline: () => overrides.getState().isOnline ?? underlying.isOnline(),
    isForeground: () => overrides.getState().isForeground ?? underlying.isForeground(),
    getSettings() {
      const settings = underlying.getSettings();
      const {
        timeZone = settings.timeZone,
        languageTags = settings.languageTags,
        uses24HourClock = settings.uses24HourClock,
        firstWeekday = settings.firstWeekday,
      } = overrides.getState();
      return { timeZone, languageTags, uses24HourClock, firstWeekday };
    },
    subscribe(listener) {
      const unsubscribers = [underlying.subscribe(listener), overrides.subscribe(() => listener())];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
    setNow: (isoInstant) =>
      overrides.setState({ clockOffsetMs: Date.parse(isoInstant) - underlying.getNowMs() }),
    setPermission: (name, status) =>
      overrides.setState(({ permissions }) => ({
        permissions: { ...permissions, [name]: status },
      })),
  };
}
