import { StyleSheet, View } from 'react-native';

import type { Overview } from '../../domain/insights/overview';
import { useLocale } from '../../hooks/useStores';
import { CATEGORY_COLORS } from '../../theme/chartColors';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { EmptyChart } from './ChartPlaceholder';
import { DonutChart } from './DonutChart';
import { InsightCard } from './InsightCard';

export function CategoriesCard({ categories }: Pick<Overview, 'categories'>) {
  const { t, formatNumber } = useLocale();
  const title = t('insights.categories');
  if (categories.length === 0)
    return <EmptyChart title={title} outline="donut" message={t('insights.emptyCategories')} />;

  const totalCount = categories.reduce((sum, { count }) => sum + count, 0);
  const slices = categories.map(({ category, count }) => ({
    label: t(`categories.${category}`),
    value: count,
    color: CATEGORY_COLORS[category],
  }));
  return (
    <InsightCard
      title={title}
      spokenValues={slices.map(({ label, value }) => ({
        label,
        value: t('insights.eventCount', { count: value }),
      }))}
    >
      <View style={styles.chart}>
        <DonutChart slices={slices}>
          <AppText variant="headline" maxFontSizeMultiplier={1.2}>
            {formatNumber(totalCount)}
          </AppText>
        </DonutChart>
        <View style={styles.legend}>
          {slices.map(({ label, value, color }) => (
            <View key={label} style={styles.legendRow}>
              <View style={[styles.swatch, { backgroundColor: color }]} />
              <AppText variant="label" style={styles.legendLabel}>
                {label}
              </AppText>
              <AppText variant="label" tone="textSecondary">
                {formatNumber(value)}
              </AppText>
            </View>
          ))}
        </View>
      </View>
    </InsightCard>
  );
}

const styles = StyleSheet.create({
  chart: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
  },
  legend: { flexGrow: 1, minWidth: 150, maxWidth: '100%', gap: 6 },
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  legendLabel: { flexGrow: 1, flexShrink: 1 },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
