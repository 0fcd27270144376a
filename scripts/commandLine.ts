import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';
import { root } from './run.ts';

// The CommonJS libraries in the bundle expect `require`.
const BANNER = `#!/usr/bin/env node
import { createRequire as requireFrom } from 'node:module';
const require = requireFrom(import.meta.url);`;

/** The command line and the server as one file, which needs only the root's `dependencies` beside it. */
export async function bundleCommandLine(outfile: string): Promise<void> {
  const { dependencies }: { dependencies: object } = JSON.parse(
    readFileSync(join(root, 'package.json'), 'utf8'),
  );
  await build({
    entryPoints: [join(root, 'apps/server/src/cli/main.ts')],
    outfile,
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    minifyWhitespace: true,
    legalComments: 'external',
    banner: { js: BANNER },
    external: Object.keys(dependencies),
  });
}
