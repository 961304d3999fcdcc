import { StyleSheet, View } from 'react-native';

import type { RemainingAmount } from '../../domain/capsules';
import { useLocale } from '../../hooks/useStores';
import { spacing, WHITE } from '../../theme/tokens';
import { AppText } from '../common/AppText';

interface TimeRemainingProps {
  amounts: RemainingAmount[];
  /** What a screen reader says. */
  label: string;
}

export function TimeRemaining({ amounts, label }: TimeRemainingProps) {
  const { t, formatNumber, formatTwoDigits } = useLocale();
  return (
    <View accessible role="img" aria-label={label} style={styles.amounts}>
      {amounts.map(({ unit, count }) => (
        <View key={unit} style={styles.amount}>
          <AppText variant="figure" color={WHITE} maxFontSizeMultiplier={1.2} style={styles.number}>
            {unit === 'days' ? formatNumber(count) : formatTwoDigits(count)}
          </AppText>
          <AppText variant="caption" color={WHITE}>
            {t(`counter.unit.${unit}`, { count })}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  amounts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.xl,
    maxWidth: '100%',
  },
  amount: { alignItems: 'center', minWidth: 56 },
  number: { fontSize: 40, lineHeight: 50, fontVariant: ['tabular-nums'] },
});
