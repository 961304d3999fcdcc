import { z } from 'zod';

import { idSchema } from './fields';

export const COUNTER_UNITS = ['days', 'weeks', 'years', 'hours', 'workingDays'] as const;
export const PROGRESS_STYLES = ['bar', 'ring', 'grid'] as const;

/** Stored apart from the event, so that a change of unit cannot conflict with an edit. */
export const eventDisplaySchema = z.object({
  eventId: idSchema,
  unit: z.enum(COUNTER_UNITS),
  workingWeekdays: z.array(z.int().min(1).max(7)).min(1).max(7),
  progressStyle: z.enum(PROGRESS_STYLES),
  notifiesMilestones: z.boolean(),
});

export type EventDisplay = Omit<z.infer<typeof eventDisplaySchema>, 'eventId'>;
export type UnitChoice = Pick<EventDisplay, 'unit' | 'workingWeekdays'>;

export const DEFAULT_EVENT_DISPLAY: EventDisplay = {
  unit: 'days',
  workingWeekdays: [1, 2, 3, 4, 5],
  progressStyle: 'bar',
  notifiesMilestones: false,
};
