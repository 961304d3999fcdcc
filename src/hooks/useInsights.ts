import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';

import { createEventInsightsTask } from '../domain/insights/eventInsights';
import {
  createOverviewTask,
  type InsightContext,
  type InsightTables,
} from '../domain/insights/overview';
import { getLimits } from '../domain/limits';
import type { EventRecord } from '../domain/records/recordTypes';
import { MINUTE_MS } from '../domain/time/localTime';
import { type PausableTask, runInSlices } from '../domain/timeSlicing';
import { useEventDisplay } from './useRecords';
import { useDevice, useIsPremium, useLocale, useStores } from './useStores';
import { useTick } from './useTick';

/** Nothing on these screens is finer than an hour, and every midnight starts an interval. */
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

/**
 * Runs the memoized `createTask` in slices, so that thousands of events block no frame. Returns
 * undefined until the first result, and the previous result while it computes the next.
 */
function useInsightTask<Result>(createTask: (context: InsightContext) => PausableTask<Result>) {
  const { clock, diagnostics } = useStores();
  const deviceTimeZone = useDevice((device) => device.timeZone);
  const intervalIndex = useTick((nowMs) => Math.floor(nowMs / REFRESH_INTERVAL_MS));
  const [result, setResult] = useState<Result>();

  useEffect(() => {
    const task: PausableTask<Result | undefined> = createTask({
      nowMs: clock.getNowMs(),
      deviceTimeZone,
    });
    runInSlices(task).then(
      (value) => value && setResult(value),
      (error) => diagnostics.getState().logError('insights.compute', error),
    );
    // Ends an outdated task at its next slice.
    return () => void task.return(undefined);
  }, [createTask, clock, diagnostics, deviceTimeZone, intervalIndex]);
  return result;
}

export function useOverview() {
  const { event, reset } = useInsightTables();
  const { firstWeekday } = useLocale();
  return useInsightTask(
    useCallback(
      (context) => createOverviewTask({ event, reset }, { ...context, firstWeekday }),
      [event, reset, firstWeekday],
    ),
  );
}

export function useEventInsights(subject: EventRecord) {
  const { event, reset } = useInsightTables();
  const { workingWeekdays } = useEventDisplay(subject.id);
  return useInsightTask(
    useCallback(
      (context) => createEventInsightsTask({ event, reset }, subject, workingWeekdays, context),
      [event, reset, subject, workingWeekdays],
    ),
  );
}
