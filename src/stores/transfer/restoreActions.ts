import { assertBackupSize, type Backup } from '../../domain/backup/backupFormat';
import { mergeBackupRecord } from '../../domain/backup/mergeBackup';
import { type ParsedBackup, readBackup } from '../../domain/backup/readBackup';
import { type ProgressListener, scaleProgress } from '../../domain/timeSlicing';
import type { PickedFile } from '../../services/filePicker/FilePicker';
import type { CoreStores } from '../Stores';
import { commitBatch } from './commitBatch';

export async function readBackupFile(
  file: PickedFile,
  onProgress?: ProgressListener,
): Promise<ParsedBackup> {
  assertBackupSize(file.byteCount);
  return readBackup(await file.readBytes(), onProgress);
}

/**
 * Merges `backup` by record id and deletes nothing. Photos are written first: if the transaction
 * then fails, they are unreferenced and a later launch removes them.
 */
export async function restoreBackup(
  stores: CoreStores,
  { records, photos }: Backup,
  onProgress: ProgressListener = () => undefined,
): Promise<void> {
  const photoStore = stores.photos.getState();
  for (const [index, { path, bytes }] of photos.entries()) {
    if (!(await photoStore.read(path))) await photoStore.write(path, bytes);
    scaleProgress(onProgress, 0, 0.5)(index / photos.length);
  }
  await commitBatch(
    stores,
    records,
    (record, collection, context) => {
      const merged = mergeBackupRecord(collection, record, context);
      return merged ? [merged] : [];
    },
    scaleProgress(onProgress, 0.5, 1),
  );
}
