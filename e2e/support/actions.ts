import type { Page } from 'playwright-core';

import type { RootParams } from '../../src/navigation/routes';

/** Clicks the topmost visible control with this accessible name. */
export async function press(page: Page, label: string | RegExp): Promise<void> {
  await page.getByLabel(label, { exact: true }).filter({ visible: true }).last().click();
}

export async function navigate<Name extends keyof RootParams>(
  page: Page,
  name: Name,
  params?: RootParams[Name],
): Promise<void> {
  await page.evaluate((payload) => yonday.navigation.dispatch({ type: 'NAVIGATE', payload }), {
    name,
    params,
  });
}

/** The ids are sample-trip, -birthday, -sailing, -graduation, -habit, -wedding and -marathon. */
export async function loadSampleEvents(page: Page): Promise<void> {
  await page.evaluate(async () => {
    await yonday.loadSampleEvents();
    await yonday.stores.achievements.getState().checkProgress();
    yonday.stores.achievements.setState({ celebrationQueue: [] });
  });
}

/** Scrolls the topmost screen or sheet to its end. */
export async function scrollToEnd(page: Page): Promise<void> {
  await page.mouse.move(160, 500);
  await page.mouse.wheel(0, 5000);
}
