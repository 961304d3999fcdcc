import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '../components/common/Banner';
import { Dialog } from '../components/common/Dialog';
import { IconButton } from '../components/common/IconButton';
import { columnStyles, Screen } from '../components/common/Screen';
import { Section } from '../components/common/Section';
import { StatTile } from '../components/common/StatTile';
import { EventGate } from '../components/event/EventGate';
import { StreakRow } from '../components/resets/StreakRow';
import { getOccurrence } from '../domain/occurrences';
import type { EventRecord } from '../domain/records/recordTypes';
import { useAction } from '../hooks/useAction';
import { useDevice, useLocale, useStores } from '../hooks/useStores';
import { useStreakSummary } from '../hooks/useStreakSummary';
import { formatOccurrence } from '../i18n/eventText';
import type { ScreenProps } from '../navigation/routes';
import { spacing } from '../theme/tokens';

function ResetHistory({ event }: { event: EventRecord }) {
  const locale = useLocale();
  const { t } = locale;
  const insets = useSafeAreaInsets();
  const { events } = useStores();
  const { runAction } = useAction();
  const deviceTimeZone = useDevice((device) => device.timeZone);
  const { completed, currentDays, bestDays, averageDays } = useStreakSummary(event);
  const [resetIdToUndo, setResetIdToUndo] = useState<string | null>(null);
  const isAtBest = currentDays > 0 && currentDays === bestDays;

  function formatResetTime(resetAt: string): string {
    const occurrence = getOccurrence({ ...event, targetAt: resetAt }, 0, deviceTimeZone);
    return formatOccurrence(locale, occurrence, {
      allDay: event.allDay,
      dateStyle: 'medium',
      deviceTimeZone,
    });
  }

  const renderStat = (label: string, count: number) => (
    <StatTile
      label={label}
      figure={locale.formatNumber(count)}
      unit={t('counter.unit.days', { count })}
    />
  );

  async function undoReset(resetId: string) {
    setResetIdToUndo(null);
    await events.removeReset(resetId);
  }

  const header = (
    <View style={styles.header}>
      <View style={styles.stats}>
        {renderStat(t('resets.best'), bestDays)}
        {renderStat(t('resets.average'), averageDays)}
      </View>
      <Banner
        icon="heart-outline"
        message={t(isAtBest ? 'resets.atBest' : 'resets.encouragement')}
      />
      <Section title={event.title}>
        <StreakRow days={currentDays} bestDays={bestDays} caption={t('resets.current')} />
      </Section>
    </View>
  );

  function renderStreak({ days, endedBy: { id, resetAt, note } }: (typeof completed)[number]) {
    const date = formatResetTime(resetAt);
    return (
      <Section>
        <StreakRow
          days={days}
          bestDays={bestDays}
          caption={t('resets.until', { date })}
          note={note}
          trailing={
            <IconButton
              icon="arrow-undo-outline"
              label={t('resets.undoLabel', { date })}
              tone="textSecondary"
              onPress={() => setResetIdToUndo(id)}
            />
          }
        />
      </Section>
    );
  }

  return (
    <Screen title={t('resets.history')} isScrollable={false}>
      <FlatList
        data={completed}
        keyExtractor={({ endedBy }) => endedBy.id}
        renderItem={({ item }) => renderStreak(item)}
        ListHeaderComponent={header}
        contentContainerStyle={[
          columnStyles.column,
          styles.list,
          { paddingBottom: insets.bottom + spacing.xxl },
        ]}
      />
      {resetIdToUndo && (
        <Dialog
          icon="arrow-undo-outline"
          title={t('resets.undoTitle')}
          message={t('resets.undoMessage')}
          actions={[
            { label: t('common.undo'), onPress: () => runAction(() => undoReset(resetIdToUndo)) },
          ]}
          onCancel={() => setResetIdToUndo(null)}
        />
      )}
    </Screen>
  );
}

export function ResetHistoryScreen({ route }: ScreenProps<'ResetHistory'>) {
  return (
    <EventGate eventId={route.params.eventId}>
      {(event) => <ResetHistory event={event} />}
    </EventGate>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, paddingTop: spacing.xs },
  header: { gap: spacing.lg },
  stats: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
