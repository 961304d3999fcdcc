import { z } from 'zod';

import { eventInstantSchema } from './event';
import { createTextSchema, idSchema } from './fields';

export const MAX_RESET_NOTE_LENGTH = 200;

/** One record for each reset, so that resets made on two devices both survive. */
export const resetSchema = z.object({
  eventId: idSchema,
  /** For an all-day event: the start of the reset's date in the event's time zone. */
  resetAt: eventInstantSchema,
  note: createTextSchema(MAX_RESET_NOTE_LENGTH),
});

export type ResetContent = z.infer<typeof resetSchema>;
