import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { setPremium } from '../support/premium';
import { advanceTime, press, renderApp, typeText } from '../support/renderApp';
import { addEvent } from '../support/testStores';
import { buildWidgetConfig } from '../support/widgetFixtures';

const EVENTS = [
  { id: 'a', title: 'Trip' },
  { id: 'b', title: 'Concert', targetAt: '2027-02-01T19:00:00.000Z' },
  { id: 'c', title: 'Exam', targetAt: '2027-03-01T08:00:00.000Z' },
];
const HIDDEN = { includeHiddenElements: true };

const getRouteName = ({ navigation }) => navigation.getState().routes.at(-1).name;
const listConfigs = ({ stores }) => [...stores.records.getState().active.widgetConfig.values()];
const listActivities = ({ services }) =>
  Object.values(services.liveActivities.system.getState().contents);

async function openWidgets(configs = [], { isPremium = false } = {}) {
  const app = await renderApp({
    events: EVENTS,
    async prepare(stores) {
      if (isPremium) await setPremium(stores);
      for (const config of configs) await stores.widgets.getState().saveConfig(config);
    },
  });
  await app.navigate('Tabs', { screen: 'Widgets' });
  return app;
}

test('acceptance check 6: the third widget of a free user opens the Paywall', async () => {
  const app = await openWidgets([buildWidgetConfig('a'), buildWidgetConfig('b')]);

  await press('New widget');

  expect(getRouteName(app)).toBe('Paywall');
  expect(listConfigs(app)).toHaveLength(2);
});

describe('Widgets Setup', () => {
  test('saves the chosen event, size, theme and seconds', async () => {
    const app = await openWidgets();
    await press('New widget');
    await press('Event, Trip');
    await typeText('Search events', 'conc');
    await press('Concert');
    await press('Large');
    await press('Ocean');
    await press('Show seconds');
    await press('Save');

    expect(listConfigs(app)).toMatchObject([
      { eventId: 'b', size: 'large', themeId: 'ocean', showSeconds: true },
    ]);
    expect(screen.getByLabelText('Concert, Large, 22 days to go')).toBeOnTheScreen();
  });

  test('edits a widget at the free limit', async () => {
    await openWidgets([buildWidgetConfig('a'), buildWidgetConfig('b')]);
    await press('Trip, Small, 12 days to go');
    await press('Medium');
    await press('Save');

    expect(screen.getByLabelText('Trip, Medium, 12 days to go')).toBeOnTheScreen();
  });

  test('removes a widget after a confirmation', async () => {
    await openWidgets([buildWidgetConfig('a')]);
    await press('Trip, Small, 12 days to go');
    await press('Remove widget');
    await press('Remove');

    expect(screen.getByText('See it at a glance')).toBeOnTheScreen();
  });

  test('ticks a preview that shows seconds', async () => {
    await openWidgets([buildWidgetConfig('a', { showSeconds: true })]);
    await advanceTime(5000);

    expect(screen.getByText('2:59:55', HIDDEN)).toBeOnTheScreen();
  });

  test('rebuilds the preview of an edited event only when its tab is focused again', async () => {
    const app = await openWidgets([buildWidgetConfig('a')]);
    await app.navigate('Tabs', { screen: 'Home' });
    await act(() => addEvent(app.stores, { id: 'a', title: 'Lisbon' }));
    expect(screen.queryByLabelText(/^Lisbon, Small/, HIDDEN)).toBeNull();

    await app.navigate('Tabs', { screen: 'Widgets' });

    expect(screen.getByLabelText(/^Lisbon, Small/)).toBeOnTheScreen();
  });

  test('shows Upgrade on the third widget after a lapse', async () => {
    const configs = EVENTS.map(({ id }) => buildWidgetConfig(id));
    const { stores } = await openWidgets(configs, { isPremium: true });
    await act(() => setPremium(stores, false));

    expect(screen.getByLabelText('Exam, Small, Upgrade')).toBeOnTheScreen();
  });

  test('offers a retry after a failed write', async () => {
    const { services } = await openWidgets([buildWidgetConfig('a')]);
    services.widgets.files.setState({ isFailing: true });
    await advanceTime(1000);
    services.widgets.files.setState({ isFailing: false });
    await press('Try again');

    expect(services.widgets.files.getState().json).toContain('Trip');
  });

  test('offers the exact-alarm setting while Android denies it', async () => {
    const { services, stores } = await openWidgets([buildWidgetConfig('a')]);
    await act(async () => {
      services.device.setPermission('exactAlarms', 'denied');
      await stores.notifications.getState().reschedule();
    });

    await press('Open Settings');

    expect(services.notifications.canScheduleExactAlarms()).toBe(true);
  });

  test('gives the installation steps of this platform', async () => {
    await openWidgets();
    await press('How to add a widget');

    const expectedStep = Platform.OS === 'ios' ? /tap Edit Widget/ : /drag a size/;
    expect(screen.getByText(expectedStep)).toBeOnTheScreen();
  });

  test('starts a widget for the event from its Detail screen', async () => {
    const app = await renderApp({ events: EVENTS });
    await app.navigate('EventDetail', { eventId: 'c' });
    await press('Widget');
    await press('New widget');

    expect(screen.getByLabelText('Event, Exam')).toBeOnTheScreen();
  });
});

describe('live activity', () => {
  async function startFromDetail(app, eventId) {
    await app.navigate('EventDetail', { eventId });
    await press('Go live');
    await press('Start live activity');
  }

  test('says until when it runs', async () => {
    await startFromDetail(await renderApp({ events: EVENTS }), 'a');
    await press('Live');

    expect(screen.getByText('Live on your lock screen until 23:00.')).toBeOnTheScreen();
  });

  test('stops from Detail', async () => {
    const app = await renderApp({ events: EVENTS });
    await startFromDetail(app, 'a');
    await press('Live');
    await press('Stop');

    expect(listActivities(app)).toEqual([]);
  });

  test('opens the Paywall for the second activity of a free user', async () => {
    const app = await renderApp({
      events: EVENTS,
      prepare: ({ liveActivities }) => liveActivities.getState().startActivity('a'),
    });
    await startFromDetail(app, 'b');

    expect(getRouteName(app)).toBe('Paywall');
  });

  test('points to Settings if the system denies it', async () => {
    const app = await renderApp({ events: EVENTS });
    app.services.liveActivities.system.setState({ isAllowed: false });
    await startFromDetail(app, 'a');

    expect(screen.getByLabelText('Open Settings')).toBeOnTheScreen();
  });
});
