import type { SoundId } from '../../domain/reminders/sounds';
import { HOUR_MS } from '../../domain/time/localTime';
import type {
  NotificationRequest,
  ScheduledNotification,
} from '../../services/notifications/Notifications';
import { listNotificationRequests, type NotificationDependencies } from './notificationRequests';

/** How late Android can deliver an inexact alarm. */
const MAX_DELIVERY_DELAY_MS = HOUR_MS;

function isSameRequest(scheduled: ScheduledNotification, request: NotificationRequest): boolean {
  return scheduled.id === request.id && scheduled.fingerprint === request.fingerprint;
}

/** Requests that are due but not yet delivered. Cancelling them would lose the reminder. */
function listOverdueRequests(
  stores: NotificationDependencies,
  scheduledList: ScheduledNotification[],
  nowMs: number,
): NotificationRequest[] {
  if (scheduledList.every(({ fireAtMs }) => fireAtMs > nowMs)) return [];
  return listNotificationRequests(stores, nowMs - MAX_DELIVERY_DELAY_MS).filter(
    ({ fireAtMs }) => fireAtMs <= nowMs,
  );
}

export function setSoundChannel(
  { services, locale }: NotificationDependencies,
  soundId: SoundId | null,
): Promise<void> {
  const { t } = locale.getState();
  const text = t('reminders.title');
  const name = soundId
    ? t('reminders.withDetail', { text, detail: t(`sounds.names.${soundId}`) })
    : text;
  return services.notifications.setChannel({ soundId, name });
}

/** Applies the difference between the plan and the system's schedule. Calls must not overlap. */
export async function updateSchedule(
  stores: NotificationDependencies,
  isPermitted: boolean,
): Promise<void> {
  const { notifications } = stores.services;
  const scheduledList = await notifications.listScheduled();
  const nowMs = stores.clock.getNowMs();
  const requests = isPermitted ? listNotificationRequests(stores, nowMs) : [];
  const validRequests = isPermitted
    ? [...listOverdueRequests(stores, scheduledList, nowMs), ...requests]
    : [];

  const obsoleteList = scheduledList.filter(
    (scheduled) => !validRequests.some((request) => isSameRequest(scheduled, request)),
  );
  const confirmedList = scheduledList.filter((scheduled) => scheduled.isAlarmConfirmed);
  const missingRequests = requests.filter(
    (request) => !confirmedList.some((scheduled) => isSameRequest(scheduled, request)),
  );

  // One failed call must not block the others. The next run finds the difference and retries it.
  const logError = (error: unknown) =>
    stores.diagnostics.getState().logError('notifications.schedule', error);
  // Cancelling comes first, so that the system's limit is never exceeded.
  for (const { id } of obsoleteList) await notifications.cancel(id).catch(logError);
  for (const soundId of new Set(missingRequests.map((request) => request.soundId))) {
    await setSoundChannel(stores, soundId).catch(logError);
  }
  for (const request of missingRequests) await notifications.schedule(request).catch(logError);
}
