import { StyleSheet, View } from 'react-native';

import { type CounterReading, getReadingText } from '../../domain/widgets/readCounter';
import type { SnapshotWidget } from '../../domain/widgets/snapshot';
import { spacing } from '../../theme/tokens';
import { PreviewText, PreviewTimer } from './PreviewParts';

// These follow targets/widget/CounterViews.swift.

export interface CounterProps {
  widget: SnapshotWidget;
  reading: CounterReading;
}

/** Longer numbers shrink, as they do on the phone. */
const FULL_SIZE_LENGTH = 4;

export function getWidgetLabel({ emoji, title }: Pick<SnapshotWidget, 'emoji' | 'title'>): string {
  return emoji ? `${emoji} ${title}` : title;
}

/** The first amount in large numerals. If there is none: the timer, or else the caption. */
export function Headline({ widget, reading, size }: CounterProps & { size: number }) {
  const textProps = { color: widget.look.textColor, font: widget.look.numeralFont };
  const [amount] = reading.amounts;
  if (amount) {
    const scale = Math.min(1, FULL_SIZE_LENGTH / amount.number.length);
    return (
      <PreviewText {...textProps} size={size * scale}>
        {amount.number}
      </PreviewText>
    );
  }
  if (reading.timerMs !== null) {
    return <PreviewTimer {...textProps} size={size * 0.5} timerMs={reading.timerMs} />;
  }
  return (
    <PreviewText {...textProps} size={size * 0.5} numberOfLines={2}>
      {reading.caption}
    </PreviewText>
  );
}

/** The words that follow the headline: "days to go", or "weeks 5 days to go". */
export function UnitLabel({
  widget,
  reading,
  isCentered,
}: CounterProps & { isCentered?: boolean }) {
  const words = reading.amounts.flatMap(({ number, label }) => [number, label]).slice(1);
  if (words.length === 0 && reading.timerMs === null) return null;
  return (
    <PreviewText
      color={widget.look.textColor}
      size={13}
      numberOfLines={2}
      isCentered={isCentered}
      style={styles.shrinkable}
    >
      {words.join(' ') || reading.caption}
    </PreviewText>
  );
}

/** The timer beside the amounts, if the configuration shows seconds. */
export function getSecondaryTimerMs({ widget, reading }: CounterProps): number | null {
  return widget.showSeconds && reading.amounts.length > 0 ? reading.timerMs : null;
}

/** "12 days to go", "3:14:08 to go" or "Today". */
export function Summary({
  reading,
  ...textProps
}: Pick<CounterProps, 'reading'> & { color: string; size: number }) {
  return (
    <View style={styles.summary}>
      {reading.amounts.length === 0 && reading.timerMs !== null && (
        <PreviewTimer {...textProps} timerMs={reading.timerMs} />
      )}
      <PreviewText {...textProps} style={styles.shrinkable}>
        {getReadingText(reading)}
      </PreviewText>
    </View>
  );
}

const styles = StyleSheet.create({
  shrinkable: { flexShrink: 1 },
  summary: { flexDirection: 'row', gap: spacing.xs, maxWidth: '100%' },
});
