import type { ServerRecord } from '../../../src/domain/sync/protocol';

/** The fields of `users/{uid}`. */
export interface AccountCounters {
  revision: number;
  /** The value of `revision` after the latest purge. */
  purgeRevision: number;
  photoCount: number;
}

export interface RecordDocument {
  record: ServerRecord;
  /** The device that made the stored version. */
  deviceId: string;
  /** The latest edits that were applied, lost or superseded. Repeating one changes nothing. */
  seenMutationIds: string[];
  /** The event that the record belongs to; null for an event itself. */
  eventId: string | null;
  photoPaths: string[];
  purgeAtMs: number | null;
}

interface AccountWrite {
  counters: AccountCounters;
  putDocuments?: RecordDocument[];
  removeKeys?: string[];
  putPhoto?: { path: string; bytes: Uint8Array };
  removePhotoPaths?: string[];
}

/** One account's data inside a transaction. Every read must precede `write`. */
export interface AccountTransaction {
  getCounters(): Promise<AccountCounters>;
  /** Omits the keys that have no document. */
  getDocuments(keys: string[]): Promise<RecordDocument[]>;
  /** In order of revision. */
  listChangedDocuments(afterRevision: number, limit: number): Promise<RecordDocument[]>;
  listEventChildren(eventId: string): Promise<RecordDocument[]>;
  listDueDocuments(nowMs: number, limit: number): Promise<RecordDocument[]>;
  listPhotoReferences(path: string): Promise<RecordDocument[]>;
  filterStoredPhotos(paths: string[]): Promise<string[]>;
  getPhoto(path: string): Promise<Uint8Array | null>;
  hasSubscribed(): Promise<boolean>;
  write(change: AccountWrite): void;
}

type AccountTask<Result> = (transaction: AccountTransaction) => Promise<Result>;

/** Firestore in production. The 1,000-seed simulation supplies one in memory. */
export interface SyncStorage {
  /** Reads from one consistent snapshot. */
  read<Result>(uid: string, task: AccountTask<Result>): Promise<Result>;
  /** `task` runs again if another transaction interferes. */
  update<Result>(uid: string, task: AccountTask<Result>): Promise<Result>;
  listUidsWithDueDocuments(nowMs: number): Promise<string[]>;
}
