import { z } from 'zod';

import { createTextSchema, idSchema, instantSchema, photoPathSchema } from './fields';

export const MAX_CAPSULE_MESSAGE_LENGTH = 5000;
export const MAX_CAPSULE_PHOTO_COUNT = 5;

export const capsuleSchema = z.object({
  eventId: idSchema,
  message: createTextSchema(MAX_CAPSULE_MESSAGE_LENGTH),
  mediaPaths: z.array(photoPathSchema).max(MAX_CAPSULE_PHOTO_COUNT),
  unlockAt: instantSchema,
  /** "sealed", "openable" and "opened" are derived from this, `unlockAt` and the clock. */
  openedAt: instantSchema.nullable(),
});
