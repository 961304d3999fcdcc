import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  addReminder,
  changeSystemPermission,
  createServicesWithPermissions,
  toFireTimes,
} from '../support/reminders';
import { advanceTime, applyChange, press, renderApp, typeText } from '../support/renderApp';
import { renderReminders, RESCHEDULE_MS, TRIP } from '../support/renderReminders';

const addDayBeforeReminder = (stores) => addReminder(stores, TRIP.id);
const getDayBeforeSwitch = () => screen.getByRole('switch', { name: 'Reminder, 1 day before' });

async function enterCustomOffset(countText, unitLabel) {
  await press('Add a reminder');
  await press('Custom');
  await typeText('How long before', countText);
  await press(unitLabel);
  await press('Done');
}

test('acceptance check 4: a reminder for 1 minute ahead arrives while offline', async () => {
  const { device, notifications } = await renderReminders({
    event: { targetAt: '2027-01-10T14:02:00.000Z' },
  });
  await act(async () => device.overrides.setState({ isOnline: false }));

  await enterCustomOffset('1', 'Minutes');
  await advanceTime(55_000);
  expect(notifications.listDelivered()).toEqual([]);

  await advanceTime(5000);
  expect(notifications.listDelivered()).toMatchObject([
    { title: 'Trip', body: '1 minute to go · Sun 10 Jan · 15:02' },
  ]);
});

test('acceptance check 5: with permission denied, a reminder is saved as disabled and a settings banner appears', async () => {
  const { notifications, listReminders } = await renderReminders({
    permissions: { notifications: 'denied' },
  });

  await press('Add a reminder');
  await press('Done');
  await advanceTime(RESCHEDULE_MS);

  expect(listReminders()).toHaveLength(1);
  expect(getDayBeforeSwitch()).not.toBeChecked();
  expect(notifications.listPending()).toEqual([]);
  expect(screen.getByText(/Notifications are off for Yonday/)).toBeOnTheScreen();
  await press('Open Settings');
  expect(notifications.system.settingsOpenCount).toBe(1);
});

describe('permissions', () => {
  test('granting permission in the system settings turns a disabled reminder on', async () => {
    const { device } = await renderReminders({
      permissions: { notifications: 'denied' },
      prepare: addDayBeforeReminder,
    });
    await applyChange(() => changeSystemPermission(device, 'notifications', 'granted'));

    expect(getDayBeforeSwitch()).toBeChecked();
    expect(screen.queryByText(/Notifications are off/)).toBeNull();
  });

  test.each([
    ['notifications', /Notifications are off for Yonday/],
    ['exactAlarms', /may be up to an hour late/],
  ])(
    'withdrawing %s keeps the reminder and offers the system settings',
    async (name, expectedText) => {
      const { device, listReminders } = await renderReminders({ prepare: addDayBeforeReminder });

      await applyChange(() => changeSystemPermission(device, name, 'denied'));

      expect(listReminders()).toMatchObject([{ enabled: true }]);
      expect(screen.getByText(expectedText)).toBeOnTheScreen();
      expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
    },
  );

  test('the explanation precedes the system prompt', async () => {
    const { notifications } = await renderReminders({
      permissions: { notifications: 'undetermined' },
    });
    await press('1 day before');
    expect(notifications.system.promptCount).toBe(0);

    await press('Continue');
    expect(notifications.listPending()).toHaveLength(1);
  });

  test('"Not now" keeps the reminder and shows no system prompt', async () => {
    const { notifications, listReminders } = await renderReminders({
      permissions: { notifications: 'undetermined' },
    });
    await press('1 day before');
    await press('Not now');

    expect(listReminders()).toHaveLength(1);
    expect(notifications.system.promptCount).toBe(0);
  });

  test('the first reminder requests exact alarms', async () => {
    const { notifications } = await renderReminders({ permissions: { exactAlarms: 'denied' } });
    await press('1 day before');
    expect(screen.getByText('Get reminders on time')).toBeOnTheScreen();

    await press('Open Settings');
    expect(notifications.canScheduleExactAlarms()).toBe(true);
  });

  test('after exact alarms are declined, a banner replaces the dialog', async () => {
    await renderReminders({ permissions: { exactAlarms: 'denied' } });
    await press('1 day before');
    await press('Not now');
    await press('Add a reminder');
    await press('Done');

    expect(screen.queryByText('Get reminders on time')).toBeNull();
    expect(screen.getByText(/may be up to an hour late/)).toBeOnTheScreen();
  });
});

describe('the list', () => {
  test.each([
    ['its next time', {}, 'Thu 21 Jan · 18:00'],
    ['a past time', { targetAt: '2027-01-11T08:00:00.000Z' }, 'This time has passed'],
    ['an archived event', { archived: true }, 'Paused while the event is archived'],
  ])('a row reports %s', async (_description, event, expectedText) => {
    await renderReminders({ event, prepare: addDayBeforeReminder });
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('switching a reminder off cancels its notification', async () => {
    const { notifications } = await renderReminders({ prepare: addDayBeforeReminder });
    await advanceTime(RESCHEDULE_MS);
    await press('Reminder, 1 day before');
    await advanceTime(RESCHEDULE_MS);
    expect(notifications.listPending()).toEqual([]);
  });

  test.each([
    ['above the limit', '366', 'Enter a whole number from 0 to 365.'],
    ['already in use', '1', 'This event already has that reminder.'],
  ])('an offset %s shows an error and is not saved', async (_description, text, expectedError) => {
    const { listReminders } = await renderReminders({ prepare: addDayBeforeReminder });
    await enterCustomOffset(text, 'Days');

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(listReminders()).toHaveLength(1);
  });

  test('a failed save keeps the sheet open with its input', async () => {
    const { databaseFile } = await renderReminders();
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    databaseFile.sqlite.pragma('query_only = true');
    await enterCustomOffset('5', 'Hours');
    expect(screen.getByDisplayValue('5')).toBeOnTheScreen();
  });

  test('a removal can be undone', async () => {
    const { listReminders } = await renderReminders({ prepare: addDayBeforeReminder });
    await press('1 day before');
    await press('Remove reminder');
    expect(listReminders()).toEqual([]);

    await press('Undo');
    expect(listReminders()).toHaveLength(1);
  });

  test('the Editor stores a reminder only when the event is saved', async () => {
    const { navigate, listReminders } = await renderReminders();
    await navigate('EventEditor', { eventId: TRIP.id });
    await press('At the time');
    expect(listReminders()).toEqual([]);

    await press('Save');
    expect(listReminders()).toMatchObject([{ offsetMinutes: 0 }]);
  });

  test('the milestone switch schedules the next milestone', async () => {
    const { notifications } = await renderReminders();
    await press('Milestone notifications');
    await advanceTime(RESCHEDULE_MS);
    expect(toFireTimes(notifications.listPending())[0]).toBe('2027-01-15T17:00:00.000Z');
  });
});

test('Detail summarises the enabled reminders', async () => {
  const { stores, navigate } = await renderReminders({ prepare: addDayBeforeReminder });
  await act(() => addReminder(stores, TRIP.id, { offsetMinutes: 0 }));
  await navigate('EventDetail', { eventId: TRIP.id });
  expect(screen.getByRole('button', { name: 'Reminders, 1 day before, +1' })).toBeOnTheScreen();
});

describe('Settings', () => {
  async function renderSettings(options) {
    const app = await renderReminders(options);
    await app.navigate('Settings');
    return app;
  }

  test('the all-day reminder time moves a scheduled reminder', async () => {
    const { notifications } = await renderSettings({
      event: { allDay: true },
      prepare: addDayBeforeReminder,
    });

    await press('All-day reminder time, 09:00');
    fireEvent(screen.getByLabelText('Hour'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
    await press('Done');
    await advanceTime(RESCHEDULE_MS);

    expect(toFireTimes(notifications.listPending())).toEqual(['2027-01-21T09:00:00.000Z']);
  });

  test('the Notifications row requests an undetermined permission', async () => {
    await renderSettings({ permissions: { notifications: 'undetermined' } });
    await press('Notifications, Off');
    expect(screen.getByRole('button', { name: 'Notifications, On' })).toBeOnTheScreen();
  });

  test('the Notifications row opens the system settings after a denial', async () => {
    const { notifications } = await renderSettings({ permissions: { notifications: 'denied' } });
    await press('Notifications, Off');
    expect(notifications.system.settingsOpenCount).toBe(1);
  });

  test.each([
    ['Sounds and haptics, Premium', 'Sounds'],
    ['Suggestions, Premium', 'Suggestions'],
  ])('"%s" opens %s', async (label, expectedRouteName) => {
    const { navigation } = await renderSettings();
    await press(label);
    expect(navigation.getCurrentRoute().name).toBe(expectedRouteName);
  });
});

describe('a tap on a notification', () => {
  const listRouteNames = (app) => app.navigation.getState().routes.map((route) => route.name);

  test.each([
    ['event', ['Tabs', 'EventDetail']],
    ['capsule', ['Tabs', 'EventDetail', 'Capsule']],
  ])('opens the %s from a cold start', async (targetScreen, expectedRouteNames) => {
    const services = createServicesWithPermissions({ notifications: 'granted' });
    services.notifications.simulateTap({ target: { screen: targetScreen, eventId: TRIP.id } });
    const app = await renderApp({ services, events: [TRIP] });
    expect(listRouteNames(app)).toEqual(expectedRouteNames);
  });

  test('puts Home beneath the event if another tab was open', async () => {
    const app = await renderApp({ events: [TRIP] });
    await app.navigate('Tabs', { screen: 'Badges' });
    const target = { screen: 'event', eventId: TRIP.id };
    await act(async () => app.services.notifications.simulateTap({ target }));
    await act(async () => app.navigation.goBack());
    expect(app.navigation.getCurrentRoute().name).toBe('Home');
  });
});
