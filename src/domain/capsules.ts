import { getCounter } from './counter';
import { getNextOccurrence } from './occurrences';
import { getProgressPercent } from './progress';
import { MAX_CAPSULE_MESSAGE_LENGTH } from './records/capsule';
import type { EventSchedule } from './records/event';
import { countCharacters } from './records/fields';
import type { StoredRecord } from './records/recordTypes';
import { addLocalMonths } from './time/calendar';
import { MINUTE_MS, toInstantMs, toLocalMs } from './time/localTime';

export type Capsule = StoredRecord<'capsule'>;
type CapsuleState = 'sealed' | 'openable' | 'opened';

export type CapsuleDraft = Pick<Capsule, 'message' | 'mediaPaths' | 'unlockAt'>;

export interface RemainingAmount {
  unit: 'days' | 'hours' | 'minutes';
  count: number;
}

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
function findUnlockError(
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

function findMessageError({ message, mediaPaths }: CapsuleDraft): 'empty' | 'tooLong' | null {
  if (countCharacters(message) > MAX_CAPSULE_MESSAGE_LENGTH) return 'tooLong';
  return message.trim() === '' && mediaPaths.length === 0 ? 'empty' : null;
}

/** Returns null if `draft` can be sealed. */
export function findDraftErrors(
  draft: CapsuleDraft,
  schedule: EventSchedule,
  nowMs: number,
  deviceTimeZone: string,
) {
  const message = findMessageError(draft);
  const unlockAt = findUnlockError(Date.parse(draft.unlockAt), schedule, nowMs, deviceTimeZone);
  return message || unlockAt ? { message, unlockAt } : null;
}

/** Rounded up, so that it is 0 only when the capsule can be opened. */
export function getRemainingMinutes({ unlockAt }: CapsuleTimes, nowMs: number): number {
  return Math.max(0, Math.ceil((Date.parse(unlockAt) - nowMs) / MINUTE_MS));
}

/** Splits `remainingMinutes` into calendar days, hours and minutes in `timeZone`. */
export function getRemainingAmounts(
  { unlockAt }: CapsuleTimes,
  remainingMinutes: number,
  timeZone: string,
): RemainingAmount[] {
  const counter = getCounter(
    { targetAt: unlockAt, allDay: false, timeZone, mode: 'countdown', repeat: 'none' },
    Date.parse(unlockAt) - remainingMinutes * MINUTE_MS,
    timeZone,
  );
  return (['days', 'hours', 'minutes'] as const).map((unit) => ({ unit, count: counter[unit] }));
}

/** How much of the time from sealing to unlocking has passed, from 0 to 100. */
export function getWaitPercent({ createdAt, unlockAt }: Capsule, nowMs: number): number {
  return getProgressPercent({ startMs: Date.parse(createdAt), endMs: Date.parse(unlockAt) }, nowMs);
}
