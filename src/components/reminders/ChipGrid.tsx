import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipGroup } from '../common/ChipGroup';

/** Chips in two columns of equal width, so that labels of similar length are easy to scan. */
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
  cell: { flexGrow: 1, flexBasis: '40%', justifyContent: 'center' },
});
