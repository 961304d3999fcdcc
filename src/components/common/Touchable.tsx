import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { useHaptics } from '../../hooks/useHaptics';
import type { HapticKind } from '../../services/haptics/Haptics';
import { sizes } from '../../theme/tokens';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** What a screen reader says. */
  label: string;
  haptic?: HapticKind;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  onPress(): void;
}

/** The base of every control: a role, a label, a 44-point target, a pressed state and a haptic. */
export function Touchable({
  label,
  role = 'button',
  haptic = 'selection',
  style,
  onPress,
  ...pressableProps
}: TouchableProps) {
  const playHaptic = useHaptics();
  return (
    <Pressable
      {...pressableProps}
      role={role}
      aria-label={label}
      onPress={() => {
        playHaptic(haptic);
        onPress();
      }}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center' },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
