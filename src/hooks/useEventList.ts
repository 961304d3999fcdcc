import { useCallback } from 'react';

import { type EventListQuery, listEvents } from '../domain/eventList';
import { useRecords } from './useRecords';
import { useTimedValue } from './useTick';

/** The ids of the matching events, in order. They are sorted again when an occurrence ends. */
export function useEventList({ filter, searchText, sortOrder }: EventListQuery): string[] {
  const event = useRecords(({ active }) => active.event);
  const eventOrder = useRecords(({ active }) => active.eventOrder);
  const reset = useRecords(({ active }) => active.reset);
  return useTimedValue(
    useCallback(
      (nowMs: number, timeZone: string) =>
        listEvents(
          { event, eventOrder, reset },
          { filter, searchText, sortOrder },
          nowMs,
          timeZone,
        ),
      [event, eventOrder, reset, filter, searchText, sortOrder],
    ),
  ).eventIds;
}
