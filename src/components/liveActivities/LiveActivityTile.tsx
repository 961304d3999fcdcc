import type { EventRecord } from '../../domain/records/recordTypes';

export function LiveActivityTile(_props: { event: EventRecord }) {
  return null;
}
