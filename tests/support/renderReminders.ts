import { createServicesWithPermissions } from './reminders';
import { renderApp } from './renderApp';

export const TRIP = { id: 'trip' };
export const RESCHEDULE_MS = 1000;

export async function renderReminders({ permissions, event, prepare } = {}) {
  const services = createServicesWithPermissions({ notifications: 'granted', ...permissions });
  const app = await renderApp({ services, events: [{ ...TRIP, ...event }], prepare });
  await app.navigate('Reminders', { eventId: TRIP.id });
  const listReminders = () => [...app.stores.records.getState().active.reminder.values()];
  return { ...app, ...services, listReminders };
}
