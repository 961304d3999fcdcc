import type { Services } from '../services/Services';
import { createAccountStore } from './accountStore';
import { createAchievementStore } from './achievementStore';
import { createAppLockStore } from './appLockStore';
import { createClock } from './clock';
import { createDeviceStore } from './deviceStore';
import { createDiagnosticsStore } from './diagnosticsStore';
import { createEntitlementStore } from './entitlementStore';
import { createEventActions } from './eventActions';
import { createLiveActivityStore } from './liveActivityStore';
import { createLocaleStore } from './localeStore';
import { createNotificationStore } from './notificationStore';
import type { Storage } from './openStorage';
import { createPhotoStore } from './photoStore';
import { createRecordStore } from './recordStore';
import { createReportStore } from './reportStore';
import { createSettingsStore } from './settingsStore';
import { createShareStore } from './shareStore';
import type { BaseStores, Stores } from './Stores';
import { createSyncStore } from './syncStore';
import { createWidgetStore } from './widgetStore';

export function createBaseStores(services: Services): BaseStores {
  const device = createDeviceStore(services.device);
  const settings = createSettingsStore(services.keyValueStore);
  return {
    services,
    device,
    settings,
    clock: createClock(services.device),
    locale: createLocaleStore(settings, device),
    diagnostics: createDiagnosticsStore(services, settings),
  };
}

/** Creating a store has no side effect. Subscriptions and requests begin in `startStores`. */
export function createStores(base: BaseStores, { database, contents, hexKey }: Storage): Stores {
  const records = createRecordStore(base, database, contents);
  const core = {
    ...base,
    records,
    photos: createPhotoStore(base, records, hexKey),
    events: createEventActions(base, records),
  };
  const account = createAccountStore(core);
  const entitlement = createEntitlementStore({ ...core, account });
  const sync = createSyncStore({ ...core, account, entitlement });
  const notifications = createNotificationStore({ ...core, entitlement });
  const achievements = createAchievementStore({ ...core, sync });
  const appLock = createAppLockStore(core);
  const reports = createReportStore({ ...core, account });
  const shares = createShareStore({ ...core, account, entitlement, achievements });
  const widgets = createWidgetStore({ ...core, entitlement });
  const liveActivities = createLiveActivityStore({ ...core, entitlement });
  return {
    ...core,
    account,
    entitlement,
    sync,
    notifications,
    achievements,
    appLock,
    reports,
    shares,
    widgets,
    liveActivities,
  };
}
