import { StyleSheet, View } from 'react-native';

import { usePalette } from '../../hooks/useTheme';
import { withOpacity } from '../../theme/contrast';
import { AppText } from '../common/AppText';

const CELL_HEIGHT = 14;
const GAP = 3;
const MIN_OPACITY = 0.25;

interface DensityGridProps {
  /** One column for each week. A null day is left blank. */
  weeks: (number | null)[][];
  /** Below each week; empty where no month begins. */
  weekLabels?: string[];
  weekdayLabels?: string[];
}

export function DensityGrid({ weeks, weekLabels, weekdayLabels }: DensityGridProps) {
  const palette = usePalette();
  const maxCount = Math.max(1, ...weeks.flat().map((count) => count ?? 0));

  function getCellColor(count: number): string {
    if (count === 0) return palette.surfaceMuted;
    return withOpacity(palette.accent, MIN_OPACITY + ((1 - MIN_OPACITY) * count) / maxCount);
  }

  return (
    <View style={styles.grid}>
      {weekdayLabels && (
        <View style={styles.weekdays}>
          {weekdayLabels.map((label, index) => (
            <AppText
              key={index}
              variant="caption"
              tone="textSecondary"
              maxFontSizeMultiplier={1}
              style={styles.weekday}
            >
              {label}
            </AppText>
          ))}
        </View>
      )}
      {weeks.map((dayCounts, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {dayCounts.map((count, dayIndex) => (
            <View
              key={dayIndex}
              style={[styles.cell, count !== null && { backgroundColor: getCellColor(count) }]}
            />
          ))}
          {weekLabels?.[weekIndex] ? (
            <AppText
              variant="caption"
              tone="textSecondary"
              maxFontSizeMultiplier={1.1}
              style={styles.month}
            >
              {weekLabels[weekIndex]}
            </AppText>
          ) : null}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', gap: GAP },
  weekdays: { alignItems: 'center', gap: GAP, paddingHorizontal: 2 },
  weekday: { fontSize: 11, lineHeight: CELL_HEIGHT },
  week: { flex: 1, gap: GAP },
  cell: { height: CELL_HEIGHT, borderRadius: 4 },
  month: { width: 48, marginTop: 2 },
});
