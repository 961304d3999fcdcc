import { useEffect } from 'react';
import { Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import { durations } from '../../theme/tokens';

/** Fills from 0 on entry. With reduced motion, Reanimated jumps to the value. */
export function useAnimatedPercent(percent: number): SharedValue<number> {
  const animatedPercent = useSharedValue(0);
  useEffect(() => {
    animatedPercent.set(
      withTiming(percent, { duration: durations.fill, easing: Easing.out(Easing.cubic) }),
    );
  }, [animatedPercent, percent]);
  return animatedPercent;
}
