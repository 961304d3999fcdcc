import { StyleSheet, View } from 'react-native';

import type { SnapshotWidget, WidgetSnapshot } from '../../domain/widgets/snapshot';
import { useCounterReading } from '../../hooks/useWidgets';
import { withOpacity } from '../../theme/contrast';
import { spacing } from '../../theme/tokens';
import { FONT_FAMILIES } from '../../theme/typography';
import {
  type CounterProps,
  getSecondaryTimerMs,
  getWidgetLabel,
  Headline,
  Summary,
  UnitLabel,
} from './PreviewCounter';
import { EmojiTile, PreviewProgressBar, PreviewText, PreviewTimer } from './PreviewParts';

interface OtherEventRowProps {
  snapshot: WidgetSnapshot;
  widget: SnapshotWidget;
  color: string;
}

export function OtherEventRow({ snapshot, widget, color }: OtherEventRowProps) {
  const reading = useCounterReading(snapshot, widget);
  return (
    <View style={[styles.otherEvent, { backgroundColor: withOpacity(color, 0.1) }]}>
      <View style={styles.texts}>
        <PreviewText color={color} font={FONT_FAMILIES.semibold} size={14}>
          {getWidgetLabel(widget)}
        </PreviewText>
      </View>
      {reading && <Summary reading={reading} color={color} size={14} />}
    </View>
  );
}

/** The medium and large sizes. */
export function WideLayout({ isLarge, ...counter }: CounterProps & { isLarge: boolean }) {
  const { widget, reading } = counter;
  const color = widget.look.textColor;
  const timerMs = getSecondaryTimerMs(counter);
  return (
    <View style={styles.layout}>
      <View style={styles.header}>
        <EmojiTile emoji={widget.emoji} color={color} />
        <View style={styles.texts}>
          <PreviewText color={color} font={widget.look.titleFont} size={15}>
            {widget.title}
          </PreviewText>
          <PreviewText color={color} size={13}>
            {reading.dateText}
          </PreviewText>
        </View>
      </View>
      <View style={styles.counterRow}>
        <Headline {...counter} size={isLarge ? 76 : 48} />
        <UnitLabel {...counter} />
        <View style={styles.spacer} />
        {timerMs !== null && <PreviewTimer color={color} size={19} timerMs={timerMs} />}
      </View>
      {reading.progress && <PreviewProgressBar progress={reading.progress} color={color} />}
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, gap: 6, paddingBottom: 2 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingEnd: spacing.xxl },
  texts: { flex: 1, alignItems: 'flex-start' },
  counterRow: { flexDirection: 'row', alignItems: 'baseline', gap: 6, marginTop: 'auto' },
  spacer: { flexGrow: 1 },
  otherEvent: {
    height: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: 12,
  },
});
