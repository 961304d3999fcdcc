import assert from 'node:assert/strict';

import { listAllRecords } from '../../../src/domain/records/recordTables';
import { formatKey } from '../../../src/domain/sync/protocol';
import { toStoredRecord } from '../../../src/domain/sync/versions';
import { DAY_MS } from '../../../src/domain/time/localTime';
import { getLabel } from './simulatedEdits';

/** What a user can see. A wrong clock moves the expiry of a losing version by up to a day. */
function listVisibleRecords(records, nowMs) {
  const activeRecords = records.filter(({ deletedAt }) => deletedAt === null);
  const activeKeys = new Set(activeRecords.map(formatKey));
  return activeRecords
    .filter(({ eventId }) => !eventId || activeKeys.has(formatKey({ type: 'event', id: eventId })))
    .filter(({ expiresAt }) => !expiresAt || Date.parse(expiresAt) > nowMs + DAY_MS)
    .sort((first, second) => first.revision - second.revision)
    .map((record) => JSON.parse(JSON.stringify(record)));
}

export function assertConverged({ phones, serverRecords, uid, nowMs }) {
  const storedRecords = serverRecords.map((record) => toStoredRecord(record, uid));
  const expected = listVisibleRecords(storedRecords, nowMs);
  for (const { name, stores } of phones) {
    const records = listAllRecords(stores.records.getState());
    assert.deepEqual(listVisibleRecords(records, nowMs), expected, `Phone ${name} has diverged`);
    assert.equal(stores.sync.getState().pendingCount, 0, `Phone ${name} has pending records`);
  }
}

/**
 * An edit is accounted for if it is the final version, if a user who could see it replaced it, or
 * if it was kept as a losing version. `publishedRecords` is every record that the server returned.
 */
export function assertNoEditLost({ editLog, serverRecords, publishedRecords }) {
  const formatVersion = ({ label, isDeletion }) => `${label}:${isDeletion}`;
  const formatRecord = ({ content, deletedAt }) =>
    formatVersion({ label: getLabel(content), isDeletion: deletedAt !== null });
  const losingVersions = publishedRecords.filter(({ type }) => type === 'losingVersion');
  const publishedVersions = new Set(publishedRecords.map(formatRecord));
  const accountedVersions = new Set([
    ...serverRecords.map(formatRecord),
    ...editLog.flatMap(({ replacedVersion }) => replacedVersion ?? []).map(formatVersion),
    ...losingVersions.map(({ content: { content, isDeletion } }) =>
      formatVersion({ label: getLabel(content), isDeletion }),
    ),
  ]);
  const countDeletions = (eventId) =>
    editLog.filter((edit) => edit.isDeletion && edit.eventId === eventId).length;

  const lostEdits = editLog.filter((edit) => {
    if (accountedVersions.has(formatVersion(edit))) return false;
    const wasStored = publishedVersions.has(formatVersion(edit));
    // A stored deletion ends in a purge, and two deletions of one event are not a conflict.
    if (edit.isDeletion) return !wasStored && countDeletions(edit.eventId) === 1;
    // A reminder is purged with its event.
    return !(edit.type === 'reminder' && wasStored && countDeletions(edit.eventId) > 0);
  });
  assert.deepEqual(lostEdits, [], 'Edits neither won nor were kept as losing versions');
}
