import { findRecord } from '../records/recordTables';
import type { RecordKey, StoredRecord } from '../records/recordTypes';
import type { Checkpoint, SyncUpdate } from './checkpoint';
import { addLocalChildren, type LocalState } from './localState';
import {
  type Change,
  formatKey,
  MAX_PUSH_RECORD_COUNT,
  MAX_SUPERSEDED_MUTATION_COUNT,
  type PushResponse,
  takeBatch,
} from './protocol';
import { toStoredRecord, toVersion } from './versions';

function toChange(record: StoredRecord, { sentMutationIds }: Checkpoint): Change {
  const sentIds = sentMutationIds[formatKey(record)] ?? [];
  return {
    ...toVersion(record),
    baseRevision: record.revision,
    supersededMutationIds: sentIds
      .filter((mutationId) => mutationId !== record.mutationId)
      .slice(-MAX_SUPERSEDED_MUTATION_COUNT),
  };
}

/** The leading records of `pendingRecords` that fit in one request. */
export function buildChanges(pendingRecords: StoredRecord[], checkpoint: Checkpoint): Change[] {
  const records = pendingRecords.slice(0, MAX_PUSH_RECORD_COUNT);
  return takeBatch(records.map((record) => toChange(record, checkpoint)));
}

/**
 * Commit this before the request. If the response is lost, a later edit of the same record then
 * supersedes the sent one instead of conflicting with it.
 */
export function markSent(checkpoint: Checkpoint, changes: Change[]): Checkpoint {
  const sentMutationIds = { ...checkpoint.sentMutationIds };
  for (const change of changes) {
    sentMutationIds[formatKey(change)] = [...change.supersededMutationIds, change.mutationId];
  }
  return { ...checkpoint, sentMutationIds };
}

/** Returns what the device stores, or null to keep `local`. */
function reconcile(
  local: StoredRecord | undefined,
  stored: StoredRecord,
  acceptedMutationId: string | undefined,
): StoredRecord | null {
  if (!local || local.syncState === 'synced') return stored;
  if (local.ownerId !== stored.ownerId) return null;
  if (local.mutationId === acceptedMutationId) return stored;
  // An edit made during the request stays pending. It builds on the sent edit only if that one won.
  return stored.mutationId === acceptedMutationId ? { ...local, revision: stored.revision } : null;
}

export function applyPushResponse(
  { uid, collection, checkpoint }: LocalState,
  changes: Change[],
  response: PushResponse,
): SyncUpdate {
  const acceptedMutationIds = new Map<string, string>();
  const sentMutationIds = { ...checkpoint.sentMutationIds };
  const purge: RecordKey[] = [];
  changes.forEach((change, index) => {
    const status = response.outcomes[index]?.status;
    const local = findRecord(collection, change as RecordKey);
    if (status === 'accepted') acceptedMutationIds.set(formatKey(change), change.mutationId);
    if (status === 'purged' && local?.mutationId === change.mutationId) purge.push(local);
    if (status !== 'rejected') delete sentMutationIds[formatKey(change)];
  });

  const put: StoredRecord[] = [];
  let { hasUnreadableRecords } = checkpoint;
  for (const record of response.records) {
    const stored = toStoredRecord(record, uid);
    const acceptedMutationId = acceptedMutationIds.get(formatKey(record));
    if (stored) {
      const reconciled = reconcile(findRecord(collection, stored), stored, acceptedMutationId);
      if (reconciled) put.push(reconciled);
      continue;
    }
    hasUnreadableRecords = true;
    // The server has the edit, so the local copy must not be sent again.
    const local = acceptedMutationId ? findRecord(collection, record as RecordKey) : undefined;
    if (local && local.mutationId === acceptedMutationId) {
      put.push({ ...local, syncState: 'synced' });
    }
  }

  // If no other device has written since the cursor, the response replaces a pull.
  const isCursorCurrent = checkpoint.cursor.revision === response.previousRevision;
  const revision = isCursorCurrent ? response.revision : checkpoint.cursor.revision;
  const photos = { ...checkpoint.photos };
  for (const path of response.missingPhotoPaths) photos[path] = 'queued';
  return {
    put,
    purge: addLocalChildren(collection, purge),
    checkpoint: {
      ...checkpoint,
      cursor: { ...checkpoint.cursor, revision },
      sentMutationIds,
      hasUnreadableRecords,
      photos,
    },
  };
}
