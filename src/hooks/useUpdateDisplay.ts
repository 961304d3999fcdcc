import type { EventDisplay } from '../domain/records/eventDisplay';
import { useReportError } from './useAction';
import { useStores } from './useStores';

export function useUpdateDisplay(eventId: string): (changes: Partial<EventDisplay>) => void {
  const { events } = useStores();
  const reportError = useReportError();
  return (changes) => void events.updateDisplay(eventId, changes).catch(reportError);
}
