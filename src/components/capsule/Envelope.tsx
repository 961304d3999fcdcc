import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { CAPSULE_COLORS } from '../../theme/capsuleColors';
import { radii, spacing, WHITE } from '../../theme/tokens';
import { Icon, type IconName } from '../common/Icon';

export const OPENING_DURATION_MS = 1800;

const WIDTH = 120;
const HEIGHT = 84;
const FLAP_HEIGHT = 50;
const SEAL_SIZE = 34;
const POCKET_PATH = 'M0 5L60 50L120 5V76q0 8-8 8H8q-8 0-8-8Z';
const CLOSED_FLAP_PATH = 'M7 0H113q9 2 4 7L65 48q-5 4-10 0L3 7Q-2 2 7 0Z';
const OPEN_FLAP_PATH = 'M0 50L55 2q5-4 10 0L120 50Z';

interface EnvelopeProps {
  sealIcon: IconName;
  /** Breaks the seal, lifts the flap and draws out the letter. */
  isOpening?: boolean;
}

function Shape({ path, height, color }: { path: string; height: number; color: string }) {
  return (
    <Svg width={WIDTH} height={height}>
      <Path d={path} fill={color} stroke={CAPSULE_COLORS.lining} strokeWidth={0.8} />
    </Svg>
  );
}

export function Envelope({ sealIcon, isOpening = false }: EnvelopeProps) {
  const progress = useSharedValue(0);
  useEffect(() => {
    const timing = { duration: OPENING_DURATION_MS, easing: Easing.inOut(Easing.quad) };
    progress.set(isOpening ? withTiming(1, timing) : 0);
  }, [progress, isOpening]);

  const sealStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0.05, 0.2], [1, 0], 'clamp'),
    transform: [{ scale: interpolate(progress.get(), [0, 0.2], [1, 1.7], 'clamp') }],
  }));
  const closedFlapStyle = useAnimatedStyle(() => ({
    transform: [{ scaleY: interpolate(progress.get(), [0.15, 0.35], [1, 0], 'clamp') }],
  }));
  const openFlapStyle = useAnimatedStyle(() => ({
    transform: [{ scaleY: interpolate(progress.get(), [0.35, 0.55], [0, 1], 'clamp') }],
  }));
  const letterStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: interpolate(progress.get(), [0.55, 1], [0, -44], 'clamp') }],
  }));

  return (
    <View aria-hidden style={styles.envelope}>
      <Animated.View style={[styles.openFlap, openFlapStyle]}>
        <Shape path={OPEN_FLAP_PATH} height={FLAP_HEIGHT} color={CAPSULE_COLORS.lining} />
      </Animated.View>
      <Animated.View style={[styles.letter, letterStyle]}>
        <View style={styles.line} />
        <View style={styles.line} />
        <View style={styles.line} />
      </Animated.View>
      <View style={StyleSheet.absoluteFill}>
        <Shape path={POCKET_PATH} height={HEIGHT} color={CAPSULE_COLORS.envelope} />
      </View>
      <Animated.View style={[styles.closedFlap, closedFlapStyle]}>
        <Shape path={CLOSED_FLAP_PATH} height={FLAP_HEIGHT + 2} color={CAPSULE_COLORS.flap} />
      </Animated.View>
      <Animated.View style={[styles.seal, sealStyle]}>
        <Icon name={sealIcon} size={15} color={WHITE} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  envelope: {
    width: WIDTH,
    height: HEIGHT,
    alignItems: 'center',
    borderRadius: spacing.sm,
    backgroundColor: CAPSULE_COLORS.lining,
  },
  openFlap: { position: 'absolute', top: 5 - FLAP_HEIGHT, transformOrigin: 'center bottom' },
  closedFlap: { position: 'absolute', top: 0, transformOrigin: 'center top' },
  letter: {
    position: 'absolute',
    top: 8,
    width: WIDTH - 24,
    height: HEIGHT - 14,
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: spacing.xs,
    backgroundColor: CAPSULE_COLORS.paper,
  },
  line: { height: 2, backgroundColor: CAPSULE_COLORS.lining },
  seal: {
    position: 'absolute',
    top: FLAP_HEIGHT - SEAL_SIZE / 2 - 3,
    width: SEAL_SIZE,
    height: SEAL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: CAPSULE_COLORS.seal,
  },
});
