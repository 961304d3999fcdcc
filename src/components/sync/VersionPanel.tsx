import { View } from 'react-native';

import type { Conflict } from '../../domain/sync/conflicts';
import { useDevice, useLocale } from '../../hooks/useStores';
import { createStylesHook } from '../../hooks/useTheme';
import { formatInstant, listVersionFields } from '../../i18n/syncText';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { Surface } from '../common/Surface';
import { EventCard } from '../event/EventCard';

interface VersionPanelProps {
  conflict: Conflict;
  side: 'current' | 'losing';
  onChoose(): void;
}

const CHOICE_LABELS = {
  current: { active: 'conflict.keep', deleted: 'conflict.keepDeleted' },
  losing: { active: 'conflict.restore', deleted: 'common.delete' },
} as const;

export function VersionPanel({ conflict, side, onChoose }: VersionPanelProps) {
  const styles = useStyles();
  const locale = useLocale();
  const { t } = locale;
  const timeZone = useDevice((device) => device.timeZone);
  const record = conflict[side];
  const isCurrent = side === 'current';
  const isDeleted = !record || record.deletedAt !== null;

  return (
    <Surface style={styles.panel}>
      <View style={styles.heading}>
        <View style={styles.name}>
          <Icon name={isCurrent ? 'checkmark-circle' : 'time-outline'} size={20} tone="accent" />
          <AppText role="heading" variant="bodyStrong" style={styles.shrinkable}>
            {t(isCurrent ? 'conflict.current' : 'conflict.other')}
          </AppText>
        </View>
        {record && (
          <AppText variant="label" tone="textSecondary">
            {formatInstant(locale, record.updatedAt, timeZone)}
          </AppText>
        )}
      </View>
      {isDeleted && (
        <View style={styles.deleted}>
          <Icon name="trash-outline" tone="textSecondary" />
          <AppText tone="textSecondary">{t('conflict.deleted')}</AppText>
        </View>
      )}
      {!isDeleted && record.type === 'event' && <EventCard event={record} />}
      {listVersionFields(locale, timeZone, conflict, side).map(({ label, value }) => (
        <View key={label} accessible style={styles.field}>
          <AppText variant="label" tone="textSecondary" style={styles.shrinkable}>
            {label}
          </AppText>
          <AppText variant="labelStrong" style={styles.shrinkable}>
            {value}
          </AppText>
        </View>
      ))}
      <Button
        label={t(CHOICE_LABELS[side][isDeleted ? 'deleted' : 'active'])}
        variant={isCurrent ? 'primary' : 'secondary'}
        onPress={onChoose}
      />
    </Surface>
  );
}

const useStyles = createStylesHook((palette) => ({
  panel: { padding: spacing.md, borderRadius: radii.sheet },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  name: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: spacing.sm },
  deleted: {
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.xxl,
    borderRadius: radii.card,
    backgroundColor: palette.surfaceMuted,
  },
  field: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  shrinkable: { flexShrink: 1 },
}));
