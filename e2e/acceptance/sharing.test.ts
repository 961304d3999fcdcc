import { readFileSync } from 'node:fs';

import { PNG } from 'pngjs';

import { loadSampleEvents, navigate, press } from '../support/actions';
import { launchPhoneBrowser } from '../support/browser';
import { setSubscription } from '../support/premium';
import { createLink } from '../support/sharing';
import { signUp } from '../support/sync';

let browser;
beforeAll(async () => {
  browser = await launchPhoneBrowser();
});
afterAll(() => browser.close());

async function openShareSheet(options) {
  const page = await browser.openPhone({ deviceScaleFactor: 3, ...options });
  await loadSampleEvents(page);
  await navigate(page, 'Share', { eventId: 'sample-trip' });
  return page;
}

async function shareImage(page) {
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Share image')]);
  return PNG.sync.read(readFileSync(await download.path()));
}

/** The ridges at the bottom of the card are dark, so only the watermark's text is near white. */
function countWatermarkPixels({ width, height, data }) {
  const bottomBand = data.subarray(4 * width * Math.floor(height * 0.88));
  let pixelCount = 0;
  for (let offset = 0; offset < bottomBand.length; offset += 4) {
    if (Math.min(...bottomBand.subarray(offset, offset + 3)) > 220) pixelCount += 1;
  }
  return pixelCount;
}

test('acceptance check 7: the shared image has a watermark until the user subscribes', async () => {
  const page = await openShareSheet();
  expect(countWatermarkPixels(await shareImage(page))).toBeGreaterThan(1000);

  await setSubscription(page, 'active');
  expect(countWatermarkPixels(await shareImage(page))).toBe(0);
});

test('a story is 1080 by 1920 pixels on a screen of lower density', async () => {
  const page = await openShareSheet({ deviceScaleFactor: 2 });
  await press(page, 'Story');
  expect(await shareImage(page)).toMatchObject({ width: 1080, height: 1920 });
});

test('acceptance check 9: the page and the app say that a revoked link is no longer shared', async () => {
  const owner = await openShareSheet({ now: null, deviceScaleFactor: 1 });
  await signUp(owner);
  const { url, slug } = await createLink(owner, 'sample-trip');
  const viewer = await owner.context().newPage();
  await viewer.goto(url);
  expect(await viewer.locator('h1').textContent()).toBe('Trip to Lisbon');

  await press(owner, 'Stop sharing this link');
  await press(owner, 'Stop sharing');
  await owner.getByLabel('Create a live link').waitFor();

  await viewer.goto(url);
  expect(await viewer.locator('h1').textContent()).toBe('This event is no longer shared');
  const app = await browser.openPhone({ now: null, path: `/s/${slug}` });
  expect(await app.getByRole('heading', { name: /no longer/ }).textContent()).toBe(
    'This event is no longer shared',
  );
});
