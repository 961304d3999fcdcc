import { View } from 'react-native';

import { getLimits } from '../../domain/limits';
import type { EventContent } from '../../domain/records/event';
import type { ReminderDraft } from '../../domain/records/reminder';
import { toKnownSound } from '../../domain/reminders/sounds';
import { useFireTimeText, useNotificationPermission } from '../../hooks/useNotifications';
import { useIsPremium, useLocale } from '../../hooks/useStores';
import { createStylesHook } from '../../hooks/useTheme';
import { formatOffset } from '../../i18n/reminderText';
import { Row } from '../common/Row';
import { SwitchIndicator } from '../common/SwitchRow';
import { Touchable } from '../common/Touchable';

interface ReminderRowProps {
  event: EventContent;
  reminder: ReminderDraft;
  onEdit(): void;
  onEnabledChange(enabled: boolean): void;
}

export function ReminderRow({ event, reminder, onEdit, onEnabledChange }: ReminderRowProps) {
  const styles = useStyles();
  const locale = useLocale();
  const { t } = locale;
  const { permission, changePermission } = useNotificationPermission();
  const fireTimeText = useFireTimeText(event, reminder.offsetMinutes);
  const soundId = getLimits(useIsPremium()).hasCustomSounds ? toKnownSound(reminder.soundId) : null;
  const offsetText = formatOffset(locale, reminder.offsetMinutes, event.allDay);
  const isBlocked = reminder.enabled && permission !== 'granted';
  const isOn = reminder.enabled && !isBlocked;

  function getStatusText(): string {
    if (fireTimeText === null) return t('reminders.status.passed');
    if (!reminder.enabled) return t('reminders.status.off');
    if (isBlocked) return t('reminders.status.blocked');
    if (event.archived) return t('reminders.status.archived');
    if (soundId === null) return fireTimeText;
    return t('event.dateWithDetail', { date: fireTimeText, detail: t(`sounds.names.${soundId}`) });
  }

  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <Row
          icon={isOn && fireTimeText ? 'notifications-outline' : 'notifications-off-outline'}
          label={offsetText}
          description={getStatusText()}
          trailing={null}
          onPress={onEdit}
        />
      </View>
      <Touchable
        role="switch"
        aria-checked={isOn}
        label={t('common.labelWithValue', { label: t('reminders.reminder'), value: offsetText })}
        onPress={isBlocked ? changePermission : () => onEnabledChange(!reminder.enabled)}
        style={styles.switch}
      >
        <SwitchIndicator isOn={isOn} />
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  row: { flexDirection: 'row' },
  summary: { flex: 1 },
  switch: { paddingEnd: 14, borderTopWidth: 1, borderTopColor: palette.border },
}));
