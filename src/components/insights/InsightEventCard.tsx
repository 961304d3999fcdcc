import type { EventRecord } from '../../domain/records/recordTypes';
import { useCounterSchedule, useEventDisplay } from '../../hooks/useRecords';
import { EventCard } from '../event/EventCard';

export function InsightEventCard({ event }: { event: EventRecord }) {
  const schedule = useCounterSchedule(event);
  const display = useEventDisplay(event.id);
  return <EventCard event={event} schedule={schedule} unitChoice={display} />;
}
