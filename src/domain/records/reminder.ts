import { z } from 'zod';

import { idSchema } from './fields';

export const MAX_OFFSET_MINUTES = 525_600;

export const reminderSchema = z.object({
  eventId: idSchema,
  offsetMinutes: z.int().min(0).max(MAX_OFFSET_MINUTES),
  soundId: z.string().max(40).nullable(),
  /** The user's choice. A denied permission disables reminders on one device, and is not stored. */
  enabled: z.boolean(),
});

/** A row of the Editor's reminder list. It has a record id before it is saved. */
export type ReminderDraft = Omit<z.infer<typeof reminderSchema>, 'eventId'> & { id: string };
