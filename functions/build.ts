import { join } from 'node:path';

import { build } from 'esbuild';

import { getBuildOptions } from './buildOptions';

build(getBuildOptions(join(__dirname, 'src/index.ts'), join(__dirname, 'lib'))).catch(() => {
  // esbuild has printed the errors.
  process.exitCode = 1;
});
