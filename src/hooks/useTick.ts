import { createContext, useContext, useMemo, useSyncExternalStore } from 'react';

import { getEndOfDayMs } from '../domain/occurrences';
import { getDateAt } from '../domain/time/calendar';
import { useBaseStores, useDevice } from './useStores';

/** False inside an unfocused screen or an off-screen card, where nothing needs to tick. */
export const TickingContext = createContext(true);

const subscribeToNothing = () => () => undefined;

/** Re-renders when `select` returns a different value. It runs each second, so keep it cheap. */
export function useTick<Value>(select: (nowMs: number) => Value): Value {
  const { clock } = useBaseStores();
  const isTicking = useContext(TickingContext);
  return useSyncExternalStore(isTicking ? clock.subscribe : subscribeToNothing, () =>
    select(clock.getTickMs()),
  );
}

type ComputeTimedValue<Value> = (nowMs: number, deviceTimeZone: string) => Value;

function cacheUntilEnd<Value extends { endMs: number }>(
  compute: ComputeTimedValue<Value>,
  deviceTimeZone: string,
): (nowMs: number) => Value {
  let cache: { startMs: number; value: Value } | undefined;
  return (nowMs) => {
    if (!cache || nowMs < cache.startMs || nowMs >= cache.value.endMs) {
      cache = { startMs: nowMs, value: compute(nowMs, deviceTimeZone) };
    }
    return cache.value;
  };
}

/**
 * Calls the memoized `compute` again only at its result's `endMs`, which must be later than
 * `nowMs`, or when the clock is set back or the time zone changes.
 */
export function useTimedValue<Value extends { endMs: number }>(
  compute: ComputeTimedValue<Value>,
): Value {
  const timeZone = useDevice((device) => device.timeZone);
  return useTick(useMemo(() => cacheUntilEnd(compute, timeZone), [compute, timeZone]));
}

function computeToday(nowMs: number, timeZone: string) {
  return { date: getDateAt(nowMs, timeZone), endMs: getEndOfDayMs(nowMs, timeZone) };
}

/** Today's date on the device, as YYYY-MM-DD. */
export function useToday(): string {
  return useTimedValue(computeToday).date;
}
