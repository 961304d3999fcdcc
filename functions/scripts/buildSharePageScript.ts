import { cp } from 'node:fs/promises';
import { join } from 'node:path';

import { build } from 'esbuild';

const PAGE_DIRECTORY = join(__dirname, '../src/sharing/page');

/** Writes the share page's browser script and fonts, which the function reads at run time. */
export async function buildSharePageScript(outputDirectory: string): Promise<void> {
  await cp(join(PAGE_DIRECTORY, 'fonts'), join(outputDirectory, 'fonts'), { recursive: true });
  await build({
    entryPoints: [join(PAGE_DIRECTORY, 'browserScript.ts')],
    outfile: join(outputDirectory, 'sharePage.js'),
    bundle: true,
    minify: true,
    format: 'iife',
    target: 'es2020',
    legalComments: 'none',
  });
}
