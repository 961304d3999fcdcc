import { act, screen } from '@testing-library/react-native';

import { ThemeArtwork } from '../src/components/event/ThemeArtwork';
import { listAllRecords } from '../src/domain/records/recordTables';
import { signInTestUser } from './support/fakeCloud';
import { simulateTimeout } from './support/functionTimeout';
import { setPremium } from './support/premium';
import { advanceTime, press, renderApp, typeText } from './support/renderApp';
import { createTestServices } from './support/testServices';

const TRIP = { id: 'trip' };

const getEvent = ({ stores }) => stores.records.getState().active.event.get('trip');
const isPaywallOpen = () => screen.queryByLabelText(/^Widgets\. Free/) !== null;

async function setStoreStatus({ services }, status) {
  await act(async () => services.billing.setStatus(status));
  await advanceTime();
}

async function openPaywall(storeConfig = {}, params = undefined) {
  const app = await renderApp({ events: [TRIP] });
  await act(async () => app.services.billing.config.setState(storeConfig));
  await app.navigate('Paywall', params);
  return app;
}

describe('the Paywall', () => {
  test('names the feature that opened it', async () => {
    await openPaywall({}, { feature: 'widgets' });
    expect(screen.getByText('A widget for every day that matters')).toBeOnTheScreen();
  });

  test('compares the limits that the app enforces', async () => {
    await openPaywall();
    expect(screen.getByLabelText('Widgets. Free: 2. Premium: Unlimited.')).toBeOnTheScreen();
  });

  test('buys the selected plan', async () => {
    const plans = [
      { productId: 'single', title: 'Monthly', price: '2,99 €' },
      { productId: 'family', title: 'Family', price: '4,99 €' },
    ];
    const { stores } = await openPaywall({ plans });
    await press('Family, 4,99 € a month');
    await press('Subscribe');
    expect(stores.entitlement.getState().entitlement.productId).toBe('family');
  });

  test('cannot start a purchase while the prices load', async () => {
    await openPaywall({ delayMs: 3000 });
    expect(screen.getByText('Loading prices')).toBeOnTheScreen();
    expect(screen.getByLabelText('Subscribe')).toBeDisabled();
  });

  test('loads the plans on a retry after the store was unreachable', async () => {
    const { services } = await openPaywall({ isReachable: false });
    expect(screen.getByText(/can’t reach the store/)).toBeOnTheScreen();
    await act(async () => services.billing.config.setState({ isReachable: true }));
    await press('Try again');
    expect(screen.getByText(/Renews at €2.99 a month/)).toBeOnTheScreen();
  });

  test.each([
    ['cancelled', /haven’t been charged/],
    ['failed', /didn’t go through/],
    ['pending', /waiting for approval/],
  ])('explains a %s purchase', async (purchaseResult, expectedText) => {
    await openPaywall({ purchaseResult });
    await press('Subscribe');
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('closes when a pending purchase is approved', async () => {
    const app = await openPaywall({ purchaseResult: 'pending' });
    await press('Subscribe');
    await setStoreStatus(app, 'active');
    expect(isPaywallOpen()).toBe(false);
  });

  test('says when there is nothing to restore', async () => {
    await openPaywall();
    await press('Restore');
    expect(screen.getByText(/no active subscription/)).toBeOnTheScreen();
  });

  test('asks for a retry if getEntitlement times out during a restore', async () => {
    const app = await openPaywall();
    simulateTimeout(app.services, 'getEntitlement');
    await act(() => signInTestUser(app.stores));
    await press('Restore');
    expect(screen.getByText(/Check your connection and try again/)).toBeOnTheScreen();
  });

  test("takes a subscriber to the store's own page", async () => {
    const app = await renderApp({ prepare: setPremium });
    await app.navigate('Paywall');
    await press('Manage subscription');
    expect(app.services.billing.config.getState().managementOpenCount).toBe(1);
  });
});

describe('the ad on Home', () => {
  test('opens the Paywall, where it is not shown', async () => {
    await renderApp({ events: [TRIP] });
    await press('Test ad, Just your days, with no ads');
    expect(isPaywallOpen()).toBe(true);
    expect(screen.queryByTestId('home-ad')).toBeNull();
  });

  test('follows how the app is used once personalisation is allowed', async () => {
    const services = createTestServices({ settings: { adPersonalisation: true } });
    await renderApp({ services, events: Array(10).fill({}) });
    expect(screen.getByText('See the shape of your year')).toBeOnTheScreen();
  });

  test('is given no usage without personalisation', async () => {
    const services = createTestServices();
    const getAd = jest.spyOn(services.adSlot, 'getAd');
    await renderApp({ services, events: [TRIP] });
    expect(getAd.mock.lastCall[0]).toEqual({ isPersonalised: false });
  });

  test('is not shown in onboarding', async () => {
    const services = createTestServices({ settings: { onboardingCompleted: false } });
    await renderApp({ services, events: [TRIP] });
    expect(screen.queryByTestId('home-ad')).toBeNull();
  });

  test("is never requested while a slow store confirms a subscriber's first launch", async () => {
    const services = createTestServices();
    const getAd = jest.spyOn(services.adSlot, 'getAd');
    services.billing.setStatus('active');
    services.billing.config.setState({ delayMs: 1000 });
    await renderApp({ services, events: [TRIP] });
    await advanceTime(5000);
    expect(getAd).not.toHaveBeenCalled();
  });

  test('is never requested for a user who subscribed on another device', async () => {
    const services = createTestServices();
    const getAd = jest.spyOn(services.adSlot, 'getAd');
    services.backend.handlers.getEntitlement = () => ({
      premium: true,
      productId: 'yonday_premium_monthly',
      expiresAt: '2027-02-01T00:00:00.000Z',
    });
    await renderApp({ services, events: [TRIP], prepare: signInTestUser });
    expect(getAd).not.toHaveBeenCalled();
  });
});

describe('the themes gallery', () => {
  async function openGallery(event = TRIP) {
    const app = await renderApp({ events: [event] });
    await app.navigate('Themes');
    return app;
  }

  test("continues with a locked theme, on the user's own event, after a purchase", async () => {
    const app = await openGallery();
    await press('Aurora, a Premium theme');
    await press('Subscribe');
    await press('Apply to this event');
    expect(getEvent(app).themeId).toBe('aurora');
  });

  test('does not continue when the Paywall is closed', async () => {
    await openGallery();
    await press('Aurora, a Premium theme');
    await press('Close');
    expect(screen.queryByLabelText('Apply to this event')).toBeNull();
  });

  test('sets the theme for new events', async () => {
    const { stores } = await openGallery();
    await press('Dune');
    await press('Use for new events');
    expect(stores.settings.getState().defaultThemeId).toBe('dune');
  });

  test('brings back custom colours on undo', async () => {
    const app = await openGallery({ ...TRIP, colors: ['#112233'] });
    await press('Dune');
    await press('Apply to this event');
    await press('Undo');
    expect(getEvent(app)).toMatchObject({ themeId: 'sage', colors: ['#112233'] });
  });
});

describe('Settings', () => {
  test('continues to priority support after a purchase', async () => {
    const app = await renderApp();
    await app.navigate('Settings');
    await press('Priority support');
    await press('Subscribe');
    expect(app.navigation.getCurrentRoute().name).toBe('ReportIssue');
  });

  test('states the grace period while the store is unreachable', async () => {
    const app = await renderApp({ prepare: setPremium });
    await act(async () => app.services.billing.config.setState({ isReachable: false }));
    await app.navigate('Settings');
    expect(screen.getByText(/stays on for 7 days after the period ends/)).toBeOnTheScreen();
  });
});

describe('a subscription over time', () => {
  const buildWidget = (id) => ({
    type: 'widgetConfig',
    id,
    content: { eventId: 'trip', size: 'small', themeId: null, showSeconds: false },
  });
  const PREMIUM_CONTENT = [
    ...['first', 'second', 'third'].map(buildWidget),
    {
      type: 'reminder',
      id: 'reminder',
      content: { eventId: 'trip', offsetMinutes: 60, soundId: 'chime', enabled: true },
    },
    {
      type: 'capsule',
      id: 'capsule',
      content: {
        eventId: 'trip',
        message: 'Was it sunny?',
        mediaPaths: [],
        unlockAt: '2027-01-22T17:00:00.000Z',
        openedAt: null,
      },
    },
  ];

  /** What the user sees and hears on Home, in widgets and in notifications. */
  async function readExperience({ services, stores }) {
    await act(() => stores.widgets.getState().refresh());
    await act(() => stores.notifications.getState().reschedule());
    const { widgets } = JSON.parse(services.widgets.files.getState().json);
    const [cardArtwork] = screen.UNSAFE_getAllByType(ThemeArtwork.type);
    return {
      hasAd: screen.queryByTestId('home-ad') !== null,
      themeId: cardArtwork.props.theme.id,
      workingWidgetCount: widgets.filter(({ timelineId }) => timelineId !== null).length,
      soundIds: services.notifications.listPending().flatMap(({ soundId }) => soundId ?? []),
    };
  }

  test('a user goes from free to subscribed to lapsed to restored with nothing lost', async () => {
    const services = createTestServices();
    services.device.setPermission('notifications', 'granted');
    const app = await renderApp({ services, events: [TRIP] });
    const { records } = app.stores;
    const free = { hasAd: true, themeId: 'sage', soundIds: [] };
    const subscribed = {
      hasAd: false,
      themeId: 'ember',
      workingWidgetCount: 3,
      soundIds: ['chime'],
    };
    expect(await readExperience(app)).toMatchObject(free);

    await app.navigate('EventEditor', { eventId: 'trip' });
    await press('More themes');
    await press('Ember, a Premium theme');
    await press('Subscribe');
    await press('Save');
    await act(() => records.getState().save(PREMIUM_CONTENT));
    expect(await readExperience(app)).toEqual(subscribed);
    const subscribedRecords = listAllRecords(records.getState());

    await setStoreStatus(app, 'expired');
    expect(await readExperience(app)).toEqual({ ...free, workingWidgetCount: 2 });

    await setStoreStatus(app, 'restorable');
    await app.navigate('Paywall');
    await press('Restore');
    expect(await readExperience(app)).toEqual(subscribed);
    expect(listAllRecords(records.getState())).toEqual(subscribedRecords);
  });

  test('an event edited during a lapse keeps its premium theme', async () => {
    const app = await renderApp({ events: [{ ...TRIP, themeId: 'ember' }] });
    await app.navigate('EventEditor', { eventId: 'trip' });
    await typeText('Title', 'Lisbon');
    await press('Save');
    expect(getEvent(app)).toMatchObject({ title: 'Lisbon', themeId: 'ember' });
  });
});
