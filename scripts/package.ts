// Fills dist/ with what an installed package runs: the command line in one file, the web app and the console.
import { cpSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';
import { paths } from '../apps/server/src/paths.ts';
import { buildConsole, buildWebApp } from './builds.ts';
import { orExit, root } from './run.ts';

const dist = join(root, 'dist');
const { dependencies }: { dependencies: object } = JSON.parse(
  readFileSync(join(root, 'package.json'), 'utf8'),
);

// The CommonJS libraries in the bundle expect `require`.
const BANNER = `#!/usr/bin/env node
import { createRequire as requireFrom } from 'node:module';
const require = requireFrom(import.meta.url);`;

await orExit(async () => {
  await buildWebApp();
  await buildConsole();
  rmSync(dist, { recursive: true, force: true });
  await build({
    entryPoints: [join(root, 'apps/server/src/cli/main.ts')],
    outfile: join(dist, 'main.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    minifyWhitespace: true,
    legalComments: 'external',
    banner: { js: BANNER },
    // A compiled addon and a folder of data, which npm installs beside the package.
    external: Object.keys(dependencies),
  });
  cpSync(paths.webApp, join(dist, 'web'), { recursive: true });
  cpSync(paths.console, join(dist, 'console'), { recursive: true });
});
