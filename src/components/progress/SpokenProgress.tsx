import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

interface SpokenProgressProps {
  label: string;
  percent: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** One progress element for a screen reader, whatever its children draw. */
export function SpokenProgress({ label, percent, style, children }: SpokenProgressProps) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={style}
    >
      {children}
    </View>
  );
}
