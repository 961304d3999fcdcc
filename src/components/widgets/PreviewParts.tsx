import { StyleSheet, View } from 'react-native';

import { getTimeParts } from '../../domain/counter';
import type { ProgressRange } from '../../domain/widgets/snapshot';
import { getProgressFraction } from '../../domain/widgets/widgetProgress';
import { useLocale } from '../../hooks/useStores';
import { useTick } from '../../hooks/useTick';
import { withOpacity } from '../../theme/contrast';
import { radii } from '../../theme/tokens';
import { FONT_FAMILIES } from '../../theme/typography';
import { AppText, type AppTextProps } from '../common/AppText';
import { ProgressBar } from '../progress/ProgressBar';

interface PreviewTextProps extends AppTextProps {
  color: string;
  size: number;
  font?: string;
}

/** A preview is a picture of fixed size, so its text does not scale. Its control has the label. */
export function PreviewText({
  size,
  font = FONT_FAMILIES.regular,
  style,
  ...textProps
}: PreviewTextProps) {
  const lineHeight = Math.round(size * (size > 24 ? 1.18 : 1.36));
  return (
    <AppText
      allowFontScaling={false}
      numberOfLines={1}
      {...textProps}
      style={[styles.text, { fontFamily: font, fontSize: size, lineHeight }, style]}
    />
  );
}

/** "3:14:08", as the system's timer writes it. */
export function PreviewTimer({ timerMs, ...textProps }: PreviewTextProps & { timerMs: number }) {
  const { formatPlainNumber, formatTwoDigits } = useLocale();
  const nowMs = useTick((tickMs) => tickMs);
  const parts = getTimeParts({ isTicking: true, dayBoundaryMs: timerMs }, nowMs);
  const hours = parts.hours > 0 ? [formatPlainNumber(parts.hours)] : [];
  return (
    <PreviewText {...textProps} style={styles.timer}>
      {[...hours, formatTwoDigits(parts.minutes), formatTwoDigits(parts.seconds)].join(':')}
    </PreviewText>
  );
}

export function useProgressPercent(progress: ProgressRange): number {
  return useTick((nowMs) => Math.floor(100 * getProgressFraction(progress, nowMs)));
}

export function PreviewProgressBar({
  progress,
  color,
}: {
  progress: ProgressRange;
  color: string;
}) {
  const percent = useProgressPercent(progress);
  return <ProgressBar percent={percent} color={color} trackColor={withOpacity(color, 0.25)} />;
}

export function EmojiTile({ emoji, color }: { emoji: string; color: string }) {
  if (!emoji) return null;
  return (
    <View style={[styles.emojiTile, { backgroundColor: withOpacity(color, 0.16) }]}>
      <PreviewText color={color} size={20}>
        {emoji}
      </PreviewText>
    </View>
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'], maxWidth: '100%' },
  timer: { writingDirection: 'ltr' },
  emojiTile: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
  },
});
