import { buildSync } from 'esbuild';

import { BUILD_OPTIONS } from './buildOptions';

buildSync({
  ...BUILD_OPTIONS,
  absWorkingDir: __dirname,
  entryPoints: ['src/index.ts'],
  outfile: 'lib/index.js',
  logLevel: 'info',
});
