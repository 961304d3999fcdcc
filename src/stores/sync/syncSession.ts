import { type Checkpoint, createCheckpoint, type SyncUpdate } from '../../domain/sync/checkpoint';
import type { LocalState } from '../../domain/sync/localState';
import type { RecordData } from '../recordStore';
import type { CoreStores } from '../Stores';
import { syncCheckpoint } from './checkpointValue';

/** The exchange with one account, from sign-in to sign-out. */
export interface SyncSession {
  uid: string;
  /** False after sign-out, while offline and while sync is off. Check it before each request. */
  canSend(): boolean;
  getLocalState(): LocalState;
  /** Commits records and checkpoint together. Does nothing after `close`. */
  commit(planUpdate: (state: LocalState) => SyncUpdate): Promise<void>;
  updateCheckpoint(getChanges: (checkpoint: Checkpoint) => Partial<Checkpoint>): Promise<void>;
  close(): void;
}

export function createSyncSession(stores: CoreStores, uid: string): SyncSession {
  const { services, records, settings } = stores;
  const initialCheckpoint = createCheckpoint(uid, services.cryptography.createId());
  let isClosed = false;

  const isOpen = (data: RecordData) => !isClosed && data.ownerId === uid;

  function toLocalState(data: RecordData): LocalState {
    const stored = syncCheckpoint.read(data);
    return { uid, collection: data, checkpoint: stored?.uid === uid ? stored : initialCheckpoint };
  }

  const commit: SyncSession['commit'] = (planUpdate) =>
    records.getState().commit((data) => {
      if (!isOpen(data)) return {};
      const { checkpoint, ...change } = planUpdate(toLocalState(data));
      return { ...change, deviceValues: { [syncCheckpoint.key]: checkpoint } };
    });

  return {
    uid,
    canSend: () =>
      isOpen(records.getState()) && settings.getState().syncOn && services.device.isOnline(),
    getLocalState: () => toLocalState(records.getState()),
    commit,
    updateCheckpoint: (getChanges) =>
      commit(({ checkpoint }) => ({ checkpoint: { ...checkpoint, ...getChanges(checkpoint) } })),
    close() {
      isClosed = true;
    },
  };
}
