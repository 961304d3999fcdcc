import type { Page } from 'playwright-core';

import type { FakeSubscriptionStatus } from '../../dev/fakeBilling';

/** Sets the fake store's subscription, and waits until the app reflects it. */
export async function setSubscription(page: Page, status: FakeSubscriptionStatus): Promise<void> {
  await page.evaluate(async (value) => {
    yonday.services.billing.setStatus(value);
    await yonday.stores.entitlement.getState().refresh();
  }, status);
}
