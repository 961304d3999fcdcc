import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BackupError, MAX_BACKUP_MEGABYTES } from '../../domain/backup/backupFormat';
import { isSealedCapsule } from '../../domain/backup/writeBackup';
import { useAction } from '../../hooks/useAction';
import { useRecords } from '../../hooks/useRecords';
import { useLocale, useStores } from '../../hooks/useStores';
import { useToast } from '../../hooks/useToast';
import { createBackupFile } from '../../stores/transfer/exportActions';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Illustration } from '../common/Illustration';
import { Row } from '../common/Row';
import { Section, SectionBlock } from '../common/Section';
import { Checkmark } from '../import/Checkmark';
import { TaskProgress } from '../import/TaskProgress';

export function BackupCard({ eventCount }: { eventCount: number }) {
  const stores = useStores();
  const { t } = useLocale();
  const { showError } = useToast();
  const { runAction, isRunning } = useAction('backup.exportFailed');
  const [includesSealedCapsules, setIncludesSealedCapsules] = useState(false);
  const [progress, setProgress] = useState(0);
  const [missingPhotoCount, setMissingPhotoCount] = useState(0);
  const hasSealedCapsule = useRecords(({ active }) =>
    [...active.capsule.values()].some(
      (capsule) => isSealedCapsule(capsule) && active.event.has(capsule.eventId),
    ),
  );

  async function shareBackup() {
    setProgress(0);
    try {
      const backup = await createBackupFile(stores, { includesSealedCapsules }, setProgress);
      setMissingPhotoCount(backup.missingPhotoCount);
      await stores.services.fileSharing.shareFile(backup.file);
    } catch (error) {
      if (!(error instanceof BackupError)) throw error;
      showError(t(`backup.errors.${error.code}`, { size: MAX_BACKUP_MEGABYTES }));
    }
  }

  return (
    <Section>
      <View style={styles.introduction}>
        <Illustration landscapeId="sage" icon="archive-outline" size={88} />
        <AppText role="heading" variant="headline" isCentered style={styles.title}>
          {eventCount > 0 ? t('insights.eventCount', { count: eventCount }) : t('backup.file')}
        </AppText>
        <AppText variant="label" tone="textSecondary" isCentered>
          {t(eventCount > 0 ? 'backup.description' : 'backup.empty')}
        </AppText>
      </View>
      {hasSealedCapsule && (
        <Row
          role="checkbox"
          aria-checked={includesSealedCapsules}
          icon="lock-closed-outline"
          label={t('backup.includeSealed')}
          description={t('backup.includeSealedHint')}
          trailing={<Checkmark isChecked={includesSealedCapsules} />}
          onPress={() => setIncludesSealedCapsules(!includesSealedCapsules)}
        />
      )}
      {eventCount > 0 && (
        <SectionBlock>
          <Banner icon="lock-open-outline" message={t('backup.notEncrypted')} />
          {missingPhotoCount > 0 && (
            <Banner
              icon="image-outline"
              isWarning
              message={t('backup.photosMissing', { count: missingPhotoCount })}
            />
          )}
          <Button
            label={t('backup.create')}
            icon="share-outline"
            isLoading={isRunning}
            onPress={() => runAction(shareBackup)}
          />
          {isRunning && <TaskProgress label={t('backup.create')} fraction={progress} />}
        </SectionBlock>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: spacing.xs, padding: spacing.xl },
  title: { marginTop: spacing.sm },
});
