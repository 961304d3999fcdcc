import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import {
  type Suggestion,
  suggestEvents,
  suggestReminders,
} from '../domain/suggestions/suggestions';
import { createSuggestionStore, suggestionDecisions } from '../stores/suggestionStore';
import { useRecords } from './useRecords';
import { useDevice, useLocale, useSettings, useStores } from './useStores';

/** Each decision reveals the next suggestion, so the list stays short with a full calendar. */
const MAX_VISIBLE_COUNT = 12;

/** Reads the calendar while mounted, and returns the suggestions that await a decision. */
export function useSuggestions() {
  const stores = useStores();
  const [store] = useState(() => createSuggestionStore(stores));
  useEffect(() => store.getState().start(), [store]);
  const { entries, loadedAtMs: nowMs, start: _start, ...state } = useStore(store);

  const { t } = useLocale();
  const event = useRecords(({ active }) => active.event);
  const reminder = useRecords(({ active }) => active.reminder);
  const decisions = useRecords(suggestionDecisions.read);
  const deviceTimeZone = useDevice((device) => device.timeZone);
  const allDayReminderTime = useSettings((settings) => settings.allDayReminderTime);

  const context = useMemo(
    () => ({ nowMs, deviceTimeZone, allDayReminderTime }),
    [nowMs, deviceTimeZone, allDayReminderTime],
  );

  const eventSuggestions = useMemo(() => {
    if (entries.length === 0) return [];
    const keywords = {
      birthday: t('suggestions.searchKeywords.birthday'),
      anniversary: t('suggestions.searchKeywords.anniversary'),
      trip: t('suggestions.searchKeywords.trip'),
    };
    return suggestEvents(entries, event.values(), keywords, context);
  }, [entries, event, t, context]);

  // Each proposal needs Intl, so only those that can become visible are made.
  const maxCount = MAX_VISIBLE_COUNT + Object.keys(decisions).length;
  const reminderSuggestions = useMemo(
    () => suggestReminders({ event, reminder }, context, maxCount),
    [event, reminder, context, maxCount],
  );

  const listUndecided = (list: Suggestion[]) =>
    list.filter(({ id }) => !decisions[id]).slice(0, MAX_VISIBLE_COUNT);
  return {
    ...state,
    eventSuggestions: listUndecided(eventSuggestions),
    reminderSuggestions: listUndecided(reminderSuggestions),
  };
}
