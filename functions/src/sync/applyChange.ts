import {
  type Change,
  formatKey,
  type Outcome,
  type Version,
} from '../../../src/domain/sync/protocol';
import {
  type DeviceEdit,
  resolveConcurrentEdits,
} from '../../../src/domain/sync/resolveConcurrentEdits';
import { findSyncRules } from '../../../src/domain/sync/versions';
import type { PushBatch } from './pushBatch';
import { createLosingVersion } from './recordDocuments';
import type { RecordDocument } from './SyncStorage';
import { createRejection } from './validateChange';

const SERVER_DEVICE_ID = 'server';

async function keepLosingVersion(batch: PushBatch, loser: Version): Promise<void> {
  if (loser.type === 'losingVersion') return;
  const version = createLosingVersion(loser, batch.nowMs);
  await batch.load([version]);
  if (!batch.findDocument(formatKey(version))) {
    batch.storeEdit({ version, deviceId: SERVER_DEVICE_ID });
  }
}

async function applyConcurrentEdit(batch: PushBatch, edit: DeviceEdit, stored: RecordDocument) {
  const { revision, ...storedVersion } = stored.record;
  const { winner, mergedContent, loser } = resolveConcurrentEdits(edit, {
    version: storedVersion,
    deviceId: stored.deviceId,
  });
  if (mergedContent) {
    // Neither device has seen the merge, so neither may supersede it as its own edit.
    const mutationId = `merge-${revision}`;
    batch.storeEdit({
      version: { ...winner.version, content: mergedContent, mutationId },
      deviceId: winner.deviceId,
    });
  } else if (winner === edit) {
    batch.storeEdit(edit);
  }
  if (loser) await keepLosingVersion(batch, loser);
}

function isRestoredEvent(before: RecordDocument | null, after: RecordDocument | null): boolean {
  if (before?.record.type !== 'event') return false;
  return before.record.deletedAt !== null && after?.record.deletedAt === null;
}

export async function applyChange(
  batch: PushBatch,
  { baseRevision, supersededMutationIds, ...version }: Change,
  deviceId: string,
): Promise<Outcome> {
  const key = formatKey(version);
  const stored = batch.findDocument(key);
  if (stored?.seenMutationIds.includes(version.mutationId)) return { status: 'accepted' };

  if (!stored && baseRevision > 0 && baseRevision < batch.counters.purgeRevision) {
    if (version.deletedAt === null) await keepLosingVersion(batch, version);
    return { status: 'purged' };
  }
  const isNewPremiumRecord =
    !stored && version.deletedAt === null && findSyncRules(version.type)?.isPremium;
  if (isNewPremiumRecord && !(await batch.transaction.hasSubscribed())) {
    return createRejection('premiumRequired', `A new ${version.type} requires a subscription`);
  }

  const isConcurrent =
    stored !== null &&
    stored.record.revision !== baseRevision &&
    !supersededMutationIds.includes(stored.record.mutationId);
  if (isConcurrent) await applyConcurrentEdit(batch, { version, deviceId }, stored);
  else batch.storeEdit({ version, deviceId });
  batch.markSeen(key, [...supersededMutationIds, version.mutationId]);

  // A device may already have purged the deleted event's other records by its own clock.
  if (isRestoredEvent(stored, batch.findDocument(key))) await batch.republishChildren(version.id);
  return { status: 'accepted' };
}
