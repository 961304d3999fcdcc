import { availableParallelism } from 'node:os';

import { buildPreview } from '../../e2e/support/preview';
import { assertEmulatorPrerequisites, findChromium } from './prerequisites';
import { runCommand, runScript } from './runScript';

const WORKER_OPTION = `--maxWorkers=${Math.min(4, availableParallelism())}`;

function runJest(jestArguments: string[], timeZone: string): Promise<number> {
  return runCommand('jest', [WORKER_OPTION, ...jestArguments], {
    env: { ...process.env, TZ: timeZone },
  });
}

runScript(async () => {
  assertEmulatorPrerequisites();
  findChromium();

  // The two process time zones are on opposite sides of UTC, and both have daylight saving.
  const exitCodes = [
    await runJest(['--selectProjects', 'node', 'ios', 'android'], 'America/Santiago'),
    await runJest(
      ['--testPathPattern', 'src/domain', '--selectProjects', 'node'],
      'Australia/Lord_Howe',
    ),
  ];

  buildPreview();
  const jestCommand = ['jest', '--maxWorkers=2', '--selectProjects', 'emulator', 'browser'];
  exitCodes.push(await runCommand('tsx', ['dev/scripts/withEmulators.ts', ...jestCommand]));
  return Math.max(...exitCodes);
});
