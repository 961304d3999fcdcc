import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';

import { BackupError, MAX_BACKUP_MEGABYTES } from '../../domain/backup/backupFormat';
import { getRestoreAction } from '../../domain/backup/mergeBackup';
import type { ParsedBackup } from '../../domain/backup/readBackup';
import { toLocalMs } from '../../domain/time/localTime';
import { useAction } from '../../hooks/useAction';
import { useDevice, useLocale, useStores } from '../../hooks/useStores';
import { useToast } from '../../hooks/useToast';
import type { TranslationKey } from '../../i18n/translate';
import type { RootParams } from '../../navigation/routes';
import type { PickedFile } from '../../services/filePicker/FilePicker';
import { readBackupFile, restoreBackup } from '../../stores/transfer/restoreActions';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Row } from '../common/Row';
import { Section } from '../common/Section';
import { Sheet } from '../common/Sheet';
import { TaskProgress } from '../import/TaskProgress';
import { NotificationBanner } from '../reminders/NotificationBanner';

const ACTION_ROWS = [
  { action: 'add', icon: 'add-outline' },
  { action: 'update', icon: 'refresh-outline' },
  { action: 'keep', icon: 'checkmark-outline' },
] as const;

function RestoreConfirmation({ backup, onRestored }: { backup: ParsedBackup; onRestored(): void }) {
  const stores = useStores();
  const { t, formatDate, formatNumber } = useLocale();
  const timeZone = useDevice((device) => device.timeZone);
  const { runAction, isRunning } = useAction();
  const [progress, setProgress] = useState(0);
  const [eventActions] = useState(() =>
    backup.records
      .filter(({ type }) => type === 'event')
      .map((record) => getRestoreAction(stores.records.getState(), record)),
  );
  const date = formatDate(toLocalMs(Date.parse(backup.createdAt), timeZone), 'long');

  return (
    <>
      <Section title={t('backup.madeOn', { date })} footnote={t('backup.restoreHint')}>
        {ACTION_ROWS.map(({ action, icon }) => (
          <Row
            key={action}
            icon={icon}
            label={t(`backup.actions.${action}`)}
            trailing={
              <AppText tone="textSecondary">
                {formatNumber(eventActions.filter((other) => other === action).length)}
              </AppText>
            }
          />
        ))}
      </Section>
      {backup.damagedCount > 0 && (
        <Banner
          icon="warning-outline"
          isWarning
          message={t('backup.damagedItems', { count: backup.damagedCount })}
        />
      )}
      {backup.records.some(({ type }) => type === 'reminder') && <NotificationBanner />}
      {isRunning && <TaskProgress label={t('import.saving')} fraction={progress} />}
      <Button
        label={t('backup.confirmRestore')}
        isLoading={isRunning}
        onPress={() => runAction(() => restoreBackup(stores, backup, setProgress).then(onRestored))}
      />
    </>
  );
}

/** Reads `file`, shows what a restore would change, and restores it on confirmation. */
export function RestoreSheet({ file, onClose }: { file: PickedFile; onClose(): void }) {
  const navigation = useNavigation<NativeStackNavigationProp<RootParams>>();
  const { diagnostics } = useStores();
  const { t } = useLocale();
  const { showSuccess } = useToast();
  const [backup, setBackup] = useState<ParsedBackup | null>(null);
  const [errorKey, setErrorKey] = useState<TranslationKey | null>(null);
  const [progress, setProgress] = useState(0);

  useEffect(() => {
    readBackupFile(file, setProgress).then(setBackup, (error) => {
      diagnostics.getState().logError('backup.read', error);
      setErrorKey(
        error instanceof BackupError ? `backup.errors.${error.code}` : 'import.errors.unreadable',
      );
    });
  }, [file, diagnostics]);

  function showRestoredEvents() {
    onClose();
    showSuccess(t('backup.restored'));
    navigation.popTo('Tabs', { screen: 'Home' });
  }

  return (
    <Sheet title={t('backup.restore')} onClose={onClose}>
      {backup && <RestoreConfirmation backup={backup} onRestored={showRestoredEvents} />}
      {errorKey && (
        <EmptyState
          landscapeId="dune"
          icon="document-outline"
          title={t('import.failedTitle')}
          message={t(errorKey, { size: MAX_BACKUP_MEGABYTES })}
        />
      )}
      {!backup && !errorKey && (
        <>
          <AppText tone="textSecondary" isCentered>
            {t('import.reading')}
          </AppText>
          <TaskProgress label={t('import.reading')} fraction={progress} />
        </>
      )}
    </Sheet>
  );
}
