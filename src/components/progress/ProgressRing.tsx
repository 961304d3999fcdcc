import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useLocale } from '../../hooks/useStores';
import type { ProgressProps } from './ProgressBar';
import { useAnimatedPercent } from './useAnimatedPercent';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps extends ProgressProps {
  size: number;
  strokeWidth: number;
  children?: ReactNode;
}

export function ProgressRing({
  percent,
  color,
  trackColor,
  size,
  strokeWidth,
  children,
}: ProgressRingProps) {
  const { isRightToLeft } = useLocale();
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const animatedPercent = useAnimatedPercent(percent);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedPercent.get() / 100),
  }));
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };
  const transform = [{ scaleX: isRightToLeft ? -1 : 1 }, { rotate: '-90deg' }];

  return (
    <View style={[styles.center, { width: size, height: size }]}>
      <View aria-hidden style={[StyleSheet.absoluteFill, { transform }]}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={trackColor} />
          {percent > 0 && (
            <AnimatedCircle
              {...circle}
              stroke={color}
              strokeLinecap="round"
              strokeDasharray={circumference}
              animatedProps={animatedProps}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  center: { alignItems: 'center', justifyContent: 'center' },
});
