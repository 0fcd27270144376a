import { hexOf } from '@traffic-law/core/digest';
import type { SqlValue } from '@traffic-law/pack/sql';
import type { OpenPack, PackFiles } from './packFiles.types';
import { PACK_CACHE, type WorkerReply, type WorkerRequest } from './sqliteWorker/protocol';

const keyOf = (name: string) => `/stored-packs/${name}`;
const shelf = () => caches.open(PACK_CACHE);
const stored = async (name: string) => (await shelf()).match(keyOf(name));
const checksumOf = async (bytes: BufferSource) => hexOf(await crypto.subtle.digest('SHA-256', bytes));

function startWorker() {
  const worker = new Worker('/sqlite/worker.mjs', { type: 'module' });
  const waiting = new Map<number, { resolve(rows: unknown[]): void; reject(error: Error): void }>();
  let lastId = 0;
  worker.onmessage = ({ data }: MessageEvent<WorkerReply>) => {
    if ('error' in data) waiting.get(data.id)?.reject(new Error(data.error));
    else waiting.get(data.id)?.resolve(data.rows);
    waiting.delete(data.id);
  };
  const failAll = (message: string) => waiting.forEach(({ reject }) => reject(new Error(message)));
  worker.onerror = () => failAll('The database engine did not load');
  return {
    ask: (request: WorkerRequest) =>
      new Promise<unknown[]>((resolve, reject) => {
        waiting.set(++lastId, { resolve, reject });
        worker.postMessage({ id: lastId, ...request });
      }),
    stop() {
      worker.terminate();
      failAll('The pack is closed');
    },
  };
}

async function readBody(response: Response, size: number, onProgress: (share: number) => void) {
  if (!response.ok || !response.body) throw new Error(`The server answered ${response.status}`);
  const bytes = new Uint8Array(size);
  const reader = response.body.getReader();
  let length = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    if (length + chunk.value.length > size) throw new Error('The file is longer than its manifest says');
    bytes.set(chunk.value, length);
    length += chunk.value.length;
    onProgress(length / size);
  }
  if (length < size) throw new Error('The download was cut short');
  return bytes;
}

export const packFiles: PackFiles = {
  bundled: null,

  async open({ checksum }): Promise<OpenPack> {
    const { ask, stop } = startWorker();
    await ask({ open: keyOf(checksum) }).catch((error: unknown) => {
      stop();
      throw error;
    });
    return {
      query: <Row>(sql: string, args: readonly SqlValue[] = []) => ask({ sql, args }) as Promise<Row[]>,
      close: async () => stop(),
    };
  },

  async download({ sizeBytes, checksum }, url, { signal, onProgress }) {
    const bytes = await readBody(await fetch(url, { cache: 'no-store', signal }), sizeBytes, onProgress);
    if ((await checksumOf(bytes)) !== checksum) throw new Error('The checksum does not match');
    await (await shelf()).put(keyOf(checksum), new Response(bytes));
  },

  async inspect({ checksum }) {
    const file = await stored(checksum);
    if (!file) return 'missing';
    return (await checksumOf(await file.arrayBuffer())) === checksum ? 'intact' : 'damaged';
  },

  remove: async ({ checksum }) => void (await (await shelf()).delete(keyOf(checksum))),

  writeText: async (name, text) => (await shelf()).put(keyOf(name), new Response(text)),

  readText: async (name) => (await stored(name))?.text() ?? null,

  // A tab that still shows an older pack holds it in memory, and needs no file.
  async keepOnly({ checksum }, text = checksum) {
    const cache = await shelf();
    for (const request of await cache.keys()) {
      if (![checksum, text].some((name) => request.url.endsWith(keyOf(name)))) await cache.delete(request);
    }
  },

  exclusively: async (work) => navigator.locks.request(PACK_CACHE, work),
};
