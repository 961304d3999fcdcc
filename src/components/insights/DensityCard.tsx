import { findPeak, type Overview } from '../../domain/insights/overview';
import { addLocalDays } from '../../domain/time/calendar';
import { useLocale } from '../../hooks/useStores';
import { EmptyChart } from './ChartPlaceholder';
import { DensityGrid } from './DensityGrid';
import { InsightCard } from './InsightCard';

/** A month's name needs this many columns. */
const LABEL_WEEK_COUNT = 2;

export function DensityCard({ weeks }: Pick<Overview, 'weeks'>) {
  const { t, formatDate } = useLocale();
  const title = t('insights.density', { weeks: weeks.length });
  const peak = findPeak(weeks);
  if (!peak)
    return <EmptyChart title={title} outline="grid" message={t('insights.emptyUpcoming')} />;

  const monthNames = weeks.map(({ weekMs }) => formatDate(weekMs, 'shortMonth'));
  const weekLabels = monthNames.map((name, index) =>
    name !== monthNames[index - 1] && name === monthNames[index + LABEL_WEEK_COUNT] ? name : '',
  );
  return (
    <InsightCard
      title={title}
      summary={t('insights.densitySummary', {
        date: formatDate(peak.weekMs, 'dayMonth'),
        events: t('insights.eventCount', { count: peak.count }),
      })}
      spokenValues={weeks
        .filter(({ count }) => count > 0)
        .map(({ weekMs, count }) => ({
          label: formatDate(weekMs, 'dayMonth'),
          value: t('insights.eventCount', { count }),
        }))}
    >
      <DensityGrid
        weeks={weeks.map(({ dayCounts }) => dayCounts)}
        weekLabels={weekLabels}
        weekdayLabels={peak.dayCounts.map((_, dayIndex) =>
          formatDate(addLocalDays(peak.weekMs, dayIndex), 'narrowWeekday'),
        )}
      />
    </InsightCard>
  );
}
