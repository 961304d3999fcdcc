import { StyleSheet, View } from 'react-native';

import type { SnapshotWidget, WidgetSnapshot } from '../../domain/widgets/snapshot';
import { useCounterReading } from '../../hooks/useWidgets';
import { withOpacity } from '../../theme/contrast';
import { radii, sizes, spacing, WHITE } from '../../theme/tokens';
import { FONT_FAMILIES } from '../../theme/typography';
import { Icon } from '../common/Icon';
import { type CounterProps, getSecondaryTimerMs, getWidgetLabel, Summary } from './PreviewCounter';
import { PreviewProgressBar, PreviewText, PreviewTimer } from './PreviewParts';

interface LockWidgetPreviewProps {
  snapshot: WidgetSnapshot;
  widget: SnapshotWidget;
  size: 'lockInline' | 'lockRect';
}

function DetailLine(counter: CounterProps) {
  const { progress, dateText } = counter.reading;
  const timerMs = getSecondaryTimerMs(counter);
  if (timerMs !== null) return <PreviewTimer color={WHITE} size={12} timerMs={timerMs} />;
  return progress ? (
    <View style={styles.progress}>
      <PreviewProgressBar progress={progress} color={WHITE} />
    </View>
  ) : (
    <PreviewText color={WHITE} size={12}>
      {dateText}
    </PreviewText>
  );
}

/** The system draws lock screen widgets in one colour, so these ignore the theme. */
export function LockWidgetPreview({ snapshot, widget, size }: LockWidgetPreviewProps) {
  const reading = useCounterReading(snapshot, widget);
  const summary = reading ? (
    <Summary reading={reading} color={WHITE} size={14} />
  ) : (
    <View style={styles.locked}>
      <Icon name="lock-closed" size={14} color={WHITE} />
      <PreviewText color={WHITE} size={14}>
        {snapshot.strings.upgrade}
      </PreviewText>
    </View>
  );

  if (size === 'lockInline') {
    return (
      <View aria-hidden style={styles.inline}>
        {summary}
        <PreviewText color={WHITE} size={14} style={styles.shrinkable}>
          {`· ${getWidgetLabel(widget)}`}
        </PreviewText>
      </View>
    );
  }
  return (
    <View aria-hidden style={styles.rectangle}>
      <PreviewText color={WHITE} font={FONT_FAMILIES.semibold} size={14}>
        {getWidgetLabel(widget)}
      </PreviewText>
      {summary}
      {reading && <DetailLine widget={widget} reading={reading} />}
    </View>
  );
}

const styles = StyleSheet.create({
  inline: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  rectangle: {
    width: 156,
    height: 76,
    alignSelf: 'center',
    alignItems: 'flex-start',
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: radii.button,
    backgroundColor: withOpacity(WHITE, 0.12),
  },
  progress: { alignSelf: 'stretch', paddingVertical: 6 },
  locked: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  shrinkable: { flexShrink: 1 },
});
