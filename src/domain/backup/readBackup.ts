import { toByteArray } from 'base64-js';

import { MAX_PHOTO_BYTES } from '../photos';
import { RECORD_TYPES } from '../records/recordTypes';
import { mapInSlices, type ProgressListener } from '../timeSlicing';
import {
  type Backup,
  BACKUP_FORMAT,
  BACKUP_VERSION,
  backupEntrySchema,
  BackupError,
  backupHeaderSchema,
  type BackupPhoto,
  type BackupRecord,
} from './backupFormat';

export interface ParsedBackup extends Backup {
  /** Entries that are missing or invalid, and records of an event that is. */
  damagedCount: number;
}

const LINE_FEED = 0x0a;
const MAX_HEADER_BYTES = 1024;

function splitLines(bytes: Uint8Array): Uint8Array[] {
  const lines: Uint8Array[] = [];
  for (let start = 0; start < bytes.length;) {
    const index = bytes.indexOf(LINE_FEED, start);
    const end = index < 0 ? bytes.length : index;
    lines.push(bytes.subarray(start, end));
    start = end + 1;
  }
  return lines;
}

/** Returns undefined if `line` is not JSON. */
function parseLine(line: Uint8Array | undefined): unknown {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(line));
  } catch {
    return undefined;
  }
}

function readHeader(bytes: Uint8Array) {
  const json = parseLine(splitLines(bytes.subarray(0, MAX_HEADER_BYTES))[0]);
  // A later version may change every other field.
  const identity = backupHeaderSchema.pick({ format: true, version: true }).safeParse(json).data;
  if (!identity) {
    throw new BackupError('notBackup', `The first line is not a "${BACKUP_FORMAT}" header`);
  }
  if (identity.version > BACKUP_VERSION) {
    throw new BackupError(
      'newerVersion',
      `Backup version ${identity.version} is newer than the supported version ${BACKUP_VERSION}`,
    );
  }
  const header = backupHeaderSchema.safeParse(json).data;
  if (!header) throw new BackupError('damaged', 'The header lacks a valid createdAt or entryCount');
  return header;
}

function readEntry(line: Uint8Array): BackupRecord | BackupPhoto | undefined {
  const entry = backupEntrySchema.safeParse(parseLine(line)).data;
  if (!entry) return undefined;
  if (entry.type === 'photo') {
    const bytes = entry.base64.length % 4 === 0 ? toByteArray(entry.base64) : undefined;
    if (!bytes || bytes.length > MAX_PHOTO_BYTES) return undefined;
    return { type: entry.type, path: entry.path, bytes };
  }
  const content = RECORD_TYPES[entry.type].schema.safeParse(entry.content).data;
  return content && ({ ...entry, content } as BackupRecord);
}

/** Returns every intact entry. Rejects with a BackupError if no event is among them. */
export async function readBackup(
  bytes: Uint8Array,
  onProgress?: ProgressListener,
): Promise<ParsedBackup> {
  const { createdAt, entryCount } = readHeader(bytes);
  const entries = await mapInSlices(splitLines(bytes).slice(1), readEntry, onProgress);

  const eventIds = new Set(entries.flatMap((entry) => (entry?.type === 'event' ? [entry.id] : [])));
  if (eventIds.size === 0) throw new BackupError('damaged', 'The backup has no readable event');

  const photos = entries.filter((entry) => entry?.type === 'photo');
  const records = entries
    .filter((entry): entry is BackupRecord => entry !== undefined && entry.type !== 'photo')
    .filter(({ content }) => !('eventId' in content) || eventIds.has(content.eventId));
  const damagedCount = Math.max(0, entryCount - records.length - photos.length);
  return { createdAt, records, photos, damagedCount };
}
