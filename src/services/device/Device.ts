export interface DeviceSettings {
  timeZone: string;
  /** BCP 47 tags, most preferred first. */
  languageTags: string[];
  /** Null if the platform does not say; the locale then decides. */
  uses24HourClock: boolean | null;
  /** 1 (Monday) to 7 (Sunday). */
  firstWeekday: number;
}

/** The device's clock, regional settings, connectivity and foreground state. */
export interface Device {
  getNowMs(): number;
  getSettings(): DeviceSettings;
  isForeground(): boolean;
  isOnline(): boolean;
  /** Calls `listener` when any of the above may have changed. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}
