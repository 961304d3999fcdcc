import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipGroup } from '../common/ChipGroup';

/** Chips in two columns. One whose label is too long for a column takes a whole row. */
export function ChipGrid({ radioLabel, children }: { radioLabel?: string; children: ReactNode }) {
  return (
    <ChipGroup radioLabel={radioLabel}>
      {Children.map(children, (chip) => (
        <View style={styles.cell}>{chip}</View>
      ))}
    </ChipGroup>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, minWidth: '48%', maxWidth: '100%' },
});
