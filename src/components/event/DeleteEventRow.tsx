import { useState } from 'react';

import { useReportError } from '../../hooks/useAction';
import { useEventChildren } from '../../hooks/useRecords';
import { useLocale, useStores } from '../../hooks/useStores';
import { useToast } from '../../hooks/useToast';
import { Dialog } from '../common/Dialog';
import { Row } from '../common/Row';

interface DeleteEventRowProps {
  eventId: string;
  title: string;
  onDeleted(): void;
}

export function DeleteEventRow({ eventId, title, onDeleted }: DeleteEventRowProps) {
  const { t } = useLocale();
  const { events } = useStores();
  const { showSuccess } = useToast();
  const reportError = useReportError();
  const hasCapsule = useEventChildren('capsule', eventId).length > 0;
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteEvent() {
    setIsConfirming(false);
    await events.setDeleted(eventId, true);
    onDeleted();
    showSuccess(t('detail.deleted'), {
      label: t('common.undo'),
      onPress: () => events.setDeleted(eventId, false).catch(reportError),
    });
  }

  return (
    <>
      <Row
        icon="trash-outline"
        label={t('detail.delete')}
        isDestructive
        trailing={null}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          icon="trash-outline"
          title={t('detail.deleteTitle', { title })}
          message={t(hasCapsule ? 'detail.deleteWithCapsuleMessage' : 'detail.deleteMessage')}
          actions={[
            {
              label: t('common.delete'),
              variant: 'danger',
              onPress: () => deleteEvent().catch(reportError),
            },
          ]}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
