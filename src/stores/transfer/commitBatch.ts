import type { EditContext } from '../../domain/records/applyEdit';
import { findRecord, type RecordCollection } from '../../domain/records/recordTables';
import type { StoredRecord } from '../../domain/records/recordTypes';
import { mapInSlices, type ProgressListener } from '../../domain/timeSlicing';
import type { CoreStores } from '../Stores';

/**
 * Builds and validates the records of `items` in slices, then writes them in one transaction.
 * A record that sync or the user changes in the meantime is left as it is.
 */
export async function commitBatch<Item>(
  { records, services, clock }: CoreStores,
  items: readonly Item[],
  buildRecords: (item: Item, collection: RecordCollection, context: EditContext) => StoredRecord[],
  onProgress?: ProgressListener,
): Promise<void> {
  const snapshot = records.getState();
  const context = {
    nowMs: clock.getNowMs(),
    ownerId: snapshot.ownerId,
    mutationId: services.cryptography.createId(),
  };
  const built = await mapInSlices(
    items,
    (item) => buildRecords(item, snapshot, context),
    onProgress,
  );

  await snapshot.commit((data) => {
    if (data.ownerId !== snapshot.ownerId) throw new Error('ownerId changed during the batch');
    return {
      put: built.flat().filter((key) => findRecord(data, key) === findRecord(snapshot, key)),
    };
  });
}
