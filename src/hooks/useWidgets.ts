import { useNavigation } from '@react-navigation/native';
import { useCallback, useContext, useMemo, useState } from 'react';

import type { WidgetConfig } from '../domain/records/widgetConfig';
import { floorToDay } from '../domain/time/localTime';
import { type CounterReading, readCounter } from '../domain/widgets/readCounter';
import type { SnapshotWidget, WidgetSnapshot } from '../domain/widgets/snapshot';
import { listWidgetConfigs } from '../domain/widgets/widgetConfigs';
import { buildSnapshot, type SnapshotBuild } from '../stores/widgets/buildSnapshot';
import type { DisplayContext } from '../stores/widgets/displayedEvent';
import { usePremiumGate } from './usePremiumGate';
import { useRecords } from './useRecords';
import { useDevice, useIsPremium, useLocale, useSettings, useStores } from './useStores';
import { TickingContext, useTick, useTimedValue } from './useTick';

export function useDisplayContext(): DisplayContext {
  const tables = useRecords(({ active }) => active);
  const locale = useLocale();
  const deviceTimeZone = useDevice((device) => device.timeZone);
  const isPremium = useIsPremium();
  const hidesTitles = useSettings((settings) => settings.hideTitlesOnLockScreen);
  return useMemo(
    () => ({ tables, locale, deviceTimeZone, isPremium, hidesTitles }),
    [tables, locale, deviceTimeZone, isPremium, hidesTitles],
  );
}

/** Oldest first. */
export function useWidgetConfigs(): WidgetConfig[] {
  const event = useRecords(({ active }) => active.event);
  const widgetConfig = useRecords(({ active }) => active.widgetConfig);
  return useMemo(() => listWidgetConfigs({ event, widgetConfig }), [event, widgetConfig]);
}

/** Keeps its value on an unfocused screen, so that a save elsewhere does not wait for a timeline. */
function useFocusedDisplayContext(): DisplayContext {
  const context = useDisplayContext();
  const isFocused = useContext(TickingContext);
  const [focusedContext, setFocusedContext] = useState(context);
  if (isFocused && focusedContext !== context) setFocusedContext(context);
  return focusedContext;
}

/** The snapshot that the widget store writes for `configs`, which must be memoized. */
export function useWidgetSnapshot(configs: WidgetConfig[]): SnapshotBuild {
  const context = useFocusedDisplayContext();
  const todayMs = useTick(floorToDay);
  return useMemo(() => buildSnapshot(context, configs, todayMs), [context, configs, todayMs]);
}

/** Null if the widget is locked. */
export function useCounterReading(
  snapshot: WidgetSnapshot,
  { timelineId }: SnapshotWidget,
): CounterReading | null {
  const timeline = timelineId === null ? undefined : snapshot.timelines[timelineId];
  return useTimedValue(
    useCallback(
      (nowMs: number, timeZone: string) => {
        const reading = timeline ? readCounter(timeline, nowMs, timeZone) : null;
        return { reading, endMs: reading?.endMs ?? Infinity };
      },
      [timeline],
    ),
  ).reading;
}

/** Returns a function that runs `action` if there is room for a widget, or else after the Paywall. */
export function useWidgetLimitGate(): (action: () => void) => void {
  const { widgets } = useStores();
  const requirePremium = usePremiumGate();
  return (action) =>
    widgets.getState().canAddConfig() ? action() : requirePremium('widgets', action);
}

/** Returns a function that opens the editor for a new widget, or for the user's first event. */
export function useAddWidget(eventId?: string): { hasEvents: boolean; addWidget(): void } {
  const navigation = useNavigation();
  const hasEvents = useRecords(({ active }) => active.event.size > 0);
  const requireRoom = useWidgetLimitGate();
  return {
    hasEvents,
    addWidget: () =>
      hasEvents
        ? requireRoom(() => navigation.navigate('WidgetEditor', { eventId }))
        : navigation.navigate('EventEditor'),
  };
}
