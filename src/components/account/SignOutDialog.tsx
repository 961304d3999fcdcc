import { useStore } from 'zustand';

import { countOwnedEvents, hasPendingRecords } from '../../domain/records/ownership';
import { useAction } from '../../hooks/useAction';
import { useRecords } from '../../hooks/useRecords';
import { useLocale, useStores } from '../../hooks/useStores';
import { useToast } from '../../hooks/useToast';
import { Dialog } from '../common/Dialog';

interface SignOutDialogProps {
  uid: string;
  onClose(): void;
}

export function SignOutDialog({ uid, onClose }: SignOutDialogProps) {
  const { account, sync } = useStores();
  const { t } = useLocale();
  const { showSuccess } = useToast();
  const { runAction } = useAction('account.errors.unknown');
  const isOwner = (ownerId: string | null) => ownerId === uid;
  const hasEvents = useRecords(({ active }) => countOwnedEvents(active.event, isOwner) > 0);
  const hasPendingEdits = useRecords((data) => hasPendingRecords(data, isOwner));
  const hasQueuedPhotos = useStore(sync, ({ queuedPhotoCount }) => queuedPhotoCount > 0);
  const isUnsynced = hasPendingEdits || hasQueuedPhotos;

  function signOut(shouldKeepEvents: boolean) {
    onClose();
    void runAction(async () => {
      await account.getState().signOut({ shouldKeepEvents });
      showSuccess(t('account.signOut.done'));
    });
  }

  if (!hasEvents) {
    return (
      <Dialog
        icon="log-out-outline"
        title={t('account.signOut.title')}
        message={t('account.signOut.emptyMessage')}
        // Keeps any pending delete, which uploads at the next sign-in.
        actions={[{ label: t('account.signOut.action'), onPress: () => signOut(true) }]}
        onCancel={onClose}
      />
    );
  }

  return (
    <Dialog
      icon={isUnsynced ? 'cloud-offline-outline' : 'log-out-outline'}
      title={t('account.signOut.title')}
      message={t(isUnsynced ? 'account.signOut.unsyncedMessage' : 'account.signOut.message')}
      actions={[
        { label: t('account.signOut.keep'), onPress: () => signOut(true) },
        {
          label: t('account.signOut.remove'),
          variant: 'dangerText',
          onPress: () => signOut(false),
        },
      ]}
      onCancel={onClose}
    />
  );
}
