import type { Page } from 'playwright-core';

import type { AuthUser } from '../../src/services/auth/AuthService';
import { loadSampleEvents, navigate, press } from '../support/actions';
import type { Scene } from '../support/Scene';

/** Replaces the requests that the scenes make, so that they need no emulators. */
async function stubCloud(page: Page) {
  await page.evaluate(() => {
    const { auth, backend } = yonday.stores.services;
    auth.signIn = () => new Promise(() => undefined);
    auth.sendPasswordReset = async () => undefined;
    auth.reauthenticate = async () => ({});
    backend.subscribeToRevision = () => () => undefined;
    backend.call = (name) =>
      name === 'deleteAccount' ? Promise.resolve(null) : new Promise(() => undefined);
  });
}

async function setUser(page: Page, uid: string, provider: AuthUser['provider']) {
  await page.evaluate(
    (user) => {
      yonday.stores.services.auth.getUser = async () => user;
      return yonday.stores.account.getState().refresh();
    },
    { uid, email: `${uid}@example.com`, provider },
  );
}

async function fillLogin(page: Page, email: string, password: string) {
  await page.locator('input[autocomplete=email]').fill(email);
  await page.locator('input[type=password]').fill(password);
}

export const scenes: Scene[] = [
  {
    name: 'account-sign-in',
    async run(page, capture) {
      await stubCloud(page);
      await navigate(page, 'SignIn');
      await capture('account-sign-in');
      await press(page, 'New here? Create an account');
      await fillLogin(page, 'first@example', 'short');
      await press(page, 'Create account');
      await capture('account-sign-up-invalid');

      await press(page, 'Back to sign in');
      await fillLogin(page, 'first@example.com', 'password');
      await press(page, 'Sign in');
      await capture('account-sign-in-slow');
      await press(page, 'Cancel');

      await press(page, 'Forgot your password?');
      await capture('account-reset');
      await press(page, 'Send reset link');
      await capture('account-reset-sent');

      await press(page, 'Back to sign in');
      await page.evaluate(() => yonday.stores.device.setState({ isOnline: false }));
      await capture('account-sign-in-offline');
    },
  },
  {
    name: 'account-settings',
    async run(page, capture) {
      await stubCloud(page);
      await loadSampleEvents(page);
      await navigate(page, 'Settings');
      await setUser(page, 'first', 'apple');
      await capture('account-signed-in');
      await press(page, 'Sign out');
      await capture('account-sign-out');
      await press(page, 'Cancel');

      await setUser(page, 'second', 'password');
      await capture('account-foreign-events');
      await press(page, 'Keep on this phone');

      await page.evaluate(() => yonday.stores.entitlement.setState({ isPremium: true }));
      await press(page, 'Delete account');
      await capture('account-delete');
      await page.locator('input[type=password]').fill('password');
      await press(page, 'Delete account');
      await capture('account-deleted');
    },
  },
  {
    name: 'account-signed-out',
    async run(page, capture) {
      await loadSampleEvents(page);
      for (const reason of ['accountDeleted', 'signInRevoked']) {
        await page.evaluate(
          (signOutReason) =>
            yonday.stores.records.getState().commit(() => ({ deviceValues: { signOutReason } })),
          reason,
        );
        await capture(`account-signed-out-${reason}`);
      }
    },
  },
];
