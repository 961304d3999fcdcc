import type { Page } from 'playwright-core';

export function createLink(page: Page, eventId: string) {
  return page.evaluate((id) => yonday.stores.shares.getState().createLink(id), eventId);
}

export async function subscribe(page: Page): Promise<void> {
  await page.evaluate(async () => {
    yonday.services.billing.setStatus('active');
    await yonday.stores.entitlement.getState().refresh();
  });
}
