import type { CounterSegment } from '../counter';
import { getNextMilestone } from '../milestones';
import { getProgressInterval } from '../progress';
import type { EventContent, EventSchedule } from '../records/event';
import type { ProgressRange } from './snapshot';

/** A countdown's progress from its start date, or a count-up's toward its next milestone. */
export function getProgressRange(
  event: EventContent,
  schedule: EventSchedule,
  { direction, phase, occurrence }: CounterSegment,
  nowMs: number,
): ProgressRange | null {
  if (direction === 'countdown') {
    const interval = getProgressInterval(event, nowMs, occurrence.timeZone);
    return interval && { startMs: interval.startMs, endMs: interval.endMs };
  }
  const milestone = phase === 'counting' && getNextMilestone(schedule, nowMs, occurrence.timeZone);
  return milestone
    ? { startMs: occurrence.instantMs, endMs: milestone.occurrence.instantMs }
    : null;
}

/** Returns 0 to 1. */
export function getProgressFraction({ startMs, endMs }: ProgressRange, nowMs: number): number {
  return Math.min(1, Math.max(0, (nowMs - startMs) / Math.max(1, endMs - startMs)));
}
