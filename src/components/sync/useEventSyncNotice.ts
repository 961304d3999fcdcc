import type { EventRecord } from '../../domain/records/recordTypes';
import { useSync, useSyncedUid, useSyncObstacle } from '../../hooks/useSync';
import type { SyncNotice } from './SyncNoticeBanner';

/** Why the event is not backed up. An edit that is simply on its way gives no notice. */
export function useEventSyncNotice(event: EventRecord): SyncNotice | null {
  const uid = useSyncedUid();
  const obstacle = useSyncObstacle();
  const reason = useSync(
    ({ rejectedEdits }) =>
      Object.values(rejectedEdits).find(({ eventId }) => eventId === event.id)?.reason,
  );
  if (event.ownerId !== uid) return null;
  if (reason) return reason === 'premiumRequired' ? reason : 'rejected';
  return event.syncState === 'pending' ? obstacle : null;
}
