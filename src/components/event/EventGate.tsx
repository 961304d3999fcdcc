import type { ReactNode } from 'react';

import type { EventRecord } from '../../domain/records/recordTypes';
import { useEvent } from '../../hooks/useRecords';
import { useLocale } from '../../hooks/useStores';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';

interface EventGateProps {
  eventId: string;
  children(event: EventRecord): ReactNode;
}

/** For a screen about one event, which a stale link or another device may have removed. */
export function EventGate({ eventId, children }: EventGateProps) {
  const event = useEvent(eventId);
  const { t } = useLocale();
  if (event) return children(event);
  return (
    <Screen>
      <EmptyState
        landscapeId="night"
        icon="calendar-clear-outline"
        title={t('detail.missingTitle')}
        message={t('detail.missingMessage')}
      />
    </Screen>
  );
}
