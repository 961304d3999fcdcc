import { findPeak, type Overview } from '../../domain/insights/overview';
import { useLocale } from '../../hooks/useStores';
import { EmptyChart } from './ChartPlaceholder';
import { ColumnChart } from './ColumnChart';
import { InsightCard } from './InsightCard';

/** Twelve longer labels, such as "10月", would overlap on a small phone. */
const MAX_LABEL_LENGTH = 2;

export function MonthsCard({ months }: Pick<Overview, 'months'>) {
  const { t, formatDate } = useLocale();
  const title = t('insights.months');
  const peak = findPeak(months);
  if (!peak)
    return <EmptyChart title={title} outline="columns" message={t('insights.emptyUpcoming')} />;

  const peakIndex = months.indexOf(peak);
  const monthNames = months.map(({ monthMs }) => formatDate(monthMs, 'narrowMonth'));
  const labelStep = monthNames.some((name) => name.length > MAX_LABEL_LENGTH) ? 2 : 1;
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
        labels={monthNames.map((name, index) =>
          (index - peakIndex) % labelStep === 0 ? name : '',
        )}
        highlightedIndex={peakIndex}
      />
    </InsightCard>
  );
}
