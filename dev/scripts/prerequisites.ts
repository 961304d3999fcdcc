import { once } from 'node:events';
import { createServer } from 'node:net';

import which from 'which';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
  const path =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!path) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return path;
}

const EMULATOR_COMMANDS = {
  java: 'Java 17 or later, which the Firestore emulator needs',
  firebase: 'the Firebase CLI (npm install --global firebase-tools)',
};

export function assertEmulatorPrerequisites(): void {
  for (const [command, description] of Object.entries(EMULATOR_COMMANDS)) {
    if (!which.sync(command, { nothrow: true }))
      throw new Error(`\`${command}\` is not on PATH. Install ${description}.`);
  }
}

export async function assertPortIsFree(port: number, purpose: string): Promise<void> {
  const server = createServer().listen(port);
  await once(server, 'listening').catch((cause) => {
    throw new Error(`Port ${port}, for ${purpose}, is in use. Stop the process that holds it.`, {
      cause,
    });
  });
  await once(server.close(), 'close');
}
