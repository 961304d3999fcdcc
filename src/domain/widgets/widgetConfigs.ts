import { getLimits } from '../limits';
import type { RecordTables } from '../records/recordTables';
import type { StoredRecord } from '../records/recordTypes';

type WidgetTables = Pick<RecordTables, 'event' | 'widgetConfig'>;

/** Oldest first. The configurations of a deleted event are inactive, and return with an undo. */
export function listWidgetConfigs(tables: WidgetTables): StoredRecord<'widgetConfig'>[] {
  return [...tables.widgetConfig.values()]
    .filter(({ eventId }) => tables.event.has(eventId))
    .sort(
      (first, second) =>
        Date.parse(first.createdAt) - Date.parse(second.createdAt) ||
        (first.id < second.id ? -1 : 1),
    );
}

export function canAddWidgetConfig(tables: WidgetTables, isPremium: boolean): boolean {
  return listWidgetConfigs(tables).length < getLimits(isPremium).widgetCount;
}
