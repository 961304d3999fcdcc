import { applicationId } from 'expo-application';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as ExpoNotifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { z } from 'zod';

import { canScheduleExactAlarms } from '../../../modules/exact-alarms';
import { getSoundFileName, type SoundId } from '../../domain/reminders/sounds';
import { toPermissionStatus } from '../PermissionStatus';
import type { NotificationRequest, Notifications } from './Notifications';

/** The `data` of a notification scheduled here. Push messages and live updates do not match. */
const dataSchema = z.object({
  fireAtMs: z.number(),
  fingerprint: z.string(),
  target: z.object({ screen: z.enum(['event', 'capsule']), eventId: z.string() }).optional(),
});

function parseData({ content }: ExpoNotifications.NotificationRequest) {
  return dataSchema.safeParse(content.data).data;
}

function getChannelId(soundId: SoundId | null): string {
  return `reminders-${soundId ?? 'system'}`;
}

function createTrigger({
  fireAtMs,
  soundId,
}: NotificationRequest): ExpoNotifications.NotificationTriggerInput {
  const { DATE, CALENDAR } = ExpoNotifications.SchedulableTriggerInputTypes;
  if (Platform.OS === 'android') {
    return { type: DATE, date: fireAtMs, channelId: getChannelId(soundId) };
  }
  // On iOS a DATE trigger is an interval from now, which stays wrong after the clock is corrected.
  const date = new Date(fireAtMs);
  return {
    type: CALENDAR,
    timezone: 'UTC',
    year: date.getUTCFullYear(),
    month: date.getUTCMonth() + 1,
    day: date.getUTCDate(),
    hour: date.getUTCHours(),
    minute: date.getUTCMinutes(),
    second: date.getUTCSeconds(),
  };
}

function toExpoRequest(request: NotificationRequest): ExpoNotifications.NotificationRequestInput {
  const { id, title, body, soundId, fireAtMs, fingerprint, target } = request;
  return {
    identifier: id,
    content: {
      title,
      body,
      sound: soundId ? getSoundFileName(soundId) : true,
      data: { fireAtMs, fingerprint, ...(target && { target }) },
    },
    trigger: createTrigger(request),
  };
}

export function createPhoneNotifications(): Notifications {
  const isAndroid = Platform.OS === 'android';
  // Android drops the alarms of a force-stopped app, but expo-notifications still lists them.
  const idsScheduledSinceLaunch = new Set<string>();

  // Without a handler, a notification that is due while the app is open is discarded.
  ExpoNotifications.setNotificationHandler({
    async handleNotification({ request }) {
      const isShown = parseData(request) !== undefined;
      return {
        shouldShowBanner: isShown,
        shouldShowList: isShown,
        shouldPlaySound: isShown,
        shouldSetBadge: false,
      };
    },
  });

  return {
    getPermission: async () => toPermissionStatus(await ExpoNotifications.getPermissionsAsync()),
    requestPermission: async () =>
      toPermissionStatus(await ExpoNotifications.requestPermissionsAsync()),
    openSettings: () => Linking.openSettings(),
    canScheduleExactAlarms: () => !isAndroid || canScheduleExactAlarms(),

    async requestExactAlarms() {
      await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
        data: `package:${applicationId}`,
      });
    },

    async setChannel({ soundId, name }) {
      if (!isAndroid) return;
      await ExpoNotifications.setNotificationChannelAsync(getChannelId(soundId), {
        name,
        importance: ExpoNotifications.AndroidImportance.HIGH,
        enableVibrate: true,
        // An absent `sound` is the system's sound; null would be silence.
        ...(soundId && { sound: getSoundFileName(soundId) }),
      });
    },

    async listScheduled() {
      const requests = await ExpoNotifications.getAllScheduledNotificationsAsync();
      return requests.flatMap((request) => {
        const data = parseData(request);
        if (!data) return [];
        const id = request.identifier;
        const isAlarmConfirmed = !isAndroid || idsScheduledSinceLaunch.has(id);
        return { id, fireAtMs: data.fireAtMs, fingerprint: data.fingerprint, isAlarmConfirmed };
      });
    },

    async schedule(request) {
      await ExpoNotifications.scheduleNotificationAsync(toExpoRequest(request));
      idsScheduledSinceLaunch.add(request.id);
    },

    cancel: (id) => ExpoNotifications.cancelScheduledNotificationAsync(id),

    async dismissDelivered() {
      for (const { request } of await ExpoNotifications.getPresentedNotificationsAsync()) {
        if (parseData(request))
          await ExpoNotifications.dismissNotificationAsync(request.identifier);
      }
    },

    subscribeToTaps(listener) {
      function handleResponse(response: ExpoNotifications.NotificationResponse | null) {
        if (!response) return;
        ExpoNotifications.clearLastNotificationResponse();
        const target = parseData(response.notification.request)?.target;
        if (target) listener(target);
      }
      const subscription =
        ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
      handleResponse(ExpoNotifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
