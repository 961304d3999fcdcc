import { useNotificationPermission } from '../../hooks/useNotifications';
import { useLocale } from '../../hooks/useStores';
import { Banner } from '../common/Banner';

/** Says why notifications would not arrive, or would arrive late. Otherwise renders nothing. */
export function NotificationBanner() {
  const { t } = useLocale();
  const { permission, hasExactAlarms, changePermission, allowExactAlarms } =
    useNotificationPermission();

  if (permission !== 'granted') {
    const label = t(permission === 'denied' ? 'common.openSettings' : 'reminders.allow');
    return (
      <Banner
        icon="notifications-off-outline"
        message={t('reminders.notificationsOff')}
        action={{ label, onPress: changePermission }}
      />
    );
  }
  if (hasExactAlarms) return null;
  return (
    <Banner
      icon="alarm-outline"
      message={t('reminders.exactAlarms.banner')}
      action={{ label: t('common.openSettings'), onPress: allowExactAlarms }}
    />
  );
}
