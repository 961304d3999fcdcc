import { z } from 'zod';

import { idSchema } from './fields';

export const WIDGET_SIZES = ['small', 'medium', 'large', 'lockInline', 'lockRect'] as const;

export const widgetConfigSchema = z.object({
  eventId: idSchema,
  size: z.enum(WIDGET_SIZES),
  /** Null follows the event's own look. */
  themeId: z.string().max(40).nullable(),
  showSeconds: z.boolean(),
});
