import { type ChildProcessWithoutNullStreams, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import {
  EMULATOR_PROJECT_ID,
  type EmulatorAddress,
  type EmulatorPorts,
  LOOPBACK_HOST,
} from '../emulatorAddress';
import { createEmulatorProject } from './emulatorProject';
import { seedTestLogins } from './seedTestLogins';

export interface EmulatorOptions {
  /** The address to listen on. The default is loopback. */
  host?: string;
  /** The default is free ports. */
  ports?: EmulatorPorts;
  /** Data is imported from here at start, and exported here by `stop`. */
  dataDirectory?: string;
  shouldSeedTestLogins?: boolean;
  /** Rebuilds and reloads the functions when their source changes. */
  shouldWatch?: boolean;
  onOutput?(text: string): void;
}

export interface Emulators {
  address: EmulatorAddress;
  /** The variables that point the dev entry, the tests and the Admin SDK at these emulators. */
  env: Record<string, string>;
  stop(): Promise<void>;
}

function waitUntilReady(cli: ChildProcessWithoutNullStreams): Promise<void> {
  return new Promise((resolveReady, reject) => {
    let output = '';
    function readOutput(text: string) {
      output += text;
      if (output.includes('Failed to load function definition')) {
        reject(new Error(`The functions did not load:\n${output}`));
      } else if (output.includes('All emulators ready')) {
        cli.stdout.off('data', readOutput);
        cli.stderr.off('data', readOutput);
        resolveReady();
      }
    }
    cli.stdout.on('data', readOutput);
    cli.stderr.on('data', readOutput);
    cli.on('error', (cause) =>
      reject(new Error('Cannot run `firebase`. Install the Firebase CLI and Java.', { cause })),
    );
    cli.on('close', (code) => reject(new Error(`firebase exited with code ${code}:\n${output}`)));
  });
}

function getDataArguments(dataDirectory: string): string[] {
  mkdirSync(dataDirectory, { recursive: true });
  return ['--import', resolve(dataDirectory), '--export-on-exit'];
}

function getClientEnv(address: EmulatorAddress): Record<string, string> {
  return {
    EXPO_PUBLIC_EMULATOR_ADDRESS: JSON.stringify(address),
    FIREBASE_AUTH_EMULATOR_HOST: `${address.host}:${address.ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${address.host}:${address.ports.firestore}`,
    GCLOUD_PROJECT: EMULATOR_PROJECT_ID,
    METADATA_SERVER_DETECTION: 'none',
  };
}

/** Builds the functions, starts the Auth, Firestore and Functions emulators, and waits for them. */
export async function startEmulators(options: EmulatorOptions = {}): Promise<Emulators> {
  const { host = LOOPBACK_HOST, dataDirectory, onOutput = () => undefined } = options;
  const { directory, ports, bundler } = await createEmulatorProject(host, options.ports);
  const address = { host, ports };
  // The CLI keeps one locator file for each project id in the temporary directory.
  const temporaryDirectory = mkdtempSync(join(tmpdir(), 'yonday-'));
  let cli: ChildProcessWithoutNullStreams | undefined;
  let stopPromise: Promise<void> | undefined;

  const interruptCli = () => cli?.kill('SIGINT');

  async function shutDown() {
    process.off('exit', interruptCli);
    if (cli && interruptCli()) await once(cli, 'exit');
    await bundler.dispose();
    for (const path of [directory, temporaryDirectory]) rmSync(path, { recursive: true });
  }

  try {
    await bundler.rebuild();
    cli = spawn(
      'firebase',
      [
        'emulators:start',
        ...['--only', 'auth,firestore,functions', '--project', EMULATOR_PROJECT_ID],
        ...(dataDirectory ? getDataArguments(dataDirectory) : []),
      ],
      {
        cwd: directory,
        // Outside the terminal's process group, the CLI gets one SIGINT. A second skips the export.
        detached: true,
        env: {
          ...process.env,
          TMPDIR: temporaryDirectory,
          METADATA_SERVER_DETECTION: 'none',
          FUNCTIONS_DISCOVERY_TIMEOUT: '120',
          // The emulator starts one Node process for each concurrent request.
          FUNCTIONS_EMULATOR_PARALLEL: '4',
          // Skips the CLI's version check against the npm registry, which delays the start.
          npm_config_offline: 'true',
        },
      },
    );
    process.on('exit', interruptCli);
    for (const stream of [cli.stdout, cli.stderr]) stream.setEncoding('utf8').on('data', onOutput);
    await waitUntilReady(cli);
    if (options.shouldSeedTestLogins) await seedTestLogins(address);
    if (options.shouldWatch) await bundler.watch();
  } catch (error) {
    await shutDown();
    throw error;
  }

  return { address, env: getClientEnv(address), stop: () => (stopPromise ??= shutDown()) };
}
