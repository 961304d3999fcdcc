import { useMemo } from 'react';

import {
  countOwnedEvents,
  createForeignOwnerFilter,
  hasPendingRecords,
} from '../../domain/records/ownership';
import { useUser } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useRecords } from '../../hooks/useRecords';
import { useLocale, useStores } from '../../hooks/useStores';
import { foreignEventsKeptBy, signOutReason } from '../../stores/accountStore';
import { Dialog } from '../common/Dialog';
import { SignedOutDialog } from './SignedOutDialog';

/** Asks a newly signed-in account what to do with the events that other accounts left behind. */
function ForeignEventsDialog({ uid, eventCount }: { uid: string; eventCount: number }) {
  const { account } = useStores();
  const { t } = useLocale();
  const { runAction } = useAction();
  const isUnsynced = useRecords((data) => hasPendingRecords(data, createForeignOwnerFilter(uid)));
  const resolveEvents = (shouldKeepEvents: boolean) =>
    runAction(() => account.getState().resolveForeignEvents({ shouldKeepEvents }));
  const paragraphs = [t('account.foreignEvents.message')];
  if (isUnsynced) paragraphs.push(t('account.signOut.unsyncedMessage'));

  return (
    <Dialog
      icon="people-outline"
      title={t('account.foreignEvents.title', { count: eventCount })}
      message={paragraphs.join('\n\n')}
      actions={[
        {
          label: t('account.signOut.remove'),
          variant: 'dangerText',
          onPress: () => resolveEvents(false),
        },
      ]}
      cancelLabel={t('account.signOut.keep')}
      onCancel={() => resolveEvents(true)}
    />
  );
}

/** The dialogs that follow a change of account, on whichever screen is open. */
export function AccountPrompts() {
  const uid = useUser()?.uid;
  const isAnswered = useRecords(foreignEventsKeptBy.read) === uid;
  const reason = useRecords(signOutReason.read);
  const events = useRecords(({ active }) => active.event);
  const eventCount = useMemo(
    () => (uid && !isAnswered ? countOwnedEvents(events, createForeignOwnerFilter(uid)) : 0),
    [events, uid, isAnswered],
  );
  if (!uid) return reason && <SignedOutDialog isAccountDeleted={reason === 'accountDeleted'} />;
  return eventCount > 0 ? <ForeignEventsDialog uid={uid} eventCount={eventCount} /> : null;
}
