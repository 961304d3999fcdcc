import { execFileSync } from 'node:child_process';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { resolve } from 'node:path';

import serveHandler from 'serve-handler';

const DEV_DIRECTORY = resolve(__dirname, '../../dev');

/** Writes a production bundle of the dev entry to dev/dist. */
export function buildPreview(): void {
  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--no-minify'], {
    cwd: DEV_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

export async function servePreview(): Promise<{ url: string; close(): void }> {
  const server = createServer((request, response) =>
    serveHandler(request, response, {
      public: resolve(DEV_DIRECTORY, 'dist'),
      rewrites: [{ source: '**', destination: '/index.html' }],
    }),
  );
  await new Promise<void>((onListening) => server.listen(0, '127.0.0.1', onListening));
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close(),
  };
}
