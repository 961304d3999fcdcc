import { createStore, type StoreApi } from 'zustand/vanilla';

import { findRecord } from '../domain/records/recordTables';
import type { SharedView, ShareLink } from '../domain/sharing/shareLink';
import { createTaskQueue } from '../domain/taskQueue';
import { MINUTE_MS, SECOND_MS } from '../domain/time/localTime';
import type { CapturableView } from '../services/cardCapture/CardCapture';
import type { DatabaseChange } from '../services/database/database';
import { createLinkRequests } from './sharing/linkRequests';
import { listOwnLinks, type StoredLink } from './sharing/storedLinks';
import type { CoreStores, Stores } from './Stores';

/** A revocation is permanent, so it waits until the deletion can no longer be undone. */
export const DELETION_DELAY_MS = 8 * SECOND_MS;
export const RETRY_DELAY_MS = MINUTE_MS;

export interface ShareState {
  /** The result of the latest exchange with the server. */
  status: 'idle' | 'loading' | 'failed';
  /** Captures `card`, opens the system share sheet with the image, and counts the share. */
  shareImage(card: CapturableView): Promise<void>;
  /** Resolves to the event's active link, which is created if it has none. Needs a connection. */
  createLink(eventId: string): Promise<ShareLink>;
  /** Resolves when the revocation has been sent or, failing that, queued. */
  revokeLink(slug: string): Promise<void>;
  /** Reads the account's links, then sends pending updates and revocations. Never rejects. */
  synchronize(): Promise<void>;
  /** Resolves to null if the link is revoked or unknown. */
  readSharedView(slug: string): Promise<SharedView | null>;
  start(): () => void;
}

export type ShareStore = StoreApi<ShareState>;

export function createShareStore(
  stores: CoreStores & Pick<Stores, 'account' | 'entitlement' | 'achievements'>,
): ShareStore {
  const { services, records, account, entitlement, achievements, device, diagnostics } = stores;
  const requests = createLinkRequests(stores);
  const enqueue = createTaskQueue();
  const undoableEventIds = new Set<string>();

  async function readUserId() {
    await account.getState().refresh();
    return account.getState().user?.uid;
  }

  function queueRevocations(shouldRevoke: (link: StoredLink) => boolean) {
    return requests.updateLinks((links) =>
      links.map((link) => (shouldRevoke(link) ? { ...link, isRevoking: true } : link)),
    );
  }

  const isEventDeleted = ({ eventId }: StoredLink) =>
    records.getState().deleted.event.has(eventId) && !undoableEventIds.has(eventId);

  /** A signed-out account's link stays with its event, so that a deletion can still revoke it. */
  function removeUnusedLinks(userId: string | undefined) {
    const isUsed = ({ ownerId, eventId, isRevoking }: StoredLink) =>
      ownerId === userId ||
      isRevoking ||
      findRecord(records.getState(), { type: 'event', id: eventId }) !== undefined;
    return requests.updateLinks((links) => links.filter(isUsed));
  }

  async function pushChanges() {
    const userId = await readUserId();
    if (!userId || !device.getState().isOnline) return;
    await requests.pushChanges(listOwnLinks(records.getState(), userId));
  }

  async function pullAndPushChanges() {
    await queueRevocations(isEventDeleted);
    const userId = await readUserId();
    await removeUnusedLinks(userId);
    if (!device.getState().isOnline) return;

    try {
      if (userId) await requests.pullLinks(userId);
      // Another device may have shared an event that has been deleted on this one.
      await queueRevocations(isEventDeleted);
    } finally {
      // A failed pull must not block a revocation.
      await pushChanges();
    }
    await requests.removeEndedLinks(userId);
  }

  function runExchange(exchange: () => Promise<void>) {
    return enqueue(async () => {
      store.setState({ status: 'loading' });
      try {
        await exchange();
        store.setState({ status: 'idle' });
      } catch (error) {
        diagnostics.getState().logError('shares.synchronize', error);
        store.setState({ status: 'failed' });
      }
    });
  }

  function start() {
    const { synchronize } = store.getState();
    let deletionTimer: ReturnType<typeof setTimeout> | undefined;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    function finalizeDeletions() {
      if (undoableEventIds.size === 0) return;
      undoableEventIds.clear();
      void synchronize();
    }

    function handleCommit({ put = [], purge = [] }: DatabaseChange) {
      const sources = put.filter(({ type }) => type === 'event' || type === 'reset');
      const deletedEvents = sources.filter(({ type, deletedAt }) => type === 'event' && deletedAt);
      if (deletedEvents.length > 0) {
        deletedEvents.forEach(({ id }) => undoableEventIds.add(id));
        clearTimeout(deletionTimer);
        deletionTimer = setTimeout(finalizeDeletions, DELETION_DELAY_MS);
      }
      if (purge.some(({ type }) => type === 'event')) void synchronize();
      else if (sources.length > 0) void runExchange(pushChanges);
    }

    const stopFunctions = [
      records.getState().subscribeToCommits(handleCommit),
      account.subscribe(({ user }, previous) => {
        if (user?.uid !== previous.user?.uid) void synchronize();
      }),
      device.subscribe(({ isOnline, isForeground }, previous) => {
        const hasReconnected = isOnline && !previous.isOnline;
        const hasResumed = isForeground && !previous.isForeground;
        if (hasReconnected || hasResumed) void synchronize();
        // Timers do not run in the background.
        if (!isForeground) finalizeDeletions();
      }),
      store.subscribe(({ status }) => {
        if (status !== 'failed') return;
        clearTimeout(retryTimer);
        retryTimer = setTimeout(synchronize, RETRY_DELAY_MS);
      }),
      () => [deletionTimer, retryTimer].forEach(clearTimeout),
    ];
    void synchronize();
    return () => stopFunctions.forEach((stop) => stop());
  }

  const store: ShareStore = createStore<ShareState>(() => ({
    status: 'idle',

    async shareImage(card) {
      await services.fileSharing.shareFile({
        name: 'Yonday.png',
        mimeType: 'image/png',
        typeIdentifier: 'public.png',
        content: await services.cardCapture.capturePng(card),
      });
      await achievements.getState().recordShare();
    },

    createLink: (eventId) =>
      enqueue(async () => {
        const ownerId = await readUserId();
        if (!ownerId) throw new Error(`Creating a link for event ${eventId} needs an account`);
        // The server decides the watermark, so it must know of a purchase that was just made.
        if (entitlement.getState().isPremium) await entitlement.getState().refresh();
        // Otherwise the server would return a link whose revocation is queued.
        const ownLinks = listOwnLinks(records.getState(), ownerId);
        await requests.pushChanges(ownLinks.filter((link) => link.eventId === eventId));
        return requests.createLink(ownerId, eventId);
      }),

    async revokeLink(slug) {
      await queueRevocations((link) => link.slug === slug);
      await runExchange(pushChanges);
    },

    synchronize: () => runExchange(pullAndPushChanges),

    readSharedView: requests.readSharedView,

    start,
  }));
  return store;
}
