import { compareManually, getSortIndex } from './eventList';
import type { RecordTables } from './records/recordTables';
import type { RecordEdit } from './records/recordTypes';

/** The gap left between neighbours, so that a later move usually writes one record. */
const SORT_INDEX_GAP = 1024;

export interface EventMove {
  eventId: string;
  /** The visible event whose position `eventId` takes. */
  targetEventId: string;
}

function createOrderEdit(eventId: string, sortIndex: number): RecordEdit {
  return { type: 'eventOrder', id: eventId, content: { eventId, sortIndex } };
}

/** Works on all events, so that a move in a filtered list keeps the order of the hidden ones. */
export function planMove(
  tables: RecordTables,
  { eventId, targetEventId }: EventMove,
): RecordEdit[] {
  const events = [...tables.event.values()].sort((first, second) =>
    compareManually(tables, first, second),
  );
  const targetIndex = events.findIndex(({ id }) => id === targetEventId);
  if (targetIndex === -1 || !tables.event.has(eventId)) return [];

  const others = events
    .filter(({ id }) => id !== eventId)
    .map((event) => ({ id: event.id, sortIndex: getSortIndex(tables, event) }));
  const lower = others[targetIndex - 1]?.sortIndex;
  const upper = others[targetIndex]?.sortIndex;
  if (lower === undefined) return [createOrderEdit(eventId, (upper ?? 0) - SORT_INDEX_GAP)];
  if (upper !== undefined && upper - lower >= 2) {
    return [createOrderEdit(eventId, Math.floor((lower + upper) / 2))];
  }

  // No integer lies between the neighbours, so the following events shift until there is a gap.
  let sortIndex = lower + SORT_INDEX_GAP;
  const edits = [createOrderEdit(eventId, sortIndex)];
  for (const following of others.slice(targetIndex)) {
    if (following.sortIndex > sortIndex) break;
    sortIndex += SORT_INDEX_GAP;
    edits.push(createOrderEdit(following.id, sortIndex));
  }
  return edits;
}
