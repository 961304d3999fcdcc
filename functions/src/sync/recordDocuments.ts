import { createHash } from 'node:crypto';

import { LOSING_VERSION_RETENTION_DAYS } from '../../../src/domain/records/losingVersion';
import { DELETED_RETENTION_DAYS } from '../../../src/domain/records/purge';
import { getPhotoPaths, type RecordContent } from '../../../src/domain/records/recordTypes';
import { formatKey, type Version } from '../../../src/domain/sync/protocol';
import { toStoredRecord } from '../../../src/domain/sync/versions';
import { DAY_MS } from '../../../src/domain/time/localTime';

const LOSING_VERSION_RETENTION_MS = LOSING_VERSION_RETENTION_DAYS * DAY_MS;

export function getEventId({ content }: Version): string | null {
  return typeof content.eventId === 'string' ? content.eventId : null;
}

export function formatEventKey(eventId: string): string {
  return formatKey({ type: 'event', id: eventId });
}

export function listPhotoPaths(version: Version): string[] {
  const record = toStoredRecord({ ...version, revision: 0 }, null);
  return record ? getPhotoPaths(record) : [];
}

/**
 * Retention runs from `nowMs` rather than from `deletedAt`, so that neither a wrong clock nor a late
 * upload shortens it. An orphan is a record whose event is not stored.
 */
export function getPurgeAtMs(version: Version, isOrphan: boolean, nowMs: number): number | null {
  if (version.type === 'losingVersion') {
    const expiresAtMs = Date.parse(String(version.content.expiresAt));
    return Math.min(expiresAtMs, nowMs + LOSING_VERSION_RETENTION_MS);
  }
  return version.deletedAt !== null || isOrphan ? nowMs + DELETED_RETENTION_DAYS * DAY_MS : null;
}

/** The id depends only on the edit, so that a repeated request cannot create a second copy. */
export function createLosingVersion(loser: Version, nowMs: number): Version {
  const id = createHash('sha256')
    .update(`${formatKey(loser)}:${loser.mutationId}`)
    .digest('base64url');
  const now = new Date(nowMs).toISOString();
  const content: RecordContent<'losingVersion'> = {
    recordType: loser.type,
    recordId: loser.id,
    subjectEventId: getEventId(loser) ?? loser.id,
    content: loser.content,
    photoPaths: listPhotoPaths(loser),
    editedAt: loser.updatedAt,
    isDeletion: loser.deletedAt !== null,
    expiresAt: new Date(nowMs + LOSING_VERSION_RETENTION_MS).toISOString(),
  };
  return {
    type: 'losingVersion',
    id,
    content,
    createdAt: now,
    updatedAt: now,
    deletedAt: null,
    mutationId: id,
  };
}
