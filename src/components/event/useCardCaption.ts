import type { Occurrence } from '../../domain/occurrences';
import type { EventContent } from '../../domain/records/event';
import { toDate } from '../../domain/time/calendar';
import { useDevice, useLocale } from '../../hooks/useStores';
import { useToday } from '../../hooks/useTick';
import { formatOccurrence, formatYearNumber } from '../../i18n/eventText';

/** "Sun 28 Feb · turns 61", for the occurrence that the counter measures to or from. */
export function useCardCaption(event: EventContent, occurrence: Occurrence): string {
  const locale = useLocale();
  const deviceTimeZone = useDevice((device) => device.timeZone);
  const isThisYear = toDate(occurrence.localMs).slice(0, 4) === useToday().slice(0, 4);
  const dateStyle = isThisYear ? 'weekdayDayMonth' : 'medium';
  const date = formatOccurrence(locale, occurrence, {
    allDay: event.allDay,
    dateStyle,
    deviceTimeZone,
  });
  const detail = formatYearNumber(locale, event, occurrence);
  return detail ? locale.t('event.dateWithDetail', { date, detail }) : date;
}
