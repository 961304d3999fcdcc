import {
  type Change,
  formatKey,
  type Outcome,
  type PushRequest,
  type PushResponse,
  type Rejection,
} from '../../../src/domain/sync/protocol';
import { applyChange } from './applyChange';
import { PushBatch } from './pushBatch';
import type { SyncStorage } from './SyncStorage';
import { validateChange } from './validateChange';

function isChange(result: Change | Rejection): result is Change {
  return !('status' in result);
}

export function pushChanges(
  storage: SyncStorage,
  uid: string,
  request: PushRequest,
  nowMs: number,
): Promise<PushResponse> {
  const results = request.changes.map((input) => validateChange(input, nowMs));
  const changes = results.filter(isChange);

  return storage.update(uid, async (transaction) => {
    const counters = await transaction.getCounters();
    const batch = new PushBatch(transaction, counters, nowMs);
    await batch.load(changes);

    const outcomes: Outcome[] = [];
    for (const result of results) {
      outcomes.push(isChange(result) ? await applyChange(batch, result, request.deviceId) : result);
    }

    const putDocuments = batch.listWrittenDocuments();
    const changedDocuments = changes.flatMap(
      (change) => batch.findDocument(formatKey(change)) ?? [],
    );
    const documents = [...new Set([...changedDocuments, ...putDocuments])];
    const photoPaths = [...new Set(documents.flatMap((document) => document.photoPaths))];
    const storedPhotoPaths = await transaction.filterStoredPhotos(photoPaths);

    if (putDocuments.length > 0) {
      transaction.write({ counters: { ...counters, revision: batch.revision }, putDocuments });
    }
    return {
      outcomes,
      records: documents.map((document) => document.record),
      missingPhotoPaths: photoPaths.filter((path) => !storedPhotoPaths.includes(path)),
      previousRevision: counters.revision,
      revision: batch.revision,
    };
  });
}
