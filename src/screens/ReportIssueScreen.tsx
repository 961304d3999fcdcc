import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { Banner } from '../components/common/Banner';
import { Button } from '../components/common/Button';
import { DiscardGuard } from '../components/common/DiscardGuard';
import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { DiagnosticsSection } from '../components/report/DiagnosticsSection';
import { ReportFields } from '../components/report/ReportFields';
import type { Diagnostics } from '../domain/diagnostics';
import type { ReportForm } from '../domain/issueReport';
import { useAction } from '../hooks/useAction';
import { useRecords } from '../hooks/useRecords';
import { useIsPremium, useLocale, useStores } from '../hooks/useStores';
import { useToast } from '../hooks/useToast';
import type { ScreenProps } from '../navigation/routes';
import { queuedReports, type ReportStatus } from '../stores/reportStore';

const OUTCOME_LOOKS = {
  sent: { landscapeId: 'sage', icon: 'checkmark' },
  queued: { landscapeId: 'night', icon: 'time' },
} as const;

export function ReportIssueScreen({ navigation }: ScreenProps<'ReportIssue'>) {
  const { t } = useLocale();
  const { submit, retry } = useStores().reports.getState();
  const { showError, showSuccess } = useToast();
  const isPremium = useIsPremium();
  const queuedCount = useRecords((data) => queuedReports.read(data).length);
  const { runAction, isRunning } = useAction();
  const [diagnostics, setDiagnostics] = useState<Diagnostics | null>(null);
  const [outcome, setOutcome] = useState<ReportStatus | null>(null);
  const { control, handleSubmit, formState } = useForm<ReportForm>({
    defaultValues: { category: 'bug', text: '', replyAddress: '' },
  });

  const submitReport = handleSubmit(async (form) =>
    setOutcome(await submit({ ...form, diagnostics })),
  );

  async function retryQueuedReports() {
    if ((await retry()) === 'sent') showSuccess(t('report.sent.body'));
    else showError(t('report.queued.body'));
  }

  if (outcome) {
    const status = queuedCount === 0 ? 'sent' : outcome;
    return (
      <Screen
        title={t('report.title')}
        footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
      >
        <EmptyState
          {...OUTCOME_LOOKS[status]}
          title={t(`report.${status}.title`)}
          message={t(`report.${status}.body`)}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('report.title')}
      footer={
        <Button
          label={t('report.send')}
          isLoading={isRunning}
          onPress={() => runAction(submitReport)}
        />
      }
    >
      {queuedCount > 0 && !isRunning && (
        <Banner
          icon="time-outline"
          message={t('report.waiting', { count: queuedCount })}
          action={{ label: t('common.retry'), onPress: () => runAction(retryQueuedReports) }}
        />
      )}
      {isPremium && <Banner icon="sparkles-outline" message={t('report.priority')} />}
      <ReportFields control={control} />
      <DiagnosticsSection diagnostics={diagnostics} onChange={setDiagnostics} />
      <DiscardGuard hasChanges={formState.dirtyFields.text === true && !formState.isSubmitting} />
    </Screen>
  );
}
