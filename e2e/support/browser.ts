import { type BrowserContextOptions, chromium, type Page } from 'playwright-core';

import { findChromium } from '../../dev/scripts/prerequisites';
import type { Settings } from '../../src/domain/settings';
import { servePreview } from './preview';

/** 09:41 in Berlin, with the sample trip 12 days and 3 hours away. */
export const PREVIEW_NOW = '2027-01-10T08:40:52.000Z';

export interface PhoneOptions extends BrowserContextOptions {
  /** Null uses the real clock, which the emulators share. */
  now?: string | null;
  settings?: Partial<Settings>;
  path?: string;
}

export type PhoneBrowser = Awaited<ReturnType<typeof launchPhoneBrowser>>;

export async function waitForApp(page: Page): Promise<void> {
  await page.waitForFunction(() => globalThis.yonday !== undefined);
}

/** Serves the bundle in dev/dist. Each `openPhone` is a separate device with its own storage. */
export async function launchPhoneBrowser() {
  const preview = await servePreview();
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-gpu', '--disable-quic'],
  });

  async function openPhone({
    now = PREVIEW_NOW,
    settings,
    path = '/',
    ...contextOptions
  }: PhoneOptions = {}): Promise<Page> {
    const context = await browser.newContext({
      viewport: { width: 390, height: 844 },
      locale: 'en-GB',
      timezoneId: 'Europe/Berlin',
      reducedMotion: 'reduce',
      ...contextOptions,
    });
    const globals = {
      testOptions: { now },
      emulatorAddress: JSON.parse(process.env.EXPO_PUBLIC_EMULATOR_ADDRESS ?? 'null'),
    };
    // tsx wraps named functions in `__name`, also inside `page.evaluate` callbacks.
    await context.addInitScript(
      `Object.assign(globalThis, ${JSON.stringify(globals)}, { __name: (value) => value });
       localStorage.settings ??= ${JSON.stringify(JSON.stringify({ onboardingCompleted: true, ...settings }))};`,
    );
    const page = await context.newPage();
    page.on('pageerror', (error) => console.error(error));
    await page.goto(preview.url + path);
    await waitForApp(page);
    return page;
  }

  async function close(): Promise<void> {
    await browser.close();
    preview.close();
  }

  return { openPhone, close };
}
