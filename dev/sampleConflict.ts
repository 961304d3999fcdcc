import { LOSING_VERSION_RETENTION_DAYS } from '../src/domain/records/losingVersion';
import type { RecordEdit, StoredRecord } from '../src/domain/records/recordTypes';
import { toVersion } from '../src/domain/sync/versions';
import { DAY_MS, HOUR_MS } from '../src/domain/time/localTime';
import type { Stores } from '../src/stores/Stores';

/** A losing version of `record` with `changes`, as if another device had made it an hour ago. */
export function createLosingEdit(record: StoredRecord, changes: object, nowMs: number): RecordEdit {
  return {
    type: 'losingVersion',
    id: `sample-${record.type}-${Math.floor(nowMs)}`,
    content: {
      recordType: record.type,
      recordId: record.id,
      subjectEventId: 'eventId' in record ? record.eventId : record.id,
      content: { ...toVersion(record).content, ...changes },
      photoPaths: [],
      editedAt: new Date(nowMs - HOUR_MS).toISOString(),
      isDeletion: false,
      expiresAt: new Date(nowMs + LOSING_VERSION_RETENTION_DAYS * DAY_MS).toISOString(),
    },
  };
}

/** Gives the first event a losing version with another date and theme. */
export function loadSampleConflict({ records, clock }: Stores): Promise<void> {
  return records.getState().save(({ active }) => {
    const [event] = active.event.values();
    if (!event) return [];
    const targetAt = new Date(Date.parse(event.targetAt) + 2 * DAY_MS).toISOString();
    return [createLosingEdit(event, { targetAt, themeId: 'ocean' }, clock.getNowMs())];
  });
}
