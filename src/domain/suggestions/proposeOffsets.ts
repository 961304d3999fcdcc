import { getNextOccurrence } from '../occurrences';
import type { EventSchedule } from '../records/event';
import { getFireAtMs, type ReminderSettings } from '../reminders/fireTimes';
import { DAY_MINUTES, HOUR_MINUTES, WEEK_MINUTES } from '../reminders/offsets';
import { DAY_MS } from '../time/localTime';
import type { SuggestionKind } from './classifyEntry';

const KIND_OFFSETS: Record<SuggestionKind, number[]> = {
  birthday: [WEEK_MINUTES, 0],
  anniversary: [2 * WEEK_MINUTES, DAY_MINUTES],
  trip: [WEEK_MINUTES, DAY_MINUTES],
  allDay: [DAY_MINUTES],
  appointment: [DAY_MINUTES, HOUR_MINUTES],
  routine: [10],
};

/** A one-off event this far away gets DISTANT_OFFSET too, as it is easily forgotten. */
const DISTANT_MS = 60 * DAY_MS;
const DISTANT_OFFSET = 30 * DAY_MINUTES;

/** Largest first, and never empty. The event's next occurrence must be later than `nowMs`. */
export function proposeOffsets(
  kind: SuggestionKind,
  schedule: EventSchedule,
  nowMs: number,
  settings: ReminderSettings,
): number[] {
  const occurrence = getNextOccurrence(schedule, nowMs, settings.deviceTimeZone);
  const isAhead = (offset: number) => getFireAtMs(schedule, occurrence, offset, settings) > nowMs;
  const isDistant =
    kind !== 'routine' && schedule.repeat === 'none' && occurrence.instantMs - nowMs > DISTANT_MS;

  const offsets = [...(isDistant ? [DISTANT_OFFSET] : []), ...KIND_OFFSETS[kind]]
    .filter((offset) => !schedule.allDay || offset % DAY_MINUTES === 0)
    .filter(isAhead);
  return offsets.length > 0 ? offsets : [0];
}
