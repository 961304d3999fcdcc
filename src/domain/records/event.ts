import { z } from 'zod';

import { MAX_YEAR, MIN_YEAR } from '../time/calendar';
import { DAY_MS } from '../time/localTime';
import { createTextSchema, instantSchema, photoPathSchema } from './fields';

export const MAX_TITLE_LENGTH = 80;
export const MAX_NOTES_LENGTH = 1000;

export const MODES = ['auto', 'countdown', 'countup'] as const;
export const REPEATS = ['none', 'yearly', 'monthly', 'weekly'] as const;
export const CATEGORIES = [
  'birthday',
  'anniversary',
  'travel',
  'holiday',
  'health',
  'work',
  'school',
  'other',
] as const;

export type Category = (typeof CATEGORIES)[number];

// A day of margin admits the first and last valid dates in every time zone.
const EARLIEST_MS = Date.UTC(MIN_YEAR, 0, 1) - DAY_MS;
const LATEST_MS = Date.UTC(MAX_YEAR + 1, 0, 1) + DAY_MS;

export const eventInstantSchema = instantSchema.refine(
  (instant) => Date.parse(instant) >= EARLIEST_MS && Date.parse(instant) <= LATEST_MS,
  `must be in the years ${MIN_YEAR} to ${MAX_YEAR}`,
);

export const eventScheduleSchema = z.object({
  targetAt: eventInstantSchema,
  allDay: z.boolean(),
  // Only the syntax is checked: another device can know a zone that this one lacks.
  timeZone: z.string().regex(/^[A-Za-z0-9_+\-:/]{1,64}$/),
  mode: z.enum(MODES),
  repeat: z.enum(REPEATS),
});

// `category`, `themeId` and `fontId` are open strings, so that a newer version can add values.
export const eventSchema = eventScheduleSchema
  .extend({
    title: createTextSchema(MAX_TITLE_LENGTH).refine(
      (title) => title.trim() !== '',
      'must not be blank',
    ),
    startAt: eventInstantSchema.nullable(),
    /** For a yearly event: the year of `targetAt` is arbitrary, so no age or ordinal is shown. */
    yearUnknown: z.boolean(),
    category: z.string().max(40),
    emoji: z.string().max(32),
    notes: createTextSchema(MAX_NOTES_LENGTH),
    themeId: z.string().max(40),
    fontId: z.string().max(40),
    /** Empty for a theme; one colour or a two-colour gradient; the average colour of a photo. */
    colors: z.array(z.string().regex(/^#[0-9A-Fa-f]{6}$/)).max(2),
    backgroundUrl: photoPathSchema.nullable(),
    archived: z.boolean(),
    /** The manual position at creation. An `eventOrder` record overrides it after a drag. */
    sortIndex: z.int(),
  })
  .refine(({ startAt, targetAt }) => !startAt || Date.parse(startAt) < Date.parse(targetAt), {
    path: ['startAt'],
    error: 'must be before targetAt',
  });

export type EventSchedule = z.infer<typeof eventScheduleSchema>;
export type EventContent = z.infer<typeof eventSchema>;
export type EventAppearance = Pick<EventContent, 'themeId' | 'fontId' | 'colors' | 'backgroundUrl'>;

/** What a template, an import, a suggestion or a share link supplies to create an event. */
export type EventDraft = Pick<
  EventContent,
  'title' | 'targetAt' | 'allDay' | 'timeZone' | 'repeat'
> &
  Partial<EventContent>;

export const DEFAULT_THEME_ID = 'sage';

export const EVENT_DEFAULTS = {
  mode: 'auto',
  startAt: null,
  yearUnknown: false,
  category: 'other',
  emoji: '',
  notes: '',
  themeId: DEFAULT_THEME_ID,
  fontId: 'sans',
  colors: [],
  backgroundUrl: null,
  archived: false,
} satisfies Partial<EventContent>;

/** The default `sortIndex` puts a new event first in the manual order. */
export function completeEventDraft(draft: EventDraft, nowMs: number): EventContent {
  return { ...EVENT_DEFAULTS, sortIndex: -Math.floor(nowMs), ...draft };
}

export function toKnownCategory(category: string): Category {
  return CATEGORIES.find((known) => known === category) ?? 'other';
}
