import { useContext, useEffect, useId } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { SvgXml } from 'react-native-svg';

import { TickingContext } from '../../hooks/useTick';
import { renderSvg } from '../../theme/artwork';
import type { ArtworkFrame, EventTheme } from '../../theme/EventTheme';

const FADE_DURATION_MS = 4000;

interface MotionLayerProps {
  renderArtwork: EventTheme['renderArtwork'];
  frame: Omit<ArtworkFrame, 'idPrefix'>;
}

/** Only the opacity changes, so the animation runs on the UI thread and redraws no SVG. */
function MotionLayer({ renderArtwork, frame }: MotionLayerProps) {
  const idPrefix = useId().replace(/\W/g, '');
  const opacity = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const fade = withTiming(1, { duration: FADE_DURATION_MS, easing: Easing.inOut(Easing.sin) });
    opacity.set(withRepeat(fade, -1, true));
    return () => cancelAnimation(opacity);
  }, [opacity]);

  return (
    <Animated.View testID="theme-motion" style={[StyleSheet.absoluteFill, animatedStyle]}>
      <SvgXml
        xml={renderSvg({ renderArtwork }, { ...frame, idPrefix })}
        width="100%"
        height="100%"
      />
    </Animated.View>
  );
}

interface ThemeMotionProps extends Pick<MotionLayerProps, 'frame'> {
  theme: Pick<EventTheme, 'renderMotionLayer'>;
}

/** Fills its parent. It draws nothing for a still theme, off screen, or with reduced motion. */
export function ThemeMotion({ theme: { renderMotionLayer }, frame }: ThemeMotionProps) {
  const isVisible = useContext(TickingContext);
  const isMotionReduced = useReducedMotion();
  if (!renderMotionLayer || !isVisible || isMotionReduced) return null;
  return <MotionLayer renderArtwork={renderMotionLayer} frame={frame} />;
}
