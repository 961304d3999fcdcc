import { useContext, useEffect, useState } from 'react';

import type { CounterSegment } from '../domain/counter';
import { SECOND_MS } from '../domain/time/localTime';
import { useHaptics } from './useHaptics';
import { useBaseStores } from './useStores';
import { TickingContext } from './useTick';

/** A zero that passed longer ago than this was not seen: the app was away, or the clock was set. */
const MAX_DELAY_MS = 2 * SECOND_MS;

/** How many times the countdown has reached zero while on screen. Each plays a success haptic. */
export function useZeroCount({ direction, phase, occurrence }: CounterSegment): number {
  const { clock } = useBaseStores();
  const playHaptic = useHaptics();
  const isTicking = useContext(TickingContext);
  const [zeroCount, setZeroCount] = useState(0);
  const nextZeroMs =
    direction === 'countdown' && phase === 'counting' ? occurrence.instantMs : null;

  useEffect(() => {
    if (nextZeroMs === null || !isTicking) return;
    // The cleanup runs when the counter leaves this occurrence.
    return () => {
      const delayMs = clock.getTickMs() - nextZeroMs;
      if (delayMs < 0 || delayMs > MAX_DELAY_MS) return;
      playHaptic('success');
      setZeroCount((count) => count + 1);
    };
  }, [clock, playHaptic, isTicking, nextZeroMs]);

  return zeroCount;
}
