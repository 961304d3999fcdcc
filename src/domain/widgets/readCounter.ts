import { toInstantMs } from '../time/localTime';
import type {
  CounterTimeline,
  SnapshotWidget,
  TimelinePeriod,
  TimelineSegment,
  WidgetSnapshot,
} from './snapshot';

// The previews' reading of a snapshot. CI checks that the Swift and Kotlin readers agree with it.

/** What a widget shows until `endMs`. All times are instants. */
export interface CounterReading extends Omit<TimelinePeriod, 'segments'> {
  amounts: TimelineSegment['amounts'];
  caption: string;
  timerMs: number | null;
  endMs: number;
}

/** Returns null if `nowMs` is outside the timeline. */
export function readCounter(
  timeline: CounterTimeline,
  nowMs: number,
  deviceTimeZone: string,
): CounterReading | null {
  const resolve = (timeMs: number) =>
    timeline.usesLocalTime ? toInstantMs(timeMs, deviceTimeZone) : timeMs;
  if (resolve(timeline.startMs) > nowMs) return null;

  for (const { segments, progress, ...period } of timeline.periods) {
    const segment = segments.find(({ endMs }) => resolve(endMs) > nowMs);
    if (!segment) continue;
    return {
      ...period,
      amounts: segment.amounts,
      caption: segment.caption ?? '',
      timerMs: segment.timerMs === undefined ? null : resolve(segment.timerMs),
      progress: progress && { startMs: resolve(progress.startMs), endMs: resolve(progress.endMs) },
      endMs: resolve(segment.endMs),
    };
  }
  return null;
}

/** "12 days to go", or the caption if there is no amount. */
export function getReadingText({ amounts, caption }: CounterReading): string {
  return amounts.map(({ number, label }) => `${number} ${label}`).join(' ') || caption;
}

/** The order of the "next" button: `selected`, then one unlocked widget for each other event. */
export function listRotation(snapshot: WidgetSnapshot, selected: SnapshotWidget): SnapshotWidget[] {
  return [selected, ...snapshot.widgets].filter(
    ({ timelineId }, index, widgets) =>
      timelineId !== null &&
      widgets.findIndex((other) => other.timelineId === timelineId) === index,
  );
}
