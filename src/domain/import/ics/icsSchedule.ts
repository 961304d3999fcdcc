import { addLocalMonths, MIN_YEAR } from '../../time/calendar';
import { DAY_MS, floorToDay, toInstantMs, toLocalMs } from '../../time/localTime';
import { assertDateInRange, type RowSchedule, UNKNOWN_YEAR } from '../createRow';
import { type ImportContext, type ImportNotice, RowError } from '../importTypes';
import { readReminderOffsets } from './icsAlarms';
import { type IcsComponent, readText } from './icsComponents';
import { convertToLocalMs, type IcsDate, readIcsDates } from './icsDates';
import type { CalendarTimeZones } from './icsTimeZones';
import { parseRecurrenceRule, type RecurrenceRule } from './recurrenceRule';
import { resolveSeries, type Series } from './resolveSeries';

export interface CalendarContext extends ImportContext {
  zones: CalendarTimeZones;
}

export function isCancelled(event: IcsComponent): boolean {
  return /^CANCELL?ED$/i.test(readText(event, 'STATUS'));
}

function isFlagSet(event: IcsComponent, name: string): boolean {
  return readText(event, name).toUpperCase() === 'TRUE';
}

/** Outlook writes an all-day event as a midnight start with a flag. */
function isAllDay(event: IcsComponent, { isDateOnly, localMs }: IcsDate): boolean {
  const isMidnight = localMs === floorToDay(localMs);
  return isDateOnly || (isMidnight && isFlagSet(event, 'X-MICROSOFT-CDO-ALLDAYEVENT'));
}

function getTimeZone(event: IcsComponent, start: IcsDate, context: CalendarContext): string {
  const { findTimeZone, calendarTimeZone } = context.zones;
  const isUtcSeries = start.isUtc && readText(event, 'RRULE') !== '';
  return (
    findTimeZone(start.timeZoneId ?? readText(event, 'X-YONDAY-TIMEZONE')) ??
    calendarTimeZone ??
    (isUtcSeries ? 'UTC' : context.deviceTimeZone)
  );
}

/** Apple and Outlook write a birthday without a year as 1604 or 1601. */
function replacePlaceholderYear(localMs: number, rule: RecurrenceRule | null): number {
  const year = new Date(localMs).getUTCFullYear();
  const isPlaceholder = year < MIN_YEAR && rule?.frequency === 'YEARLY' && !rule.count;
  return isPlaceholder ? addLocalMonths(localMs, (UNKNOWN_YEAR - year) * 12) : localMs;
}

function readExceptions(
  event: IcsComponent,
  overrides: IcsComponent[],
  toEventLocalMs: (date: IcsDate) => number,
): Pick<Series, 'addedMs' | 'excluded'> {
  const added = [
    ...readIcsDates(event, 'RDATE'),
    ...overrides.flatMap((override) =>
      isCancelled(override) ? [] : readIcsDates(override, 'DTSTART'),
    ),
  ];
  const excluded = [
    ...readIcsDates(event, 'EXDATE'),
    ...overrides.flatMap((override) => readIcsDates(override, 'RECURRENCE-ID')),
  ];
  return {
    addedMs: added.map(toEventLocalMs),
    excluded: excluded.map((date) => ({ ...date, localMs: toEventLocalMs(date) })),
  };
}

/** `overrides` are the VEVENTs that replace single occurrences of `event`. Throws a RowError. */
export function readIcsSchedule(
  event: IcsComponent,
  overrides: IcsComponent[],
  context: CalendarContext,
): RowSchedule {
  const [start] = readIcsDates(event, 'DTSTART');
  if (!start) throw new RowError('missingDate');

  const { zones, deviceTimeZone, nowMs } = context;
  const allDay = isAllDay(event, start);
  const timeZone = allDay ? deviceTimeZone : getTimeZone(event, start, context);
  const toEventLocalMs = (date: IcsDate) =>
    allDay ? floorToDay(date.localMs) : convertToLocalMs(date, timeZone, zones);

  const notices: ImportNotice[] = [];
  const ruleText = readText(event, 'RRULE');
  const rule = ruleText ? parseRecurrenceRule(ruleText) : null;
  if (ruleText && !rule) notices.push('repeatIgnored');
  if (!allDay && !start.isUtc && start.timeZoneId && !zones.findTimeZone(start.timeZoneId)) {
    notices.push('unknownTimeZone');
  }

  const startLocalMs = replacePlaceholderYear(start.localMs, rule);
  assertDateInRange(startLocalMs, start.text);
  const startMs = toEventLocalMs({ ...start, localMs: startLocalMs });
  const until = rule?.until;
  const series: Series = {
    startMs,
    rule,
    untilMs: until ? toEventLocalMs(until) + (until.isDateOnly ? DAY_MS - 1 : 0) : Infinity,
    ...readExceptions(event, overrides, toEventLocalMs),
  };

  const nowLocalMs = toLocalMs(nowMs, timeZone);
  const resolved =
    rule || series.addedMs.length > 0
      ? resolveSeries(series, allDay ? floorToDay(nowLocalMs) : nowLocalMs)
      : { localMs: startMs, repeat: 'none' as const, notices: [] };
  if (!resolved) throw new RowError('cancelled');
  assertDateInRange(resolved.localMs, start.text);

  // A UTC start stays exact in the repeated hour at the end of daylight saving.
  const isExactInstant = start.isUtc && !allDay && resolved.localMs === startMs;
  return {
    allDay,
    timeZone,
    repeat: resolved.repeat,
    instantMs: isExactInstant ? startLocalMs : toInstantMs(resolved.localMs, timeZone),
    yearUnknown:
      resolved.repeat === 'yearly' &&
      (startLocalMs !== start.localMs || isFlagSet(event, 'X-YONDAY-YEAR-UNKNOWN')),
    reminderOffsets: readReminderOffsets({ event, allDay, startLocalMs: startMs, toEventLocalMs }),
    notices: [...notices, ...resolved.notices],
  };
}
