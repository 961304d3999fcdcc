import { StyleSheet } from 'react-native';

import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { AppText } from './AppText';
import { Surface } from './Surface';

interface StatTileProps {
  /** "412" */
  figure: string;
  /** "days" */
  unit?: string;
  label: string;
}

/** For use in a wrapping row. */
export function StatTile({ figure, unit, label }: StatTileProps) {
  const flexBasis = useIsTextLarge() ? '100%' : 130;
  return (
    <Surface accessible style={[styles.tile, { flexBasis }]}>
      <AppText variant="figure" maxFontSizeMultiplier={1.4}>
        {figure}
        {unit && (
          <AppText variant="label" tone="textSecondary" style={styles.unit}>{` ${unit}`}</AppText>
        )}
      </AppText>
      <AppText variant="label">{label}</AppText>
    </Surface>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 0 },
  unit: { lineHeight: undefined },
});
