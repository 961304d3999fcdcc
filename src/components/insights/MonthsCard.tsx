import { findPeak, type Overview } from '../../domain/insights/overview';
import { useLocale } from '../../hooks/useStores';
import { EmptyChart } from './ChartPlaceholder';
import { ColumnChart } from './ColumnChart';
import { InsightCard } from './InsightCard';

export function MonthsCard({ months }: Pick<Overview, 'months'>) {
  const { t, formatDate } = useLocale();
  const title = t('insights.months');
  const peak = findPeak(months);
  if (!peak)
    return <EmptyChart title={title} outline="columns" message={t('insights.emptyUpcoming')} />;

  return (
    <InsightCard
      title={title}
      summary={t('insights.monthsSummary', {
        month: formatDate(peak.monthMs, 'month'),
        events: t('insights.eventCount', { count: peak.count }),
      })}
      spokenValues={months
        .filter(({ count }) => count > 0)
        .map(({ monthMs, count }) => ({
          label: formatDate(monthMs, 'month'),
          value: t('insights.eventCount', { count }),
        }))}
    >
      <ColumnChart
        values={months.map(({ count }) => count)}
        labels={months.map(({ monthMs }) => formatDate(monthMs, 'narrowMonth'))}
        highlightedIndex={months.indexOf(peak)}
      />
    </InsightCard>
  );
}
