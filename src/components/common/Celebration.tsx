import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { CONFETTI_COLORS } from '../../theme/tokens';

const PIECE_COUNT = 36;
const DURATION_MS = 1800;
/** Spreads the pieces evenly without randomness. */
const GOLDEN_ANGLE = 2.39996;

function ConfettiPiece({ index, progress }: { index: number; progress: SharedValue<number> }) {
  const distance = 60 + ((index * 37) % 130);
  const animatedStyle = useAnimatedStyle(() => {
    const time = progress.get();
    return {
      opacity: Math.min(1, 4 * (1 - time)),
      transform: [
        { translateX: Math.cos(index * GOLDEN_ANGLE) * distance * time },
        { translateY: Math.sin(index * GOLDEN_ANGLE) * distance * time + 50 * time * time },
        { rotate: `${time * (240 + index * 23)}deg` },
      ],
    };
  });
  const backgroundColor = CONFETTI_COLORS[index % CONFETTI_COLORS.length];
  return <Animated.View style={[styles.piece, { backgroundColor }, animatedStyle]} />;
}

/** One burst of confetti from the centre of its parent, played on mount. */
export function Celebration() {
  const progress = useSharedValue(0);
  const isMotionReduced = useReducedMotion();
  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.out(Easing.cubic) }));
  }, [progress]);

  if (isMotionReduced) return null;
  return (
    <View aria-hidden testID="celebration" style={[StyleSheet.absoluteFill, styles.center]}>
      {Array.from({ length: PIECE_COUNT }, (_, index) => (
        <ConfettiPiece key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  center: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  piece: { position: 'absolute', width: 7, height: 12, borderRadius: 2 },
});
