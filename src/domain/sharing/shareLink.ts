import { z } from 'zod';

import { eventScheduleSchema, eventSchema } from '../records/event';
import { idSchema, instantSchema } from '../records/fields';

export const SLUG_LENGTH = 10;
export const MAX_ACTIVE_LINK_COUNT = 100;
export const MAX_LINK_CREATIONS_PER_HOUR = 30;

export const slugSchema = z.string().regex(new RegExp(`^[A-Za-z0-9]{${SLUG_LENGTH}}$`));

const { title, emoji, themeId, fontId, colors } = eventSchema.shape;

const sharedThemeSchema = z.object({ id: themeId, fontId, colors });

/** The link's own copy of its event. Only the owner can read it. */
const linkContentSchema = z.object({
  title,
  emoji,
  theme: sharedThemeSchema,
  schedule: eventScheduleSchema,
});

const linkVersionSchema = z.object({
  content: linkContentSchema,
  /** When `content` was edited, so that a device with an older copy cannot replace it. */
  editedAt: instantSchema,
});

export const createLinkRequestSchema = linkVersionSchema.extend({ eventId: idSchema });
export const updateLinkRequestSchema = linkVersionSchema.extend({ slug: slugSchema });
export const slugRequestSchema = z.object({ slug: slugSchema });

/** An active link, as its owner sees it. */
export const shareLinkSchema = createLinkRequestSchema.extend({
  slug: slugSchema,
  url: z.string(),
  watermark: z.boolean(),
  createdAt: instantSchema,
  viewCount: z.int().min(0),
});

export const linkListSchema = z.object({ links: z.array(shareLinkSchema) });

/** What anyone with the link can read. */
export const sharedViewSchema = z.object({
  event: z.object({
    title,
    /** An instant, or a plain date for an all-day event. */
    targetAt: z.union([instantSchema, z.iso.date()]),
    theme: sharedThemeSchema,
    emoji,
  }),
  watermark: z.boolean(),
});

export type LinkContent = z.infer<typeof linkContentSchema>;
export type LinkVersion = z.infer<typeof linkVersionSchema>;
export type ShareLink = z.infer<typeof shareLinkSchema>;
export type SharedView = z.infer<typeof sharedViewSchema>;
export type PublicEvent = SharedView['event'];
