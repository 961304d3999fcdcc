import { DAY_MS, HOUR_MS, MINUTE_MS } from '../domain/time/localTime';

const DATE_STYLES = {
  /** Friday 22 January 2027 */
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  /** 22 January 2027 */
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  /** 22 Jan 2027 */
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  /** Fri 22 Jan */
  weekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'short' },
  /** 22 Jan */
  dayMonth: { day: 'numeric', month: 'short' },
  monthYear: { month: 'long', year: 'numeric' },
  month: { month: 'long' },
  shortMonth: { month: 'short' },
  narrowMonth: { month: 'narrow' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  narrowWeekday: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

/** Dates and times take local millisecond values, as returned by `toLocalMs` and `parseDate`. */
export interface Formatter {
  uses24HourClock: boolean;
  formatNumber(value: number): string;
  /** Without a grouping separator, for years. */
  formatPlainNumber(value: number): string;
  /** For 0 to 59. A table lookup, so a tick makes no Intl call. */
  formatTwoDigits(value: number): string;
  formatPercent(percent: number): string;
  formatDate(localMs: number, style: DateStyle): string;
  /** `weekday` is 1 (Monday) to 7. */
  formatWeekday(weekday: number, style: Extract<DateStyle, `${string}eekday`>): string;
  formatTime(localMs: number): string;
  /** +1, +5:30 or -3; empty for 0. */
  formatUtcOffset(offsetMs: number): string;
}

/** 4 January 1970 was a Sunday. */
const SUNDAY_MS = 3 * DAY_MS;

function memoize<Key, Value>(createValue: (key: Key) => Value): (key: Key) => Value {
  const values = new Map<Key, Value>();
  return (key) => {
    const value = values.get(key) ?? createValue(key);
    values.set(key, value);
    return value;
  };
}

export function createFormatter(localeTag: string, uses24HourClock: boolean | null): Formatter {
  // Repeats and the date sheet are Gregorian, so Thai and Persian dates must be too.
  const dateLocale = `${localeTag}-u-ca-gregory`;
  const numberFormat = new Intl.NumberFormat(localeTag);
  const plainFormat = new Intl.NumberFormat(localeTag, { useGrouping: false });
  const percentFormat = new Intl.NumberFormat(localeTag, { style: 'percent' });
  const twoDigitFormat = new Intl.NumberFormat(localeTag, { minimumIntegerDigits: 2 });
  const smallNumberTexts = Array.from({ length: 60 }, (_, value) => numberFormat.format(value));
  const twoDigitTexts = Array.from({ length: 60 }, (_, value) => twoDigitFormat.format(value));
  const formatTwoDigits = (value: number) => twoDigitTexts[value] ?? plainFormat.format(value);

  const is24Hour =
    uses24HourClock ??
    !new Intl.DateTimeFormat(localeTag, { hour: 'numeric' }).resolvedOptions().hour12;
  const timeFormat = new Intl.DateTimeFormat(dateLocale, {
    hour: is24Hour ? '2-digit' : 'numeric',
    minute: '2-digit',
    hourCycle: is24Hour ? 'h23' : 'h12',
    timeZone: 'UTC',
  });
  const getDateFormat = memoize(
    (style: DateStyle) =>
      new Intl.DateTimeFormat(dateLocale, { ...DATE_STYLES[style], timeZone: 'UTC' }),
  );

  return {
    uses24HourClock: is24Hour,
    formatNumber: (value) => smallNumberTexts[value] ?? numberFormat.format(value),
    formatPlainNumber: (value) => plainFormat.format(value),
    formatTwoDigits,
    formatPercent: (percent) => percentFormat.format(percent / 100),
    formatDate: (localMs, style) => getDateFormat(style).format(localMs),
    formatWeekday: (weekday, style) => getDateFormat(style).format(SUNDAY_MS + weekday * DAY_MS),
    formatTime: (localMs) => timeFormat.format(localMs),
    formatUtcOffset(offsetMs) {
      if (offsetMs === 0) return '';
      const hours = plainFormat.format(Math.floor(Math.abs(offsetMs) / HOUR_MS));
      const minutes = Math.floor(Math.abs(offsetMs) / MINUTE_MS) % 60;
      return `${offsetMs < 0 ? '-' : '+'}${hours}${minutes ? `:${formatTwoDigits(minutes)}` : ''}`;
    },
  };
}
