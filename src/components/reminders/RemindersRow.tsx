import type { EventRecord } from '../../domain/records/recordTypes';

export function RemindersRow(_props: { event: EventRecord }) {
  return null;
}
