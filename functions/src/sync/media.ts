import { HttpsError } from 'firebase-functions/https';

import { formatKey, MAX_ACCOUNT_PHOTO_COUNT } from '../../../src/domain/sync/protocol';
import type { AccountTransaction, SyncStorage } from './SyncStorage';

/** The stored photos among `paths` that no record refers to, apart from those of `ignoredKeys`. */
export async function filterUnreferencedPhotos(
  transaction: AccountTransaction,
  paths: string[],
  ignoredKeys: ReadonlySet<string> = new Set(),
): Promise<string[]> {
  const unreferencedPaths: string[] = [];
  for (const path of await transaction.filterStoredPhotos(paths)) {
    const references = await transaction.listPhotoReferences(path);
    if (references.every(({ record }) => ignoredKeys.has(formatKey(record)))) {
      unreferencedPaths.push(path);
    }
  }
  return unreferencedPaths;
}

/** A path always names the same image, so a repeated upload changes nothing. */
export function putMedia(storage: SyncStorage, uid: string, path: string, bytes: Uint8Array) {
  return storage.update(uid, async (transaction) => {
    const counters = await transaction.getCounters();
    if ((await transaction.filterStoredPhotos([path])).length > 0) return;
    if (counters.photoCount >= MAX_ACCOUNT_PHOTO_COUNT) {
      throw new HttpsError(
        'resource-exhausted',
        `An account holds at most ${MAX_ACCOUNT_PHOTO_COUNT} photos`,
        { reason: 'photoQuota' },
      );
    }
    transaction.write({
      // The new revision tells the other devices that the photo can now be downloaded.
      counters: {
        ...counters,
        revision: counters.revision + 1,
        photoCount: counters.photoCount + 1,
      },
      putPhoto: { path, bytes },
    });
  });
}

export function getMedia(storage: SyncStorage, uid: string, path: string) {
  return storage.read(uid, (transaction) => transaction.getPhoto(path));
}

/** Keeps a photo that a record still refers to, which the calling device may not have pulled yet. */
export function removeMedia(storage: SyncStorage, uid: string, path: string) {
  return storage.update(uid, async (transaction) => {
    const counters = await transaction.getCounters();
    const removePhotoPaths = await filterUnreferencedPhotos(transaction, [path]);
    if (removePhotoPaths.length === 0) return;
    transaction.write({
      counters: { ...counters, photoCount: counters.photoCount - 1 },
      removePhotoPaths,
    });
  });
}
