import type { TimeParts } from '../domain/counter';
import type { UnitAmount, UnitSegment } from '../domain/units';
import type { Locale } from './locale';

export interface AmountText {
  /** "12" */
  number: string;
  /** "weeks", or "days to go" for the last amount. */
  label: string;
}

export function getAmountTexts(locale: Locale, { amounts, direction }: UnitSegment): AmountText[] {
  return amounts.map(({ unit, count }, index) => ({
    number: locale.formatNumber(count),
    label: locale.t(`counter.${index === amounts.length - 1 ? direction : 'unit'}.${unit}`, {
      count,
    }),
  }));
}

/** The text that replaces the number while a counter is not counting; otherwise null. */
export function getPhaseText(locale: Locale, { phase, occurrence }: UnitSegment): string | null {
  if (phase === 'counting') return null;
  return locale.t(`counter.${phase}`, { date: locale.formatDate(occurrence.localMs, 'medium') });
}

/** "12 days, 3 hours" */
export function formatAmounts(
  { t }: Locale,
  amounts: { unit: UnitAmount['unit'] | 'minutes'; count: number }[],
): string {
  return amounts
    .map(({ unit, count }) => t(`duration.${unit}`, { count }))
    .reduce((first, second) => t('common.list', { first, second }));
}

/**
 * The part of the time that is spoken: hours, or minutes in the last and first hour. It is never
 * seconds, so that a screen reader is not interrupted each second.
 */
export function getSpokenTime(segment: UnitSegment, { hours, minutes }: TimeParts) {
  const isUnderAnHour = hours === 0 && segment.amounts.every(({ count }) => count === 0);
  return isUnderAnHour
    ? ({ unit: 'minutes', count: minutes } as const)
    : ({ unit: 'hours', count: hours } as const);
}

/** "12 days, 3 hours until Trip" */
export function getSpokenCounter(
  locale: Locale,
  title: string,
  segment: UnitSegment,
  timeParts: TimeParts,
): string {
  if (segment.phase !== 'counting') {
    const date = locale.formatDate(segment.occurrence.localMs, 'long');
    return locale.t(`counter.spoken.${segment.phase}`, { title, date });
  }
  const allAmounts = [
    ...segment.amounts,
    ...(segment.isTicking ? [getSpokenTime(segment, timeParts)] : []),
  ];
  const nonZeroAmounts = allAmounts.filter(({ count }) => count > 0);
  const duration = formatAmounts(
    locale,
    nonZeroAmounts.length > 0 ? nonZeroAmounts : allAmounts.slice(-1),
  );
  return locale.t(`counter.spoken.${segment.direction}`, { duration, title });
}
