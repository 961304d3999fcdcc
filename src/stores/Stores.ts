import type { Services } from '../services/Services';
import type { AccountStore } from './accountStore';
import type { AchievementStore } from './achievementStore';
import type { AppLockStore } from './appLockStore';
import type { Clock } from './clock';
import type { DeviceStore } from './deviceStore';
import type { DiagnosticsStore } from './diagnosticsStore';
import type { EntitlementStore } from './entitlementStore';
import type { EventActions } from './eventActions';
import type { LiveActivityStore } from './liveActivityStore';
import type { LocaleStore } from './localeStore';
import type { NotificationStore } from './notificationStore';
import type { PhotoStore } from './photoStore';
import type { RecordStore } from './recordStore';
import type { ReportStore } from './reportStore';
import type { SettingsStore } from './settingsStore';
import type { ShareStore } from './shareStore';
import type { SyncStore } from './syncStore';
import type { WidgetStore } from './widgetStore';

/** Available before the database opens, and on the recovery screen. */
export interface BaseStores {
  services: Services;
  clock: Clock;
  device: DeviceStore;
  settings: SettingsStore;
  locale: LocaleStore;
  diagnostics: DiagnosticsStore;
}

/** What every feature's store builds on. */
export interface CoreStores extends BaseStores {
  records: RecordStore;
  photos: PhotoStore;
  events: EventActions;
}

export interface Stores extends CoreStores {
  account: AccountStore;
  entitlement: EntitlementStore;
  sync: SyncStore;
  notifications: NotificationStore;
  achievements: AchievementStore;
  appLock: AppLockStore;
  reports: ReportStore;
  shares: ShareStore;
  widgets: WidgetStore;
  liveActivities: LiveActivityStore;
}
