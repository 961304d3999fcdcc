import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { getNextMilestone } from '../../domain/milestones';
import { getEndOfDayMs } from '../../domain/occurrences';
import type { EventRecord } from '../../domain/records/recordTypes';
import { DAY_MS, floorToDay, getLocalDayMs } from '../../domain/time/localTime';
import { useCounterSchedule, useEventDisplay } from '../../hooks/useRecords';
import { useLocale } from '../../hooks/useStores';
import { useTimedValue } from '../../hooks/useTick';
import { useUpdateDisplay } from '../../hooks/useUpdateDisplay';
import { formatMilestone } from '../../i18n/eventText';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Illustration } from '../common/Illustration';
import { Section, SectionBlock } from '../common/Section';
import { MilestoneNotificationRow } from '../reminders/MilestoneNotificationRow';

function useNextMilestone(event: EventRecord) {
  const schedule = useCounterSchedule(event);
  return useTimedValue(
    useCallback(
      (nowMs: number, deviceTimeZone: string) => {
        const milestone = getNextMilestone(schedule, nowMs, deviceTimeZone);
        if (!milestone) return { milestone, daysAway: 0, endMs: Infinity };
        const { instantMs, localMs, timeZone } = milestone.occurrence;
        return {
          milestone,
          daysAway: (floorToDay(localMs) - getLocalDayMs(nowMs, timeZone)) / DAY_MS,
          endMs: Math.min(instantMs, getEndOfDayMs(nowMs, timeZone)),
        };
      },
      [schedule],
    ),
  );
}

export function MilestoneCard({ event }: { event: EventRecord }) {
  const locale = useLocale();
  const { t } = locale;
  const { milestone, daysAway } = useNextMilestone(event);
  const { notifiesMilestones } = useEventDisplay(event.id);
  const updateDisplay = useUpdateDisplay(event.id);
  if (!milestone) return null;

  const date = locale.formatDate(milestone.occurrence.localMs, 'medium');
  const detail = daysAway > 0 ? t('pickers.future.days', { count: daysAway }) : t('counter.today');
  return (
    <Section>
      <SectionBlock>
        <View accessible style={styles.milestone}>
          <Illustration landscapeId="dune" icon="flag" size={56} />
          <View style={styles.texts}>
            <AppText variant="caption" tone="textSecondary">
              {t('milestones.next')}
            </AppText>
            <AppText variant="headline">{formatMilestone(locale, milestone)}</AppText>
            <AppText variant="label" tone="textSecondary">
              {t('event.dateWithDetail', { date, detail })}
            </AppText>
          </View>
        </View>
      </SectionBlock>
      <MilestoneNotificationRow
        isOn={notifiesMilestones}
        onChange={(isOn) => updateDisplay({ notifiesMilestones: isOn })}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  milestone: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingVertical: spacing.xs },
  texts: { flex: 1, alignItems: 'flex-start' },
});
