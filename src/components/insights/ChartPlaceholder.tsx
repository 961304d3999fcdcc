import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DENSITY_WEEK_COUNT } from '../../domain/insights/overview';
import { useLocale } from '../../hooks/useStores';
import { createStylesHook, usePalette } from '../../hooks/useTheme';
import { CATEGORY_COLORS } from '../../theme/chartColors';
import { radii, shadows, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { ProgressBar } from '../progress/ProgressBar';
import { ColumnChart } from './ColumnChart';
import { DensityGrid } from './DensityGrid';
import { DonutChart } from './DonutChart';
import { InsightCard } from './InsightCard';

// These values only give each kind of chart a recognisable outline. No number is ever shown.
const OUTLINE_COLUMNS = [3, 5, 2, 4, 7, 9, 6, 3, 4, 2, 3, 8];
const OUTLINE_WEEKS = Array.from({ length: DENSITY_WEEK_COUNT }, (_week, weekIndex) =>
  Array.from({ length: 7 }, (_day, dayIndex) =>
    Math.max(0, ((weekIndex ** 2 + dayIndex * 7) % 11) - 7),
  ),
);
const OUTLINE_SLICES = (['birthday', 'travel', 'work', 'health'] as const).map(
  (category, index) => ({
    label: category,
    value: 5 - index,
    color: CATEGORY_COLORS[category],
  }),
);
const OUTLINE_PERCENTS = [92, 64, 38];

function BarsOutline() {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View style={styles.bars}>
      {OUTLINE_PERCENTS.map((percent) => (
        <ProgressBar
          key={percent}
          percent={percent}
          color={palette.accent}
          trackColor={palette.surfaceMuted}
          height={12}
        />
      ))}
    </View>
  );
}

function DonutOutline() {
  const styles = useStyles();
  return (
    <View style={styles.donut}>
      <DonutChart slices={OUTLINE_SLICES} />
      <BarsOutline />
    </View>
  );
}

const OUTLINES = {
  columns: <ColumnChart values={OUTLINE_COLUMNS} highlightedIndex={5} />,
  grid: <DensityGrid weeks={OUTLINE_WEEKS} />,
  donut: <DonutOutline />,
  bars: <BarsOutline />,
} satisfies Record<string, ReactNode>;

interface PlaceholderProps {
  title: string;
  outline: keyof typeof OUTLINES;
}

export function EmptyChart({ title, outline, message }: PlaceholderProps & { message: string }) {
  const styles = useStyles();
  return (
    <InsightCard title={title} summary={message}>
      <View aria-hidden style={styles.emptyOutline}>
        {OUTLINES[outline]}
      </View>
    </InsightCard>
  );
}

export function LockedChart({ title, outline, onUnlock }: PlaceholderProps & { onUnlock(): void }) {
  const styles = useStyles();
  const { t } = useLocale();
  return (
    <Touchable
      label={t('common.labelWithValue', { label: title, value: t('common.premium') })}
      onPress={onUnlock}
    >
      <InsightCard title={title}>
        <View aria-hidden>
          <View style={styles.lockedOutline}>{OUTLINES[outline]}</View>
          <View style={[StyleSheet.absoluteFill, styles.overlay]}>
            <View style={styles.lock}>
              <Icon name="lock-closed" size={15} tone="accent" />
              <AppText variant="labelStrong">{t('common.premium')}</AppText>
            </View>
          </View>
        </View>
      </InsightCard>
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  bars: { flexGrow: 1, gap: spacing.lg, justifyContent: 'center', paddingVertical: spacing.xs },
  donut: { flexDirection: 'row', gap: spacing.xl },
  emptyOutline: { opacity: 0.14 },
  lockedOutline: { opacity: 0.5 },
  overlay: { alignItems: 'center', justifyContent: 'center' },
  lock: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: palette.surfaceRaised,
    boxShadow: shadows.card,
  },
}));
