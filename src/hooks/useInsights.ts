import { useIsFocused } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

import { getEventInsights } from '../domain/insights/eventInsights';
import { getOverview, type InsightTables } from '../domain/insights/overview';
import { getLimits } from '../domain/limits';
import type { EventRecord } from '../domain/records/recordTypes';
import { MINUTE_MS } from '../domain/time/localTime';
import { useEventDisplay } from './useRecords';
import { useIsPremium, useLocale, useStores } from './useStores';
import { useTimedValue } from './useTick';

/** Nothing on these screens is finer than an hour. */
const REFRESH_INTERVAL_MS = 5 * MINUTE_MS;

const subscribeToNothing = () => () => undefined;

/** An unfocused screen stays mounted, and must not recompute its charts on every save. */
function useInsightTables(): InsightTables {
  const { records } = useStores();
  const subscribe = useIsFocused() ? records.subscribe : subscribeToNothing;
  return {
    event: useSyncExternalStore(subscribe, () => records.getState().active.event),
    reset: useSyncExternalStore(subscribe, () => records.getState().active.reset),
  };
}

export function useHasInsights(): boolean {
  return getLimits(useIsPremium()).hasInsights;
}

export function useOverview() {
  const { event, reset } = useInsightTables();
  const { firstWeekday } = useLocale();
  return useTimedValue(
    useCallback(
      (nowMs, deviceTimeZone) => ({
        ...getOverview({ event, reset }, { nowMs, deviceTimeZone, firstWeekday }),
        endMs: nowMs + REFRESH_INTERVAL_MS,
      }),
      [event, reset, firstWeekday],
    ),
  );
}

export function useEventInsights(subject: EventRecord) {
  const { event, reset } = useInsightTables();
  const { workingWeekdays } = useEventDisplay(subject.id);
  return useTimedValue(
    useCallback(
      (nowMs, deviceTimeZone) => ({
        ...getEventInsights({ event, reset }, subject, workingWeekdays, { nowMs, deviceTimeZone }),
        endMs: nowMs + REFRESH_INTERVAL_MS,
      }),
      [event, reset, subject, workingWeekdays],
    ),
  );
}
