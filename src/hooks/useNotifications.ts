import { useCallback } from 'react';
import { useStore } from 'zustand';

import type { EventSchedule } from '../domain/records/event';
import { getNextReminderTime } from '../domain/reminders/fireTimes';
import { formatFireTime } from '../i18n/reminderText';
import { useAction } from './useAction';
import { useLocale, useSettings, useStores } from './useStores';
import { useTimedValue } from './useTick';

export function useNotificationPermission() {
  const { notifications, services } = useStores();
  const { permission, hasExactAlarms, requestPermission, requestExactAlarms } =
    useStore(notifications);
  const { runAction } = useAction('reminders.permissionFailed');
  return {
    permission,
    hasExactAlarms,
    /** Shows the system prompt while there is one, and the system settings after that. */
    changePermission: () =>
      runAction(
        permission === 'undetermined' ? requestPermission : services.notifications.openSettings,
      ),
    allowExactAlarms: () => runAction(requestExactAlarms),
  };
}

/** When a reminder next fires, as text. Null if its time has passed and it does not repeat. */
export function useFireTimeText(schedule: EventSchedule, offsetMinutes: number): string | null {
  const locale = useLocale();
  const allDayReminderTime = useSettings((settings) => settings.allDayReminderTime);
  return useTimedValue(
    useCallback(
      (nowMs: number, deviceTimeZone: string) => {
        const settings = { deviceTimeZone, allDayReminderTime };
        const next = getNextReminderTime(schedule, offsetMinutes, nowMs, settings);
        if (!next) return { text: null, endMs: Infinity };
        return {
          text: formatFireTime(locale, next.fireAtMs, nowMs, deviceTimeZone),
          endMs: next.fireAtMs,
        };
      },
      [locale, schedule, offsetMinutes, allDayReminderTime],
    ),
  ).text;
}
