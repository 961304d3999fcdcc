import { usePalette } from '../../hooks/useTheme';
import { ProgressBar } from '../progress/ProgressBar';
import { SpokenProgress } from '../progress/SpokenProgress';

export function TaskProgress({ label, fraction }: { label: string; fraction: number }) {
  const palette = usePalette();
  const percent = Math.round(fraction * 100);
  return (
    <SpokenProgress label={label} percent={percent}>
      <ProgressBar
        percent={percent}
        color={palette.accent}
        trackColor={palette.border}
        height={6}
      />
    </SpokenProgress>
  );
}
