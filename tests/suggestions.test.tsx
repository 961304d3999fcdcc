import { act, screen } from '@testing-library/react-native';

import { setPremium } from './support/premium';
import {
  buildCalendarEntry,
  changeSystemPermission,
  createServicesWithPermissions,
} from './support/reminders';
import { applyChange, press, renderApp } from './support/renderApp';

function createCalendarServices(permission = 'granted') {
  const services = createServicesWithPermissions({
    notifications: 'granted',
    calendar: permission,
  });
  services.calendar.contents.entries = [
    buildCalendarEntry({ title: 'Mum’s birthday' }),
    buildCalendarEntry({ title: 'Distant festival', startAt: '2028-02-01T00:00:00Z' }),
  ];
  return services;
}

async function renderSuggestions({ services = createCalendarServices(), ...options } = {}) {
  const app = await renderApp({ services, prepare: setPremium, ...options });
  await app.navigate('Suggestions');
  const listRecords = (type) => [...app.stores.records.getState().active[type].values()];
  return { ...app, listRecords };
}

async function restartOnSuggestions(services) {
  screen.unmount();
  await renderSuggestions({ services: { ...services } });
}

test('a free user gets the Paywall, and the calendar is not read', async () => {
  const services = createCalendarServices();
  const listEntries = jest.spyOn(services.calendar, 'listEntries');
  const app = await renderSuggestions({ services, prepare: undefined });
  await press('Unlock with Premium');

  expect(app.navigation.getCurrentRoute().name).toBe('Paywall');
  expect(listEntries).not.toHaveBeenCalled();
});

test('the explanation precedes the system prompt', async () => {
  const { services } = await renderSuggestions({
    services: createCalendarServices('undetermined'),
  });
  expect(services.calendar.system.promptCount).toBe(0);

  await press('Continue');
  expect(screen.getByText('Mum’s birthday')).toBeOnTheScreen();
});

test('entries beyond 12 months are not suggested', async () => {
  await renderSuggestions();
  expect(screen.queryByText('Distant festival')).toBeNull();
});

test('a denied permission shows an explanation and opens the system settings', async () => {
  const { services } = await renderSuggestions({ services: createCalendarServices('denied') });
  expect(screen.getByText('Calendar access is off')).toBeOnTheScreen();

  await press('Open Settings');
  expect(services.calendar.system.settingsOpenCount).toBe(1);
});

test('the calendar is read on return from the system settings', async () => {
  const { services } = await renderSuggestions({ services: createCalendarServices('denied') });
  await applyChange(() => changeSystemPermission(services.device, 'calendar', 'granted'));
  expect(screen.getByText('Mum’s birthday')).toBeOnTheScreen();
});

test('withdrawing the permission removes the entries and offers the system settings', async () => {
  const { services } = await renderSuggestions();

  await applyChange(() => changeSystemPermission(services.device, 'calendar', 'denied'));

  expect(screen.queryByText('Mum’s birthday')).toBeNull();
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

test('a failed read can be retried', async () => {
  const services = createCalendarServices();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  services.calendar.contents.isUnreadable = true;
  await renderSuggestions({ services });
  services.calendar.contents.isUnreadable = false;

  await press('Try again');
  expect(screen.getByText('Mum’s birthday')).toBeOnTheScreen();
});

test('accepting an entry creates the event with the proposed reminders', async () => {
  const { listRecords } = await renderSuggestions();
  await press('Add, Mum’s birthday');

  expect(listRecords('event')).toMatchObject([{ title: 'Mum’s birthday', repeat: 'yearly' }]);
  expect(listRecords('reminder')).toMatchObject([{ offsetMinutes: 10_080 }, { offsetMinutes: 0 }]);
});

test('accepting reminders for an existing event creates no event', async () => {
  const { listRecords } = await renderSuggestions({ events: [{ id: 'trip' }] });
  await press('Add, Trip');

  expect(listRecords('event')).toHaveLength(1);
  expect(listRecords('reminder')).toMatchObject([{ eventId: 'trip' }, { eventId: 'trip' }]);
});

test('an accepted entry does not return after its event is deleted', async () => {
  const { services, stores, listRecords } = await renderSuggestions();
  await press('Add, Mum’s birthday');
  await act(() => stores.events.setDeleted(listRecords('event')[0].id, true));
  await restartOnSuggestions(services);
  expect(screen.getByText('You’re all caught up')).toBeOnTheScreen();
});

test('a dismissal is remembered after a restart', async () => {
  const { services } = await renderSuggestions();
  await press('Dismiss, Mum’s birthday');
  await restartOnSuggestions(services);
  expect(screen.getByText('You’re all caught up')).toBeOnTheScreen();
});

test('a dismissal can be undone', async () => {
  await renderSuggestions();
  await press('Dismiss, Mum’s birthday');
  await press('Undo');
  expect(screen.getByText('Mum’s birthday')).toBeOnTheScreen();
});
