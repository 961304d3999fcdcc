import axe from 'axe-core';
import { chromium } from 'playwright-core';

import { findChromium } from '../dev/scripts/prerequisites';
import { createTranslate } from '../src/i18n/translate';
import { createSignedInClient } from '../tests/support/emulatorClient';
import { buildLinkVersion } from '../tests/support/shareLinks';

const TARGET_AT = '2031-01-22T17:00:00.000Z';

let browser;
beforeAll(async () => {
  browser = await chromium.launch({ executablePath: findChromium() });
});
afterAll(() => browser.close());

async function openPage({ event = {}, now, ...contextOptions } = {}) {
  const owner = await createSignedInClient();
  const version = buildLinkVersion({ targetAt: TARGET_AT, ...event });
  const { url } = await owner.call('createShareLink', { eventId: 'trip', ...version });

  const page = await browser.newPage({
    locale: 'en-GB',
    timezoneId: 'UTC',
    reducedMotion: 'reduce',
    ...contextOptions,
  });
  const requestUrls = [];
  const errors = [];
  page.on('request', (request) => requestUrls.push(request.url()));
  page.on('console', (message) => errors.push(message.text()));
  page.on('pageerror', (error) => errors.push(error.message));
  if (now) {
    await page.clock.install({ time: Date.parse(now) - 60_000 });
    await page.clock.pauseAt(now);
  }
  const response = await page.goto(url);
  const readCounter = async () =>
    (await page.getByRole('timer').textContent()).replace(/\s+/g, ' ').trim();
  return { page, url, response, requestUrls, errors, readCounter };
}

test('ticks, and switches to "since" at zero', async () => {
  const { page, readCounter } = await openPage({ now: '2031-01-22T16:59:58.000Z' });
  expect(await readCounter()).toBe('0 days to go 00 hours 00 minutes 02 seconds');
  await page.clock.runFor(3000);
  expect(await readCounter()).toBe('0 days since 00 hours 00 minutes 01 second');
});

test("shows the time in the viewer's zone", async () => {
  const { page } = await openPage({ timezoneId: 'Asia/Tokyo' });
  expect(await page.locator('time').textContent()).toMatch(/23 January 2031 at 0?2:00/);
});

test.each(['Pacific/Honolulu', 'Pacific/Auckland'])(
  'keeps an all-day date in %s',
  async (timezoneId) => {
    const { page } = await openPage({ event: { allDay: true }, timezoneId });
    expect(await page.locator('time').textContent()).toContain('22 January 2031');
  },
);

test('ticks in Arabic, with its digits and plural forms', async () => {
  const { page, readCounter } = await openPage({
    locale: 'ar-EG',
    now: '2031-01-19T17:00:00.000Z',
  });
  const t = createTranslate('ar', String);
  expect(await readCounter()).toContain(`٣ ${t('counter.countdown.days', { count: 3 })}`);
  await page.clock.runFor(1000);
  expect(await readCounter()).toContain(`٢ ${t('counter.countdown.days', { count: 2 })}`);
});

test('is readable without JavaScript', async () => {
  const { readCounter } = await openPage({ javaScriptEnabled: false });
  expect(await readCounter()).toMatch(/^[\d,]+ days? (to go|since) \d\d hours?/);
});

test('is one request of at most 50 KB', async () => {
  const { url, response, requestUrls } = await openPage();
  expect(requestUrls).toEqual([url]);
  expect((await response.request().sizes()).responseBodySize).toBeLessThanOrEqual(50_000);
});

test('keeps a title with markup as text, within its content security policy', async () => {
  const title = '</title><script>alert(1)</script>\n"';
  const { page, errors } = await openPage({ event: { title } });
  expect(await page.locator('h1').textContent()).toBe(title);
  expect(await page.locator('[property="og:title"]').getAttribute('content')).toBe(title);
  expect(errors).toEqual([]);
});

test('fits a title of 80 characters at 320 pixels', async () => {
  const viewport = { width: 320, height: 568 };
  const { page } = await openPage({ event: { title: 'W'.repeat(80) }, viewport });
  expect(await page.evaluate('document.documentElement.scrollWidth')).toBe(320);
});

test('has no accessibility violations', async () => {
  const { page } = await openPage();
  await page.evaluate(axe.source);
  expect((await page.evaluate('axe.run()')).violations).toEqual([]);
});

test('downloads the calendar file', async () => {
  const { page } = await openPage();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByText('Add to calendar').click(),
  ]);
  expect(download.suggestedFilename()).toBe('event.ics');
});
