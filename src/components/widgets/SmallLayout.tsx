import { StyleSheet, View } from 'react-native';

import type { ProgressRange } from '../../domain/widgets/snapshot';
import { withOpacity } from '../../theme/contrast';
import { spacing } from '../../theme/tokens';
import { ProgressRing } from '../progress/ProgressRing';
import {
  type CounterProps,
  getSecondaryTimerMs,
  getWidgetLabel,
  Headline,
  UnitLabel,
} from './PreviewCounter';
import { PreviewText, PreviewTimer, useProgressPercent } from './PreviewParts';

function SecondaryTimer(counter: CounterProps) {
  const timerMs = getSecondaryTimerMs(counter);
  if (timerMs === null) return null;
  return <PreviewTimer color={counter.widget.look.textColor} size={13} timerMs={timerMs} />;
}

function RingLayout({ progress, ...counter }: CounterProps & { progress: ProgressRange }) {
  const { textColor, titleFont } = counter.widget.look;
  const percent = useProgressPercent(progress);
  return (
    <View style={styles.ringLayout}>
      <ProgressRing
        percent={percent}
        color={textColor}
        trackColor={withOpacity(textColor, 0.25)}
        size={115}
        strokeWidth={7}
      >
        <View style={styles.ringContent}>
          <Headline {...counter} size={30} />
          <UnitLabel {...counter} isCentered />
          <SecondaryTimer {...counter} />
        </View>
      </ProgressRing>
      <PreviewText color={textColor} font={titleFont} size={14}>
        {getWidgetLabel(counter.widget)}
      </PreviewText>
    </View>
  );
}

export function SmallLayout(counter: CounterProps) {
  const { widget, reading } = counter;
  if (reading.hasRing && reading.progress && reading.amounts.length > 0) {
    return <RingLayout {...counter} progress={reading.progress} />;
  }
  return (
    <View style={styles.numberLayout}>
      <View style={styles.title}>
        <PreviewText
          color={widget.look.textColor}
          font={widget.look.titleFont}
          size={14}
          numberOfLines={2}
        >
          {getWidgetLabel(widget)}
        </PreviewText>
      </View>
      <Headline {...counter} size={50} />
      <UnitLabel {...counter} />
      <SecondaryTimer {...counter} />
    </View>
  );
}

const styles = StyleSheet.create({
  numberLayout: { flex: 1, alignItems: 'flex-start' },
  title: { flex: 1, alignSelf: 'stretch', alignItems: 'flex-start', paddingEnd: 22 },
  ringLayout: { alignItems: 'center', gap: spacing.xs },
  ringContent: { width: 87, alignItems: 'center' },
});
