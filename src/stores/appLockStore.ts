import { createStore, type StoreApi } from 'zustand/vanilla';

import { MINUTE_MS } from '../domain/time/localTime';
import type { AuthenticationResult } from '../services/appLock/AppLockService';
import type { CoreStores } from './Stores';

const LOCK_TIMEOUT_MS = MINUTE_MS;

export interface AppLockState {
  isLocked: boolean;
  /** The result of the latest `unlock` since the app locked. */
  unlockResult: AuthenticationResult | null;
  unlock(): Promise<void>;
  /** Resolves to true at once if the lock is off, and otherwise if the user authenticates. */
  confirmOwner(): Promise<boolean>;
  /** Authenticates, then changes the setting. */
  setEnabled(isEnabled: boolean): Promise<'changed' | Exclude<AuthenticationResult, 'success'>>;
  start(): () => void;
}

export type AppLockStore = StoreApi<AppLockState>;

/** Removing the passcode requires the passcode, and without one the user could never unlock. */
function grantsAccess(result: AuthenticationResult) {
  return result === 'success' || result === 'noPasscode';
}

export function createAppLockStore(stores: CoreStores): AppLockStore {
  const { services, clock, device, settings, locale, diagnostics } = stores;
  let pendingAuthentication: Promise<AuthenticationResult> | null = null;
  let lastActiveMs = clock.getNowMs();

  /** Overlapping calls share one system prompt. */
  function authenticate(): Promise<AuthenticationResult> {
    pendingAuthentication ??= services.appLock
      .authenticate(locale.getState().t('appLock.prompt'))
      .catch((error): AuthenticationResult => {
        diagnostics.getState().logError('appLock.authenticate', error);
        return 'failed';
      })
      .finally(() => (pendingAuthentication = null));
    return pendingAuthentication;
  }

  function hasTimedOut(): boolean {
    const elapsedMs = clock.getNowMs() - lastActiveMs;
    // A negative value means that the clock was set back.
    return elapsedMs >= LOCK_TIMEOUT_MS || elapsedMs < 0;
  }

  function setSwitcherProtection(isEnabled: boolean) {
    services.appLock
      .setSwitcherProtection(isEnabled)
      .catch((error) => diagnostics.getState().logError('appLock.switcher', error));
  }

  return createStore<AppLockState>((set) => ({
    isLocked: settings.getState().appLock,
    unlockResult: null,

    async unlock() {
      const unlockResult = await authenticate();
      // Android's passcode screen puts the app in the background. That time does not count.
      if (grantsAccess(unlockResult)) lastActiveMs = clock.getNowMs();
      set({ unlockResult, isLocked: !grantsAccess(unlockResult) });
    },

    confirmOwner: async () => !settings.getState().appLock || grantsAccess(await authenticate()),

    async setEnabled(isEnabled) {
      const result = await authenticate();
      if (!grantsAccess(result) || (isEnabled && result === 'noPasscode')) return result;
      await settings.getState().update({ appLock: isEnabled });
      return 'changed';
    },

    start() {
      const lockIfEnabled = () =>
        set({ isLocked: settings.getState().appLock, unlockResult: null });

      if (settings.getState().appLock) setSwitcherProtection(true);
      const unsubscribers = [
        settings.subscribe(({ appLock }, previous) => {
          if (appLock !== previous.appLock) setSwitcherProtection(appLock);
        }),
        device.subscribe(({ isForeground }, previous) => {
          if (isForeground === previous.isForeground) return;
          if (!isForeground) lastActiveMs = clock.getNowMs();
          else if (hasTimedOut()) lockIfEnabled();
        }),
      ];
      return () => {
        unsubscribers.forEach((unsubscribe) => unsubscribe());
        // Android can destroy the activity and keep the process, so the next launch reuses this store.
        pendingAuthentication = null;
        lockIfEnabled();
      };
    },
  }));
}
