import { randomUUID } from 'node:crypto';

import type { Page } from 'playwright-core';

import { TEST_PASSWORD } from '../../dev/testLogins';

/** Needs the emulators. */
export async function signUp(page: Page): Promise<void> {
  const login = { email: `${randomUUID()}@example.com`, password: TEST_PASSWORD };
  await page.evaluate(async (request) => {
    await yonday.services.auth.signUp(request);
    await yonday.stores.account.getState().refresh();
  }, login);
}

export function createLink(page: Page, eventId: string) {
  return page.evaluate((id) => yonday.stores.shares.getState().createLink(id), eventId);
}

export async function subscribe(page: Page): Promise<void> {
  await page.evaluate(async () => {
    yonday.services.billing.setStatus('active');
    await yonday.stores.entitlement.getState().refresh();
  });
}

export async function setOnline(page: Page, isOnline: boolean): Promise<void> {
  await page.evaluate(
    (value) => yonday.services.device.overrides.setState({ isOnline: value }),
    isOnline,
  );
}
