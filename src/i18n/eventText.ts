import type { Milestone } from '../domain/milestones';
import type { Occurrence } from '../domain/occurrences';
import type { EventContent } from '../domain/records/event';
import { getOffsetMs } from '../domain/time/localTime';
import { getTimeZoneCity } from '../domain/time/timeZones';
import type { DateStyle } from './formatter';
import type { Locale } from './locale';

/** "Lisbon, GMT+1" */
export function formatTimeZone(locale: Locale, timeZone: string, instantMs: number): string {
  return locale.t('event.timeZone', {
    city: getTimeZoneCity(timeZone),
    offset: locale.formatUtcOffset(getOffsetMs(instantMs, timeZone)),
  });
}

/** "Fri 22 Jan · 12:55", with the city if that is not the time on the device. */
export function formatOccurrence(
  locale: Locale,
  occurrence: Occurrence,
  options: { allDay: boolean; dateStyle: DateStyle; deviceTimeZone: string },
): string {
  const { instantMs, localMs, timeZone } = occurrence;
  const date = locale.formatDate(localMs, options.dateStyle);
  if (options.allDay) return date;

  const time = locale.formatTime(localMs);
  return localMs - instantMs === getOffsetMs(instantMs, options.deviceTimeZone)
    ? locale.t('event.dateTime', { date, time })
    : locale.t('event.dateTimeInCity', { date, time, city: getTimeZoneCity(timeZone) });
}

/** "turns 61" or "10th anniversary"; null unless the event is yearly and its year is known. */
export function formatYearNumber(
  { t }: Locale,
  event: Pick<EventContent, 'repeat' | 'yearUnknown' | 'category'>,
  { index }: Occurrence,
): string | null {
  if (event.repeat !== 'yearly' || event.yearUnknown || index === 0) return null;
  return event.category === 'birthday'
    ? t('event.turns', { count: index })
    : t('event.anniversaryOrdinal', { count: index });
}

/** "100 days to go" or "1 year since" */
export function formatMilestone({ t }: Locale, { direction, unit, count }: Milestone): string {
  return t(`milestones.${direction}.${unit}`, { count });
}
