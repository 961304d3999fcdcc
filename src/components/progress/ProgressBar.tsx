import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { radii } from '../../theme/tokens';
import { useAnimatedPercent } from './useAnimatedPercent';

export interface ProgressProps {
  percent: number;
  color: string;
  trackColor: string;
}

export function ProgressBar({
  percent,
  color,
  trackColor,
  height = 4,
}: ProgressProps & { height?: number }) {
  const animatedPercent = useAnimatedPercent(percent);
  const fillStyle = useAnimatedStyle(() => ({ width: `${animatedPercent.get()}%` }));
  return (
    <View aria-hidden style={[styles.rounded, { height, backgroundColor: trackColor }]}>
      <Animated.View style={[styles.rounded, { height, backgroundColor: color }, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  rounded: { borderRadius: radii.round, overflow: 'hidden' },
});
