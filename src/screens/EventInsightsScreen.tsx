import { Screen } from '../components/common/Screen';
import { EventGate } from '../components/event/EventGate';
import { EventInsightSections } from '../components/insights/EventInsightSections';
import { InsightEventCard } from '../components/insights/InsightEventCard';
import { LockedInsights } from '../components/insights/LockedInsights';
import { useHasInsights } from '../hooks/useInsights';
import { useLocale } from '../hooks/useStores';
import type { ScreenProps } from '../navigation/routes';

export function EventInsightsScreen({ route }: ScreenProps<'EventInsights'>) {
  const { t } = useLocale();
  const hasInsights = useHasInsights();
  return (
    <EventGate eventId={route.params.eventId}>
      {(event) => (
        <Screen title={t('tabs.Insights')}>
          <InsightEventCard event={event} />
          {hasInsights ? (
            <EventInsightSections key={event.id} event={event} />
          ) : (
            <LockedInsights
              message={t('insights.lockedEventMessage')}
              charts={[
                { title: t('insights.milestones'), outline: 'bars' },
                { title: t('insights.streaks'), outline: 'columns' },
              ]}
            />
          )}
        </Screen>
      )}
    </EventGate>
  );
}
