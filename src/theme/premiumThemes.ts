import type { EventTheme } from './EventTheme';

export const PREMIUM_THEMES: EventTheme[] = [];
