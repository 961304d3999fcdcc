import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import type { Overview } from '../../domain/insights/overview';
import { useLocale } from '../../hooks/useStores';
import { usePalette } from '../../hooks/useTheme';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { ProgressBar } from '../progress/ProgressBar';
import { EmptyChart } from './ChartPlaceholder';
import { InsightCard } from './InsightCard';

export function CountUpsCard({ countUps }: Pick<Overview, 'countUps'>) {
  const navigation = useNavigation();
  const palette = usePalette();
  const { t } = useLocale();
  const title = t('insights.longestCountUp');
  const [longest] = countUps;
  if (!longest)
    return <EmptyChart title={title} outline="bars" message={t('insights.emptyCountUps')} />;

  return (
    <InsightCard title={title}>
      {countUps.map(({ event, days }) => {
        const duration = t('duration.days', { count: days });
        return (
          <Touchable
            key={event.id}
            label={t('common.labelWithValue', { label: event.title, value: duration })}
            onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
            style={styles.row}
          >
            <View style={styles.texts}>
              <AppText variant="label" numberOfLines={2} style={styles.title}>
                {event.title}
              </AppText>
              <AppText variant="label" tone="textSecondary">
                {duration}
              </AppText>
            </View>
            <ProgressBar
              percent={(100 * days) / longest.days}
              color={event === longest.event ? palette.accent : palette.accentMuted}
              trackColor={palette.surfaceMuted}
              height={8}
            />
          </Touchable>
        );
      })}
    </InsightCard>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6 },
  texts: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.md },
  title: { flexShrink: 1 },
});
