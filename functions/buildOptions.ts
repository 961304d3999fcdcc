import type { BuildOptions } from 'esbuild';

/** Bundles the shared code in `src/`. The Firebase CLI needs Google's SDKs as installed packages. */
export const BUILD_OPTIONS = {
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'cjs',
  external: ['firebase-admin', 'firebase-functions', 'google-auth-library'],
} satisfies BuildOptions;
