import { z } from 'zod';

import type { RecordKey, StoredRecord } from '../records/recordTypes';
import { cursorSchema, INITIAL_CURSOR } from './protocol';

/** What one device knows of its exchange with one account. It commits with the records. */
export const checkpointSchema = z.object({
  /** The checkpoint is valid for this account only. */
  uid: z.string(),
  deviceId: z.string(),
  cursor: cursorSchema,
  /** By record key: the edits that were sent without an acknowledgement. */
  sentMutationIds: z.record(z.string(), z.array(z.string())),
  /** Records that an unfinished pull did not find at their revision: changed since, or purged. */
  missingKeys: z.array(z.string()),
  /** True if a pull skipped a record that only a newer app version can read. */
  hasUnreadableRecords: z.boolean(),
  /** By path: the photos that await upload or are known to be in the MediaStore. */
  photos: z.record(z.string(), z.enum(['queued', 'stored'])),
});

export type Checkpoint = z.infer<typeof checkpointSchema>;

/** The changes of one sync step, for one transaction. */
export interface SyncUpdate {
  put?: StoredRecord[];
  purge?: RecordKey[];
  checkpoint: Checkpoint;
}

export function createCheckpoint(uid: string, deviceId: string): Checkpoint {
  return {
    uid,
    deviceId,
    cursor: INITIAL_CURSOR,
    sentMutationIds: {},
    missingKeys: [],
    hasUnreadableRecords: false,
    photos: {},
  };
}
