import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import type { Environment } from '../settings.ts';

const main = fileURLToPath(new URL('../cli/main.ts', import.meta.url));

/** Runs a server in a process of its own, and waits for the address that it prints. It sees only the settings given. */
export async function spawnServer(args: string[], env: Environment = {}) {
  const child = spawn(process.execPath, ['--import', 'tsx', ...args], { env });
  const closed = once(child, 'close');
  let stderr = '';
  child.stderr.on('data', (chunk) => (stderr += chunk));
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).once('line', resolve);
    void closed.then(([code]) => reject(new Error(`Exit ${code}: ${stderr}`)));
  });

  /** Resolves to the exit code and all that was written to standard error. */
  async function kill(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    const [code] = await closed;
    return { code: code as number | null, stderr };
  }
  return { url, kill };
}

/** The real `serve` command, on a free port and with no outside jobs. */
export const spawnServe = (dataDir: string, env: Environment = {}) =>
  spawnServer([main, 'serve', '--port', '0', '--data', dataDir], {
    PACK_FILE: 'none',
    OUTSIDE_JOBS: 'false',
    ...env,
  });
