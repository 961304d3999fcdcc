import type { WidgetSize } from '../records/widgetConfig';

// Swift and Kotlin decode this format. Increment the version in all three for an incompatible change.
export const SNAPSHOT_VERSION = 1;

export type WidgetShape = Exclude<WidgetSize, 'lockInline' | 'lockRect'>;

/** In points, on a 6.7-inch iPhone. */
export const WIDGET_FRAMES: Record<WidgetShape, { width: number; height: number }> = {
  small: { width: 170, height: 170 },
  medium: { width: 364, height: 170 },
  large: { width: 364, height: 382 },
};

export interface ProgressRange {
  startMs: number;
  endMs: number;
}

/** Starts where the previous segment ends. */
export interface TimelineSegment {
  endMs: number;
  /** "12" and "days to go". If empty, the timer is the headline, or else the caption. */
  amounts: { number: string; label: string }[];
  /** The label of a timer that is the headline, or a text such as "Today". */
  caption?: string;
  /** The time that the system's timer runs to or from. */
  timerMs?: number;
}

/** Consecutive segments with the same direction, date and progress range. */
export interface TimelinePeriod {
  countsDown: boolean;
  dateText: string;
  progress: ProgressRange | null;
  hasRing: boolean;
  segments: TimelineSegment[];
}

export interface CounterTimeline {
  /** If true, every time is a local millisecond value, read in the zone that the device is in. */
  usesLocalTime: boolean;
  startMs: number;
  periods: TimelinePeriod[];
}

interface WidgetLook {
  /** Drawn if the image is missing. */
  colors: [string, string];
  textColor: string;
  numeralFont: string;
  titleFont: string;
  /** File names, beside the snapshot. */
  images: Partial<Record<WidgetShape, string>>;
}

export interface SnapshotWidget {
  id: string;
  title: string;
  emoji: string;
  sizeName: string;
  url: string;
  showSeconds: boolean;
  listsOtherEvents: boolean;
  /** A key of `timelines`; null if the widget is over the free limit. */
  timelineId: string | null;
  look: WidgetLook;
}

export interface WidgetSnapshot {
  version: typeof SNAPSHOT_VERSION;
  language: string;
  isRightToLeft: boolean;
  strings: Record<'chooseEvent' | 'openApp' | 'upgrade' | 'nextEvent', string>;
  /** Oldest first. */
  widgets: SnapshotWidget[];
  timelines: Record<string, CounterTimeline>;
}

/** How to draw one background file: the artwork, then the photo and its scrim if there is one. */
export interface WidgetImage {
  name: string;
  shape: WidgetShape;
  svg: string;
  photo: { path: string; scrimColor: string } | null;
}
