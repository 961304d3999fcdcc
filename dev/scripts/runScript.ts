import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

/** Runs a command on this terminal, and resolves to its exit code. */
export async function runCommand(
  command: string,
  commandArguments: string[],
  options?: SpawnOptions,
): Promise<number> {
  const [exitCode] = await once(
    spawn(command, commandArguments, { stdio: 'inherit', ...options }),
    'exit',
  );
  return exitCode ?? 1;
}

/** Prints a failure's message without a stack trace, and exits with the script's code. */
export function runScript(script: () => Promise<number>): void {
  script().then(process.exit, (error: Error) => {
    console.error(error.message);
    process.exit(1);
  });
}
