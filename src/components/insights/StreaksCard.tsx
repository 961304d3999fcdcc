import type { EventInsights } from '../../domain/insights/eventInsights';
import { useLocale } from '../../hooks/useStores';
import { ColumnChart } from './ColumnChart';
import { InsightCard } from './InsightCard';

export function StreaksCard({
  streakDays,
  bestDays,
  averageDays,
}: Pick<EventInsights, 'streakDays' | 'bestDays' | 'averageDays'>) {
  const { t, formatNumber } = useLocale();
  const formatDays = (count: number) => t('duration.days', { count });
  return (
    <InsightCard
      title={t('insights.streaks')}
      summary={t('resets.summary', {
        best: formatDays(bestDays),
        average: formatDays(averageDays),
      })}
      spokenValues={streakDays.map((days, index) => ({
        label: formatNumber(index + 1),
        value: formatDays(days),
      }))}
    >
      <ColumnChart
        values={streakDays}
        labels={streakDays.map((_, index) => formatNumber(index + 1))}
        highlightedIndex={streakDays.length - 1}
      />
    </InsightCard>
  );
}
