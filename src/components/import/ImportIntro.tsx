import { useLocale } from '../../hooks/useStores';
import { EmptyState } from '../common/EmptyState';
import { Row } from '../common/Row';
import { Section } from '../common/Section';

export function ImportIntro({ onChooseFile }: { onChooseFile(): void }) {
  const { t } = useLocale();
  return (
    <EmptyState
      landscapeId="ocean"
      icon="download-outline"
      title={t('import.introTitle')}
      message={t('import.introMessage')}
    >
      <Section>
        <Row
          icon="calendar-outline"
          label={t('import.calendarFile')}
          description={t('import.calendarHint')}
          onPress={onChooseFile}
        />
        <Row
          icon="grid-outline"
          label={t('import.spreadsheetFile')}
          description={t('import.spreadsheetHint')}
          onPress={onChooseFile}
        />
        <Row
          icon="archive-outline"
          label={t('backup.file')}
          description={t('import.backupHint')}
          onPress={onChooseFile}
        />
      </Section>
    </EmptyState>
  );
}
