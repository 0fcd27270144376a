import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { paths } from '../apps/server/src/paths.ts';
import { root, run } from './run.ts';
import { whenChanged } from './whenChanged.ts';

const sourcesOf = (...packages: string[]) => packages.map((name) => `packages/${name}/src`);

export const buildPack = (): Promise<void> =>
  whenChanged({
    name: 'pack',
    inputs: [
      ...sourcesOf('core', 'pack', 'builder'),
      'content',
      process.env.CORPUS_DIR ?? paths.defaultCorpus,
    ],
    output: paths.lastBuiltPack,
    make: () => run('tsx apps/server/src/cli/main.ts build'),
  });

export const buildWebApp = (): Promise<void> =>
  whenChanged({
    name: 'web app',
    inputs: [
      ...sourcesOf('core', 'pack', 'api'),
      ...['src', 'app.json', 'metro.config.js', 'public/index.html'].map((path) => `apps/mobile/${path}`),
      'scripts/webApp.ts',
    ],
    output: join(paths.webApp, 'sw.js'),
    make: async () => (await import('./webApp.ts')).exportWebApp(paths.webApp),
  });

export const buildConsole = (): Promise<void> =>
  whenChanged({
    name: 'staff console',
    inputs: [
      ...sourcesOf('core', 'api'),
      ...['src', 'index.html', 'vite.config.ts'].map((path) => `apps/console/${path}`),
    ],
    output: join(paths.console, 'index.html'),
    make: () =>
      void (
        existsSync(join(root, 'apps/console/vite.config.ts')) &&
        run('vite build --logLevel warn', 'apps/console')
      ),
  });

/** Everything that `serve` needs. Each part is built only if its inputs changed. */
export async function buildAll(): Promise<void> {
  await buildPack();
  await buildWebApp();
  await buildConsole();
}
