import { join, resolve } from 'node:path';
import { parseArgs } from 'node:util';

import type { Page } from 'playwright-core';

import { startEmulators } from '../dev/scripts/emulators';
import { launchPhoneBrowser } from './support/browser';
import { buildPreview } from './support/preview';
import { SCENES } from './support/Scene';
import { withVariant } from './support/variants';

const OUTPUT_DIRECTORY = resolve(__dirname, '../screenshots');
/** Lets layout, images and toasts settle. */
const SETTLE_MS = 350;

const { values: options, positionals: sceneFilters } = parseArgs({
  allowPositionals: true,
  options: {
    'skip-build': { type: 'boolean' },
    variants: { type: 'string', default: 'dark,light' },
    width: { type: 'string', default: '390' },
  },
});

async function captureState(page: Page, stateName: string): Promise<void> {
  for (const variant of options.variants.split(',')) {
    await withVariant(page, variant, async () => {
      await page.waitForTimeout(SETTLE_MS);
      await page.screenshot({ path: join(OUTPUT_DIRECTORY, `${stateName}-${variant}.png`) });
    });
  }
}

async function writeScreenshots(): Promise<void> {
  if (!options['skip-build']) buildPreview();
  const scenes = SCENES.filter(
    ({ name }) =>
      sceneFilters.length === 0 || sceneFilters.some((filter) => name.startsWith(filter)),
  );
  const emulators = scenes.some((scene) => scene.needsEmulators)
    ? await startEmulators({ shouldSeedTestLogins: true })
    : null;
  Object.assign(process.env, emulators?.env);
  const browser = await launchPhoneBrowser();
  try {
    for (const scene of scenes) {
      const viewport = { width: Number(options.width), height: 844 };
      const page = await browser.openPhone({ viewport, ...scene.options });
      page.setDefaultTimeout(15_000);
      await scene
        .run(page, (stateName) => captureState(page, stateName))
        .catch(async (error) => {
          console.error(`Scene ${scene.name} failed:`, error);
          await captureState(page, `${scene.name}-failure`);
          process.exitCode = 1;
        });
      await page.context().close();
    }
  } finally {
    await browser.close();
    await emulators?.stop();
  }
  console.log(`Wrote ${scenes.length} scenes to ${OUTPUT_DIRECTORY}`);
}

void writeScreenshots();
