import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { VersionPanel } from '../components/sync/VersionPanel';
import {
  type Conflict,
  planKeepCurrent,
  planRestore,
  planUndoKeepCurrent,
  planUndoRestore,
} from '../domain/sync/conflicts';
import { toLocalMs } from '../domain/time/localTime';
import { useAction, useReportError } from '../hooks/useAction';
import { useDevice, useLocale, useStores } from '../hooks/useStores';
import { useConflicts } from '../hooks/useSync';
import { useToast } from '../hooks/useToast';
import type { ScreenProps } from '../navigation/routes';

const CHOICES = {
  current: { planEdits: planKeepCurrent, planUndo: planUndoKeepCurrent, message: 'conflict.kept' },
  losing: { planEdits: planRestore, planUndo: planUndoRestore, message: 'conflict.restored' },
} as const;

/** Shows the event's conflicts one at a time, and closes after the last. */
export function ConflictScreen({ navigation, route }: ScreenProps<'Conflict'>) {
  const { save } = useStores().records.getState();
  const { t, formatDate } = useLocale();
  const timeZone = useDevice((device) => device.timeZone);
  const { showSuccess } = useToast();
  const { runAction } = useAction();
  const reportError = useReportError();
  const [conflict, ...laterConflicts] = useConflicts(route.params.eventId);

  const chooseVersion = (reviewed: Conflict, side: keyof typeof CHOICES) =>
    runAction(async () => {
      const { planEdits, planUndo, message } = CHOICES[side];
      await save(planEdits(reviewed));
      showSuccess(t(message), {
        label: t('common.undo'),
        onPress: () => save(planUndo(reviewed)).catch(reportError),
      });
      if (laterConflicts.length === 0) navigation.goBack();
    });

  if (!conflict) {
    return (
      <Screen title={t('conflict.title')}>
        <EmptyState
          icon="checkmark"
          title={t('conflict.empty.title')}
          message={t('conflict.empty.message')}
        >
          <Button label={t('common.done')} onPress={navigation.goBack} />
        </EmptyState>
      </Screen>
    );
  }

  const { type } = conflict.losing;
  const expiryMs = toLocalMs(Date.parse(conflict.losingVersion.expiresAt), timeZone);
  return (
    <Screen key={conflict.losingVersion.id} title={t('conflict.title')}>
      {(type === 'capsule' || type === 'reminder' || type === 'reset') && (
        <AppText role="heading" variant="headline" isCentered>
          {t(`conflict.subjects.${type}`, { title: conflict.event.title })}
        </AppText>
      )}
      <AppText variant="label" tone="textSecondary" isCentered>
        {t('conflict.explanation', { date: formatDate(expiryMs, 'weekdayDayMonth') })}
      </AppText>
      {(['current', 'losing'] as const).map((side) => (
        <VersionPanel
          key={side}
          conflict={conflict}
          side={side}
          onChoose={() => chooseVersion(conflict, side)}
        />
      ))}
      {laterConflicts.length > 0 && (
        <AppText variant="caption" tone="textSecondary" isCentered>
          {t('conflict.remaining', { count: laterConflicts.length })}
        </AppText>
      )}
    </Screen>
  );
}
