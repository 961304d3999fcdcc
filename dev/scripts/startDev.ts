import { resolve } from 'node:path';

import { DEFAULT_EMULATOR_PORTS } from '../emulatorAddress';
import { TEST_LOGINS } from '../testLogins';
import { startEmulators } from './emulators';
import { assertEmulatorPrerequisites, assertPortIsFree } from './prerequisites';
import { runCommand, runScript } from './runScript';

const METRO_PORT = 8081;
const DEV_DIRECTORY = resolve(__dirname, '..');

function printInstructions(): void {
  console.log(`
Browser  http://localhost:${METRO_PORT}/phone.html
Phone    Install a development build with \`npm run ios\` or \`npm run android\`, and open it.
         To let it reach the emulators: EMULATOR_HOST=<this computer's address> npm run dev
Logins   ${TEST_LOGINS.map(({ email, password }) => `${email} / ${password}`).join('\n         ')}

The tab at the edge of the screen opens the dev menu. Ctrl-C stops everything.
`);
}

runScript(async () => {
  assertEmulatorPrerequisites();
  await assertPortIsFree(METRO_PORT, 'Metro');
  for (const [name, port] of Object.entries(DEFAULT_EMULATOR_PORTS)) {
    await assertPortIsFree(port, `the ${name} emulator`);
  }

  // A signal stops Metro, after which the emulators save their data and stop.
  const interruption = new AbortController();
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => interruption.abort());

  console.log('Starting the Firebase emulators…');
  const emulators = await startEmulators({
    host: process.env.EMULATOR_HOST,
    ports: DEFAULT_EMULATOR_PORTS,
    dataDirectory: resolve(DEV_DIRECTORY, '.emulator-data'),
    shouldSeedTestLogins: true,
    shouldWatch: true,
    onOutput: process.env.EMULATOR_LOG ? (text) => process.stderr.write(text) : undefined,
  });
  try {
    printInstructions();
    // Offline, Expo CLI needs no Expo account and makes no request of its own.
    return await runCommand('expo', ['start', '--dev-client', '--port', String(METRO_PORT)], {
      cwd: DEV_DIRECTORY,
      env: { ...process.env, ...emulators.env, EXPO_OFFLINE: '1', EXPO_NO_TYPESCRIPT_SETUP: '1' },
      signal: interruption.signal,
    });
  } catch (error) {
    if (interruption.signal.aborted) return 0;
    throw error;
  } finally {
    await emulators.stop();
  }
});
