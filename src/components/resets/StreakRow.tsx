import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../hooks/useStores';
import { usePalette } from '../../hooks/useTheme';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { SectionBlock } from '../common/Section';
import { ProgressBar } from '../progress/ProgressBar';

interface StreakRowProps {
  days: number;
  bestDays: number;
  caption: string;
  note?: string;
  trailing?: ReactNode;
}

/** One streak, with a bar that compares it with the best. */
export function StreakRow({ days, bestDays, caption, note, trailing }: StreakRowProps) {
  const { t } = useLocale();
  const palette = usePalette();
  return (
    <SectionBlock>
      <View style={styles.header}>
        <View accessible style={styles.texts}>
          <AppText variant="bodyStrong">{t('duration.days', { count: days })}</AppText>
          <AppText variant="caption" tone="textSecondary">
            {caption}
          </AppText>
        </View>
        {trailing}
      </View>
      <ProgressBar
        percent={bestDays === 0 ? 0 : (100 * days) / bestDays}
        color={days === bestDays ? palette.accent : palette.accentMuted}
        trackColor={palette.surfaceMuted}
        height={spacing.sm}
      />
      {note ? <AppText variant="label">{note}</AppText> : null}
    </SectionBlock>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1, alignItems: 'flex-start' },
});
