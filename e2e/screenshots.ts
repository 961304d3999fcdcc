import { readdirSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { parseArgs } from 'node:util';

import type { Page } from 'playwright-core';

import { launchPhoneBrowser } from './support/browser';
import { buildPreview } from './support/preview';
import type { Scene } from './support/Scene';
import { startEmulators } from '../dev/scripts/emulators';

const OUTPUT_DIRECTORY = resolve(__dirname, '../screenshots');
/** Lets layout, images and toasts settle. */
const SETTLE_MS = 350;

const { values: options, positionals: sceneFilters } = parseArgs({
  allowPositionals: true,
  options: { 'skip-build': { type: 'boolean' }, width: { type: 'string', default: '390' } },
});

async function loadScenes(): Promise<Scene[]> {
  const directory = join(__dirname, 'scenes');
  const modules = await Promise.all(
    readdirSync(directory).map((name) => import(join(directory, name))),
  );
  return modules
    .flatMap((module): Scene[] => module.scenes)
    .filter(
      ({ name }) =>
        sceneFilters.length === 0 || sceneFilters.some((filter) => name.startsWith(filter)),
    );
}

async function captureState(page: Page, stateName: string): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({ path: join(OUTPUT_DIRECTORY, `${stateName}-${colorScheme}.png`) });
  }
}

async function writeScreenshots(): Promise<void> {
  if (!options['skip-build']) buildPreview();
  const scenes = await loadScenes();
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
