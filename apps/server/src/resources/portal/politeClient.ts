import { setTimeout as sleep } from 'node:timers/promises';

const ATTEMPTS = 6;
const REQUEST_MS = 120_000;
const MAX_REPLY_BYTES = 40 * 1024 * 1024;
/** The wait after a 429 that names none is this many pauses: a minute at the portal's pace. */
const PAUSES_AFTER_429 = 12;
/** A longer wait than this is left to the next run. */
const MAX_WAIT_MS = 10 * 60_000;

export interface Reply {
  status: number;
  body: Buffer;
}

export interface ClientOptions {
  pauseMs: number;
  signal: AbortSignal;
  /** Gives up on a host that has not answered usefully within this time of the first request. */
  firstReplyWithinMs?: number;
  onWait?: (cause: string, ms: number) => void;
}

/** `Retry-After` holds seconds or a date. */
function askedWait(header: string | null): number | null {
  const ms = /^\d+$/.test(header ?? '') ? Number(header) * 1000 : Date.parse(header ?? '') - Date.now();
  return Number.isNaN(ms) ? null : ms;
}

function describe(error: unknown): string {
  const { name, message, cause } = error as Error & { cause?: NodeJS.ErrnoException };
  return name === 'TimeoutError'
    ? 'did not answer in time'
    : `cannot be reached (${cause?.code ?? cause?.message ?? message})`;
}

/** One request at a time with a pause between; waits out a 429, a 5xx or a broken connection, and throws if they last. */
export async function createPoliteClient({ pauseMs, signal, firstReplyWithinMs, onWait }: ClientOptions) {
  const { Agent, fetch } = await import('undici');
  // The portal resets connections that offer TLS 1.3.
  const dispatcher = new Agent({ connect: { maxVersion: 'TLSv1.2' }, maxResponseSize: MAX_REPLY_BYTES });
  let [pause, notBefore] = [pauseMs, 0];
  let deadline = Date.now() + (firstReplyWithinMs ?? Infinity);

  async function attempt(
    url: string,
    userAgent: string,
  ): Promise<Reply | { fault: string; waitMs?: number }> {
    const timeout = AbortSignal.timeout(Math.max(1, Math.min(REQUEST_MS, deadline - Date.now())));
    try {
      const init = {
        dispatcher,
        headers: { 'User-Agent': userAgent },
        signal: AbortSignal.any([signal, timeout]),
      };
      const response = await fetch(url, init);
      const { status, headers } = response;
      const body = Buffer.from(await response.arrayBuffer());
      if (status !== 429 && status < 500) return { status, body };
      const waitMs =
        askedWait(headers.get('Retry-After')) ?? (status === 429 ? pauseMs * PAUSES_AFTER_429 : undefined);
      if (status === 429) pause = Math.min(pause * 2, pauseMs * PAUSES_AFTER_429);
      return { fault: `answers ${status}`, waitMs };
    } catch (error) {
      signal.throwIfAborted();
      return { fault: describe(timeout.aborted ? timeout.reason : error) };
    }
  }

  async function get(url: string, userAgent: string): Promise<Reply> {
    for (let tried = 1; ; tried++) {
      await sleep(Math.max(0, notBefore - Date.now()), undefined, { signal });
      const outcome = await attempt(url, userAgent);
      if ('body' in outcome) {
        [notBefore, deadline] = [Date.now() + pause, Infinity];
        return outcome;
      }
      const wait = Math.max(pause, outcome.waitMs ?? pauseMs * 2 ** tried);
      const cause = `${new URL(url).host} ${outcome.fault}`;
      notBefore = Date.now() + wait;
      if (tried === ATTEMPTS || wait > MAX_WAIT_MS || notBefore > deadline) throw new Error(cause);
      onWait?.(cause, wait);
    }
  }

  return { get, close: () => dispatcher.destroy() };
}

export type PoliteClient = Awaited<ReturnType<typeof createPoliteClient>>;
