import { StyleSheet, View } from 'react-native';

import { withOpacity } from '../../theme/contrast';
import type { ProgressProps } from './ProgressBar';

/** A longer interval has one cell for each percent instead of one for each day. */
const MAX_CELL_COUNT = 100;

interface ProgressGridProps extends ProgressProps {
  totalDays: number;
  elapsedDays: number;
}

export function ProgressGrid({
  percent,
  totalDays,
  elapsedDays,
  color,
  trackColor,
}: ProgressGridProps) {
  const hasDayCells = totalDays >= 1 && totalDays <= MAX_CELL_COUNT;
  const cellCount = hasDayCells ? totalDays : MAX_CELL_COUNT;
  const filledCount = hasDayCells ? elapsedDays : percent;
  const columnCount = cellCount > 60 ? 20 : 15;

  function getCellColor(index: number): string {
    if (index === filledCount) return withOpacity(color, 0.4);
    return index < filledCount ? color : trackColor;
  }

  return (
    <View aria-hidden style={styles.grid}>
      {Array.from({ length: cellCount }, (_, index) => (
        <View key={index} style={[styles.slot, { width: `${99.9 / columnCount}%` }]}>
          <View style={[styles.cell, { backgroundColor: getCellColor(index) }]} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  slot: { aspectRatio: 1, padding: 1.5 },
  cell: { flex: 1, borderRadius: 4 },
});
