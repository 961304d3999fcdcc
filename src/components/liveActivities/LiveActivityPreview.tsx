import { LinearGradient } from 'expo-linear-gradient';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import type { EventRecord } from '../../domain/records/recordTypes';
import type { LiveActivityContent } from '../../domain/widgets/liveActivity';
import { useTimedValue } from '../../hooks/useTick';
import { useDisplayContext } from '../../hooks/useWidgets';
import { buildLiveActivity } from '../../stores/widgets/buildLiveActivity';
import { withOpacity } from '../../theme/contrast';
import { BLACK, radii, spacing, WHITE } from '../../theme/tokens';
import { FONT_FAMILIES } from '../../theme/typography';
import { EmojiTile, PreviewProgressBar, PreviewText, PreviewTimer } from '../widgets/PreviewParts';

/** The content of an activity that started at `startedAt`, or of one that starts now. */
export function useLiveActivityContent(
  event: EventRecord,
  startedAt?: string,
): LiveActivityContent {
  const context = useDisplayContext();
  return useTimedValue(
    useCallback(
      (nowMs: number) => {
        const startedMs = startedAt ? Date.parse(startedAt) : nowMs;
        const content = buildLiveActivity(context, event, startedMs, nowMs);
        return { content, endMs: content.nextFrameMs > nowMs ? content.nextFrameMs : Infinity };
      },
      [context, event, startedAt],
    ),
  ).content;
}

/** Follows targets/widget/CountdownLiveActivity.swift. */
export function LiveActivityPreview({ content }: { content: LiveActivityContent }) {
  const { frame, progress, isAnimated } = content;
  const color = isAnimated ? content.textColor : WHITE;
  return (
    <View aria-hidden style={styles.card}>
      {isAnimated && <LinearGradient colors={content.colors} style={StyleSheet.absoluteFill} />}
      <View style={styles.row}>
        <EmojiTile emoji={content.emoji} color={color} />
        <View style={styles.texts}>
          <PreviewText color={color} font={FONT_FAMILIES.semibold} size={14}>
            {content.title}
          </PreviewText>
          <PreviewText color={color} size={12}>
            {content.dateText}
          </PreviewText>
        </View>
        <View style={styles.counter}>
          {frame.timerMs !== null && (
            <PreviewTimer
              color={color}
              font={content.numeralFont}
              size={25}
              timerMs={frame.timerMs}
            />
          )}
          <PreviewText color={color} size={frame.timerMs === null ? 16 : 12}>
            {frame.text}
          </PreviewText>
        </View>
      </View>
      {progress && <PreviewProgressBar progress={progress} color={color} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: 14,
    borderRadius: radii.card,
    backgroundColor: withOpacity(BLACK, 0.55),
    overflow: 'hidden',
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  texts: { flex: 1, alignItems: 'flex-start' },
  counter: { maxWidth: '55%', alignItems: 'flex-end' },
});
