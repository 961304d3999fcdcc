import type { EventContent } from './records/event';
import { addLocalDays, parseDate, toDate } from './time/calendar';

interface EventTemplate {
  content: Pick<EventContent, 'emoji' | 'category' | 'themeId' | 'allDay' | 'repeat' | 'mode'>;
  getDate(today: string): string;
}

const createDateOffset = (dayCount: number) => (today: string) =>
  toDate(addLocalDays(parseDate(today), dayCount));

const ONCE = { allDay: true, repeat: 'none', mode: 'auto' } as const;
const YEARLY = { ...ONCE, repeat: 'yearly' } as const;

/** Starting points that the empty Home offers. Each opens the Editor with these values. */
export const EVENT_TEMPLATES = {
  birthday: {
    content: { ...YEARLY, emoji: '🎂', category: 'birthday', themeId: 'rose' },
    getDate: createDateOffset(7),
  },
  trip: {
    content: { ...ONCE, emoji: '✈️', category: 'travel', themeId: 'ocean' },
    getDate: createDateOffset(30),
  },
  anniversary: {
    content: { ...YEARLY, emoji: '💍', category: 'anniversary', themeId: 'dusk' },
    getDate: createDateOffset(14),
  },
  habit: {
    content: { ...ONCE, mode: 'countup', emoji: '🌱', category: 'health', themeId: 'sage' },
    getDate: (today) => today,
  },
  newYear: {
    content: { ...YEARLY, allDay: false, emoji: '🎆', category: 'holiday', themeId: 'night' },
    getDate: (today) => `${Number(today.slice(0, 4)) + 1}-01-01`,
  },
} satisfies Record<string, EventTemplate>;

export type EventTemplateId = keyof typeof EVENT_TEMPLATES;

export const EVENT_TEMPLATE_IDS = Object.keys(EVENT_TEMPLATES) as EventTemplateId[];
