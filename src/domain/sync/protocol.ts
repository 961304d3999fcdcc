import { z } from 'zod';

import { MAX_PHOTO_BYTES } from '../photos';
import { idSchema, instantSchema, photoPathSchema } from '../records/fields';

export const MAX_PUSH_RECORD_COUNT = 200;
export const MAX_PULL_RECORD_COUNT = 500;
/** The JSON length of one record's content. The longest valid capsule needs about 31,000. */
export const MAX_CONTENT_LENGTH = 40_000;
/** The JSON length of the records in one push or one page. */
const MAX_BATCH_LENGTH = 1_000_000;
export const MAX_SUPERSEDED_MUTATION_COUNT = 20;
export const MAX_ACCOUNT_PHOTO_COUNT = 200;

const revisionSchema = z.int().min(0);

const versionSchema = z.object({
  // An open string, because a newer app version can add types.
  type: z.string().regex(/^[A-Za-z]{1,40}$/),
  id: idSchema,
  content: z.record(z.string(), z.unknown()),
  createdAt: instantSchema,
  updatedAt: instantSchema,
  deletedAt: instantSchema.nullable(),
  mutationId: idSchema,
});

export const changeSchema = versionSchema.extend({
  baseRevision: revisionSchema,
  /** Earlier edits of this record that the device sent and that were never acknowledged. */
  supersededMutationIds: z.array(idSchema).max(MAX_SUPERSEDED_MUTATION_COUNT),
});

const serverRecordSchema = versionSchema.extend({ revision: revisionSchema });

/** Only ever compared with the token's uid, which may have changed since the request was built. */
const expectedUidSchema = z.string().max(128);

export const pushRequestSchema = z.object({
  expectedUid: expectedUidSchema,
  deviceId: idSchema,
  // Each change is validated apart, so that an invalid one does not block the others.
  changes: z
    .array(z.unknown())
    .max(MAX_PUSH_RECORD_COUNT, `must have at most ${MAX_PUSH_RECORD_COUNT} records`)
    .refine(
      (changes) => JSON.stringify(changes).length <= MAX_BATCH_LENGTH,
      `must be at most ${MAX_BATCH_LENGTH} characters of JSON`,
    ),
});

const rejectionSchema = z.object({
  status: z.literal('rejected'),
  reason: z.enum(['invalid', 'tooLarge', 'premiumRequired']).catch('invalid'),
  message: z.string(),
});

const outcomeSchema = z.union([
  z.object({ status: z.enum(['accepted', 'purged']) }),
  rejectionSchema,
]);

export const pushResponseSchema = z.object({
  /** One for each change, in the request's order. */
  outcomes: z.array(outcomeSchema),
  /** The stored version of each accepted record, and every other record that the push wrote. */
  records: z.array(serverRecordSchema),
  missingPhotoPaths: z.array(photoPathSchema),
  previousRevision: revisionSchema,
  revision: revisionSchema,
});

export const cursorSchema = z.object({ revision: revisionSchema, purgeRevision: revisionSchema });

export const pullRequestSchema = z.object({ expectedUid: expectedUidSchema, cursor: cursorSchema });

export const pullResponseSchema = z.object({
  records: z.array(serverRecordSchema),
  /** The page starts after this revision. It is 0 if the server has restarted the cursor. */
  afterRevision: revisionSchema,
  cursor: cursorSchema,
  /** The page is the last one if this equals `cursor.revision`. */
  latestRevision: revisionSchema,
});

export const mediaPathRequestSchema = z.object({ path: photoPathSchema });

export const putMediaRequestSchema = mediaPathRequestSchema.extend({
  base64: z
    .base64()
    .min(1)
    .max(Math.ceil(MAX_PHOTO_BYTES / 3) * 4, `must encode at most ${MAX_PHOTO_BYTES} bytes`),
});

export const getMediaResponseSchema = z.object({ base64: z.string().nullable() });

export type Version = z.infer<typeof versionSchema>;
export type Change = z.infer<typeof changeSchema>;
export type ServerRecord = z.infer<typeof serverRecordSchema>;
export type Rejection = z.infer<typeof rejectionSchema>;
export type Outcome = z.infer<typeof outcomeSchema>;
export type Cursor = z.infer<typeof cursorSchema>;
export type PushRequest = z.infer<typeof pushRequestSchema>;
export type PushResponse = z.infer<typeof pushResponseSchema>;
export type PullRequest = z.infer<typeof pullRequestSchema>;
export type PullResponse = z.infer<typeof pullResponseSchema>;

export const INITIAL_CURSOR: Cursor = { revision: 0, purgeRevision: 0 };

/** Unambiguous, because neither a type nor an id can contain a colon. */
export function formatKey({ type, id }: { type: string; id: string }): string {
  return `${type}:${id}`;
}

/** The leading items that fit in one batch. The first item is always included. */
export function takeBatch<Item>(items: Item[]): Item[] {
  let batchLength = '['.length;
  const overflowIndex = items.findIndex((item) => {
    batchLength += JSON.stringify(item).length + ','.length;
    return batchLength > MAX_BATCH_LENGTH;
  });
  return overflowIndex === -1 ? items : items.slice(0, Math.max(overflowIndex, 1));
}
