import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { PLAN_RECORD_TYPES } from '../domain/reminders/notificationPlan';
import { createTaskQueue } from '../domain/taskQueue';
import type { PermissionStatus } from '../services/PermissionStatus';
import type { NotificationDependencies } from './notifications/notificationRequests';
import { setSoundChannel, updateSchedule } from './notifications/updateSchedule';

/** Lets the UI draw a launch or a save first, and joins a burst of edits into one run. */
const RESCHEDULE_DELAY_MS = 300;

interface NotificationState {
  /** Unless it is granted, reminders are disabled on this device. Their records do not change. */
  permission: PermissionStatus;
  /** False if Android may deliver reminders up to an hour late. */
  hasExactAlarms: boolean;
  /** Shows the system prompt, if the system still allows one. */
  requestPermission(): Promise<PermissionStatus>;
  requestExactAlarms(): Promise<void>;
  /** Resolves when the system's schedule matches the current data. Logs errors; never rejects. */
  reschedule(): Promise<void>;
  start(): () => void;
}

export type NotificationStore = StoreApi<NotificationState>;

function subscribeToValues<State>(
  store: StoreApi<State>,
  selectValues: (state: State) => unknown[],
  listener: () => void,
): () => void {
  return store.subscribe((state, previous) => {
    if (!shallow(selectValues(state), selectValues(previous))) listener();
  });
}

export function createNotificationStore(stores: NotificationDependencies): NotificationStore {
  const { services, records, settings, locale, device, entitlement, diagnostics } = stores;
  const { notifications } = services;
  const enqueue = createTaskQueue();
  const logError = (error: unknown) => diagnostics.getState().logError('notifications', error);
  let queuedRun: Promise<void> | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  return createStore<NotificationState>((set, get) => {
    async function refreshPermissions() {
      const permission = await notifications.getPermission();
      const hasExactAlarms = notifications.canScheduleExactAlarms();
      if (permission === get().permission && hasExactAlarms === get().hasExactAlarms) return;
      set({ permission, hasExactAlarms });
    }

    function reschedule() {
      clearTimeout(timer);
      // A run that has not started will see the latest data, so callers share it.
      queuedRun ??= enqueue(async () => {
        queuedRun = undefined;
        await refreshPermissions();
        await updateSchedule(stores, get().permission === 'granted');
      }).catch(logError);
      return queuedRun;
    }

    function rescheduleAfterDelay() {
      clearTimeout(timer);
      // Timers do not run in the background.
      if (device.getState().isForeground) timer = setTimeout(reschedule, RESCHEDULE_DELAY_MS);
      else void reschedule();
    }

    function handleDeviceChange() {
      refreshPermissions().catch(logError);
      rescheduleAfterDelay();
    }

    function handleHideTitlesChange() {
      void reschedule();
      if (settings.getState().hideTitlesOnLockScreen) {
        notifications.dismissDelivered().catch(logError);
      }
    }

    return {
      permission: 'undetermined',
      hasExactAlarms: true,
      reschedule,

      async requestPermission() {
        // Android 13 shows the prompt only once a channel exists.
        await setSoundChannel(stores, null);
        const permission = await notifications.requestPermission();
        set({ permission });
        void reschedule();
        return permission;
      },

      async requestExactAlarms() {
        await notifications.requestExactAlarms();
        await reschedule();
      },

      start() {
        const unsubscribers = [
          subscribeToValues(
            records,
            ({ active }) => PLAN_RECORD_TYPES.map((type) => active[type]),
            rescheduleAfterDelay,
          ),
          subscribeToValues(
            settings,
            (state) => [state.allDayReminderTime, state.reminderSoundId],
            rescheduleAfterDelay,
          ),
          subscribeToValues(
            settings,
            (state) => [state.hideTitlesOnLockScreen],
            handleHideTitlesChange,
          ),
          subscribeToValues(
            device,
            (state) => [state.isForeground, state.timeZone],
            handleDeviceChange,
          ),
          subscribeToValues(entitlement, (state) => [state.isPremium], rescheduleAfterDelay),
          locale.subscribe(rescheduleAfterDelay),
        ];
        handleDeviceChange();
        return () => {
          clearTimeout(timer);
          unsubscribers.forEach((unsubscribe) => unsubscribe());
        };
      },
    };
  });
}
