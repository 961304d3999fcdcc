import type { PlannedNotification } from '../domain/reminders/notificationPlan';
import { DAY_MINUTES, splitOffset } from '../domain/reminders/offsets';
import { getMinuteOfDay } from '../domain/time/calendar';
import { DAY_MS, getLocalDayMs, MINUTE_MS, toLocalMs } from '../domain/time/localTime';
import { formatAmounts } from './counterText';
import { formatMilestone, formatOccurrence, formatYearNumber } from './eventText';
import type { Locale } from './locale';

type PlannedReminder = Extract<PlannedNotification, { kind: 'reminder' }>;

/** "1 day before", "On the day" or "At the time" */
export function formatOffset(locale: Locale, offsetMinutes: number, allDay: boolean): string {
  if (offsetMinutes === 0) return locale.t(allDay ? 'reminders.onTheDay' : 'reminders.atTheTime');
  const duration = formatAmounts(locale, splitOffset(offsetMinutes));
  return locale.t('reminders.before', { duration });
}

/** `time` is HH:mm. */
export function formatTimeOfDay(locale: Locale, time: string): string {
  return locale.formatTime(getMinuteOfDay(time) * MINUTE_MS);
}

/** "Thu 21 Jan · 18:00" on the device's clock, with the year unless it is the current one. */
export function formatFireTime(
  locale: Locale,
  fireAtMs: number,
  nowMs: number,
  deviceTimeZone: string,
): string {
  const getYear = (instantMs: number) =>
    new Date(toLocalMs(instantMs, deviceTimeZone)).getUTCFullYear();
  const localMs = toLocalMs(fireAtMs, deviceTimeZone);
  const dateStyle = getYear(fireAtMs) === getYear(nowMs) ? 'weekdayDayMonth' : 'medium';
  return locale.t('event.dateTime', {
    date: locale.formatDate(localMs, dateStyle),
    time: locale.formatTime(localMs),
  });
}

/** An all-day event is a whole number of days away, whatever the reminder's time of day. */
function getMinutesAhead({ event, occurrence, offsetMinutes, fireAtMs }: PlannedReminder): number {
  if (!event.allDay) return offsetMinutes;
  const dayCount = (occurrence.localMs - getLocalDayMs(fireAtMs, occurrence.timeZone)) / DAY_MS;
  return dayCount * DAY_MINUTES;
}

function formatReminderBody(locale: Locale, reminder: PlannedReminder, deviceTimeZone: string) {
  const { allDay } = reminder.event;
  const minutesAhead = getMinutesAhead(reminder);
  if (minutesAhead === 0) return locale.t(allDay ? 'notifications.today' : 'notifications.now');
  return locale.t('notifications.ahead', {
    duration: formatAmounts(locale, splitOffset(minutesAhead)),
    date: formatOccurrence(locale, reminder.occurrence, {
      allDay,
      deviceTimeZone,
      dateStyle: 'weekdayDayMonth',
    }),
  });
}

function formatTitle(locale: Locale, planned: Exclude<PlannedNotification, { kind: 'refill' }>) {
  const { event } = planned;
  const title = `${event.emoji} ${event.title}`.trim();
  const detail = planned.kind === 'reminder' && formatYearNumber(locale, event, planned.occurrence);
  return detail ? locale.t('reminders.withDetail', { text: title, detail }) : title;
}

/** With `hidesTitles`, the result holds nothing that the user typed or chose for the event. */
export function formatNotification(
  locale: Locale,
  planned: PlannedNotification,
  options: { hidesTitles: boolean; deviceTimeZone: string },
): { title: string; body: string } {
  const { t } = locale;
  if (planned.kind === 'refill') {
    return { title: t('notifications.refillTitle'), body: t('notifications.refillBody') };
  }
  const title = options.hidesTitles ? t('common.hiddenTitle') : formatTitle(locale, planned);
  switch (planned.kind) {
    case 'reminder':
      return { title, body: formatReminderBody(locale, planned, options.deviceTimeZone) };
    case 'milestone': {
      const milestone = formatMilestone(locale, planned.milestone);
      return { title, body: t('notifications.milestone', { milestone }) };
    }
    case 'capsule':
      return { title, body: t('notifications.capsule') };
  }
}
