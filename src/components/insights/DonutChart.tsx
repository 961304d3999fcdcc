import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pie, PolarChart } from 'victory-native';

import { usePalette } from '../../hooks/useTheme';

const DIAMETER = 116;

export type DonutSlice = { label: string; value: number; color: string };

/** `children` are centred in the hole. */
export function DonutChart({ slices, children }: { slices: DonutSlice[]; children?: ReactNode }) {
  const palette = usePalette();
  const inset = {
    angularStrokeWidth: slices.length > 1 ? 2 : 0,
    angularStrokeColor: palette.surface,
  };
  return (
    <View style={styles.donut}>
      <PolarChart data={slices} labelKey="label" valueKey="value" colorKey="color">
        <Pie.Chart innerRadius="68%" startAngle={-90}>
          {() => (
            <>
              <Pie.Slice />
              <Pie.SliceAngularInset angularInset={inset} />
            </>
          )}
        </Pie.Chart>
      </PolarChart>
      <View style={[StyleSheet.absoluteFill, styles.hole]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  donut: { width: DIAMETER, height: DIAMETER },
  hole: { alignItems: 'center', justifyContent: 'center' },
});
