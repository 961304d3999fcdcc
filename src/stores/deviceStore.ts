import { deepEqual } from 'fast-equals';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { findSupportedTimeZone } from '../domain/time/timeZones';
import type { Device, DeviceSettings } from '../services/device/Device';

interface DeviceSnapshot extends DeviceSettings {
  isForeground: boolean;
  isOnline: boolean;
}

export interface DeviceState extends DeviceSnapshot {
  refresh(): void;
  start(): () => void;
}

export type DeviceStore = StoreApi<DeviceState>;

function readSnapshot(device: Device): DeviceSnapshot {
  const settings = device.getSettings();
  return {
    ...settings,
    timeZone: findSupportedTimeZone(settings.timeZone) ?? 'UTC',
    isForeground: device.isForeground(),
    isOnline: device.isOnline(),
  };
}

export function createDeviceStore(device: Device): DeviceStore {
  let snapshot = readSnapshot(device);
  return createStore<DeviceState>((set, get) => ({
    ...snapshot,
    refresh() {
      const nextSnapshot = readSnapshot(device);
      if (deepEqual(nextSnapshot, snapshot)) return;
      snapshot = nextSnapshot;
      set(snapshot);
    },
    start() {
      get().refresh();
      return device.subscribe(get().refresh);
    },
  }));
}

/** Calls `listener` each time the app returns from the background. */
export function subscribeToResume(device: DeviceStore, listener: () => void): () => void {
  return device.subscribe((state, previous) => {
    if (state.isForeground && !previous.isForeground) listener();
  });
}
