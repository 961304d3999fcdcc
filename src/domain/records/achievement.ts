import { z } from 'zod';

import { instantSchema } from './fields';

/** The record id equals `code`, so that every device writes the same record. */
export const achievementSchema = z.object({
  code: z.string().max(40),
  unlockedAt: instantSchema.nullable(),
  progress: z.int().min(0),
  target: z.int().min(1),
});
