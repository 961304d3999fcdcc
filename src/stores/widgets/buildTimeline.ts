import { deepEqual } from 'fast-equals';

import type { EventContent, EventSchedule } from '../../domain/records/event';
import type { EventDisplay } from '../../domain/records/eventDisplay';
import { DAY_MS } from '../../domain/time/localTime';
import { getUnitSegment, type UnitSegment } from '../../domain/units';
import type {
  CounterTimeline,
  TimelinePeriod,
  TimelineSegment,
} from '../../domain/widgets/snapshot';
import { getProgressRange } from '../../domain/widgets/widgetProgress';
import { getAmountTexts, getPhaseText } from '../../i18n/counterText';
import { formatOccurrence } from '../../i18n/eventText';
import type { Locale } from '../../i18n/locale';

/** 400 days from the end of today, with a day of margin on each side for any time zone. */
const DAYS_BEFORE_TODAY = 1;
const DAYS_AFTER_TODAY = 402;

/** A date further away than this is shown with its year. */
const MAX_DAYS_WITHOUT_YEAR = 364;

interface TimelineInput {
  event: EventContent;
  schedule: EventSchedule;
  display: EventDisplay;
  locale: Locale;
  deviceTimeZone: string;
  /** The UTC midnight before now. A timeline is therefore constant for a day. */
  todayMs: number;
}

function getDateStyle({ direction, days }: UnitSegment) {
  return direction === 'countdown' && days <= MAX_DAYS_WITHOUT_YEAR ? 'weekdayDayMonth' : 'medium';
}

/** "Fri 22 Jan · 12:55" */
export function formatCountedDate(
  {
    locale,
    schedule,
    deviceTimeZone,
  }: Pick<TimelineInput, 'locale' | 'schedule' | 'deviceTimeZone'>,
  segment: UnitSegment,
): string {
  const options = { allDay: schedule.allDay, dateStyle: getDateStyle(segment) } as const;
  return formatOccurrence(locale, segment.occurrence, { ...options, deviceTimeZone });
}

function createPeriod(input: TimelineInput, segment: UnitSegment, startMs: number): TimelinePeriod {
  const countsDown = segment.direction === 'countdown';
  const progress = getProgressRange(input.event, input.schedule, segment, startMs);
  // Several units, such as years, months and days, do not fit inside a ring.
  const fitsRing = progress !== null && input.display.unit === 'days';
  return {
    countsDown,
    dateText: formatCountedDate(input, segment),
    progress,
    hasRing: fitsRing && (!countsDown || input.display.progressStyle === 'ring'),
    segments: [],
  };
}

function getSegmentContent(
  { locale, display }: TimelineInput,
  segment: UnitSegment,
): Omit<TimelineSegment, 'endMs'> {
  const phaseText = getPhaseText(locale, segment);
  if (phaseText !== null) return { amounts: [], caption: phaseText };

  // The system's timer counts hours past 24, so it replaces 9,600 hourly segments and updates.
  if (display.unit === 'hours' || segment.days === 0) {
    const caption = locale.t(`widgets.timerLabel.${segment.direction}`);
    return { amounts: [], caption, timerMs: segment.occurrence.instantMs };
  }
  const amounts = getAmountTexts(locale, segment);
  return segment.isTicking ? { amounts, timerMs: segment.dayBoundaryMs } : { amounts };
}

function appendSegment({ segments }: TimelinePeriod, segment: TimelineSegment): void {
  const last = segments.at(-1);
  if (last && deepEqual({ ...last, endMs: segment.endMs }, segment)) last.endMs = segment.endMs;
  else segments.push(segment);
}

/** Yields after each segment, so that a caller can spread the work over several frames. */
export function* buildTimeline(input: TimelineInput): Generator<void, CounterTimeline> {
  const { schedule, display, deviceTimeZone, todayMs } = input;
  // In UTC an instant equals its local value, so all-day segments come out as local dates.
  const timeZone = schedule.allDay ? 'UTC' : deviceTimeZone;
  const unitChoice = {
    ...display,
    unit: display.unit === 'hours' ? 'days' : display.unit,
  } as const;
  const startMs = todayMs - DAYS_BEFORE_TODAY * DAY_MS;
  const endMs = todayMs + DAYS_AFTER_TODAY * DAY_MS;

  const periods: TimelinePeriod[] = [];
  let periodKey = '';
  for (let timeMs = startMs; timeMs < endMs;) {
    const segment = getUnitSegment(schedule, unitChoice, timeMs, timeZone);
    const key = [segment.direction, segment.phase, segment.occurrence.index, getDateStyle(segment)];
    let period = periods.at(-1);
    if (!period || key.join() !== periodKey || timeMs >= (period.progress?.endMs ?? Infinity)) {
      period = createPeriod(input, segment, timeMs);
      periods.push(period);
      periodKey = key.join();
    }
    timeMs = Math.min(segment.endMs, endMs);
    appendSegment(period, { endMs: timeMs, ...getSegmentContent(input, segment) });
    yield;
  }
  return { usesLocalTime: schedule.allDay, startMs, periods };
}
