import ICAL from 'ical.js';

import { MAX_OFFSET_MINUTES } from '../../records/reminder';
import { DAY_MINUTES } from '../../reminders/offsets';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../time/localTime';
import { type IcsComponent, listChildren, readProperties, readText } from './icsComponents';
import { type IcsDate, parseIcsDate, readIcsDates } from './icsDates';

interface AlarmContext {
  event: IcsComponent;
  allDay: boolean;
  startLocalMs: number;
  toEventLocalMs(date: IcsDate): number;
}

function parseDurationMs(text: string): number {
  return ICAL.Duration.fromString(text.toUpperCase()).toSeconds() * SECOND_MS;
}

function getEventDurationMs({ event, allDay, startLocalMs, toEventLocalMs }: AlarmContext): number {
  const [end] = readIcsDates(event, 'DTEND');
  if (end) return toEventLocalMs(end) - startLocalMs;
  return parseDurationMs(readText(event, 'DURATION') || (allDay ? 'P1D' : 'PT0S'));
}

/** Milliseconds from the event's start to the alarm, or undefined if it has no usable trigger. */
function findTriggerDelayMs(alarm: IcsComponent, context: AlarmContext): number | undefined {
  const [trigger] = readProperties(alarm, 'TRIGGER');
  // Apple Calendar writes a placeholder alarm with ACTION:NONE.
  if (!trigger || readText(alarm, 'ACTION').toUpperCase() === 'NONE') return undefined;
  try {
    if (/^\d/.test(trigger.value)) {
      return context.toEventLocalMs(parseIcsDate(trigger)) - context.startLocalMs;
    }
    const isRelatedToEnd = trigger.parameters.related?.toUpperCase() === 'END';
    return parseDurationMs(trigger.value) + (isRelatedToEnd ? getEventDurationMs(context) : 0);
  } catch {
    return undefined;
  }
}

/**
 * The event's alarms as reminder offsets in minutes. An all-day alarm keeps only its day, because
 * all-day reminders fire at the time chosen in Settings. Alarms after the start are omitted.
 */
export function readReminderOffsets(context: AlarmContext): number[] {
  const offsets = listChildren(context.event, 'VALARM').flatMap((alarm) => {
    const delayMs = findTriggerDelayMs(alarm, context);
    if (delayMs === undefined) return [];
    const delayMinutes = context.allDay
      ? Math.floor(delayMs / DAY_MS) * DAY_MINUTES
      : Math.round(delayMs / MINUTE_MS);
    return delayMinutes <= 0 && -delayMinutes <= MAX_OFFSET_MINUTES ? [Math.abs(delayMinutes)] : [];
  });
  return [...new Set(offsets)];
}
