import { spawnSync } from 'node:child_process';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('..', import.meta.url));

export const toolEnvironment = {
  ...process.env,
  PATH: [join(root, 'node_modules/.bin'), process.env.PATH].join(delimiter),
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
};

/** Runs one of the project's tools with its output on standard error, and throws if it fails. */
export function run(command: string, folder = '.'): void {
  const { status } = spawnSync(command, {
    cwd: join(root, folder),
    shell: true,
    stdio: ['ignore', 2, 2],
    env: toolEnvironment,
  });
  if (status !== 0) throw new Error(`"${command}" failed`);
}

/** Ends a script that fails with its message alone, and no stack. */
export async function orExit(work: () => Promise<void>): Promise<void> {
  try {
    await work();
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  }
}
