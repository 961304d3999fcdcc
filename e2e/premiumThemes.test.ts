import { PNG } from 'pngjs';

import { renderSvg } from '../src/theme/artwork';
import { getContrast } from '../src/theme/contrast';
import { PREMIUM_THEMES } from '../src/theme/premiumThemes';
import { loadSampleEvents } from './support/actions';
import { launchPhoneBrowser } from './support/browser';
import { setSubscription } from './support/premium';

// contrast.test.ts measures the still card and hero. This file adds the tile and the motion layer.

/** `margin` is the distance from each edge within which the layout has no text. */
const TILE_FRAME = { layout: 'tile', width: 106, height: 106, margin: 12 };
const MOTION_FRAMES = [
  TILE_FRAME,
  { layout: 'card', width: 350, height: 142, margin: 14 },
  { layout: 'hero', width: 390, height: 400, margin: 56 },
];
const MOVING_THEMES = PREMIUM_THEMES.filter((theme) => theme.renderMotionLayer);

let browser, page;

beforeAll(async () => {
  browser = await launchPhoneBrowser();
  page = await (await browser.openPhone()).context().browser().newPage();
});

afterAll(() => browser.close());

async function measureLowestContrast(theme, frame) {
  const { width, height, margin } = frame;
  const svg = renderSvg(theme, { ...frame, idPrefix: 'theme' });
  await page.setContent(`<body style="margin:0">${svg}</body>`);
  const clip = { x: margin, y: margin, width: width - 2 * margin, height: height - 2 * margin };
  const { data } = PNG.sync.read(await page.screenshot({ clip }));
  const colors = new Set();
  for (let offset = 0; offset < data.length; offset += 4) {
    colors.add(`#${data.toString('hex', offset, offset + 3)}`);
  }
  return Math.min(...[...colors].map((color) => getContrast(color, theme.textColor)));
}

test.each(PREMIUM_THEMES)('text on a $id tile has a contrast of 4.5:1', async (theme) => {
  expect(await measureLowestContrast(theme, TILE_FRAME)).toBeGreaterThanOrEqual(4.5);
});

test.each(MOVING_THEMES)(
  'text on the motion layer of $id has a contrast of 4.5:1',
  async (theme) => {
    const renderArtwork = (frame) => theme.renderArtwork(frame) + theme.renderMotionLayer(frame);
    for (const frame of MOTION_FRAMES) {
      const contrast = await measureLowestContrast({ ...theme, renderArtwork }, frame);
      expect(contrast).toBeGreaterThanOrEqual(4.5);
    }
  },
);

async function openNeonEvent(reducedMotion) {
  const phone = await browser.openPhone({ reducedMotion });
  await loadSampleEvents(phone);
  await setSubscription(phone, 'active');
  await phone.evaluate(async () => {
    const edit = { type: 'event', id: 'sample-trip', content: { themeId: 'magenta' } };
    await yonday.stores.records.getState().save([edit]);
  });
  await phone.locator('[stroke="#FF2FC3"]').first().waitFor();
  return phone;
}

test('a Neon card moves', async () => {
  const layer = (await openNeonEvent('no-preference')).getByTestId('theme-motion');
  const readOpacity = () => layer.evaluate((element) => element.style.opacity);
  const initialOpacity = await readOpacity();
  await layer.page().waitForTimeout(1000);
  expect(await readOpacity()).not.toBe(initialOpacity);
});

test('a Neon card is still with reduced motion', async () => {
  const phone = await openNeonEvent('reduce');
  expect(await phone.getByTestId('theme-motion').count()).toBe(0);
});
