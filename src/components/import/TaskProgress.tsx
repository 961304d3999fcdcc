import { View } from 'react-native';

import { usePalette } from '../../hooks/useTheme';
import { ProgressBar } from '../progress/ProgressBar';

export function TaskProgress({ label, fraction }: { label: string; fraction: number }) {
  const palette = usePalette();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <ProgressBar
        percent={percent}
        color={palette.accent}
        trackColor={palette.border}
        height={6}
      />
    </View>
  );
}
