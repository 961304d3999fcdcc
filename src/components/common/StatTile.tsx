import { StyleSheet } from 'react-native';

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
  return (
    <Surface accessible style={styles.tile}>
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
  tile: { flexGrow: 1, flexBasis: 130, gap: 0 },
  unit: { lineHeight: undefined },
});
