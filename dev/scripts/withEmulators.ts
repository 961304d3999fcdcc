import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { startEmulators } from './emulators';

/** Runs a command against new emulators. EMULATOR_LOG=1 prints their output. */
async function runWithEmulators([command, ...commandArguments]: string[]): Promise<number> {
  if (!command) throw new Error('Usage: tsx dev/scripts/withEmulators.ts <command> [arguments]');

  const emulators = await startEmulators({
    shouldSeedTestLogins: true,
    onOutput: process.env.EMULATOR_LOG ? (text) => process.stderr.write(text) : undefined,
  });
  try {
    const env = { ...process.env, ...emulators.env };
    const [exitCode] = await once(
      spawn(command, commandArguments, { env, stdio: 'inherit' }),
      'exit',
    );
    return exitCode ?? 1;
  } finally {
    await emulators.stop();
  }
}

// Without a handler, a signal would skip the `exit` listener that stops the emulators.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(1));

void runWithEmulators(process.argv.slice(2)).then((exitCode) => process.exit(exitCode));
