import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createApi, type Api } from '@traffic-law/api/client';
import { signIn } from '@traffic-law/api/staff';
import type { Resource } from '../resource.ts';
import type { Environment } from '../settings.ts';
import { startServer, type RunningServer } from '../startServer.ts';

export const STAFF_PASSWORD = 'a password for tests';

export interface TestServer extends RunningServer {
  /** Pass it as `DATA_DIR` to start a second replica. */
  dataDir: string;
  api: Api;
  /** A client signed in as a member of staff, `admin` unless named. */
  staffApi(login?: string, password?: string): Promise<Api & { token: string }>;
  /** Everything logged so far, at every level. */
  logged(): string;
}

export const scratchFolder = (): Promise<string> => mkdtemp(join(tmpdir(), 'traffic-law-'));

export const removeFolder = (path: string): Promise<void> => rm(path, { recursive: true, force: true });

export async function signedInApi(url: string, login = 'admin', password = STAFF_PASSWORD) {
  const api = createApi(url);
  const { token } = await api.call(signIn, { login, password });
  const headers = { Authorization: `Bearer ${token}` };
  const call: Api['call'] = (endpoint, input, options) => api.call(endpoint, input, { headers, ...options });
  return { ...api, call, token };
}

/**
 * The real server on a free loopback port, with no pack and no outside jobs. It sees only the settings given.
 * Unless `DATA_DIR` is among them, its data is in a new folder, which `close` removes.
 */
export async function startTestServer(env: Environment = {}, resources?: Resource[]): Promise<TestServer> {
  const dataDir = env.DATA_DIR ?? (await scratchFolder());
  const cleanUp = async () => (env.DATA_DIR ? undefined : removeFolder(dataDir));
  const lines: string[] = [];
  const defaults = {
    PORT: '0',
    PACK_FILE: 'none',
    OUTSIDE_JOBS: 'false',
    LOG_LEVEL: 'debug',
    STAFF_PASSWORD,
  };
  const logTo = { write: (line: string) => void lines.push(line) };
  const server = await startServer({ ...defaults, ...env, DATA_DIR: dataDir }, { resources, logTo }).catch(
    async (error: unknown) => {
      await cleanUp();
      throw error;
    },
  );

  return {
    ...server,
    dataDir,
    api: createApi(server.url),
    staffApi: (login, password) => signedInApi(server.url, login, password),
    logged: () => lines.join(''),
    close: () => server.close().then(cleanUp),
  };
}
