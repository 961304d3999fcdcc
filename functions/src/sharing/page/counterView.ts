import { getCounterSegment, getTimeParts } from '../../../../src/domain/counter';
import { getViewerSchedule } from '../../../../src/domain/sharing/publicEvent';

// This module runs on the server for the first paint, and in the browser for each tick.

export type PluralForms = Partial<Record<Intl.LDMLPluralRule, string>>;

/** Everything that the browser needs to draw the counter. */
export interface CounterData {
  targetAt: string;
  localeTag: string;
  todayText: string;
  labels: Record<'countdown' | 'countup' | 'hours' | 'minutes' | 'seconds', PluralForms>;
}

/** The text of each element of the page that has a `data-field` attribute. */
export type CounterFields = Record<
  'date' | 'days' | 'daysLabel' | 'today' | `${'hours' | 'minutes' | 'seconds'}${'' | 'Label'}`,
  string
>;

export function createCounterView(data: CounterData, timeZone: string) {
  const { targetAt, localeTag, labels, todayText } = data;
  const schedule = getViewerSchedule(targetAt, timeZone);
  const pluralRules = new Intl.PluralRules(localeTag);
  const numberFormat = new Intl.NumberFormat(localeTag);
  const twoDigitFormat = new Intl.NumberFormat(localeTag, { minimumIntegerDigits: 2 });
  const date = new Intl.DateTimeFormat(localeTag, {
    calendar: 'gregory',
    timeZone,
    weekday: 'long',
    day: 'numeric',
    month: 'long',
    year: 'numeric',
    ...(schedule.allDay ? {} : { hour: 'numeric', minute: '2-digit', timeZoneName: 'short' }),
  }).format(new Date(schedule.targetAt));

  const getLabel = (forms: PluralForms, count: number) =>
    forms[pluralRules.select(count)] ?? forms.other ?? '';

  function getFields(nowMs: number): CounterFields {
    const segment = getCounterSegment(schedule, nowMs, timeZone);
    const { hours, minutes, seconds } = getTimeParts(segment, nowMs);
    const isToday = segment.phase === 'today';
    return {
      date,
      today: isToday ? todayText : '',
      days: isToday ? '' : numberFormat.format(segment.days),
      daysLabel: isToday ? '' : getLabel(labels[segment.direction], segment.days),
      hours: twoDigitFormat.format(hours),
      hoursLabel: getLabel(labels.hours, hours),
      minutes: twoDigitFormat.format(minutes),
      minutesLabel: getLabel(labels.minutes, minutes),
      seconds: twoDigitFormat.format(seconds),
      secondsLabel: getLabel(labels.seconds, seconds),
    };
  }

  return { allDay: schedule.allDay, getFields };
}
