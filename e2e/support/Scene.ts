import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import type { Page } from 'playwright-core';

import type { PhoneOptions } from './browser';

/** A walk through some screens, starting from an empty app. */
export interface Scene {
  name: string;
  options?: PhoneOptions;
  needsEmulators?: boolean;
  /** `capture` records the current state: as a screenshot, or in an accessibility check. */
  run(page: Page, capture: (stateName: string) => Promise<void>): Promise<void>;
}

const SCENE_DIRECTORY = join(__dirname, '../scenes');

export const SCENES: Scene[] = readdirSync(SCENE_DIRECTORY).flatMap(
  (fileName) => require(join(SCENE_DIRECTORY, fileName)).scenes,
);
