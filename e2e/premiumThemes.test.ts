import { PNG } from 'pngjs';

import { renderSvg } from '../src/theme/artwork';
import { getContrast } from '../src/theme/contrast';
import { PREMIUM_THEMES } from '../src/theme/premiumThemes';
import { loadSampleEvents } from './support/actions';
import { launchPhoneBrowser } from './support/browser';

/** `margin` is the distance from each edge within which the layout has no text. */
const FRAMES = [
  { layout: 'card', width: 350, height: 142, margin: 14 },
  { layout: 'tile', width: 106, height: 106, margin: 12 },
  { layout: 'hero', width: 390, height: 400, margin: 56 },
];

let browser, page;

beforeAll(async () => {
  browser = await launchPhoneBrowser();
  page = await (await browser.openPhone()).context().browser().newPage();
});

afterAll(() => browser.close());

async function listColorsBehindText(svg, { width, height, margin }) {
  await page.setContent(`<body style="margin:0">${svg}</body>`);
  const clip = { x: margin, y: margin, width: width - 2 * margin, height: height - 2 * margin };
  const { data } = PNG.sync.read(await page.screenshot({ clip }));
  const colors = new Set();
  for (let offset = 0; offset < data.length; offset += 4) {
    colors.add(`#${data.toString('hex', offset, offset + 3)}`);
  }
  return [...colors];
}

test.each(PREMIUM_THEMES)('text on $id has a contrast of 4.5:1', async (theme) => {
  const withMotionLayer = {
    renderArtwork: (frame) => theme.renderArtwork(frame) + theme.renderMotionLayer(frame),
  };
  for (const frame of FRAMES) {
    for (const artwork of theme.renderMotionLayer ? [theme, withMotionLayer] : [theme]) {
      const colors = await listColorsBehindText(
        renderSvg(artwork, { ...frame, idPrefix: 'a' }),
        frame,
      );
      const contrasts = colors.map((color) => getContrast(color, theme.textColor));
      expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
    }
  }
});

async function openNeonEvent(reducedMotion) {
  const phone = await browser.openPhone({ reducedMotion });
  await loadSampleEvents(phone);
  await phone.evaluate(async () => {
    yonday.services.billing.setStatus('active');
    await yonday.stores.entitlement.getState().refresh();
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
