import { type CounterSegment, getCounterSegment } from './counter';
import { getEndOfDayMs } from './occurrences';
import type { EventSchedule } from './records/event';
import type { UnitChoice } from './records/eventDisplay';
import {
  addLocalDays,
  addLocalMonths,
  countCalendarMonths,
  getDateAt,
  getWeekday,
  parseDate,
  toDate,
} from './time/calendar';
import { DAY_MS, floorToDay, floorToSecond, HOUR_MS, SECOND_MS } from './time/localTime';

export interface UnitAmount {
  unit: 'years' | 'months' | 'weeks' | 'days' | 'hours' | 'workingDays';
  count: number;
}

/** A counter segment in the user's unit, cut so that `amounts` is constant until `endMs`. */
export interface UnitSegment extends CounterSegment {
  /** Largest unit first. Never empty. */
  amounts: [UnitAmount, ...UnitAmount[]];
}

/** Counts the `weekdays` (1 is Monday) after the earlier date, up to and including the later. */
export function countWorkingDays(startDate: string, endDate: string, weekdays: number[]): number {
  const earlierMs = Math.min(parseDate(startDate), parseDate(endDate));
  const dayCount = Math.abs(parseDate(endDate) - parseDate(startDate)) / DAY_MS;
  const selectedWeekdays = new Set(weekdays);

  let workingDayCount = Math.floor(dayCount / 7) * selectedWeekdays.size;
  for (let dayOffset = 1; dayOffset <= dayCount % 7; dayOffset += 1) {
    if (selectedWeekdays.has(getWeekday(addLocalDays(earlierMs, dayOffset)))) workingDayCount += 1;
  }
  return workingDayCount;
}

/** Omits zero amounts, but keeps `smallest` if all are zero. */
function omitZeroAmounts(larger: UnitAmount[], smallest: UnitAmount): UnitSegment['amounts'] {
  const [first = smallest, ...rest] = [...larger, smallest].filter(({ count }) => count > 0);
  return [first, ...rest];
}

function splitIntoWeeks({ days }: CounterSegment): UnitSegment['amounts'] {
  return omitZeroAmounts([{ unit: 'weeks', count: Math.floor(days / 7) }], {
    unit: 'days',
    count: days % 7,
  });
}

function splitIntoYears({ occurrence, direction, days }: CounterSegment): UnitSegment['amounts'] {
  const sign = direction === 'countup' ? 1 : -1;
  const originMs = floorToDay(occurrence.localMs);
  const boundaryMs = addLocalDays(originMs, sign * days);
  const countDaysAfter = (monthCount: number) =>
    (sign * (boundaryMs - addLocalMonths(originMs, sign * monthCount))) / DAY_MS;

  const calendarMonths = Math.abs(countCalendarMonths(originMs, boundaryMs));
  const months = countDaysAfter(calendarMonths) < 0 ? calendarMonths - 1 : calendarMonths;
  return omitZeroAmounts(
    [
      { unit: 'years', count: Math.floor(months / 12) },
      { unit: 'months', count: months % 12 },
    ],
    { unit: 'days', count: Math.abs(countDaysAfter(months)) },
  );
}

function getHourSegment(segment: CounterSegment, nowMs: number): UnitSegment {
  const { instantMs } = segment.occurrence;
  const count = Math.floor(Math.abs(floorToSecond(nowMs) - instantMs) / HOUR_MS);
  const isCountup = segment.direction === 'countup';
  const hourBoundaryMs = instantMs + (isCountup ? count : -count) * HOUR_MS;
  return {
    ...segment,
    amounts: [{ unit: 'hours', count }],
    dayBoundaryMs: hourBoundaryMs,
    endMs: Math.min(segment.endMs, hourBoundaryMs + (isCountup ? HOUR_MS : SECOND_MS)),
  };
}

function getWorkingDaySegment(
  segment: CounterSegment,
  weekdays: number[],
  nowMs: number,
): UnitSegment {
  const { localMs, timeZone } = segment.occurrence;
  const count = countWorkingDays(getDateAt(nowMs, timeZone), toDate(localMs), weekdays);
  return {
    ...segment,
    amounts: [{ unit: 'workingDays', count }],
    isTicking: false,
    endMs: Math.min(segment.endMs, getEndOfDayMs(nowMs, timeZone)),
  };
}

export function getUnitSegment(
  schedule: EventSchedule,
  { unit, workingWeekdays }: UnitChoice,
  nowMs: number,
  deviceTimeZone: string,
): UnitSegment {
  const segment = getCounterSegment(schedule, nowMs, deviceTimeZone);
  switch (segment.phase === 'counting' ? unit : 'days') {
    case 'days':
      return { ...segment, amounts: [{ unit: 'days', count: segment.days }] };
    case 'weeks':
      return { ...segment, amounts: splitIntoWeeks(segment) };
    case 'years':
      return { ...segment, amounts: splitIntoYears(segment) };
    case 'hours':
      return getHourSegment(segment, nowMs);
    case 'workingDays':
      return getWorkingDaySegment(segment, workingWeekdays, nowMs);
  }
}
