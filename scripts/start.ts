import { buildAll } from './builds.ts';

try {
  await buildAll();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}

process.argv.splice(2, 0, 'serve');
await import('../apps/server/src/cli/main.ts');
