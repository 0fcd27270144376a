import { getBorder, getCameras } from '@traffic-law/api/feeds';
import type { Environment } from '../../../settings.ts';
import { removeFolder, scratchFolder, startTestServer } from '../../../testing/testServer.ts';
import { mockSources } from './sources.ts';

/** The real server with no samples, and with its sources mocked. */
export async function startFeedServer(env: Environment = {}) {
  const [sources, emptyCorpus] = await Promise.all([mockSources(), scratchFolder()]);
  const server = await startTestServer({ CORPUS_DIR: emptyCorpus, ...sources.env, ...env });
  return {
    ...server,
    sources,
    /** Runs a source's job on this reply. */
    read(source: string, reply: string | number) {
      sources.replies[source] = reply;
      return server.services.jobs.run(source);
    },
    border: () => server.api.call(getBorder, {}),
    cameras: () => server.api.call(getCameras, {}),
    close: () => Promise.all([server.close(), sources.close(), removeFolder(emptyCorpus)]),
  };
}
