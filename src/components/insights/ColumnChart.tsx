import { StyleSheet, View } from 'react-native';
import { Bar, CartesianChart } from 'victory-native';

import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useLocale } from '../../hooks/useStores';
import { usePalette } from '../../hooks/useTheme';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';

const PLOT_HEIGHT = 100;
const VALUE_LABEL_HEIGHT = 20;
const MAX_BAR_WIDTH = 36;
const BAR_WIDTH_RATIO = 0.68;
/** A zero is drawn as a stub, so that its column does not look missing. */
const MIN_BAR_HEIGHT = 4;
const CORNERS = { topLeft: 6, topRight: 6, bottomLeft: 6, bottomRight: 6 };
/** A wider value would overlap its neighbours, so only the highlighted column shows one. */
const MAX_LABELLED_VALUE = 999;

interface ColumnChartProps {
  values: number[];
  /** Below each column. A chart without labels shows no values either. */
  labels?: string[];
  highlightedIndex: number;
}

/** Text is drawn by React Native rather than Skia, so that it has the app's fonts in every script. */
export function ColumnChart({ values, labels, highlightedIndex }: ColumnChartProps) {
  const palette = usePalette();
  const { isRightToLeft, formatNumber } = useLocale();
  const { size, onLayout } = useLayoutSize();
  const maxValue = Math.max(1, ...values);
  const getBarHeight = (value: number) =>
    Math.max(MIN_BAR_HEIGHT, (value / maxValue) * PLOT_HEIGHT);
  // The canvas does not mirror by itself.
  const getX = (index: number) => (isRightToLeft ? values.length - 1 - index : index);

  return (
    <View>
      <View onLayout={onLayout} style={styles.plot}>
        {size && (
          <CartesianChart
            data={values.map((value, index) => ({ x: getX(index), height: getBarHeight(value) }))}
            xKey="x"
            yKeys={['height']}
            domain={{ x: [-0.5, values.length - 0.5], y: [0, PLOT_HEIGHT] }}
            xAxis={{ lineWidth: 0, tickCount: 0 }}
            yAxis={[{ lineWidth: 0, tickCount: 0 }]}
          >
            {({ points, chartBounds }) =>
              points.height.map((point) => (
                <Bar
                  key={point.xValue}
                  points={[point]}
                  chartBounds={chartBounds}
                  barWidth={Math.min(MAX_BAR_WIDTH, (size.width / values.length) * BAR_WIDTH_RATIO)}
                  color={
                    point.xValue === getX(highlightedIndex) ? palette.accent : palette.accentMuted
                  }
                  roundedCorners={CORNERS}
                />
              ))
            }
          </CartesianChart>
        )}
      </View>
      {labels && (
        <>
          <View style={styles.valueLabels}>
            {values.map((value, index) => (
              <View key={index} style={[styles.column, { paddingBottom: getBarHeight(value) + 2 }]}>
                {value > 0 && (index === highlightedIndex || maxValue <= MAX_LABELLED_VALUE) && (
                  <ColumnLabel
                    text={formatNumber(value)}
                    isHighlighted={index === highlightedIndex}
                  />
                )}
              </View>
            ))}
          </View>
          <View style={styles.axisLabels}>
            {labels.map((label, index) => (
              <View key={index} style={styles.column}>
                <ColumnLabel text={label} isHighlighted={index === highlightedIndex} />
              </View>
            ))}
          </View>
        </>
      )}
    </View>
  );
}

function ColumnLabel({ text, isHighlighted }: { text: string; isHighlighted: boolean }) {
  return (
    <AppText
      variant={isHighlighted ? 'captionStrong' : 'caption'}
      tone={isHighlighted ? 'text' : 'textSecondary'}
      isCentered
      maxFontSizeMultiplier={1.1}
      style={styles.label}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  plot: { height: PLOT_HEIGHT, marginTop: VALUE_LABEL_HEIGHT },
  valueLabels: {
    position: 'absolute',
    top: 0,
    width: '100%',
    height: VALUE_LABEL_HEIGHT + PLOT_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
  },
  axisLabels: { flexDirection: 'row', marginTop: spacing.sm },
  column: { flex: 1, alignItems: 'center' },
  label: { width: 48 },
});
