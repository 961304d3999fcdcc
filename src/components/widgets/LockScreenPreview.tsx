import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { floorToDay, MINUTE_MS, toLocalMs } from '../../domain/time/localTime';
import { useDevice, useLocale } from '../../hooks/useStores';
import { useTick } from '../../hooks/useTick';
import { LANDSCAPE_THEMES } from '../../theme/landscapeThemes';
import { radii, shadows, spacing, WHITE } from '../../theme/tokens';
import { FONT_FAMILIES } from '../../theme/typography';
import { ThemeArtwork } from '../event/ThemeArtwork';
import { PreviewText } from './PreviewParts';

interface LockScreenPreviewProps {
  /** Replaces the date above the clock. */
  inlineWidgets?: ReactNode;
  children?: ReactNode;
}

export function LockScreenPreview({ inlineWidgets, children }: LockScreenPreviewProps) {
  const { formatDate, formatTime } = useLocale();
  const timeZone = useDevice((device) => device.timeZone);
  const minuteMs = useTick((nowMs) => nowMs - (nowMs % MINUTE_MS));
  const localMs = toLocalMs(minuteMs, timeZone);
  return (
    <View style={styles.screen}>
      <ThemeArtwork theme={LANDSCAPE_THEMES.night} layout="backdrop" />
      <View>
        {inlineWidgets}
        <View aria-hidden style={styles.clock}>
          {!inlineWidgets && (
            <PreviewText color={WHITE} size={15} style={styles.date}>
              {formatDate(floorToDay(localMs), 'weekdayDayMonth')}
            </PreviewText>
          )}
          <PreviewText color={WHITE} font={FONT_FAMILIES.semibold} size={54}>
            {formatTime(localMs)}
          </PreviewText>
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    minHeight: 200,
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.sheet,
    boxShadow: shadows.card,
    overflow: 'hidden',
  },
  clock: { alignItems: 'center' },
  date: { marginTop: spacing.sm },
});
