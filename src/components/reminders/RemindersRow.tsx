import { useNavigation } from '@react-navigation/native';

import type { EventRecord } from '../../domain/records/recordTypes';
import { useNotificationPermission } from '../../hooks/useNotifications';
import { useEventChildren } from '../../hooks/useRecords';
import { useLocale } from '../../hooks/useStores';
import { formatOffset } from '../../i18n/reminderText';
import { Row } from '../common/Row';

/** Detail's summary of the event's reminders: "1 day before, +1". */
export function RemindersRow({ event }: { event: EventRecord }) {
  const locale = useLocale();
  const { t } = locale;
  const navigation = useNavigation();
  const { permission } = useNotificationPermission();
  const reminders = useEventChildren('reminder', event.id);
  const offsets = reminders
    .filter((reminder) => reminder.enabled)
    .map((reminder) => reminder.offsetMinutes);

  function getSummary(): string {
    if (reminders.length === 0) return t('reminders.none');
    if (offsets.length === 0 || permission !== 'granted' || event.archived) {
      return t('reminders.status.off');
    }
    const first = formatOffset(locale, Math.max(...offsets), event.allDay);
    if (offsets.length === 1) return first;
    return t('reminders.summary', { first, otherCount: offsets.length - 1 });
  }

  return (
    <Row
      icon="notifications-outline"
      label={t('reminders.title')}
      value={getSummary()}
      onPress={() => navigation.navigate('Reminders', { eventId: event.id })}
    />
  );
}
