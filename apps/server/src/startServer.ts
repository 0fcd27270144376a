import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { isIPv6, type AddressInfo } from 'node:net';
import { pino, type DestinationStream } from 'pino';
import { createBackground } from './background.ts';
import { createApp } from './http/createApp.ts';
import { createRoutes } from './http/routes.ts';
import type { Resource, Services } from './resource.ts';
import { allResources } from './resources/index.ts';
import { readCoreSettings, type Environment } from './settings.ts';
import { openStorage } from './storage.ts';

const GRACE_MS = 10_000;

export interface RunningServer {
  url: string;
  services: Services;
  /** Lets the requests in progress finish, stops the jobs and closes the store. */
  close(): Promise<void>;
}

export interface StartOptions {
  resources?: Resource[];
  logTo?: DestinationStream;
}

async function drain(server: Server): Promise<void> {
  // A kept-alive connection goes idle after its last reply, and `close` alone would wait for it.
  const sweep = setInterval(() => server.closeIdleConnections(), 20);
  const deadline = setTimeout(() => server.closeAllConnections(), GRACE_MS);
  await new Promise((resolve) => server.close(resolve));
  clearInterval(sweep);
  clearTimeout(deadline);
}

export async function startServer(env: Environment, options: StartOptions = {}): Promise<RunningServer> {
  const { resources = allResources, logTo = process.stderr } = options;
  const core = readCoreSettings(env);
  const setups = resources.map((resource) => resource.configure(env));
  const log = pino({ level: core.LOG_LEVEL, base: null }, logTo);
  const storage = await openStorage(
    core,
    resources.flatMap(({ collections }) => collections),
  );
  const background = createBackground(log);
  const routes = createRoutes();
  const services: Services = { ...storage, core, log, routes, inBackground: background.run };
  const server = createServer();

  async function close() {
    await Promise.all([drain(server), background.stop()]);
    await storage.store.close();
  }

  try {
    for (const setup of setups) await setup(services);
    server.on('request', createApp(core, routes, log).callback());
    await once(server.listen(core.PORT, core.HOST), 'listening');
  } catch (error) {
    await close();
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    throw new Error(`Port ${core.PORT} is in use: choose another with --port or PORT`, { cause: error });
  }

  const { address, port } = server.address() as AddressInfo;
  return { url: `http://${isIPv6(address) ? `[${address}]` : address}:${port}`, services, close };
}
