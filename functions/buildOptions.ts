import { join } from 'node:path';

import type { BuildOptions } from 'esbuild';

import { dependencies } from './package.json';
import { buildSharePageScript } from './scripts/buildSharePageScript';

/** Bundles the functions with the shared code in `src/`, for deployment and for the emulator. */
export function getBuildOptions(entryPath: string, outputDirectory: string): BuildOptions {
  return {
    entryPoints: [entryPath],
    outfile: join(outputDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'cjs',
    external: Object.keys(dependencies),
    plugins: [
      {
        name: 'share-page-script',
        setup: (build) => build.onStart(() => buildSharePageScript(outputDirectory)),
      },
    ],
  };
}
