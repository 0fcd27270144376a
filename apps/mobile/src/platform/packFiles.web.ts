import type { SqlValue } from '@traffic-law/pack/sql';
import type { OpenPack, PackFiles } from './packFiles.types';
import { PACK_CACHE, type WorkerReply, type WorkerRequest } from './sqliteWorker/protocol';

const keyOf = (checksum: string) => `/stored-packs/${checksum}`;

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

  async download({ sizeBytes, checksum }, url, onProgress) {
    const bytes = await readBody(await fetch(url, { cache: 'no-store' }), sizeBytes, onProgress);
    const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', bytes));
    const actual = Array.from(digest, (byte) => byte.toString(16).padStart(2, '0')).join('');
    if (actual !== checksum) throw new Error('The checksum does not match');
    await (await caches.open(PACK_CACHE)).put(keyOf(checksum), new Response(bytes));
  },
};
