import { StyleSheet, View } from 'react-native';

import { Screen } from '../components/common/Screen';
import { StatTile } from '../components/common/StatTile';
import { CategoriesCard } from '../components/insights/CategoriesCard';
import { CountUpsCard } from '../components/insights/CountUpsCard';
import { DensityCard } from '../components/insights/DensityCard';
import { InsightsSpinner } from '../components/insights/InsightsSpinner';
import { LockedInsights } from '../components/insights/LockedInsights';
import { MonthsCard } from '../components/insights/MonthsCard';
import { DENSITY_WEEK_COUNT, UPCOMING_DAY_COUNT } from '../domain/insights/overview';
import { useHasInsights, useOverview } from '../hooks/useInsights';
import { useLocale } from '../hooks/useStores';
import { spacing } from '../theme/tokens';

function OverviewCharts() {
  const { t, formatNumber } = useLocale();
  const overview = useOverview();
  if (!overview) return <InsightsSpinner />;

  const { months, weeks, upcomingCount, countUps, categories } = overview;
  const longestDays = countUps[0]?.days ?? 0;
  return (
    <>
      <View style={styles.tiles}>
        <StatTile
          figure={formatNumber(longestDays)}
          unit={t('counter.unit.days', { count: longestDays })}
          label={t('insights.longestCountUp')}
        />
        <StatTile
          figure={formatNumber(upcomingCount)}
          unit={t('insights.eventUnit', { count: upcomingCount })}
          label={t('insights.upcoming', { days: UPCOMING_DAY_COUNT })}
        />
      </View>
      <MonthsCard months={months} />
      <DensityCard weeks={weeks} />
      <CategoriesCard categories={categories} />
      <CountUpsCard countUps={countUps} />
    </>
  );
}

export function InsightsScreen() {
  const { t } = useLocale();
  const hasInsights = useHasInsights();
  return (
    <Screen title={t('tabs.Insights')} headerStart={null}>
      {hasInsights ? (
        <OverviewCharts />
      ) : (
        <LockedInsights
          message={t('insights.lockedMessage')}
          charts={[
            { title: t('insights.months'), outline: 'columns' },
            { title: t('insights.density', { weeks: DENSITY_WEEK_COUNT }), outline: 'grid' },
            { title: t('insights.categories'), outline: 'donut' },
            { title: t('insights.longestCountUp'), outline: 'bars' },
          ]}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
