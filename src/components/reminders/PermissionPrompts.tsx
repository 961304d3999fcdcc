import { useEffect, useState } from 'react';
import { z } from 'zod';

import { useReportError } from '../../hooks/useAction';
import { useNotificationPermission } from '../../hooks/useNotifications';
import { useRecords } from '../../hooks/useRecords';
import { useLocale, useStores } from '../../hooks/useStores';
import { defineDeviceValue } from '../../stores/deviceValue';
import { Dialog } from '../common/Dialog';

const exactAlarmsExplained = defineDeviceValue('exactAlarmsExplained', z.boolean(), false);

/**
 * Mount it after a reminder is set. It explains each missing permission before the system asks for
 * it, and calls `onDone` when none is left, which can be at once.
 */
export function PermissionPrompts({ onDone }: { onDone(): void }) {
  const { t } = useLocale();
  const { records } = useStores();
  const reportError = useReportError();
  const { permission, hasExactAlarms, changePermission, allowExactAlarms } =
    useNotificationPermission();
  const isExplained = useRecords(exactAlarmsExplained.read);
  const [isAnswered, setIsAnswered] = useState(false);

  const asksForNotifications = permission === 'undetermined' && !isAnswered;
  const asksForExactAlarms = permission === 'granted' && !hasExactAlarms && !isExplained;
  const isDone = !asksForNotifications && !asksForExactAlarms;
  useEffect(() => {
    if (isDone) onDone();
  }, [isDone, onDone]);

  async function requestNotifications() {
    await changePermission();
    setIsAnswered(true);
  }

  function finishExactAlarms() {
    exactAlarmsExplained.update(records, () => true).catch(reportError);
    onDone();
  }

  function requestExactAlarms() {
    void allowExactAlarms();
    finishExactAlarms();
  }

  if (isDone) return null;
  return asksForNotifications ? (
    <Dialog
      icon="notifications-outline"
      title={t('reminders.permission.title')}
      message={t('reminders.permission.message')}
      actions={[{ label: t('common.continue'), onPress: requestNotifications }]}
      cancelLabel={t('common.notNow')}
      onCancel={onDone}
    />
  ) : (
    <Dialog
      icon="alarm-outline"
      title={t('reminders.exactAlarms.title')}
      message={t('reminders.exactAlarms.message')}
      actions={[{ label: t('common.openSettings'), onPress: requestExactAlarms }]}
      cancelLabel={t('common.notNow')}
      onCancel={finishExactAlarms}
    />
  );
}
