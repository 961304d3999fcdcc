import { utc } from '@date-fns/utc';
import type { Day } from 'date-fns';
import { getWeek } from 'date-fns/getWeek';

import { getWeekday, MAX_YEAR } from '../../time/calendar';
import { DAY_MS, floorToDay, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../time/localTime';
import { RowError } from '../importTypes';
import { type RecurrenceRule, type RuleParts, WEEKDAY_CODES } from './recurrenceRule';

// ical.js's iterator moves 29 February to 1 March and has no bound on rules that never match.

const END_OF_RANGE_MS = Date.UTC(MAX_YEAR + 1, 0, 1);
/** More than a daily rule has from 1900 to 2200. */
const MAX_PERIOD_COUNT = 120_000;
/** Every quarter of an hour. A rule with more times in a day could exhaust the memory. */
const MAX_TIME_COUNT = 96;
const MAX_PERIODS_MS = {
  SECONDLY: SECOND_MS,
  MINUTELY: MINUTE_MS,
  HOURLY: HOUR_MS,
  DAILY: DAY_MS,
  WEEKLY: 7 * DAY_MS,
  MONTHLY: 31 * DAY_MS,
  YEARLY: 366 * DAY_MS,
};

/** The start and exclusive end of the period `index` periods after that of `startMs`. */
function getPeriod(rule: RecurrenceRule, startMs: number, index: number): [number, number] {
  const year = new Date(startMs).getUTCFullYear();
  const month = new Date(startMs).getUTCMonth();
  switch (rule.frequency) {
    case 'YEARLY':
      return [Date.UTC(year + index, 0), Date.UTC(year + index + 1, 0)];
    case 'MONTHLY':
      return [Date.UTC(year, month + index), Date.UTC(year, month + index + 1)];
    case 'WEEKLY': {
      const dayOffset = index * 7 - ((getWeekday(startMs) - rule.firstWeekday + 7) % 7);
      const weekStartMs = floorToDay(startMs) + dayOffset * DAY_MS;
      return [weekStartMs, weekStartMs + 7 * DAY_MS];
    }
    default: {
      const periodMs = MAX_PERIODS_MS[rule.frequency];
      const periodStartMs = (Math.floor(startMs / periodMs) + index) * periodMs;
      return [periodStartMs, periodStartMs + periodMs];
    }
  }
}

/** RFC 5545 section 3.3.10: what a rule leaves open is taken from its start. */
function completeParts({ frequency, parts }: RecurrenceRule, startMs: number): RuleParts {
  if (parts.BYDAY || parts.BYYEARDAY) return parts;
  const start = new Date(startMs);
  if (parts.BYMONTHDAY) {
    return frequency === 'YEARLY' ? { BYMONTH: [start.getUTCMonth() + 1], ...parts } : parts;
  }
  if (frequency === 'WEEKLY' || parts.BYWEEKNO) {
    return { ...parts, BYDAY: [WEEKDAY_CODES[getWeekday(startMs) - 1] ?? ''] };
  }
  if (frequency === 'MONTHLY') return { ...parts, BYMONTHDAY: [start.getUTCDate()] };
  if (frequency !== 'YEARLY') return parts;
  const isLeapDay = start.getUTCMonth() === 1 && start.getUTCDate() === 29 && !parts.BYMONTH;
  const day = isLeapDay ? -1 : start.getUTCDate();
  return { BYMONTH: [start.getUTCMonth() + 1], ...parts, BYMONTHDAY: [day] };
}

/** The 1-based position of `dayMs` in a range: from its start, and negative from its end. */
function getPositions(dayMs: number, [startMs, endMs]: [number, number], stepMs: number) {
  return [Math.floor((dayMs - startMs) / stepMs) + 1, -Math.ceil((endMs - dayMs) / stepMs)];
}

function getWeekNumbers(dayMs: number, firstWeekday: number): number[] {
  const weekStartsOn = (firstWeekday % 7) as Day;
  const options = { in: utc, weekStartsOn, firstWeekContainsDate: 4 } as const;
  const isLastWeek = getWeek(dayMs + 7 * DAY_MS, options) === 1;
  return [getWeek(dayMs, options), ...(isLastWeek ? [-1] : [])];
}

function isMatchingDay(rule: RecurrenceRule, parts: RuleParts, dayMs: number): boolean {
  const year = new Date(dayMs).getUTCFullYear();
  const month = new Date(dayMs).getUTCMonth();
  if (parts.BYMONTH && !parts.BYMONTH.includes(month + 1)) return false;

  const monthRange: [number, number] = [Date.UTC(year, month), Date.UTC(year, month + 1)];
  const yearRange: [number, number] = [Date.UTC(year, 0), Date.UTC(year + 1, 0)];
  const ordinalRange = rule.frequency === 'YEARLY' && !parts.BYMONTH ? yearRange : monthRange;
  const isSelected = (selected: number[] | undefined, getValues: () => number[]) =>
    !selected || getValues().some((value) => selected.includes(value));
  const isMatchingWeekday = (code: string) =>
    code.slice(-2) === WEEKDAY_CODES[getWeekday(dayMs) - 1] &&
    (code.length === 2 ||
      getPositions(dayMs, ordinalRange, 7 * DAY_MS).includes(parseInt(code, 10)));

  return (
    (!parts.BYDAY || parts.BYDAY.some(isMatchingWeekday)) &&
    isSelected(parts.BYMONTHDAY, () => getPositions(dayMs, monthRange, DAY_MS)) &&
    isSelected(parts.BYYEARDAY, () => getPositions(dayMs, yearRange, DAY_MS)) &&
    isSelected(parts.BYWEEKNO, () => getWeekNumbers(dayMs, rule.firstWeekday))
  );
}

/** The times of day in a period, ascending. A unit at least as long as the period is filtered. */
function listTimesMs(parts: RuleParts, startMs: number, [fromMs, toMs]: [number, number]) {
  function listUnitMs(selected: number[] | undefined, unitMs: number, unitCount: number) {
    const readUnit = (ms: number) => Math.floor((ms - floorToDay(ms)) / unitMs) % unitCount;
    const values =
      unitMs >= toMs - fromMs
        ? [readUnit(fromMs)].filter((value) => selected?.includes(value) ?? true)
        : (selected ?? [readUnit(startMs)]);
    return values.map((value) => value * unitMs);
  }
  const minutesMs = listUnitMs(parts.BYMINUTE, MINUTE_MS, 60);
  const secondsMs = listUnitMs(parts.BYSECOND, SECOND_MS, 60);
  return listUnitMs(parts.BYHOUR, HOUR_MS, 24)
    .flatMap((hourMs) => minutesMs.map((minuteMs) => hourMs + minuteMs))
    .flatMap((minuteMs) => secondsMs.map((secondMs) => minuteMs + secondMs))
    .sort((first, second) => first - second);
}

function listPeriodOccurrences(rule: RecurrenceRule, startMs: number, period: [number, number]) {
  const parts = completeParts(rule, startMs);
  const timesMs = listTimesMs(parts, startMs, period);
  if (timesMs.length > MAX_TIME_COUNT) throw new RowError('malformed');

  const candidates: number[] = [];
  for (let dayMs = floorToDay(period[0]); dayMs < period[1]; dayMs += DAY_MS) {
    if (isMatchingDay(rule, parts, dayMs)) timesMs.forEach((ms) => candidates.push(dayMs + ms));
  }
  const positions = parts.BYSETPOS;
  if (!positions) return candidates;
  return candidates.filter(
    (_, index) => positions.includes(index + 1) || positions.includes(index - candidates.length),
  );
}

/** The index of a period that starts no later than `fromMs`. COUNT is counted from the first. */
function getFirstPeriodIndex(rule: RecurrenceRule, startMs: number, fromMs: number): number {
  if (rule.count) return 0;
  return Math.max(
    0,
    Math.floor((fromMs - startMs) / (MAX_PERIODS_MS[rule.frequency] * rule.interval)),
  );
}

/**
 * Yields local times in ascending order, from `startMs` (always the first) to `untilMs` inclusive.
 * It may omit those between `startMs` and `fromMs`.
 */
export function* expandRule(
  rule: RecurrenceRule,
  startMs: number,
  fromMs: number,
  untilMs: number,
) {
  yield startMs;
  const lastMs = Math.min(untilMs, END_OF_RANGE_MS - 1);
  let remainingCount = (rule.count ?? Infinity) - 1;
  const firstIndex = getFirstPeriodIndex(rule, startMs, fromMs);

  for (let index = firstIndex; index < firstIndex + MAX_PERIOD_COUNT; index += 1) {
    const period = getPeriod(rule, startMs, index * rule.interval);
    if (remainingCount <= 0 || Number.isNaN(period[0]) || period[0] > lastMs) return;
    for (const localMs of listPeriodOccurrences(rule, startMs, period)) {
      if (localMs <= startMs || localMs > lastMs || remainingCount <= 0) continue;
      remainingCount -= 1;
      yield localMs;
    }
  }
  throw new RowError('malformed');
}
