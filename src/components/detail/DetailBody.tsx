import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import type { EventRecord } from '../../domain/records/recordTypes';
import { findSupportedTimeZone } from '../../domain/time/timeZones';
import { useLocale } from '../../hooks/useStores';
import { spacing } from '../../theme/tokens';
import { ActionTile } from '../common/ActionTile';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Section, SectionBlock } from '../common/Section';
import { LiveActivityTile } from '../liveActivities/LiveActivityTile';
import { RemindersRow } from '../reminders/RemindersRow';
import { ResetRows } from '../resets/ResetRows';
import { EventSyncBanner } from '../sync/EventSyncBanner';
import { ManageSection } from './ManageSection';
import { MilestoneCard } from './MilestoneCard';
import { ProgressCard } from './ProgressCard';
import { RepeatRow } from './RepeatRow';
import { UnitRow } from './UnitRow';

interface DetailBodyProps {
  event: EventRecord;
  accentColor: string;
}

export function DetailBody({ event, accentColor }: DetailBodyProps) {
  const navigation = useNavigation();
  const { t } = useLocale();
  const params = { eventId: event.id };

  return (
    <>
      <EventSyncBanner event={event} />
      {event.archived && <Banner icon="archive-outline" message={t('detail.archivedNotice')} />}
      {!event.allDay && !findSupportedTimeZone(event.timeZone) && (
        <Banner
          icon="globe-outline"
          message={t('detail.unknownTimeZone', { timeZone: event.timeZone })}
        />
      )}
      <ProgressCard event={event} accentColor={accentColor} />
      <View style={styles.tiles}>
        <LiveActivityTile event={event} />
        <ActionTile
          icon="grid-outline"
          label={t('detail.widget')}
          onPress={() => navigation.navigate('WidgetHelp', params)}
        />
        <ActionTile
          icon="mail-outline"
          label={t('detail.capsule')}
          onPress={() => navigation.navigate('Capsule', params)}
        />
        <ActionTile
          icon="stats-chart-outline"
          label={t('detail.insights')}
          onPress={() => navigation.navigate('EventInsights', params)}
        />
      </View>
      <Section>
        <RepeatRow event={event} />
        <RemindersRow event={event} />
        <UnitRow eventId={event.id} />
        <ResetRows event={event} />
      </Section>
      <MilestoneCard event={event} />
      {event.notes !== '' && (
        <Section title={t('editor.notes')}>
          <SectionBlock>
            <AppText selectable>{event.notes}</AppText>
          </SectionBlock>
        </Section>
      )}
      <ManageSection event={event} />
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
