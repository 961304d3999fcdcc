import { StyleSheet, View } from 'react-native';

import { PROGRESS_STYLES } from '../../domain/records/eventDisplay';
import type { EventRecord } from '../../domain/records/recordTypes';
import { useProgress } from '../../hooks/useCounter';
import { useEventDisplay } from '../../hooks/useRecords';
import { useLocale } from '../../hooks/useStores';
import { usePalette } from '../../hooks/useTheme';
import { useUpdateDisplay } from '../../hooks/useUpdateDisplay';
import { ensureContrast } from '../../theme/contrast';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { Surface } from '../common/Surface';
import { ProgressBar } from '../progress/ProgressBar';
import { ProgressGrid } from '../progress/ProgressGrid';
import { ProgressRing } from '../progress/ProgressRing';
import { SpokenProgress } from '../progress/SpokenProgress';

interface ProgressCardProps {
  event: EventRecord;
  accentColor: string;
}

export function ProgressCard({ event, accentColor }: ProgressCardProps) {
  const { t, formatPercent } = useLocale();
  const palette = usePalette();
  const progress = useProgress(event);
  const { progressStyle } = useEventDisplay(event.id);
  const updateDisplay = useUpdateDisplay(event.id);
  if (!progress) return null;

  const { percent, elapsedDays, totalDays } = progress;
  const progressProps = {
    percent,
    color: ensureContrast(accentColor, palette.surface),
    trackColor: palette.border,
  };
  const nextStyle =
    PROGRESS_STYLES[PROGRESS_STYLES.indexOf(progressStyle) + 1] ?? PROGRESS_STYLES[0];

  return (
    <Surface testID={`progress-${progressStyle}`} style={styles.card}>
      <View style={styles.header}>
        {progressStyle === 'ring' && <ProgressRing {...progressProps} size={84} strokeWidth={10} />}
        <SpokenProgress
          label={t('detail.progress')}
          percent={percent}
          style={progressStyle === 'ring' ? styles.stackedFigures : styles.figures}
        >
          <AppText variant="figure" maxFontSizeMultiplier={1.4}>
            {formatPercent(percent)}
          </AppText>
          {totalDays > 0 && (
            <AppText variant="label" tone="textSecondary">
              {t('detail.progressDays', { elapsed: elapsedDays, count: totalDays })}
            </AppText>
          )}
        </SpokenProgress>
        <IconButton
          icon="swap-horizontal"
          label={t(`detail.showProgressAs.${nextStyle}`)}
          tone="accent"
          onPress={() => updateDisplay({ progressStyle: nextStyle })}
        />
      </View>
      {progressStyle === 'bar' && <ProgressBar {...progressProps} height={12} />}
      {progressStyle === 'grid' && (
        <ProgressGrid {...progressProps} totalDays={totalDays} elapsedDays={elapsedDays} />
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  figures: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.md,
  },
  stackedFigures: { flex: 1 },
});
