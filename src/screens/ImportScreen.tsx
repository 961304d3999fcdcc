import { RestoreSheet } from '../components/backup/RestoreSheet';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { ImportIntro } from '../components/import/ImportIntro';
import { ImportPreview } from '../components/import/ImportPreview';
import { TaskProgress } from '../components/import/TaskProgress';
import { NotificationBanner } from '../components/reminders/NotificationBanner';
import { MAX_IMPORT_MEGABYTES } from '../domain/import/importTypes';
import { useImport } from '../hooks/useImport';
import { useLocale } from '../hooks/useStores';
import type { ScreenProps } from '../navigation/routes';

export function ImportScreen({ navigation }: ScreenProps<'Import'>) {
  const { t } = useLocale();
  const { state, progress, reset, chooseFile, chooseDateOrder, saveDrafts } = useImport();
  const title = t('import.title');
  const chooseButton = (
    <Button label={t('import.chooseFile')} icon="folder-open-outline" onPress={chooseFile} />
  );

  switch (state.step) {
    case 'intro':
    case 'restore':
      return (
        <Screen title={title} footer={chooseButton}>
          <ImportIntro onChooseFile={chooseFile} />
          {state.step === 'restore' && <RestoreSheet file={state.file} onClose={reset} />}
        </Screen>
      );
    case 'reading':
      return (
        <Screen title={title}>
          <EmptyState
            landscapeId="ocean"
            icon="document-text-outline"
            title={t('import.reading')}
            message={state.fileName}
          >
            <TaskProgress label={t('import.reading')} fraction={progress ?? 1} />
          </EmptyState>
        </Screen>
      );
    case 'failed':
      return (
        <Screen title={title} footer={chooseButton}>
          <EmptyState
            landscapeId="dune"
            icon="document-outline"
            title={t('import.failedTitle')}
            message={t(`import.errors.${state.code}`, { size: MAX_IMPORT_MEGABYTES })}
          />
        </Screen>
      );
    case 'preview':
      return (
        <ImportPreview
          preview={state}
          progress={progress}
          onChooseFile={chooseFile}
          onChooseDateOrder={(order) => chooseDateOrder(state, order)}
          onImport={saveDrafts}
        />
      );
    case 'done':
      return (
        <Screen
          title={title}
          footer={
            <Button
              label={t('import.seeEvents')}
              onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
            />
          }
        >
          <EmptyState
            icon="checkmark"
            title={t('import.done', { count: state.eventCount })}
            message={t('import.doneMessage')}
          >
            {state.hasReminders && <NotificationBanner />}
          </EmptyState>
        </Screen>
      );
  }
}
