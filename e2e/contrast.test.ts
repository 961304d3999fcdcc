import { colord } from 'colord';
import { PNG } from 'pngjs';

import { getContrast } from '../src/theme/contrast';
import { LANDSCAPE_IDS } from '../src/theme/landscapeThemes';
import { PREMIUM_THEMES } from '../src/theme/premiumThemes';
import { loadSampleEvents, navigate } from './support/actions';
import { launchPhoneBrowser } from './support/browser';

/** A star covers too few pixels to affect reading, so the worst 2% of the background is ignored. */
const IGNORED_FRACTION = 0.02;

let browser;
let page;

beforeAll(async () => {
  browser = await launchPhoneBrowser();
  page = await browser.openPhone({ viewport: { width: 360, height: 420 } });
  await loadSampleEvents(page);
  await page.addStyleTag({ content: '* { -webkit-text-fill-color: transparent }' });
});
afterAll(() => browser.close());

function listTextBoxes(root) {
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  const boxes = [];
  while (walker.nextNode()) {
    const { currentNode } = walker;
    const range = document.createRange();
    range.selectNode(currentNode);
    const { color, fontSize } = getComputedStyle(currentNode.parentElement);
    const box = { ...range.getBoundingClientRect().toJSON(), text: currentNode.textContent, color };
    if (/\w/.test(box.text)) boxes.push({ ...box, minimum: parseFloat(fontSize) >= 24 ? 3 : 4.5 });
  }
  return boxes;
}

function measureContrast(image, { left, right, top, bottom, color }) {
  const contrasts = [];
  // A line box is taller than its glyphs.
  const inset = (bottom - top) / 6;
  for (let y = Math.ceil(top + inset); y < bottom - inset; y += 2) {
    for (let x = Math.ceil(left); x < right; x += 2) {
      const [r, g, b] = image.data.subarray(4 * (y * image.width + x));
      contrasts.push(getContrast(color, colord({ r, g, b }).toHex()));
    }
  }
  return contrasts.sort((first, second) => first - second)[
    Math.floor(contrasts.length * IGNORED_FRACTION)
  ];
}

async function findLowContrastText(themeId, locator) {
  await page.evaluate(async (id) => {
    yonday.stores.entitlement.setState({ isPremium: true });
    await yonday.stores.records
      .getState()
      .save([{ type: 'event', id: 'sample-trip', content: { themeId: id } }]);
  }, themeId);
  await page.waitForTimeout(150);
  const boxes = await locator.evaluate(listTextBoxes);
  const image = PNG.sync.read(await page.screenshot());
  expect(boxes.length).toBeGreaterThan(5);
  return boxes
    .map((box) => ({ text: box.text, minimum: box.minimum, contrast: measureContrast(image, box) }))
    .filter(({ contrast, minimum }) => !(contrast >= minimum));
}

const THEME_IDS = [...LANDSCAPE_IDS, ...PREMIUM_THEMES.map(({ id }) => id)];

test.each(THEME_IDS)(
  'text on a %s card is readable against the rendered artwork',
  async (themeId) => {
    expect(await findLowContrastText(themeId, page.getByLabel(/until Trip to Lisbon$/))).toEqual(
      [],
    );
  },
);

describe('on Detail', () => {
  beforeAll(() => navigate(page, 'EventDetail', { eventId: 'sample-trip' }));

  test.each(THEME_IDS)('text on %s is readable against the rendered artwork', async (themeId) => {
    expect(
      await findLowContrastText(
        themeId,
        page.getByRole('heading', { name: 'Trip to Lisbon' }).locator('..'),
      ),
    ).toEqual([]);
  });
});
