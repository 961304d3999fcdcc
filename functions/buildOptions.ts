import { join } from 'node:path';

import type { BuildOptions } from 'esbuild';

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
    // These are installed from functions/package.json.
    external: ['firebase-admin', 'firebase-functions', 'google-auth-library', '@resvg/resvg-js'],
    plugins: [
      {
        name: 'share-page-script',
        setup: (build) => build.onStart(() => buildSharePageScript(outputDirectory)),
      },
    ],
  };
}
