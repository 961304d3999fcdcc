import { findAxeViolations, findClippedText, findControlFaults } from './support/audit';
import { launchPhoneBrowser } from './support/browser';
import { SCENES } from './support/Scene';
import { withVariant } from './support/variants';

const SETTLE_MS = 300;

let browser;
beforeAll(async () => (browser = await launchPhoneBrowser()));
afterAll(() => browser.close());

test.each(SCENES)(
  'every state of $name is accessible at 320 points and 200% text',
  async (scene) => {
    const page = await browser.openPhone({
      ...scene.options,
      viewport: { width: 320, height: 700 },
    });
    const faults = [];

    await scene.run(page, async (stateName) => {
      await page.waitForTimeout(SETTLE_MS);
      const stateFaults = [...(await findControlFaults(page)), ...(await findAxeViolations(page))];
      await withVariant(page, 'large', async () => {
        await page.waitForTimeout(SETTLE_MS / 3);
        stateFaults.push(...(await findClippedText(page)));
      });
      faults.push(...stateFaults.map((fault) => `${stateName}: ${fault}`));
    });

    await page.context().close();
    expect(faults).toEqual([]);
  },
);
