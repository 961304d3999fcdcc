import type { EventSchedule } from '../../records/event';
import { floorToDay } from '../../time/localTime';
import type { ImportNotice } from '../importTypes';
import { expandRule } from './expandRule';
import { findEquivalentRepeat, type RecurrenceRule } from './recurrenceRule';

/** All times are wall-clock readings in the event's time zone. */
export interface Series {
  startMs: number;
  rule: RecurrenceRule | null;
  untilMs: number;
  /** From RDATE, and the new starts of overridden occurrences. */
  addedMs: number[];
  /** From EXDATE, and the original starts of overridden occurrences. */
  excluded: { localMs: number; isDateOnly: boolean }[];
}

interface ResolvedSeries {
  localMs: number;
  repeat: EventSchedule['repeat'];
  notices: ImportNotice[];
}

function isExcluded({ excluded }: Series, occurrenceMs: number): boolean {
  return excluded.some(
    ({ localMs, isDateOnly }) => localMs === (isDateOnly ? floorToDay(occurrenceMs) : occurrenceMs),
  );
}

/**
 * At least the next two occurrences if they exist, and the latest one before `nowLocalMs`. The
 * search can miss those between the start and `fromMs`.
 */
function findNearestOccurrences(series: Series, nowLocalMs: number, fromMs: number) {
  const { rule, startMs, untilMs, addedMs } = series;
  const upcoming: number[] = [];
  let latestPastMs = -Infinity;
  function addOccurrence(localMs: number) {
    if (localMs >= nowLocalMs) upcoming.push(localMs);
    else latestPastMs = Math.max(latestPastMs, localMs);
  }

  for (const localMs of rule ? expandRule(rule, startMs, fromMs, untilMs) : [startMs]) {
    if (!isExcluded(series, localMs)) addOccurrence(localMs);
    if (upcoming.length === 2) break;
  }
  addedMs.forEach(addOccurrence);
  return { latestPastMs, upcoming: [...new Set(upcoming)].sort((first, second) => first - second) };
}

/** Reduces a series to one date and a Yonday repeat. Returns null if every occurrence is excluded. */
export function resolveSeries(series: Series, nowLocalMs: number): ResolvedSeries | null {
  const { rule, startMs, addedMs, excluded } = series;
  const repeat = rule ? findEquivalentRepeat(rule, startMs) : 'none';
  const isFinite = Boolean(rule?.count || rule?.until);

  if (repeat !== 'none' && !isFinite) {
    const addedSet = new Set(addedMs);
    const excludedSet = new Set(excluded.map(({ localMs }) => localMs));
    // An override that keeps its start is in both sets, and changes no date.
    const hasUpcomingChange = [...addedSet, ...excludedSet].some(
      (localMs) => localMs >= nowLocalMs && addedSet.has(localMs) !== excludedSet.has(localMs),
    );
    return { localMs: startMs, repeat, notices: hasUpcomingChange ? ['seriesSimplified'] : [] };
  }

  // Without its redundant parts, a yearly rule on 29 February follows Yonday's leap-day rule.
  const plainRule = rule && repeat === 'yearly' ? { ...rule, parts: {} } : rule;
  const plainSeries = { ...series, rule: plainRule };
  const nearest = findNearestOccurrences(plainSeries, nowLocalMs, nowLocalMs);
  const [nextMs, followingMs] = nearest.upcoming;
  if (nextMs === undefined) {
    const { latestPastMs } = findNearestOccurrences(plainSeries, nowLocalMs, startMs);
    if (latestPastMs === -Infinity) return null;
    return { localMs: latestPastMs, repeat: 'none', notices: ['seriesEnded'] };
  }
  if (repeat !== 'none' && followingMs !== undefined) {
    return { localMs: startMs, repeat, notices: ['seriesSimplified'] };
  }
  const isOnlyOccurrence = followingMs === undefined && nearest.latestPastMs === -Infinity;
  return {
    localMs: nextMs,
    repeat: 'none',
    notices: isOnlyOccurrence ? [] : ['nextOccurrenceOnly'],
  };
}
