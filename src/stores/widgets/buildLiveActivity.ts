import { getLimits } from '../../domain/limits';
import { DEFAULT_EVENT_DISPLAY } from '../../domain/records/eventDisplay';
import { getEventChildren } from '../../domain/records/recordTables';
import type { EventRecord } from '../../domain/records/recordTypes';
import { getCounterSchedule } from '../../domain/resets';
import { HOUR_MS } from '../../domain/time/localTime';
import { getUnitSegment, type UnitSegment } from '../../domain/units';
import {
  LIVE_ACTIVITY_DURATION_MS,
  type LiveActivityContent,
  type LiveActivityFrame,
} from '../../domain/widgets/liveActivity';
import { getProgressRange } from '../../domain/widgets/widgetProgress';
import { getAmountTexts, getPhaseText } from '../../i18n/counterText';
import type { Locale } from '../../i18n/locale';
import { formatCountedDate } from './buildTimeline';
import { type DisplayContext, getDisplayedEvent } from './displayedEvent';

/** Android's Live Updates are meant only for an event that is about to start. */
const PROMOTION_LEAD_MS = HOUR_MS;

function createFrame(locale: Locale, segment: UnitSegment): LiveActivityFrame {
  const { direction, phase, days } = segment;
  const amountText = getAmountTexts(locale, segment)
    .map(({ number, label }) => `${number} ${label}`)
    .join(' ');
  return {
    text:
      getPhaseText(locale, segment) ??
      (days === 0 ? locale.t(`widgets.timerLabel.${direction}`) : amountText),
    shortText: days === 0 ? null : locale.t('liveActivities.shortDays', { days }),
    timerMs: segment.isTicking ? segment.dayBoundaryMs : null,
    countsDown: direction === 'countdown',
    isFinished: phase === 'today' || phase === 'arrived',
  };
}

/** The frames follow `startedMs`, so that a finished activity does not move on to a repeat. */
export function buildLiveActivity(
  context: DisplayContext,
  event: EventRecord,
  startedMs: number,
  nowMs: number,
): LiveActivityContent {
  const { tables, locale, deviceTimeZone } = context;
  const schedule = getCounterSchedule(event, getEventChildren(tables, 'reset', event.id));
  const getSegment = (timeMs: number) =>
    getUnitSegment(schedule, DEFAULT_EVENT_DISPLAY, timeMs, deviceTimeZone);

  const segment = getSegment(startedMs);
  const endsMs = startedMs + LIVE_ACTIVITY_DURATION_MS;
  const boundaryMs = Number.isFinite(segment.endMs) ? segment.endMs : endsMs;
  const targetMs = segment.occurrence.instantMs;
  const isCountingDown = segment.direction === 'countdown' && segment.phase === 'counting';
  const nextFrame = createFrame(
    locale,
    isCountingDown && segment.days === 0
      ? { ...segment, phase: 'arrived', isTicking: false }
      : getSegment(boundaryMs),
  );

  const { title, emoji, url, look } = getDisplayedEvent(context, event, null);
  return {
    title,
    emoji,
    url,
    dateText: formatCountedDate({ locale, schedule, deviceTimeZone }, segment),
    colors: look.theme.colors,
    textColor: look.theme.textColor,
    numeralFont: look.font.numerals,
    isAnimated: getLimits(context.isPremium).hasAnimatedLiveActivities,
    progress:
      getProgressRange(event, schedule, segment, startedMs) ??
      (isCountingDown ? { startMs: startedMs, endMs: targetMs } : null),
    frame: nowMs < boundaryMs ? createFrame(locale, segment) : nextFrame,
    nextFrame,
    nextFrameMs: nowMs < boundaryMs ? boundaryMs : endsMs,
    promoteMs: isCountingDown ? targetMs - PROMOTION_LEAD_MS : null,
    startedMs,
    endsMs,
    channelName: locale.t('liveActivities.title'),
    stopLabel: locale.t('liveActivities.stop'),
  };
}
