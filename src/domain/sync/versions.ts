import { z } from 'zod';

import { RECORD_TYPE_NAMES, RECORD_TYPES, type StoredRecord } from '../records/recordTypes';
import type { ServerRecord, Version } from './protocol';

type Content = Version['content'];

interface SyncRules {
  schema: z.ZodType<Content>;
  merge?(later: Content, earlier: Content): Content | null;
  isPremium?: boolean;
}

/** Undefined for a type that stays on the device or that this version does not know. */
export function findSyncRules(type: string): SyncRules | undefined {
  const name = RECORD_TYPE_NAMES.find((candidate) => candidate === type);
  return name && RECORD_TYPES[name].isSynced ? (RECORD_TYPES[name] as SyncRules) : undefined;
}

/** Returns the reason why `version` is invalid, or null if it is valid. */
export function findContentError({ type, content }: Version): string | null {
  const rules = findSyncRules(type);
  if (!rules) return `type ${type} is not a synced record type`;
  const { error } = rules.schema.safeParse(content);
  return error ? z.prettifyError(error) : null;
}

/** The content is everything but the metadata, so it includes fields from a newer app version. */
export function toVersion(record: StoredRecord): Version {
  const { type, id, createdAt, updatedAt, deletedAt, mutationId, ...rest } = record;
  const { ownerId, syncState, revision, ...content } = rest;
  return { type, id, createdAt, updatedAt, deletedAt, mutationId, content };
}

/** Returns null for a record that this version cannot read. */
export function toStoredRecord(record: ServerRecord, ownerId: string | null): StoredRecord | null {
  const { content, ...metadata } = record;
  const knownFields = findSyncRules(record.type)?.schema.safeParse(content).data;
  if (!knownFields) return null;
  return { ...content, ...knownFields, ...metadata, ownerId, syncState: 'synced' } as StoredRecord;
}
