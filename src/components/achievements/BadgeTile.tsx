import { StyleSheet } from 'react-native';

import type { Achievement } from '../../domain/achievements';
import { toLocalMs } from '../../domain/time/localTime';
import { useDevice, useLocale } from '../../hooks/useStores';
import { usePalette } from '../../hooks/useTheme';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Illustration } from '../common/Illustration';
import { Surface } from '../common/Surface';
import { ProgressRing } from '../progress/ProgressRing';
import { BADGE_LOOKS } from './badgeLooks';

const MEDAL_SIZE = 92;

interface BadgeTileProps {
  achievement: Achievement;
}

export function BadgeTile({ achievement: { code, unlockedAt, progress, target } }: BadgeTileProps) {
  const { t, formatDate } = useLocale();
  const palette = usePalette();
  const timeZone = useDevice((device) => device.timeZone);
  const look = BADGE_LOOKS[code];
  const status = unlockedAt
    ? t('badges.unlockedOn', {
        date: formatDate(toLocalMs(Date.parse(unlockedAt), timeZone), 'medium'),
      })
    : t('badges.progress', { progress, target });

  return (
    <Surface accessible testID={`badge-${code}`} style={styles.tile}>
      {unlockedAt ? (
        <Illustration {...look} size={MEDAL_SIZE} />
      ) : (
        <ProgressRing
          percent={(100 * progress) / target}
          color={palette.accent}
          trackColor={palette.border}
          size={MEDAL_SIZE}
          strokeWidth={6}
        >
          <Icon name={`${look.icon}-outline`} size={34} tone="textSecondary" />
        </ProgressRing>
      )}
      <AppText variant="bodyStrong" isCentered style={styles.name}>
        {t(`badges.${code}.name`)}
      </AppText>
      <AppText variant="caption" tone="textSecondary" isCentered style={styles.rule}>
        {t(`badges.${code}.rule`)}
      </AppText>
      <AppText variant="captionStrong" tone="accent" isCentered>
        {status}
      </AppText>
    </Surface>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 0,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xl,
  },
  name: { marginTop: spacing.sm },
  rule: { flexGrow: 1, marginBottom: spacing.sm },
});
