import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { isIPv6, type AddressInfo } from 'node:net';
import type { DestinationStream } from 'pino';
import { createServices } from './createServices.ts';
import { createApp } from './http/createApp.ts';
import type { Resource, Services } from './resource.ts';
import { allResources } from './resources/index.ts';
import { readCoreSettings, type Environment } from './settings.ts';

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
  const { resources = allResources, logTo } = options;
  const core = readCoreSettings(env);
  const setups = resources.map((resource) => resource.configure(env));
  const collections = resources.flatMap((resource) => resource.collections);
  const { services, startJobs, close: closeServices } = await createServices(core, collections, logTo);
  const server = createServer();

  async function close() {
    await drain(server);
    await closeServices();
  }

  try {
    for (const setup of setups) await setup(services);
    server.on('request', createApp(core, services.routes, services.log).callback());
    await once(server.listen(core.PORT, core.HOST), 'listening');
    await startJobs();
  } catch (error) {
    await close();
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    throw new Error(`Port ${core.PORT} is in use: choose another with --port or PORT`, { cause: error });
  }

  const { address, port } = server.address() as AddressInfo;
  return { url: `http://${isIPv6(address) ? `[${address}]` : address}:${port}`, services, close };
}
