import { deepEqual } from 'fast-equals';

import type { StoredRecord } from '../../domain/records/recordTypes';
import { listPendingRecords } from '../../domain/sync/localState';
import {
  formatKey,
  INITIAL_CURSOR,
  MAX_PUSH_RECORD_COUNT,
  type PullRequest,
  pullResponseSchema,
  type PushRequest,
  pushResponseSchema,
} from '../../domain/sync/protocol';
import { applyPullResponse, isLastPage } from '../../domain/sync/pull';
import { applyPushResponse, buildChanges, markSent } from '../../domain/sync/push';
import type { CoreStores } from '../Stores';
import type { PendingQueue } from './pendingQueue';
import type { SyncSession } from './syncSession';
import { isRejected, type StatusAccess } from './syncStatus';

const NO_REQUESTED_REVISION = -1;

export interface RecordTransfer {
  /** Makes the next run pull: always, or only if the cursor is then behind `revision`. */
  requestPull(revision?: number): void;
  /** Pushes and pulls until nothing remains. Makes no request if there is nothing to do. */
  run(): Promise<void>;
}

interface RecordTransferOptions extends StatusAccess {
  session: SyncSession;
  pendingQueue: PendingQueue;
  onPulled(): void;
}

export function createRecordTransfer(
  { services, records, settings, clock }: CoreStores,
  { session, pendingQueue, getStatus, setStatus, onPulled }: RecordTransferOptions,
): RecordTransfer {
  const { uid } = session;
  const getCheckpoint = () => session.getLocalState().checkpoint;
  let isPrepared = false;
  let requestedRevision = Infinity;

  const requestPull = (revision = Infinity) => {
    requestedRevision = Math.max(requestedRevision, revision);
  };

  /**
   * For a request whose response reports the latest revision, and so answers the pulls requested
   * before it. A revision that is reported during the request still causes a pull.
   */
  async function consumePullRequest<Result>(sendRequest: () => Promise<Result>): Promise<Result> {
    const consumedRevision = requestedRevision;
    requestedRevision = NO_REQUESTED_REVISION;
    try {
      return await sendRequest();
    } catch (error) {
      requestPull(consumedRevision);
      throw error;
    }
  }

  /** The app may have been updated since a pull skipped records that it could not read. */
  async function restartCursorIfStale() {
    if (getCheckpoint().hasUnreadableRecords) {
      await session.updateCheckpoint(() => ({ cursor: INITIAL_CURSOR }));
    }
    isPrepared = true;
  }

  async function listSendableRecords(): Promise<StoredRecord[]> {
    const queue = await pendingQueue.replace(listPendingRecords(records.getState(), uid));
    return queue.filter((record) => !isRejected(getStatus(), record));
  }

  /** Resolves to the number of records sent. */
  async function pushBatch(sendableRecords: StoredRecord[]): Promise<number> {
    const { deviceId, cursor } = getCheckpoint();
    const changes = buildChanges(sendableRecords, getCheckpoint());
    await session.updateCheckpoint((checkpoint) => markSent(checkpoint, changes));
    if (!session.canSend()) return 0;

    const request: PushRequest = { expectedUid: uid, deviceId, changes };
    const outcomes = await consumePullRequest(async () => {
      const response = pushResponseSchema.parse(
        await services.backend.call('pushChanges', request),
      );
      await session.commit((state) => applyPushResponse(state, changes, response));
      if (response.previousRevision !== cursor.revision) requestPull();
      return response.outcomes;
    });

    const rejectedEdits = changes.flatMap(({ type, id, mutationId, content }, index) => {
      const outcome = outcomes[index];
      if (outcome?.status !== 'rejected') return [];
      const eventId = String(content.eventId ?? id);
      return [[formatKey({ type, id }), { mutationId, eventId, reason: outcome.reason }] as const];
    });
    if (rejectedEdits.length > 0) {
      setStatus({
        rejectedEdits: { ...getStatus().rejectedEdits, ...Object.fromEntries(rejectedEdits) },
      });
    }
    return changes.length;
  }

  async function pullPage() {
    const request: PullRequest = { expectedUid: uid, cursor: getCheckpoint().cursor };
    const page = pullResponseSchema.parse(await services.backend.call('pullChanges', request));
    await session.commit((state) =>
      // The checkpoint is reset when the user removes records, which makes this page obsolete.
      deepEqual(state.checkpoint.cursor, request.cursor)
        ? applyPullResponse(state, page)
        : { checkpoint: state.checkpoint },
    );
    if (isLastPage(page)) return onPulled();
    requestPull();
    const fraction = page.cursor.revision / page.latestRevision;
    setStatus({ progress: { direction: 'restore', fraction } });
  }

  async function run() {
    if (!isPrepared) await restartCursorIfStale();
    let sentCount = 0;
    for (;;) {
      const sendableRecords = await listSendableRecords();
      if (!session.canSend()) return;
      const isPullDue = requestedRevision > getCheckpoint().cursor.revision;
      if (sendableRecords.length === 0 && !isPullDue) break;

      setStatus({ isSyncing: true });
      if (sendableRecords.length === 0) {
        await consumePullRequest(pullPage);
        continue;
      }
      const totalCount = sentCount + sendableRecords.length;
      if (totalCount > MAX_PUSH_RECORD_COUNT) {
        setStatus({ progress: { direction: 'backup', fraction: sentCount / totalCount } });
      }
      sentCount += await pushBatch(sendableRecords);
    }
    if (getStatus().isSyncing) {
      await settings.getState().update({ lastSyncAt: new Date(clock.getNowMs()).toISOString() });
    }
    setStatus({ failure: null });
  }

  return {
    requestPull,
    run: () => run().finally(() => setStatus({ isSyncing: false, progress: null })),
  };
}
