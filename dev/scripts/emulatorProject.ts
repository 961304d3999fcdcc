import { once } from 'node:events';
import { copyFileSync, mkdirSync, mkdtempSync, writeFileSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import { join } from 'node:path';

import { type BuildContext, context } from 'esbuild';

import { getBuildOptions } from '../../functions/buildOptions';
import functionsPackage from '../../functions/package.json';
import {
  type EmulatorAddress,
  type EmulatorPorts,
  getEmulatorFunctionsUrl,
} from '../emulatorAddress';
import { fakeAppInfo } from '../fakeAppInfo';

const ROOT_DIRECTORY = join(__dirname, '../..');
/** Inside the repository, so that the bundle resolves its `node_modules`. */
const OUTPUT_DIRECTORY = join(ROOT_DIRECTORY, 'dev/functions/lib');

const PORT_NAMES = [
  'auth',
  'firestore',
  'functions',
  'websocket',
  'hub',
  'logging',
  'eventarc',
  'tasks',
] as const;

type Ports = Record<(typeof PORT_NAMES)[number], number>;

export interface EmulatorProject {
  directory: string;
  ports: EmulatorPorts;
  bundler: BuildContext;
}

async function findFreePorts(host: string): Promise<Ports> {
  const servers = PORT_NAMES.map(() => createServer().listen(0, host));
  await Promise.all(servers.map((server) => once(server, 'listening')));
  const ports = servers.map((server) => (server.address() as AddressInfo).port);
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return Object.fromEntries(PORT_NAMES.map((name, index) => [name, ports[index]])) as Ports;
}

function createFirebaseConfig(host: string, { websocket, firestore, ...otherPorts }: Ports) {
  return {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'functions' },
    emulators: {
      ...Object.fromEntries(
        Object.entries(otherPorts).map(([name, port]) => [name, { host, port }]),
      ),
      firestore: { host, port: firestore, websocketPort: websocket },
      ui: { enabled: false },
      // The rules tests use a project id of their own.
      singleProjectMode: false,
    },
  };
}

function formatFunctionsEnv(address: EmulatorAddress): string {
  const { publisher } = fakeAppInfo;
  const variables = {
    SHARE_BASE_URL: `${getEmulatorFunctionsUrl(address)}/share`,
    PUBLISHER_NAME: publisher.name,
    PUBLISHER_ADDRESS: publisher.address,
    PUBLISHER_EMAIL: publisher.email,
  };
  return Object.entries(variables)
    .map(([name, value]) => `${name}=${JSON.stringify(value)}\n`)
    .join('');
}

function createBundler(outputDirectory: string): Promise<BuildContext> {
  return context({
    ...getBuildOptions(join(ROOT_DIRECTORY, 'dev/functions/index.ts'), outputDirectory),
    // The CLI's discovery process does not inherit the environment, and the Admin SDK would probe
    // for Google Cloud's metadata server.
    banner: { js: "process.env.METADATA_SERVER_DETECTION = 'none';" },
  });
}

/**
 * Writes a Firebase project with the dev build of the functions. Each call gets its own directory
 * and ports, so that tests can run beside `npm run dev`.
 */
export async function createEmulatorProject(
  host: string,
  fixedPorts?: EmulatorPorts,
): Promise<EmulatorProject> {
  const ports = { ...(await findFreePorts(host)), ...fixedPorts };
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const directory = mkdtempSync(join(OUTPUT_DIRECTORY, 'project-'));
  const { main, engines, dependencies } = functionsPackage;

  mkdirSync(join(directory, 'functions'));
  writeFileSync(
    join(directory, 'functions/package.json'),
    JSON.stringify({ main, engines, dependencies }),
  );
  writeFileSync(
    join(directory, 'firebase.json'),
    JSON.stringify(createFirebaseConfig(host, ports)),
  );
  writeFileSync(join(directory, 'functions/.env'), formatFunctionsEnv({ host, ports }));
  copyFileSync(
    join(ROOT_DIRECTORY, 'firebase/firestore.rules'),
    join(directory, 'firestore.rules'),
  );

  return {
    directory,
    ports: { auth: ports.auth, firestore: ports.firestore, functions: ports.functions },
    bundler: await createBundler(join(directory, 'functions/lib')),
  };
}
