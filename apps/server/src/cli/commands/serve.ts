import type { Command } from 'commander';
import { isInstalled } from '../../paths.ts';
import { startServer } from '../../startServer.ts';
import { firstPack } from '../firstPack.ts';

/** A job that does not heed the shutdown must not keep the process alive. */
const SHUTDOWN_LIMIT_MS = 25_000;

interface Options {
  port?: string;
  data?: string;
  pack?: string;
}

async function serve({ port, data, pack }: Options): Promise<void> {
  const { env } = process;
  const named = pack ?? env.PACK_FILE;
  const server = await startServer({
    ...env,
    PORT: port ?? env.PORT,
    DATA_DIR: data ?? env.DATA_DIR,
    PACK_FILE: named || (isInstalled ? await firstPack(data) : undefined),
  });
  const stopped = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  console.log(server.url);
  console.error(`Open the app at ${server.url}/ and the staff console at ${server.url}/admin`);
  await stopped;
  setTimeout(() => process.exit(1), SHUTDOWN_LIMIT_MS).unref();
  await server.close();
}

export function register(program: Command): void {
  program
    .command('serve')
    .description('serve the API, the web app at / and the staff console at /admin')
    .option('--port <number>', 'the port, or 0 for any free one (default: 8080)')
    .option('--data <dir>', 'the folder for the database and files')
    .option('--pack <file>', 'a pack to publish if it is new (default: the one last built)')
    .action(serve);
}
