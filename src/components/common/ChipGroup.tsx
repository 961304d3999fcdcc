import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';

interface ChipGroupProps {
  /** Makes the group a radio group with this name. */
  radioLabel?: string;
  isCentered?: boolean;
  children: ReactNode;
}

export function ChipGroup({ radioLabel, isCentered, children }: ChipGroupProps) {
  return (
    <View
      role={radioLabel ? 'radiogroup' : undefined}
      aria-label={radioLabel}
      style={[styles.group, isCentered && styles.centered]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  centered: { justifyContent: 'center' },
});
