import { eventSchema } from '../src/domain/records/event';
import { LOSING_VERSION_RETENTION_DAYS } from '../src/domain/records/losingVersion';
import { DAY_MS, HOUR_MS } from '../src/domain/time/localTime';
import type { Stores } from '../src/stores/Stores';

/** Gives the first event a losing version, as if another device had edited it an hour ago. */
export function loadSampleConflict({ records, clock, services }: Stores): Promise<void> {
  const nowMs = clock.getNowMs();
  return records.getState().save(({ active }) =>
    [...active.event.values()].slice(0, 1).map((event) => ({
      type: 'losingVersion',
      id: services.cryptography.createId(),
      content: {
        recordType: 'event',
        recordId: event.id,
        subjectEventId: event.id,
        content: {
          ...eventSchema.parse(event),
          targetAt: new Date(Date.parse(event.targetAt) + 2 * DAY_MS).toISOString(),
          themeId: 'ocean',
        },
        photoPaths: [],
        editedAt: new Date(nowMs - HOUR_MS).toISOString(),
        isDeletion: false,
        expiresAt: new Date(nowMs + LOSING_VERSION_RETENTION_DAYS * DAY_MS).toISOString(),
      },
    })),
  );
}
