import type { StoredRecord } from '../../domain/records/recordTypes';
import { formatKey, type Rejection } from '../../domain/sync/protocol';
import { BackendError, hasRefusalReason } from '../../services/backend/Backend';
import { isStorageFull } from '../../services/database/storageErrors';

export type SyncFailure =
  'unreachable' | 'signInExpired' | 'accountDeleted' | 'storageFull' | 'unexpected';

export interface SyncProgress {
  direction: 'backup' | 'restore';
  /** From 0 to 1. */
  fraction: number;
}

interface RejectedEdit {
  mutationId: string;
  eventId: string;
  reason: Rejection['reason'];
}

export interface SyncStatus {
  isSyncing: boolean;
  /** Null unless the transfer needs several requests. */
  progress: SyncProgress | null;
  /** Why the latest transfer of records failed; null after a success. */
  failure: SyncFailure | null;
  /** Why the latest transfer of photos failed; null after a success. */
  photoFailure: SyncFailure | null;
  /** The account's records that are not on the server, the rejected ones included. */
  pendingCount: number;
  /** By record key. They are sent again after an edit, a launch or `retry`. */
  rejectedEdits: Readonly<Record<string, RejectedEdit>>;
  queuedPhotoCount: number;
  isPhotoQuotaReached: boolean;
  hasUnreadableRecords: boolean;
}

export const IDLE_STATUS: SyncStatus = {
  isSyncing: false,
  progress: null,
  failure: null,
  photoFailure: null,
  pendingCount: 0,
  rejectedEdits: {},
  queuedPhotoCount: 0,
  isPhotoQuotaReached: false,
  hasUnreadableRecords: false,
};

export interface StatusAccess {
  getStatus(): SyncStatus;
  setStatus(changes: Partial<SyncStatus>): void;
}

export function isRejected({ rejectedEdits }: SyncStatus, record: StoredRecord): boolean {
  return rejectedEdits[formatKey(record)]?.mutationId === record.mutationId;
}

export function toSyncFailure(error: unknown): SyncFailure {
  const code = error instanceof BackendError ? error.code : null;
  if (code === 'unavailable' || code === 'deadline-exceeded') return 'unreachable';
  if (code === 'unauthenticated') return 'signInExpired';
  if (hasRefusalReason(error, 'accountDeleted')) return 'accountDeleted';
  return isStorageFull(error) ? 'storageFull' : 'unexpected';
}
