import { useState } from 'react';

import { BackupCard } from '../components/backup/BackupCard';
import { ExportRow } from '../components/backup/ExportRow';
import { RestoreSheet } from '../components/backup/RestoreSheet';
import { Row } from '../components/common/Row';
import { Screen } from '../components/common/Screen';
import { Section } from '../components/common/Section';
import { useAction } from '../hooks/useAction';
import { useRecords } from '../hooks/useRecords';
import { useLocale, useStores } from '../hooks/useStores';
import type { PickedFile } from '../services/filePicker/FilePicker';
import { createCsvFile, createIcsFile } from '../stores/transfer/exportActions';

export function BackupScreen() {
  const { filePicker } = useStores().services;
  const { t } = useLocale();
  const eventCount = useRecords(({ active }) => active.event.size);
  const pickAction = useAction('import.errors.unreadable');
  const [backupFile, setBackupFile] = useState<PickedFile | null>(null);

  return (
    <Screen title={t('backup.title')}>
      <BackupCard eventCount={eventCount} />
      <Section>
        <Row
          icon="folder-open-outline"
          label={t('backup.restore')}
          description={t('backup.restoreHint')}
          onPress={() => pickAction.runAction(() => filePicker.pickFile().then(setBackupFile))}
        />
      </Section>
      {eventCount > 0 && (
        <Section title={t('backup.exportSection')}>
          <ExportRow
            icon="calendar-outline"
            label={t('import.calendarFile')}
            createFile={createIcsFile}
          />
          <ExportRow
            icon="grid-outline"
            label={t('import.spreadsheetFile')}
            createFile={createCsvFile}
          />
        </Section>
      )}
      {backupFile && <RestoreSheet file={backupFile} onClose={() => setBackupFile(null)} />}
    </Screen>
  );
}
