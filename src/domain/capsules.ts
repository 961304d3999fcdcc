import { getNextOccurrence } from './occurrences';
import type { EventSchedule } from './records/event';
import type { StoredRecord } from './records/recordTypes';
import { addLocalMonths } from './time/calendar';
import { MINUTE_MS, toInstantMs, toLocalMs } from './time/localTime';

export type Capsule = StoredRecord<'capsule'>;
export type CapsuleState = 'sealed' | 'openable' | 'opened';

type CapsuleTimes = Pick<Capsule, 'unlockAt' | 'openedAt'>;

export function getCapsuleState({ unlockAt, openedAt }: CapsuleTimes, nowMs: number): CapsuleState {
  if (openedAt !== null) return 'opened';
  return nowMs >= Date.parse(unlockAt) ? 'openable' : 'sealed';
}

/** Unopened capsules, soonest first, then opened ones, latest first. */
export function sortCapsules<Item extends CapsuleTimes>(capsules: readonly Item[]): Item[] {
  const byUnlockTime = [...capsules].sort(
    (first, second) => Date.parse(first.unlockAt) - Date.parse(second.unlockAt),
  );
  return [
    ...byUnlockTime.filter(({ openedAt }) => openedAt === null),
    ...byUnlockTime.filter(({ openedAt }) => openedAt !== null).reverse(),
  ];
}

/** An unlock time must be in the future, and at or after the event's next occurrence. */
export function findUnlockError(
  unlockMs: number,
  schedule: EventSchedule,
  nowMs: number,
  deviceTimeZone: string,
): 'beforeEvent' | 'inPast' | null {
  if (unlockMs <= nowMs) return 'inPast';
  const { instantMs } = getNextOccurrence(schedule, nowMs, deviceTimeZone);
  return unlockMs < instantMs ? 'beforeEvent' : null;
}

/** The event's next occurrence, or a year from now if that has passed. A whole minute. */
export function getDefaultUnlockMs(
  schedule: EventSchedule,
  nowMs: number,
  deviceTimeZone: string,
): number {
  const { instantMs } = getNextOccurrence(schedule, nowMs, deviceTimeZone);
  const unlockMs =
    instantMs > nowMs
      ? instantMs
      : toInstantMs(addLocalMonths(toLocalMs(nowMs, deviceTimeZone), 12), deviceTimeZone);
  return Math.ceil(unlockMs / MINUTE_MS) * MINUTE_MS;
}
