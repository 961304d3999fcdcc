import ICAL from 'ical.js';

import { writeRecurrenceRule } from '../../export/writeIcs';
import type { EventSchedule } from '../../records/event';
import { getWeekday } from '../../time/calendar';
import { type IcsDate, parseIcsDate } from './icsDates';

/** Index 0 is Monday. */
export const WEEKDAY_CODES = ['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU'];

const NUMERIC_PARTS = [
  'BYMONTH',
  'BYWEEKNO',
  'BYYEARDAY',
  'BYMONTHDAY',
  'BYHOUR',
  'BYMINUTE',
  'BYSECOND',
  'BYSETPOS',
] as const;

export type RuleParts = Partial<Record<(typeof NUMERIC_PARTS)[number], number[]>> & {
  BYDAY?: string[];
};

export interface RecurrenceRule {
  frequency: 'SECONDLY' | 'MINUTELY' | 'HOURLY' | 'DAILY' | 'WEEKLY' | 'MONTHLY' | 'YEARLY';
  interval: number;
  count: number | null;
  until: IcsDate | null;
  /** 1 (Monday) to 7. */
  firstWeekday: number;
  parts: RuleParts;
}

const REPEATS_BY_PERIOD: Record<string, EventSchedule['repeat']> = {
  '1 YEARLY': 'yearly',
  '12 MONTHLY': 'yearly',
  '1 MONTHLY': 'monthly',
  '1 WEEKLY': 'weekly',
  '7 DAILY': 'weekly',
};

/** Returns null if `text` is not a valid rule on the Gregorian calendar. */
export function parseRecurrenceRule(text: string): RecurrenceRule | null {
  // ical.js throws on spaces, lower case and empty parts.
  const ruleText = text
    .toUpperCase()
    .replace(/\s/g, '')
    .split(';')
    .filter((part) => /=./.test(part))
    .join(';');
  if (/RSCALE=(?!GREGORIAN)/.test(ruleText)) return null;

  try {
    const { freq, interval, count, wkst, parts } = ICAL.Recur.fromString(
      ruleText.replace(/UNTIL=[^;]*/, ''),
    );
    const until = /UNTIL=([^;]*)/.exec(ruleText)?.[1];
    if (!freq) return null;
    return {
      frequency: freq as RecurrenceRule['frequency'],
      interval,
      count: count || null,
      until: until ? parseIcsDate({ value: until, parameters: {} }) : null,
      // ical.js numbers the weekdays from Sunday.
      firstWeekday: wkst - 1 || 7,
      parts,
    };
  } catch {
    return null;
  }
}

/** The parts that only restate the start date, such as BYDAY=MO in a weekly rule from a Monday. */
function getRedundantParts({ frequency }: RecurrenceRule, startLocalMs: number) {
  const start = new Date(startLocalMs);
  const redundantParts: Record<string, number | string | undefined> = {
    BYHOUR: start.getUTCHours(),
    BYMINUTE: start.getUTCMinutes(),
    BYSECOND: start.getUTCSeconds(),
  };
  if (frequency === 'WEEKLY') redundantParts.BYDAY = WEEKDAY_CODES[getWeekday(startLocalMs) - 1];
  if (frequency === 'YEARLY') redundantParts.BYMONTH = start.getUTCMonth() + 1;
  if (frequency === 'MONTHLY' || frequency === 'YEARLY') {
    redundantParts.BYMONTHDAY = start.getUTCDate();
  }
  return redundantParts;
}

function serializeParts(parts: RuleParts): string {
  return [...NUMERIC_PARTS, 'BYDAY' as const].map((name) => parts[name]?.join()).join(';');
}

/** The Yonday repeat with the same dates as `rule`, its end aside; 'none' if there is no such repeat. */
export function findEquivalentRepeat(
  rule: RecurrenceRule,
  startLocalMs: number,
): EventSchedule['repeat'] {
  const repeat = REPEATS_BY_PERIOD[`${rule.interval} ${rule.frequency}`];
  if (!repeat) return 'none';

  const redundantParts = getRedundantParts(rule, startLocalMs);
  const isRedundant = Object.entries(rule.parts).every(
    ([name, values]) => values.join() === String(redundantParts[name]),
  );
  if (isRedundant) return repeat;

  const monthEndRule = parseRecurrenceRule(writeRecurrenceRule(repeat, startLocalMs));
  return monthEndRule && serializeParts(monthEndRule.parts) === serializeParts(rule.parts)
    ? repeat
    : 'none';
}
