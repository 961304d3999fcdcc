import { join } from 'node:path';

import { build } from 'esbuild';

/** Bundles the browser script of the share page, which the function reads at run time. */
export async function buildSharePageScript(outputDirectory: string): Promise<void> {
  await build({
    entryPoints: [join(__dirname, '../src/sharing/page/browserScript.ts')],
    outfile: join(outputDirectory, 'sharePage.js'),
    bundle: true,
    minify: true,
    format: 'iife',
    target: 'es2020',
    legalComments: 'none',
  });
}
