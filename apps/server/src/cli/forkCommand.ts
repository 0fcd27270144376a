import { fork, type ChildProcess, type ForkOptions } from 'node:child_process';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

// In the bundled server this file is the command line itself.
const self = fileURLToPath(import.meta.url);
const [commandLine, loader] = self.endsWith('.ts')
  ? [join(dirname(self), 'main.ts'), ['--import', pathToFileURL(createRequire(self).resolve('tsx')).href]]
  : [self, []];

/** Runs one of our commands in a process of its own, with a channel for messages. */
export const forkCommand = (args: string[], { execArgv = [], ...options }: ForkOptions): ChildProcess =>
  fork(commandLine, args, { ...options, execArgv: [...loader, ...execArgv] });
