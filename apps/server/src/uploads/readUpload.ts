import type { ChildProcess } from 'node:child_process';
import { forkCommand } from '../cli/forkCommand.ts';
import { Refusal } from '../http/refusal.ts';
import type { Answer, Order, ReadUpload, UploadKind } from './readers.ts';

const TIME_LIMIT_MS = 60_000;
const MEMORY_LIMIT_MB = 2048;
/** A preview is soon followed by its import, so the reader waits a little for the next file. */
const IDLE_MS = 30_000;

let reader: ChildProcess | undefined;
let idle: NodeJS.Timeout | undefined;
let queue: Promise<unknown> = Promise.resolve();

function stopReader(): void {
  reader?.kill('SIGKILL');
  reader = undefined;
}

/** Null if the process ends first. */
function nextMessage(child: ChildProcess): Promise<unknown> {
  return new Promise((resolve) => {
    function settle(message: unknown) {
      child.off('message', settle).off('close', ended);
      resolve(message);
    }
    const ended = () => settle(null);
    child.on('message', settle).on('close', ended);
  });
}

async function startReader(): Promise<ChildProcess> {
  const child = forkCommand(['read-uploads'], {
    execArgv: [`--max-old-space-size=${MEMORY_LIMIT_MB}`],
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    serialization: 'advanced',
  });
  child.on('error', () => child.kill('SIGKILL'));
  if (!(await nextMessage(child))) throw new Error('The reader of uploads did not start');
  // A reader that only waits must not keep the server from ending.
  child.unref();
  child.channel?.unref();
  return child;
}

async function ask(order: Order, timeLimitMs: number): Promise<Answer | null> {
  clearTimeout(idle);
  if (!reader?.connected) reader = await startReader();
  const limit = setTimeout(stopReader, timeLimitMs);
  reader.send(order);
  const answer = await nextMessage(reader);
  clearTimeout(limit);
  idle = setTimeout(stopReader, IDLE_MS).unref();
  return answer as Answer | null;
}

/** Reads a spreadsheet in another process, one file at a time, while the server goes on answering. */
export async function readUpload<Kind extends UploadKind>(
  kind: Kind,
  bytes: Buffer,
  timeLimitMs = TIME_LIMIT_MS,
): Promise<ReadUpload<Kind>> {
  const asked = queue.then(() => ask({ kind, bytes }, timeLimitMs));
  queue = asked.catch(() => undefined);
  const answer = await asked;
  if (!answer) throw new Refusal(422, 'file-too-heavy', 'The file takes too much time or memory to read');
  if ('refusal' in answer) throw new Refusal(...answer.refusal);
  if ('error' in answer) throw new Error(answer.error);
  return answer.result as ReadUpload<Kind>;
}
