import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useNotificationPermission } from '../../hooks/useNotifications';
import { useIsPremium, useLocale, useSettings } from '../../hooks/useStores';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { formatTimeOfDay } from '../../i18n/reminderText';
import { Row } from '../common/Row';
import { Section } from '../common/Section';
import { TimeSheet } from '../pickers/TimeSheet';

export function ReminderSettingsSection() {
  const locale = useLocale();
  const { t } = locale;
  const navigation = useNavigation();
  const updateSettings = useUpdateSettings();
  const { permission, changePermission } = useNotificationPermission();
  const time = useSettings((settings) => settings.allDayReminderTime);
  const premiumMark = useIsPremium() ? undefined : t('common.premium');
  const [isTimeSheetOpen, setIsTimeSheetOpen] = useState(false);

  return (
    <>
      <Section title={t('reminders.title')}>
        <Row
          icon="notifications-outline"
          label={t('reminders.notifications')}
          value={t(permission === 'granted' ? 'reminders.status.on' : 'reminders.status.off')}
          onPress={changePermission}
        />
        <Row
          icon="sunny-outline"
          label={t('reminders.allDayTime')}
          value={formatTimeOfDay(locale, time)}
          onPress={() => setIsTimeSheetOpen(true)}
        />
        <Row
          icon="musical-notes-outline"
          label={t('sounds.title')}
          value={premiumMark}
          onPress={() => navigation.navigate('Sounds')}
        />
        <Row
          icon="sparkles-outline"
          label={t('suggestions.title')}
          value={premiumMark}
          onPress={() => navigation.navigate('Suggestions')}
        />
      </Section>
      {isTimeSheetOpen && (
        <TimeSheet
          title={t('reminders.allDayTime')}
          time={time}
          onSelect={(allDayReminderTime) => updateSettings({ allDayReminderTime })}
          onClose={() => setIsTimeSheetOpen(false)}
        />
      )}
    </>
  );
}
