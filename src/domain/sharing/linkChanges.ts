import { deepEqual } from 'fast-equals';

import { eventScheduleSchema } from '../records/event';
import { getEventChildren, type RecordCollection } from '../records/recordTables';
import type { EventRecord } from '../records/recordTypes';
import { getCounterSchedule } from '../resets';
import type { LinkVersion, ShareLink } from './shareLink';

/** The copy of `event` that its link should hold. */
export function getLinkVersion(
  { active, deleted }: RecordCollection,
  event: EventRecord,
): LinkVersion {
  const resets = getEventChildren(active, 'reset', event.id);
  const sources = [event, ...resets, ...getEventChildren(deleted, 'reset', event.id)];
  const editedMs = Math.max(...sources.map(({ updatedAt }) => Date.parse(updatedAt)));
  // A photo stays private. `colors` is then its average colour, and the theme looks better.
  const colors = event.backgroundUrl ? [] : event.colors;
  return {
    content: {
      title: event.title,
      emoji: event.emoji,
      theme: { id: event.themeId, fontId: event.fontId, colors },
      schedule: eventScheduleSchema.parse(getCounterSchedule(event, resets)),
    },
    editedAt: new Date(editedMs).toISOString(),
  };
}

/**
 * The version that the server has yet to receive, or null. It is derived from the stored records,
 * so a pending update survives a restart and needs no queue of its own.
 */
export function findPendingVersion(
  collection: RecordCollection,
  link: ShareLink,
): LinkVersion | null {
  const event = collection.active.event.get(link.eventId);
  if (!event) return null;

  const version = getLinkVersion(collection, event);
  const isOlder = Date.parse(version.editedAt) < Date.parse(link.editedAt);
  return isOlder || deepEqual(version.content, link.content) ? null : version;
}
