import { useNavigation } from '@react-navigation/native';
import { shallowEqual } from 'fast-equals';
import { useEffect, useState } from 'react';

import type { WidgetConfig } from '../../domain/records/widgetConfig';
import { useAction } from '../../hooks/useAction';
import { useEvent } from '../../hooks/useRecords';
import { useLocale, useStores } from '../../hooks/useStores';
import { useToast } from '../../hooks/useToast';
import { useWidgetLimitGate } from '../../hooks/useWidgets';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';
import { DiscardGuard } from '../common/DiscardGuard';
import { EmptyState } from '../common/EmptyState';
import { BackButton, HeaderTextButton } from '../common/HeaderButtons';
import { Screen } from '../common/Screen';
import { DraftPreview } from './DraftPreview';
import { WidgetFields } from './WidgetFields';

interface WidgetFormProps {
  initialConfig: WidgetConfig;
  isNew: boolean;
}

export function WidgetForm({ initialConfig, isNew }: WidgetFormProps) {
  const navigation = useNavigation();
  const { widgets } = useStores();
  const { t } = useLocale();
  const { runAction } = useAction();
  const { showSuccess } = useToast();
  const requireRoom = useWidgetLimitGate();
  const [draft, setDraft] = useState(initialConfig);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const [isFinished, setIsFinished] = useState(false);
  const event = useEvent(draft.eventId);

  // The screen closes a render later, once DiscardGuard no longer blocks it.
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  const saveDraft = () =>
    runAction(async () => {
      await widgets.getState().saveConfig(draft);
      setIsFinished(true);
      const isAboveHelp = navigation.getState()?.routes.some(({ name }) => name === 'WidgetHelp');
      if (!isNew || isAboveHelp) return;
      showSuccess(t('widgets.editor.saved'), {
        label: t('widgets.editor.showHow'),
        onPress: () => navigation.navigate('WidgetHelp', { eventId: draft.eventId }),
      });
    });

  const removeConfig = () =>
    runAction(async () => {
      setIsConfirmingRemoval(false);
      await widgets.getState().removeConfig(draft.id);
      setIsFinished(true);
    });

  if (!event) {
    return (
      <Screen headerStart={<BackButton isClose />}>
        <EmptyState title={t('detail.missingTitle')} message={t('detail.missingMessage')} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t(isNew ? 'systemWidgets.newWidget' : 'widgets.editor.title')}
      headerStart={<BackButton isClose />}
      headerEnd={
        <HeaderTextButton
          label={t('common.save')}
          isPrimary
          onPress={isNew ? () => requireRoom(saveDraft) : saveDraft}
        />
      }
    >
      <DraftPreview draft={draft} />
      <WidgetFields
        draft={draft}
        event={event}
        onChange={(changes) => setDraft((previous) => ({ ...previous, ...changes }))}
      />
      {!isNew && (
        <Button
          label={t('widgets.editor.remove')}
          variant="dangerText"
          onPress={() => setIsConfirmingRemoval(true)}
        />
      )}
      {isConfirmingRemoval && (
        <Dialog
          icon="trash-outline"
          title={t('widgets.editor.remove')}
          message={t('widgets.editor.removeMessage')}
          actions={[{ label: t('common.remove'), variant: 'danger', onPress: removeConfig }]}
          onCancel={() => setIsConfirmingRemoval(false)}
        />
      )}
      <DiscardGuard hasChanges={!isFinished && !shallowEqual(draft, initialConfig)} />
    </Screen>
  );
}
