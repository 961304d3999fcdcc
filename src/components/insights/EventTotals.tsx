import { StyleSheet, View } from 'react-native';

import type { EventInsights } from '../../domain/insights/eventInsights';
import { useLocale } from '../../hooks/useStores';
import { spacing } from '../../theme/tokens';
import { SectionTitle } from '../common/Section';
import { StatTile } from '../common/StatTile';

export function EventTotals({ direction, totals }: Pick<EventInsights, 'direction' | 'totals'>) {
  const { t, formatNumber } = useLocale();
  const tiles = [
    { key: 'counter.unit.days', count: totals.days },
    { key: 'counter.unit.hours', count: totals.hours },
    { key: 'insights.weekendUnit', count: totals.weekends },
    { key: 'counter.unit.workingDays', count: totals.workingDays },
  ] as const;
  return (
    <View style={styles.section}>
      <SectionTitle>{t(`insights.totals.${direction}`)}</SectionTitle>
      <View style={styles.tiles}>
        {tiles.map(({ key, count }) => (
          <StatTile key={key} figure={formatNumber(count)} label={t(key, { count })} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
