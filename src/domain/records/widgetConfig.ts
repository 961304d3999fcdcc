import { z } from 'zod';

import { idSchema } from './fields';

export const WIDGET_SIZES = ['small', 'medium', 'large', 'lockInline', 'lockRect'] as const;

export const widgetConfigSchema = z.object({
  eventId: idSchema,
  size: z.enum(WIDGET_SIZES),
  /** Null follows the event's own look. */
  themeId: z.string().max(40).nullable(),
  showSeconds: z.boolean(),
  /** Whether the large size lists the events of the other configurations. */
  listsOtherEvents: z.boolean().default(true),
});

export type WidgetSize = (typeof WIDGET_SIZES)[number];

export type WidgetConfig = z.infer<typeof widgetConfigSchema> & { id: string };

export function isLockScreenSize(size: WidgetSize): size is 'lockInline' | 'lockRect' {
  return size === 'lockInline' || size === 'lockRect';
}
