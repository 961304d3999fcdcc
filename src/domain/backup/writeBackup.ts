import { fromByteArray } from 'base64-js';

import type { RecordTables } from '../records/recordTables';
import { RECORD_TYPES, type StoredRecord } from '../records/recordTypes';
import { mapInSlices, type ProgressListener } from '../timeSlicing';
import {
  assertBackupSize,
  type Backup,
  BACKUP_FORMAT,
  BACKUP_RECORD_TYPES,
  BACKUP_VERSION,
  type BackupPhoto,
  type BackupRecord,
} from './backupFormat';

/** A capsule that is past its unlock time but unopened is still a secret. */
export function isSealedCapsule(record: StoredRecord): boolean {
  return record.type === 'capsule' && record.openedAt === null;
}

/** Omits the records of deleted events. */
export function listBackupRecords(active: RecordTables): StoredRecord[] {
  return BACKUP_RECORD_TYPES.flatMap((type): StoredRecord[] => [...active[type].values()]).filter(
    (record) => !('eventId' in record) || active.event.has(record.eventId),
  );
}

/** The schema strips the account and sync fields. */
export function toBackupRecord(record: StoredRecord): BackupRecord {
  const { type, id, createdAt, updatedAt } = record;
  const content = RECORD_TYPES[type].schema.parse(record);
  return { type, id, createdAt, updatedAt, content } as BackupRecord;
}

function encodeLine(value: object): Uint8Array {
  return new TextEncoder().encode(`${JSON.stringify(value)}\n`);
}

function encodeEntry(entry: BackupRecord | BackupPhoto): Uint8Array {
  if (entry.type !== 'photo') return encodeLine(entry);
  return encodeLine({ type: entry.type, path: entry.path, base64: fromByteArray(entry.bytes) });
}

export async function writeBackup(
  { createdAt, records, photos }: Backup,
  onProgress?: ProgressListener,
): Promise<Uint8Array> {
  const entryCount = records.length + photos.length;
  const lines = [
    encodeLine({ format: BACKUP_FORMAT, version: BACKUP_VERSION, createdAt, entryCount }),
    ...(await mapInSlices([...records, ...photos], encodeEntry, onProgress)),
  ];
  const byteCount = lines.reduce((sum, line) => sum + line.length, 0);
  assertBackupSize(byteCount);

  const bytes = new Uint8Array(byteCount);
  let offset = 0;
  for (const line of lines) {
    bytes.set(line, offset);
    offset += line.length;
  }
  return bytes;
}
