import { useNavigation } from '@react-navigation/native';

import { toKnownCategory } from '../../domain/records/event';
import type { EventRecord } from '../../domain/records/recordTypes';
import { useEventInsights } from '../../hooks/useInsights';
import { useLocale } from '../../hooks/useStores';
import { formatMilestone, formatYearNumber } from '../../i18n/eventText';
import { AppText } from '../common/AppText';
import { Row } from '../common/Row';
import { Section, SectionBlock } from '../common/Section';
import { CATEGORY_ICONS } from '../event/categoryIcons';
import { EventTotals } from './EventTotals';
import { InsightsSpinner } from './InsightsSpinner';
import { StreaksCard } from './StreaksCard';

export function EventInsightSections({ event }: { event: EventRecord }) {
  const navigation = useNavigation();
  const locale = useLocale();
  const { t, formatDate } = locale;
  const insights = useEventInsights(event);
  if (!insights) return <InsightsSpinner />;

  const { milestones, nextOccurrences, nearbyEvents } = insights;
  return (
    <>
      <EventTotals {...insights} />
      {insights.streakDays.length > 0 && <StreaksCard {...insights} />}
      {milestones.length > 0 && (
        <Section title={t('insights.milestones')}>
          {milestones.map((milestone) => (
            <Row
              key={milestone.occurrence.instantMs}
              icon="flag-outline"
              label={formatMilestone(locale, milestone)}
              value={formatDate(milestone.occurrence.localMs, 'medium')}
            />
          ))}
        </Section>
      )}
      {nextOccurrences.length > 0 && (
        <Section title={t('insights.nextDates')}>
          {nextOccurrences.map((occurrence) => (
            <Row
              key={occurrence.index}
              label={formatDate(occurrence.localMs, 'full')}
              value={formatYearNumber(locale, event, occurrence) ?? undefined}
            />
          ))}
        </Section>
      )}
      <Section title={t('insights.nearby')}>
        {nearbyEvents.map(({ event: nearby, dayMs }) => (
          <Row
            key={`${nearby.id} ${dayMs}`}
            icon={CATEGORY_ICONS[toKnownCategory(nearby.category)]}
            label={nearby.title}
            value={formatDate(dayMs, 'weekdayDayMonth')}
            onPress={() => navigation.navigate('EventDetail', { eventId: nearby.id })}
          />
        ))}
        {nearbyEvents.length === 0 && (
          <SectionBlock>
            <AppText variant="label" tone="textSecondary">
              {t('insights.emptyNearby')}
            </AppText>
          </SectionBlock>
        )}
      </Section>
    </>
  );
}
