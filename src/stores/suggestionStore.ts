import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { completeEventDraft } from '../domain/records/event';
import type { CalendarEntry } from '../domain/suggestions/calendarEntry';
import type { Suggestion } from '../domain/suggestions/suggestions';
import { addLocalMonths } from '../domain/time/calendar';
import { subscribeToResume } from './deviceStore';
import { defineDeviceValue } from './deviceValue';
import type { CoreStores } from './Stores';

const SEARCH_MONTH_COUNT = 12;

/** By suggestion id. Calendar ids are specific to a device, so decisions do not sync. */
export const suggestionDecisions = defineDeviceValue(
  'suggestionDecisions',
  z.record(z.string(), z.enum(['accepted', 'dismissed'])),
  {},
);

export type CalendarStatus = 'loading' | 'undetermined' | 'denied' | 'failed' | 'ready';

export interface SuggestionState {
  calendarStatus: CalendarStatus;
  /** Kept in memory only. */
  entries: CalendarEntry[];
  /** The time for which suggestions are made. */
  loadedAtMs: number;
  loadCalendar(): Promise<void>;
  requestCalendarPermission(): Promise<void>;
  accept(suggestion: Suggestion): Promise<void>;
  dismiss(suggestionId: string): Promise<void>;
  undoDismiss(suggestionId: string): Promise<void>;
  start(): () => void;
}

/** Exists only while the Suggestions screen is open. */
export function createSuggestionStore(stores: CoreStores): StoreApi<SuggestionState> {
  const { services, clock, device, records, events, diagnostics } = stores;
  const { calendar, cryptography } = services;

  const saveDecision = (suggestionId: string, decision: 'accepted' | 'dismissed') =>
    suggestionDecisions.update(records, (decisions) => ({
      ...decisions,
      [suggestionId]: decision,
    }));

  async function readCalendar(): Promise<Pick<SuggestionState, 'calendarStatus' | 'entries'>> {
    try {
      const permission = await calendar.getPermission();
      if (permission !== 'granted') return { calendarStatus: permission, entries: [] };
      const nowMs = clock.getNowMs();
      const entries = await calendar.listEntries(nowMs, addLocalMonths(nowMs, SEARCH_MONTH_COUNT));
      return { calendarStatus: 'ready', entries };
    } catch (error) {
      diagnostics.getState().logError('calendar.read', error);
      return { calendarStatus: 'failed', entries: [] };
    }
  }

  function saveSuggestion({ eventId, event, proposedOffsets }: Suggestion): Promise<void> {
    return events.saveEvent({
      eventId: eventId ?? cryptography.createId(),
      content: eventId ? {} : completeEventDraft(event, clock.getNowMs()),
      savedReminders: proposedOffsets.map((offsetMinutes) => ({
        id: cryptography.createId(),
        offsetMinutes,
        soundId: null,
        enabled: true,
      })),
      removedReminderIds: [],
    });
  }

  return createStore<SuggestionState>((set, get) => ({
    calendarStatus: 'loading',
    entries: [],
    loadedAtMs: clock.getNowMs(),

    loadCalendar: async () => set({ ...(await readCalendar()), loadedAtMs: clock.getNowMs() }),

    async requestCalendarPermission() {
      await calendar.requestPermission();
      set({ calendarStatus: 'loading' });
      await get().loadCalendar();
    },

    async accept(suggestion) {
      await saveSuggestion(suggestion);
      await saveDecision(suggestion.id, 'accepted');
    },

    dismiss: (suggestionId) => saveDecision(suggestionId, 'dismissed'),

    undoDismiss: (suggestionId) =>
      suggestionDecisions.update(records, ({ [suggestionId]: _removed, ...others }) => others),

    start() {
      void get().loadCalendar();
      return subscribeToResume(device, get().loadCalendar);
    },
  }));
}
