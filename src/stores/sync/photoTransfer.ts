import { listAllRecords } from '../../domain/records/recordTables';
import { getPhotoPaths, type StoredRecord } from '../../domain/records/recordTypes';
import type { Checkpoint } from '../../domain/sync/checkpoint';
import { listPendingRecords } from '../../domain/sync/localState';
import { hasRefusalReason } from '../../services/backend/Backend';
import type { CoreStores } from '../Stores';
import type { SyncSession } from './syncSession';
import { isRejected, type StatusAccess, toSyncFailure } from './syncStatus';

export interface PhotoTransfer {
  /** Makes the next run ask again for the photos that the MediaStore did not have. */
  forgetUnavailable(): void;
  /** Removes, downloads and uploads photos. A failed transfer stays queued. */
  run(): Promise<void>;
}

export function createPhotoTransfer(
  { services, photos }: CoreStores,
  { session, getStatus, setStatus }: StatusAccess & { session: SyncSession },
): PhotoTransfer {
  const { mediaStore, photoDirectory } = services;
  const getPhotoStates = () => session.getLocalState().checkpoint.photos;
  let unavailablePaths = new Set<string>();

  function listOwnRecords(): StoredRecord[] {
    const records = listAllRecords(session.getLocalState().collection);
    return records.filter(({ ownerId }) => ownerId === session.uid);
  }

  const listReferencedPaths = () => new Set(listOwnRecords().flatMap(getPhotoPaths));

  /** The server keeps a photo that its copy of a record refers to, so removals follow the push. */
  function listRemovablePaths(referencedPaths: Set<string>): string[] {
    const pendingRecords = listPendingRecords(session.getLocalState().collection, session.uid);
    if (pendingRecords.some((record) => !isRejected(getStatus(), record))) return [];
    return Object.keys(getPhotoStates()).filter((path) => !referencedPaths.has(path));
  }

  /** A reset of the checkpoint drops the queue, so a synced record's unknown photo is sent again. */
  async function queueUntrackedPhotos(localPaths: Set<string>) {
    const states = getPhotoStates();
    const entries = listOwnRecords()
      .filter(({ syncState }) => syncState === 'synced')
      .flatMap(getPhotoPaths)
      .filter((path) => localPaths.has(path) && !states[path])
      .map((path) => [path, 'queued'] as const);
    if (entries.length === 0) return;
    await session.updateCheckpoint((checkpoint) => ({
      photos: { ...Object.fromEntries(entries), ...checkpoint.photos },
    }));
  }

  function setPhotoState(path: string, state: Checkpoint['photos'][string] | null) {
    return session.updateCheckpoint(({ photos: { [path]: _previous, ...others } }) => ({
      photos: state ? { ...others, [path]: state } : others,
    }));
  }

  async function removePhoto(path: string) {
    await mediaStore.remove(path);
    // An undo during the request can have queued the photo again.
    if (!listReferencedPaths().has(path)) await setPhotoState(path, null);
    setStatus({ isPhotoQuotaReached: false });
  }

  async function downloadPhoto(path: string) {
    // A pull during the request replaces the set, so this answer cannot hide a newer upload.
    const currentUnavailablePaths = unavailablePaths;
    const bytes = await mediaStore.get(path);
    if (!bytes) return void currentUnavailablePaths.add(path);
    await photos.getState().write(path, bytes);
    await setPhotoState(path, 'stored');
  }

  async function uploadPhoto(path: string) {
    if (getStatus().isPhotoQuotaReached) return;
    const bytes = await photos.getState().read(path);
    try {
      if (bytes && session.canSend()) await mediaStore.put(path, bytes);
      if (session.canSend()) await setPhotoState(path, bytes ? 'stored' : null);
    } catch (error) {
      if (!hasRefusalReason(error, 'photoQuota')) throw error;
      setStatus({ isPhotoQuotaReached: true });
    }
  }

  /**
   * One photo's failure does not block the others, and the first error is thrown at the end. An
   * unreachable server ends the run, because each further request would wait for its own timeout.
   */
  async function runTransfers(transfers: (() => Promise<void>)[]) {
    const errors: unknown[] = [];
    for (const transfer of transfers) {
      if (!session.canSend()) break;
      await transfer().catch((error) => {
        if (toSyncFailure(error) === 'unreachable') throw error;
        errors.push(error);
      });
    }
    if (errors.length > 0) throw errors[0];
  }

  return {
    forgetUnavailable() {
      unavailablePaths = new Set();
    },
    async run() {
      const referencedPaths = listReferencedPaths();
      const removals = listRemovablePaths(referencedPaths);
      const localPaths = new Set(referencedPaths.size > 0 ? await photoDirectory.list() : []);
      await queueUntrackedPhotos(localPaths);
      const states = getPhotoStates();
      const downloads = [...referencedPaths].filter(
        (path) => !localPaths.has(path) && !unavailablePaths.has(path),
      );
      const uploads = [...referencedPaths].filter((path) => states[path] === 'queued');
      await runTransfers([
        ...removals.map((path) => () => removePhoto(path)),
        ...uploads.map((path) => () => uploadPhoto(path)),
        ...downloads.map((path) => () => downloadPhoto(path)),
      ]);
    },
  };
}
