import { buildAll } from './builds.ts';
import { orExit } from './run.ts';

await orExit(buildAll);

process.argv.splice(2, 0, 'serve');
await import('../apps/server/src/cli/main.ts');
