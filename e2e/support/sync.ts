import { randomUUID } from 'node:crypto';

import type { Page } from 'playwright-core';

import { TEST_PASSWORD } from '../../dev/testLogins';
import type { RecordEdit } from '../../src/domain/records/recordTypes';

/** Long enough for 10,000 events. */
const SYNC_TIMEOUT_MS = 300_000;

interface Login {
  email: string;
  password: string;
}

/** Creates a new account in the Auth emulator. */
export async function signUp(page: Page): Promise<Login> {
  const login = { email: `${randomUUID().slice(0, 8)}@example.com`, password: TEST_PASSWORD };
  await page.evaluate((request) => yonday.services.auth.signUp(request), login);
  return login;
}

export function signIn(page: Page, login: Login): Promise<void> {
  return page.evaluate(
    (request) => yonday.services.auth.signIn({ provider: 'password', ...request }),
    login,
  );
}

export function saveEdits(page: Page, edits: RecordEdit[]): Promise<void> {
  // One string crosses into the page much faster than thousands of objects.
  return page.evaluate(
    (json) => yonday.stores.records.getState().save(JSON.parse(json)),
    JSON.stringify(edits),
  );
}

/** Cuts the browser context's real connection. The app learns of it as it would on a phone. */
export async function setOnline(page: Page, isOnline: boolean): Promise<void> {
  await page.context().setOffline(!isOnline);
  await page.waitForFunction(
    (expected) => yonday.stores.device.getState().isOnline === expected,
    isOnline,
  );
}

export async function waitUntilSynced(page: Page): Promise<void> {
  await page.waitForFunction(
    () => {
      const { isSyncing, pendingCount } = yonday.stores.sync.getState();
      const { lastSyncAt } = yonday.stores.settings.getState();
      return lastSyncAt !== null && !isSyncing && pendingCount === 0;
    },
    undefined,
    { timeout: SYNC_TIMEOUT_MS },
  );
}

export function waitForText(page: Page, text: string, timeoutMs = 30_000): Promise<unknown> {
  return page.waitForFunction((expected) => document.body.innerText.includes(expected), text, {
    timeout: timeoutMs,
  });
}
