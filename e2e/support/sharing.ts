import type { Page } from 'playwright-core';

export function createLink(page: Page, eventId: string) {
  return page.evaluate((id) => yonday.stores.shares.getState().createLink(id), eventId);
}
