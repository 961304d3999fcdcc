import { z } from 'zod';

import { idSchema, instantSchema, photoPathSchema } from './fields';

export const LOSING_VERSION_RETENTION_DAYS = 7;

/** The edit that lost a conflict. The server creates it; a device dismisses it by deleting it. */
export const losingVersionSchema = z.object({
  recordType: z.string().max(40),
  recordId: idSchema,
  /** Not named `eventId`, because a losing version is not purged with its event. */
  subjectEventId: idSchema,
  content: z.record(z.string(), z.unknown()),
  photoPaths: z.array(photoPathSchema).max(20),
  editedAt: instantSchema,
  isDeletion: z.boolean(),
  expiresAt: instantSchema,
});
