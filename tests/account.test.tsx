import { act, screen } from '@testing-library/react-native';

import { TEST_PASSWORD } from '../dev/testLogins';
import { OTHER_USER, signInTestUser, TEST_USER } from './support/fakeCloud';
import { advanceTime, applyChange, press, renderApp, typeText } from './support/renderApp';
import { dropResponse, exceedDeadline, refuseDeletedAccount } from './support/sync/syncedPhones';
import { TEST_NOW } from './support/testServices';

const getUser = ({ stores }) => stores.account.getState().user;
const countEvents = ({ stores }) => stores.records.getState().active.event.size;

async function openSignIn() {
  const app = await renderApp();
  await app.navigate('Settings');
  await press('Sign in');
  return app;
}

async function submitLogin({ email = TEST_USER.email, password = TEST_PASSWORD } = {}) {
  await typeText('Email', email);
  await typeText('Password', password);
  await press('Sign in');
}

/** The fake backend is unreachable, so the event stays pending. */
async function openSignedInSettings(user = TEST_USER) {
  const app = await renderApp({ events: [{}], prepare: (stores) => signInTestUser(stores, user) });
  await app.navigate('Settings');
  return app;
}

describe('signing in', () => {
  test('returns to Settings, which shows the account', async () => {
    await openSignIn();

    await submitLogin({ email: ` ${TEST_USER.email} ` });

    expect(screen.getByText(TEST_USER.email)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Password')).toBeNull();
  });

  test('works with a provider', async () => {
    await openSignIn();

    await press('Continue with Apple');

    expect(screen.getByText('Signed in with Apple')).toBeOnTheScreen();
  });

  test('explains a wrong password and keeps the address', async () => {
    await openSignIn();

    await submitLogin({ password: 'wrong-password' });

    expect(screen.getByText(/email and password don’t match/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue(TEST_USER.email)).toBeOnTheScreen();
  });

  test('explains an outage', async () => {
    const { services } = await openSignIn();
    act(() => services.device.overrides.setState({ isOnline: false }));

    await submitLogin();

    expect(screen.getByText(/can’t reach the server/)).toBeOnTheScreen();
  });

  test.each(['Cancel', 'Close'])('leaves the user signed out after %s', async (label) => {
    const app = await openSignIn();
    app.services.auth.delayMs = 2000;
    await submitLogin();
    expect(screen.getByText('Signing in…')).toBeOnTheScreen();

    await press(label);
    await advanceTime(2000);

    expect(getUser(app)).toBeNull();
  });
});

test('signing up shows the error of each field', async () => {
  await openSignIn();
  await press('New here? Create an account');
  await typeText('Email', 'first@example');
  await typeText('Password', 'short');

  await press('Create account');

  expect(screen.getByText(/Enter an email address/)).toBeOnTheScreen();
  expect(screen.getByText('Use at least 8 characters.')).toBeOnTheScreen();
});

test('a password reset needs only the address', async () => {
  const { services } = await openSignIn();
  await typeText('Email', TEST_USER.email);
  await press('Forgot your password?');

  await press('Send reset link');

  expect(services.auth.resetEmails).toEqual([TEST_USER.email]);
  expect(screen.getByText('Check your email')).toBeOnTheScreen();
});

describe('signing out', () => {
  test('warns of unsynced edits', async () => {
    await openSignedInSettings();

    await press('Sign out');

    expect(screen.getByText(/aren’t backed up yet/)).toBeOnTheScreen();
  });

  test.each([
    ['Keep on this phone', 1],
    ['Remove from this phone', 0],
  ])('with "%s" leaves %i events', async (label, eventCount) => {
    const app = await openSignedInSettings();
    await press('Sign out');

    await press(label);

    expect([getUser(app), countEvents(app)]).toEqual([null, eventCount]);
  });
});

test.each([
  ['Keep on this phone', 1],
  ['Remove from this phone', 0],
])('a different account that answers "%s" leaves %i events', async (label, eventCount) => {
  const app = await openSignedInSettings();
  await press('Sign out');
  await press('Keep on this phone');
  await press('Sign in');
  await submitLogin({ email: OTHER_USER.email });
  expect(screen.getByText('1 event from another account')).toBeOnTheScreen();

  await press(label);

  expect(countEvents(app)).toBe(eventCount);
  expect(screen.queryByText('1 event from another account')).toBeNull();
});

test('a deletion on another device is explained', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  const { services, stores } = await openSignedInSettings();
  services.backend.handlers.pushChanges = refuseDeletedAccount;

  await applyChange(stores.sync.getState().syncNow);

  expect(screen.getByText('Your account is deleted')).toBeOnTheScreen();
});

test('a login that Firebase has ended leads to the sign-in form', async () => {
  const { services, stores } = await openSignedInSettings();
  await applyChange(() => stores.settings.getState().update({ lastSyncAt: TEST_NOW }));
  await applyChange(() => services.auth.setUser(null));
  expect(screen.getByText('You’re signed out.')).toBeOnTheScreen();

  await press('Sign in');

  expect(screen.getByLabelText('Password')).toBeOnTheScreen();
  expect(screen.queryByText('You’re signed out.')).toBeNull();
});

describe('deleting the account', () => {
  async function openDeletion(user?) {
    const app = await openSignedInSettings(user);
    app.services.backend.handlers.deleteAccount = () => null;
    await press('Delete account');
    return app;
  }

  test('needs the password', async () => {
    await openDeletion();

    await press('Delete account');

    expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
  });

  test('keeps local events by default', async () => {
    const app = await openDeletion();
    await typeText('Confirm your password', TEST_PASSWORD);

    await press('Delete account');

    expect(screen.getByText('Your account is deleted')).toBeOnTheScreen();
    expect(countEvents(app)).toBe(1);
  });

  test('wipes local events on request', async () => {
    const app = await openDeletion({ ...TEST_USER, provider: 'google' });
    await press('Also remove from this phone');

    await press('Delete account');

    expect(countEvents(app)).toBe(0);
  });

  test.each([
    ['an outage', dropResponse],
    ['a timeout', exceedDeadline],
  ])('reports %s and stays signed in', async (_name, handler) => {
    const app = await openDeletion({ ...TEST_USER, provider: 'google' });
    app.services.backend.handlers.deleteAccount = handler;

    await press('Delete account');

    expect(screen.getByText(/couldn’t finish deleting/)).toBeOnTheScreen();
    expect(getUser(app)).not.toBeNull();
  });
});
