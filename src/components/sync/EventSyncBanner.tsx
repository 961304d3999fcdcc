import type { EventRecord } from '../../domain/records/recordTypes';
import { useLocale } from '../../hooks/useStores';
import { useConflicts } from '../../hooks/useSync';
import { ConflictBanner } from './ConflictBanner';
import { SyncNoticeBanner } from './SyncNoticeBanner';
import { useEventSyncNotice } from './useEventSyncNotice';

export function EventSyncBanner({ event }: { event: EventRecord }) {
  const { t } = useLocale();
  const hasConflict = useConflicts(event.id).length > 0;
  const notice = useEventSyncNotice(event);
  if (hasConflict) return <ConflictBanner eventId={event.id} message={t('conflict.eventBanner')} />;
  return notice && <SyncNoticeBanner notice={notice} />;
}
