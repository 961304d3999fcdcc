import { getLimits } from '../../domain/limits';
import {
  type PlannedNotification,
  planNotifications,
} from '../../domain/reminders/notificationPlan';
import { type SoundId, toKnownSound } from '../../domain/reminders/sounds';
import { formatNotification } from '../../i18n/reminderText';
import type {
  NotificationRequest,
  NotificationTarget,
} from '../../services/notifications/Notifications';
import type { CoreStores, Stores } from '../Stores';

export type NotificationDependencies = CoreStores & Pick<Stores, 'entitlement'>;

function getSoundId(
  { entitlement, settings }: NotificationDependencies,
  planned: PlannedNotification,
): SoundId | null {
  if (!getLimits(entitlement.getState().isPremium).hasCustomSounds) return null;
  const ownSoundId = planned.kind === 'reminder' ? toKnownSound(planned.soundId) : null;
  return ownSoundId ?? toKnownSound(settings.getState().reminderSoundId);
}

function getTarget(planned: PlannedNotification): NotificationTarget | null {
  if (planned.kind === 'refill') return null;
  return { screen: planned.kind === 'capsule' ? 'capsule' : 'event', eventId: planned.event.id };
}

/** The plan for the time after `afterMs`, with the user's language, privacy setting and sounds. */
export function listNotificationRequests(
  stores: NotificationDependencies,
  afterMs: number,
): NotificationRequest[] {
  const { allDayReminderTime, hideTitlesOnLockScreen: hidesTitles } = stores.settings.getState();
  const deviceTimeZone = stores.device.getState().timeZone;
  const locale = stores.locale.getState();
  // An alarm stays inexact after the permission is granted, unless it is scheduled again.
  const isExact = stores.services.notifications.canScheduleExactAlarms();
  const tables = stores.records.getState().active;

  return planNotifications(tables, afterMs, { deviceTimeZone, allDayReminderTime }).map(
    (planned) => {
      const { title, body } = formatNotification(locale, planned, { hidesTitles, deviceTimeZone });
      const soundId = getSoundId(stores, planned);
      return {
        id: planned.id,
        fireAtMs: planned.fireAtMs,
        title,
        body,
        soundId,
        target: getTarget(planned),
        fingerprint: JSON.stringify([title, body, soundId, isExact]),
      };
    },
  );
}
