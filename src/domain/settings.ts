import { z } from 'zod';

import { DEFAULT_THEME_ID } from './records/event';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export const SORT_ORDERS = ['date', 'manual'] as const;
export const HAPTIC_PATTERNS = ['standard', 'soft', 'crisp', 'heartbeat'] as const;

/** A missing or corrupt value takes its default and does not affect the others. */
export const settingsSchema = z.object({
  /** A language tag, or 'system' to follow the device. */
  language: z.string().catch('system'),
  appearance: z.enum(APPEARANCES).catch('system'),
  hapticsOn: z.boolean().catch(true),
  hapticPattern: z.enum(HAPTIC_PATTERNS).catch('standard'),
  appLock: z.boolean().catch(false),
  hideTitlesOnLockScreen: z.boolean().catch(false),
  analyticsOptOut: z.boolean().catch(false),
  adPersonalisation: z.boolean().catch(false),
  syncOn: z.boolean().catch(true),
  lastSyncAt: z.iso.datetime().nullable().catch(null),
  allDayReminderTime: z.iso.time({ precision: -1 }).catch('09:00'),
  /** Plays for reminders without a sound of their own. Null is the system's sound. */
  reminderSoundId: z.string().nullable().catch(null),
  defaultThemeId: z.string().catch(DEFAULT_THEME_ID),
  sortOrder: z.enum(SORT_ORDERS).catch('date'),
  onboardingCompleted: z.boolean().catch(false),
});

export type Settings = z.infer<typeof settingsSchema>;
export type HapticPattern = Settings['hapticPattern'];
