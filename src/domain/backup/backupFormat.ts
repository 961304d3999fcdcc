import { z } from 'zod';

import { idSchema, instantSchema, photoPathSchema } from '../records/fields';
import type { RecordContent } from '../records/recordTypes';

// A backup is JSON Lines: a header, then one line for each record and photo. No string ever holds
// the whole file, and a damaged line loses only itself.

export const BACKUP_FORMAT = 'yonday-backup';
export const BACKUP_VERSION = 1;
export const BACKUP_EXTENSION = '.yonday';
export const MAX_BACKUP_MEGABYTES = 300;

/** Widget configurations belong to one device, and losing versions to one account. */
export const BACKUP_RECORD_TYPES = [
  'event',
  'eventOrder',
  'eventDisplay',
  'reset',
  'reminder',
  'capsule',
  'achievement',
] as const;

type BackupRecordType = (typeof BACKUP_RECORD_TYPES)[number];

export const backupHeaderSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.int().min(1),
  createdAt: instantSchema,
  /** The number of lines that follow, by which a truncated file is detected. */
  entryCount: z.int().min(0),
});

export const backupEntrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('photo'), path: photoPathSchema, base64: z.string() }),
  z.object({
    type: z.enum(BACKUP_RECORD_TYPES),
    id: idSchema,
    createdAt: instantSchema,
    updatedAt: instantSchema,
    content: z.unknown(),
  }),
]);

export type BackupRecord = {
  [Type in BackupRecordType]: {
    type: Type;
    id: string;
    createdAt: string;
    updatedAt: string;
    content: RecordContent<Type>;
  };
}[BackupRecordType];

export interface BackupPhoto {
  type: 'photo';
  path: string;
  bytes: Uint8Array;
}

export interface Backup {
  createdAt: string;
  records: BackupRecord[];
  photos: BackupPhoto[];
}

export class BackupError extends Error {
  constructor(
    readonly code: 'notBackup' | 'newerVersion' | 'damaged' | 'backupTooLarge',
    message: string,
  ) {
    super(message);
  }
}

/** Android names a second copy "a.yonday (1)", and some apps append an extension that they know. */
export function isBackupFileName(fileName: string): boolean {
  return /\.yonday( ?\(\d+\)|-\d+)?(\.(bin|txt|json))?$/i.test(fileName);
}

/** Applies to writing too, so that every backup that the app writes can be restored. */
export function assertBackupSize(byteCount: number): void {
  if (byteCount <= MAX_BACKUP_MEGABYTES * 1024 * 1024) return;
  throw new BackupError('backupTooLarge', `The backup is larger than ${MAX_BACKUP_MEGABYTES} MB`);
}
