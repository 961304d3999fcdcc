import { act, screen, within } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { StyleSheet } from 'react-native';

import { DELETION_DELAY_MS } from '../../src/stores/shareStore';
import { signInTestUser, TEST_USER } from '../support/fakeCloud';
import { simulateTimeout } from '../support/functionTimeout';
import { setPremium } from '../support/premium';
import { advanceTime, press, renderApp } from '../support/renderApp';
import { buildLinkVersion, serveLinks } from '../support/shareLinks';
import { createTestServices } from '../support/testServices';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const HIDDEN = { includeHiddenElements: true };
const PENDING_TEXT = /1 link still works/;

async function renderWithServer({ isSignedIn = true, events = [{ id: 'trip' }] } = {}) {
  const services = createTestServices();
  const serverLinks = serveLinks(services);
  if (isSignedIn) services.auth.setUser(TEST_USER);
  const app = await renderApp({ services, events });
  async function setOnline(isOnline) {
    await act(async () => services.device.overrides.setState({ isOnline }));
    await advanceTime();
  }
  return { ...app, serverLinks, setOnline };
}

async function openShareSheet(options) {
  const app = await renderWithServer(options);
  await app.navigate('Share', { eventId: 'trip' });
  return app;
}

async function openSheetWithLink() {
  const app = await openShareSheet();
  await press('Create a live link');
  return { ...app, slug: [...app.serverLinks.keys()][0] };
}

async function revokeLink() {
  await press('Stop sharing this link');
  await press('Stop sharing');
}

const getCapturedCard = () => screen.getByTestId('captured-card', HIDDEN);
const findWatermark = () => within(getCapturedCard()).queryByText('Made with Yonday', HIDDEN);
const getRouteName = (app) => app.navigation.getState().routes.at(-1).name;

describe('the share sheet', () => {
  test('acceptance check 7: the watermark is locked on until the user subscribes', async () => {
    const app = await openShareSheet();
    expect(findWatermark()).not.toBeNull();

    await press('Watermark, Premium');
    expect(getRouteName(app)).toBe('Paywall');
    expect(findWatermark()).not.toBeNull();

    await act(() => setPremium(app.stores));
    expect(findWatermark()).toBeNull();
  });

  test('shares a PNG while signed out and offline', async () => {
    const app = await openShareSheet({ isSignedIn: false });
    await app.setOnline(false);
    await press('Share image');
    expect(app.services.fileSharing.sharedFiles).toMatchObject([{ mimeType: 'image/png' }]);
  });

  test('counts a share toward the badge', async () => {
    const app = await openShareSheet();
    const recordShare = jest.fn();
    await act(async () => app.stores.achievements.setState({ recordShare }));
    await press('Share image');
    expect(recordShare).toHaveBeenCalledTimes(1);
  });

  test('captures a story in 9:16', async () => {
    await openShareSheet();
    await press('Story');
    const { width, height } = StyleSheet.flatten(
      getCapturedCard().findByProps({ collapsable: false }).props.style,
    );
    expect(width / height).toBeCloseTo(9 / 16);
  });

  test('reports a failed capture', async () => {
    const app = await openShareSheet();
    app.services.cardCapture.capturePng = () => Promise.reject(new Error('Out of memory'));
    await press('Share image');
    await advanceTime(100);
    expect(screen.getByText(/couldn’t be shared/)).toBeOnTheScreen();
  });

  test('offers a link after sign-in', async () => {
    const app = await openShareSheet({ isSignedIn: false });
    await press('Sign in to create a link');
    expect(getRouteName(app)).toBe('SignIn');

    await act(() => signInTestUser(app.stores));
    await app.navigate('Share', { eventId: 'trip' });
    expect(screen.getByLabelText('Create a live link')).toBeOnTheScreen();
  });

  test('copies the link', async () => {
    const { slug } = await openSheetWithLink();
    await press('Copy link, 0 views');
    expect(setStringAsync).toHaveBeenLastCalledWith(`https://yonday.example/s/${slug}`);
  });

  test('keeps the link if the confirmation is cancelled', async () => {
    const { serverLinks } = await openSheetWithLink();
    await press('Stop sharing this link');
    await press('Cancel');
    expect(serverLinks.size).toBe(1);
  });

  test('shows an offline revocation as pending', async () => {
    const app = await openSheetWithLink();
    await app.setOnline(false);
    await revokeLink();
    expect(screen.getAllByText(PENDING_TEXT).length).toBeGreaterThan(0);
  });
});

test('Home shows the link of an event that was deleted offline as pending', async () => {
  const app = await renderWithServer();
  await act(() => app.stores.shares.getState().createLink('trip'));
  await app.setOnline(false);
  await act(() => app.stores.events.setDeleted('trip', true));
  await advanceTime(DELETION_DELAY_MS);
  expect(screen.getByText(PENDING_TEXT)).toBeOnTheScreen();
});

test('Home offers sign-in for a revocation that is pending after sign-out', async () => {
  const app = await renderWithServer();
  await act(() => app.stores.shares.getState().createLink('trip'));
  await act(() => signInTestUser(app.stores, null));
  await act(() => app.stores.events.setDeleted('trip', true));
  await advanceTime(DELETION_DELAY_MS);
  await press('Sign in');
  expect(getRouteName(app)).toBe('SignIn');
});

describe('a timeout', () => {
  test('of createShareLink asks the user to try again', async () => {
    const app = await openShareSheet();
    simulateTimeout(app.services, 'createShareLink');
    await press('Create a live link');
    await advanceTime(100);
    expect(screen.getByText(/couldn’t be created\. Please try again/)).toBeOnTheScreen();
  });

  test('of updateShareLink shows the edit as pending', async () => {
    const { services, stores } = await openSheetWithLink();
    simulateTimeout(services, 'updateShareLink');
    const edit = { type: 'event', id: 'trip', content: { title: 'Lisbon' } };
    await act(() => stores.records.getState().save([edit]));
    await advanceTime();
    expect(screen.getByText(/They’ll be sent automatically/)).toBeOnTheScreen();
  });

  test('of revokeShareLink says that the link still works', async () => {
    const app = await openSheetWithLink();
    simulateTimeout(app.services, 'revokeShareLink');
    await revokeLink();
    expect(screen.getByText(PENDING_TEXT)).toBeOnTheScreen();
  });

  test('of listShareLinks keeps the list and offers a retry', async () => {
    const app = await openSheetWithLink();
    simulateTimeout(app.services, 'listShareLinks');
    await app.navigate('SharedLinks');
    expect(screen.getByLabelText(/, 0 views$/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Try again')).toBeOnTheScreen();
  });
});

describe("another device's link", () => {
  async function renderWithRemoteLink(options) {
    const app = await renderWithServer({ events: [], ...options });
    const request = { eventId: 'remote', ...buildLinkVersion({ title: 'Concert' }) };
    return { ...app, slug: app.services.backend.handlers.createShareLink(request).slug };
  }

  test('can be revoked from the list of links', async () => {
    const app = await renderWithRemoteLink();
    await app.navigate('SharedLinks');
    await press('Concert, 0 views');
    await revokeLink();
    expect(screen.getByText('No shared links')).toBeOnTheScreen();
  });

  test('opens when the connection returns', async () => {
    const app = await renderWithRemoteLink({ isSignedIn: false });
    await app.setOnline(false);
    await app.navigate('SharedEvent', { slug: app.slug });
    expect(screen.getByText('You’re offline')).toBeOnTheScreen();

    await app.setOnline(true);
    expect(screen.getByLabelText(/12 days, \d hours until Concert/)).toBeOnTheScreen();
  });

  test('opens on a retry after a timeout', async () => {
    const app = await renderWithRemoteLink({ isSignedIn: false });
    const endTimeout = simulateTimeout(app.services, 'getSharedEvent');
    await app.navigate('SharedEvent', { slug: app.slug });

    endTimeout();
    await press('Try again');
    expect(screen.getByText('Concert')).toBeOnTheScreen();
  });

  test("is copied under a new id, so that sync cannot replace the account's original", async () => {
    const app = await renderWithRemoteLink();
    await act(() => app.stores.shares.getState().synchronize());
    await app.navigate('SharedEvent', { slug: app.slug });
    await press('Add to my events');
    expect([...app.stores.records.getState().active.event.keys()]).toEqual([`shared-${app.slug}`]);
  });

  test('is added to my events only once', async () => {
    const app = await renderWithRemoteLink({ isSignedIn: false });
    await app.navigate('SharedEvent', { slug: app.slug });
    await press('Add to my events');
    await app.navigate('SharedEvent', { slug: app.slug });
    await press('View in my events');
    expect([...app.stores.records.getState().active.event.values()]).toMatchObject([
      { title: 'Concert', targetAt: '2027-01-22T17:00:00.000Z' },
    ]);
  });
});

test('acceptance check 9: the app says that a revoked link is no longer shared', async () => {
  const app = await openSheetWithLink();
  await revokeLink();
  await app.navigate('SharedEvent', { slug: app.slug });
  expect(screen.getByText('This event is no longer shared')).toBeOnTheScreen();
});
