import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { EventSchedule } from '../domain/records/event';
import { DEFAULT_EVENT_DISPLAY, type EventDisplay } from '../domain/records/eventDisplay';
import { getEventChildren } from '../domain/records/recordTables';
import type { EventChildType, EventRecord, StoredRecord } from '../domain/records/recordTypes';
import { getCounterSchedule } from '../domain/resets';
import type { RecordData } from '../stores/recordStore';
import { useStores } from './useStores';

/** `select` must return a stable value: a record, a table or a primitive. */
export function useRecords<Value>(select: (data: RecordData) => Value): Value {
  return useStore(useStores().records, select);
}

/** Undefined once the event is deleted, which can happen on another device at any time. */
export function useEvent(eventId: string): EventRecord | undefined {
  return useRecords(({ active }) => active.event.get(eventId));
}

export function useEventChildren<Type extends EventChildType>(
  type: Type,
  eventId: string,
): readonly StoredRecord<Type>[] {
  return useRecords(
    useShallow(({ active }: RecordData) => getEventChildren(active, type, eventId)),
  );
}

export function useEventDisplay(eventId: string): EventDisplay {
  return useRecords(({ active }) => active.eventDisplay.get(eventId) ?? DEFAULT_EVENT_DISPLAY);
}

export function useCounterSchedule(event: EventSchedule & { id: string }): EventSchedule {
  const resets = useEventChildren('reset', event.id);
  return useMemo(() => getCounterSchedule(event, resets), [event, resets]);
}
