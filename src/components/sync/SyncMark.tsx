import type { EventRecord } from '../../domain/records/recordTypes';

export function SyncMark(_props: { event: EventRecord; color: string }) {
  return null;
}
