import { z } from 'zod';

import { HOUR_MS } from '../time/localTime';
import type { ProgressRange } from './snapshot';

/** iOS ends an activity after 8 hours. Android has no limit, and is given the same. */
export const LIVE_ACTIVITY_DURATION_MS = 8 * HOUR_MS;

export const liveActivitySchema = z.object({
  id: z.string(),
  eventId: z.string(),
  systemActivityId: z.string(),
  animated: z.boolean(),
  startedAt: z.iso.datetime(),
  endsAt: z.iso.datetime(),
});

export type LiveActivity = z.infer<typeof liveActivitySchema>;

export interface LiveActivityFrame {
  /** "12 days to go", the timer's label on the last day, or the finished text. */
  text: string;
  /** "12d" for the Dynamic Island; null if the timer or `text` fits there. */
  shortText: string | null;
  timerMs: number | null;
  countsDown: boolean;
  isFinished: boolean;
}

/**
 * Swift and Kotlin decode this format. ActivityKit allows 4 KB. A counter segment lasts about a
 * day, so two frames cover an activity's lifetime with the app closed.
 */
export interface LiveActivityContent {
  title: string;
  emoji: string;
  dateText: string;
  url: string;
  colors: [string, string];
  textColor: string;
  numeralFont: string;
  isAnimated: boolean;
  progress: ProgressRange | null;
  frame: LiveActivityFrame;
  nextFrame: LiveActivityFrame;
  nextFrameMs: number;
  /** When Android may promote the notification to a Live Update; null for a count-up. */
  promoteMs: number | null;
  startedMs: number;
  endsMs: number;
  channelName: string;
  stopLabel: string;
}
