import { getCountedOccurrence } from '../counter';
import { getEventTimeZone } from '../occurrences';
import type { EventAppearance, EventSchedule } from '../records/event';
import { toDate, toIsoInstant } from '../time/calendar';
import type { LinkContent, PublicEvent } from './shareLink';

// The share page's script includes this module, so it imports no schema at run time.

export function toPublicEvent(content: LinkContent, nowMs: number): PublicEvent {
  const { title, theme, emoji, schedule } = content;
  const occurrence = getCountedOccurrence(schedule, nowMs, getEventTimeZone(schedule, 'UTC'));
  const targetAt = schedule.allDay
    ? toDate(occurrence.localMs)
    : new Date(occurrence.instantMs).toISOString();
  return { title, targetAt, theme, emoji };
}

function isPlainDate(targetAt: string): boolean {
  return !targetAt.includes('T');
}

/** A viewer counts down to `targetAt`, and up from it afterwards, in their own time zone. */
export function getViewerSchedule(targetAt: string, timeZone: string): EventSchedule {
  const allDay = isPlainDate(targetAt);
  return {
    targetAt: allDay ? toIsoInstant(targetAt, '00:00', timeZone) : targetAt,
    allDay,
    timeZone,
    mode: 'auto',
    repeat: 'none',
  };
}

export function getSharedAppearance({ id, fontId, colors }: PublicEvent['theme']): EventAppearance {
  return { themeId: id, fontId, colors, backgroundUrl: null };
}
