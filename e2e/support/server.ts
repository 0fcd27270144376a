import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { root } from '../../scripts/run.ts';

export const STAFF = { login: 'admin', password: 'a password for browser tests' };

export interface Server {
  url: string;
  stop(): Promise<void>;
}

/** The real `serve` command on a free loopback port, with an empty data folder. */
export async function startServer({
  args = [],
  env = {},
}: { args?: string[]; env?: NodeJS.ProcessEnv } = {}): Promise<Server> {
  const data = mkdtempSync(join(tmpdir(), 'traffic-law-e2e-'));
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', 'apps/server/src/cli/main.ts', 'serve', '--port', '0', '--data', data, ...args],
    { cwd: root, env: { ...process.env, STAFF_PASSWORD: STAFF.password, ...env } },
  );
  const exited = once(child, 'exit');
  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    child.stderr.on('data', (chunk) => (output += chunk));
    child.stdout.on('data', (chunk) => {
      const address = /http:\/\/127\.0\.0\.1:\d+/.exec(String(chunk));
      if (address) resolve(address[0]);
    });
    void exited.then(() => reject(new Error(`The server did not start:\n${output}`)));
  });
  return {
    url,
    async stop() {
      child.kill('SIGKILL');
      await exited;
      rmSync(data, { recursive: true, force: true });
    },
  };
}
