import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { floorToDay, HOUR_MS, MINUTE_MS, toLocalMs } from '../../domain/time/localTime';
import { useDevice, useLocale } from '../../hooks/useStores';
import { useTick } from '../../hooks/useTick';
import type { Locale } from '../../i18n/locale';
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

/** "9:41": a lock screen's clock has no AM or PM. */
function formatClock(locale: Locale, localMs: number): string {
  const hour = Math.floor(localMs / HOUR_MS) % 24;
  const minute = Math.floor(localMs / MINUTE_MS) % 60;
  const hourText = locale.uses24HourClock
    ? locale.formatTwoDigits(hour)
    : locale.formatPlainNumber(hour % 12 || 12);
  return `${hourText}:${locale.formatTwoDigits(minute)}`;
}

export function LockScreenPreview({ inlineWidgets, children }: LockScreenPreviewProps) {
  const locale = useLocale();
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
              {locale.formatDate(floorToDay(localMs), 'weekdayDayMonth')}
            </PreviewText>
          )}
          <PreviewText color={WHITE} font={FONT_FAMILIES.semibold} size={54}>
            {formatClock(locale, localMs)}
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
