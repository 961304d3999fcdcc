import { useReportError } from './useAction';
import { useStores } from './useStores';
import type { EventDisplay } from '../domain/records/eventDisplay';

export function useUpdateDisplay(eventId: string): (changes: Partial<EventDisplay>) => void {
  const { events } = useStores();
  const reportError = useReportError();
  return (changes) => void events.updateDisplay(eventId, changes).catch(reportError);
}
