// Fills dist/ with what an installed package runs.
import { cpSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { paths } from '../apps/server/src/paths.ts';
import { buildConsole, buildWebApp } from './builds.ts';
import { bundleCommandLine } from './commandLine.ts';
import { orExit, root } from './run.ts';

const dist = join(root, 'dist');

await orExit(async () => {
  await buildWebApp();
  await buildConsole();
  rmSync(dist, { recursive: true, force: true });
  await bundleCommandLine(join(dist, 'main.js'));
  cpSync(paths.webApp, join(dist, 'web'), { recursive: true });
  cpSync(paths.console, join(dist, 'console'), { recursive: true });
});
