import { z } from 'zod';

import { idSchema } from './fields';

/** Stored apart from the event, so that a drag cannot conflict with an edit. */
export const eventOrderSchema = z.object({ eventId: idSchema, sortIndex: z.int() });
