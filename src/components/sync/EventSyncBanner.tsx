import type { EventRecord } from '../../domain/records/recordTypes';

export function EventSyncBanner(_props: { event: EventRecord }) {
  return null;
}
