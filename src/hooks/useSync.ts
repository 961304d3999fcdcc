import { useMemo } from 'react';
import { useStore } from 'zustand';

import { type Conflict, listConflicts } from '../domain/sync/conflicts';
import { MINUTE_MS } from '../domain/time/localTime';
import type { SyncFailure } from '../stores/sync/syncStatus';
import type { SyncState } from '../stores/syncStore';
import { useRecords } from './useRecords';
import { useDevice, useSettings, useStores } from './useStores';
import { useTick } from './useTick';

export type SyncObstacle = 'offline' | Exclude<SyncFailure, 'unexpected'>;

export function useSync<Value>(select: (sync: SyncState) => Value): Value {
  return useStore(useStores().sync, select);
}

/** The account that this device syncs with; null while signed out or while sync is off. */
export function useSyncedUid(): string | null {
  const uid = useStore(useStores().account, ({ user }) => user?.uid ?? null);
  return useSettings(({ syncOn }) => syncOn) ? uid : null;
}

/** Why records, or photos, cannot sync now; null if they can, or if this device does not sync. */
export function useSyncObstacle(subject: 'records' | 'photos' = 'records'): SyncObstacle | null {
  const uid = useSyncedUid();
  const isOnline = useDevice((device) => device.isOnline);
  const failure = useSync((sync) => (subject === 'records' ? sync.failure : sync.photoFailure));
  if (uid === null) return null;
  if (!isOnline) return 'offline';
  return failure === 'unexpected' ? 'unreachable' : failure;
}

/** The conflicts of one event, or of all. Nothing re-renders for as long as there are none. */
export function useConflicts(eventId?: string): Conflict[] {
  const collection = useRecords((data) => (data.active.losingVersion.size > 0 ? data : null));
  const minuteMs = useTick((nowMs) => (collection ? nowMs - (nowMs % MINUTE_MS) : 0));
  return useMemo(
    () => (collection ? listConflicts(collection, minuteMs, eventId) : []),
    [collection, minuteMs, eventId],
  );
}
