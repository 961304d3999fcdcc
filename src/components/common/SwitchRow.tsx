import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useLocale } from '../../hooks/useStores';
import { createStylesHook } from '../../hooks/useTheme';
import { durations, radii, shadows, WHITE } from '../../theme/tokens';
import { Row, type RowProps } from './Row';

interface SwitchRowProps extends Pick<
  RowProps,
  'icon' | 'label' | 'description' | 'value' | 'isDisabled'
> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

const THUMB_TRAVEL = 20;

/** Decorative: the control that contains it has the role and the state. */
export function SwitchIndicator({ isOn }: { isOn: boolean }) {
  const styles = useStyles();
  const travel = useLocale().isRightToLeft ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? travel : 0, { duration: durations.fast }) }],
  }));
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

/** The whole row is the switch, so it is one target and one stop for a screen reader. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  return (
    <Row
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={<SwitchIndicator isOn={isOn} />}
    />
  );
}

const useStyles = createStylesHook((palette) => ({
  track: {
    width: 30 + THUMB_TRAVEL,
    padding: 2,
    borderRadius: radii.round,
    backgroundColor: palette.switchTrack,
  },
  trackOn: { backgroundColor: palette.accent },
  thumb: {
    width: 26,
    height: 26,
    borderRadius: radii.round,
    backgroundColor: WHITE,
    boxShadow: shadows.card,
  },
}));
