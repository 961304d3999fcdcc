import { parseCount } from '../parseCount';
import { MAX_OFFSET_MINUTES } from '../records/reminder';

export const OFFSET_UNITS = ['minutes', 'hours', 'days', 'weeks'] as const;

export type OffsetUnit = (typeof OFFSET_UNITS)[number];

export interface OffsetAmount {
  unit: OffsetUnit;
  count: number;
}

export const HOUR_MINUTES = 60;
export const DAY_MINUTES = 24 * HOUR_MINUTES;
export const WEEK_MINUTES = 7 * DAY_MINUTES;

const UNIT_MINUTES: Record<OffsetUnit, number> = {
  minutes: 1,
  hours: HOUR_MINUTES,
  days: DAY_MINUTES,
  weeks: WEEK_MINUTES,
};

const LONG_PRESETS = [DAY_MINUTES, 3 * DAY_MINUTES, WEEK_MINUTES, 30 * DAY_MINUTES];

export function listPresetOffsets(allDay: boolean): number[] {
  return allDay ? [0, ...LONG_PRESETS] : [0, 10, HOUR_MINUTES, ...LONG_PRESETS];
}

/** The offset in the largest unit that divides it. */
export function toOffsetAmount(offsetMinutes: number): OffsetAmount {
  const divisors = OFFSET_UNITS.filter(
    (unit) => offsetMinutes > 0 && offsetMinutes % UNIT_MINUTES[unit] === 0,
  );
  const unit = divisors.pop() ?? 'minutes';
  return { unit, count: offsetMinutes / UNIT_MINUTES[unit] };
}

/** 1,530 minutes are 1 day, 1 hour and 30 minutes. Parts that are 0 are left out. */
export function splitOffset(offsetMinutes: number): OffsetAmount[] {
  if (offsetMinutes % DAY_MINUTES === 0) return [toOffsetAmount(offsetMinutes)];
  const amounts: OffsetAmount[] = [
    { unit: 'days', count: Math.floor(offsetMinutes / DAY_MINUTES) },
    { unit: 'hours', count: Math.floor((offsetMinutes % DAY_MINUTES) / HOUR_MINUTES) },
    { unit: 'minutes', count: offsetMinutes % HOUR_MINUTES },
  ];
  return amounts.filter(({ count }) => count > 0);
}

export function getMaxOffsetCount(unit: OffsetUnit): number {
  return Math.floor(MAX_OFFSET_MINUTES / UNIT_MINUTES[unit]);
}

/** Returns minutes, or null unless `countText` is a whole number within the limit for `unit`. */
export function parseOffset(countText: string, unit: OffsetUnit): number | null {
  const count = parseCount(countText);
  return count === null || count > getMaxOffsetCount(unit) ? null : count * UNIT_MINUTES[unit];
}
