import { ApiError, errorOfResponse } from './apiError.ts';
import { hasBody, type Endpoint, type ReplyOf, type RequestOf } from './endpoint.ts';

const TIMEOUT_MS = 8000;

export interface CallOptions {
  headers?: Record<string, string>;
  timeoutMs?: number;
  /** Sent as the body, with the input in the query. */
  file?: Blob;
}

export interface Api {
  /** Rejects with an `ApiError`. */
  call<E extends Endpoint>(endpoint: E, input: RequestOf<E>, options?: CallOptions): Promise<ReplyOf<E>>;
  /** The full address of a `url` that the server gave. */
  url(pathOrUrl: string): string;
}

function encode(endpoint: Endpoint, input: unknown, file?: Blob): { target: string; body?: string | Blob } {
  const fields = new Map<string, unknown>(Object.entries(input ?? {}));
  const path = endpoint.path.replace(/:(\w+)/g, (_, name: string) => {
    const value = encodeURIComponent(String(fields.get(name)));
    fields.delete(name);
    return value;
  });
  if (hasBody(endpoint) && !file) return { target: path, body: JSON.stringify(Object.fromEntries(fields)) };
  const query = [...fields]
    .filter(([, value]) => value != null)
    .map(([name, value]) => `${encodeURIComponent(name)}=${encodeURIComponent(String(value))}`);
  return { target: query.length > 0 ? `${path}?${query.join('&')}` : path, body: file };
}

function parseJson(text: string): unknown {
  try {
    return text === '' ? null : JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** The time limit covers the reply's body too. */
async function exchange(url: string, init: RequestInit, timeoutMs: number): Promise<[Response, unknown]> {
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), timeoutMs);
  try {
    const response = await fetch(url, { ...init, signal: timeout.signal });
    return [response, parseJson(await response.text())];
  } catch {
    throw timeout.signal.aborted
      ? new ApiError('timeout', 'The server did not answer in time')
      : new ApiError('offline', 'The server cannot be reached');
  } finally {
    clearTimeout(timer);
  }
}

/** `baseUrl` is empty for a page that the server itself serves. */
export function createApi(baseUrl: string): Api {
  const base = baseUrl.replace(/\/$/, '');
  const url = (pathOrUrl: string) => (pathOrUrl.startsWith('/') ? base + pathOrUrl : pathOrUrl);

  async function call<E extends Endpoint>(endpoint: E, input: RequestOf<E>, options: CallOptions = {}) {
    const { target, body } = encode(endpoint, input, options.file);
    const headers = {
      Accept: 'application/json',
      ...(body ? { 'Content-Type': options.file ? 'application/octet-stream' : 'application/json' } : {}),
      ...options.headers,
    };
    const init = { method: endpoint.method, headers, body };
    const [response, json] = await exchange(url(target), init, options.timeoutMs ?? TIMEOUT_MS);
    if (!response.ok) throw errorOfResponse(response, json);
    const reply = endpoint.reply.safeParse(json);
    if (!reply.success) throw new ApiError('bad-reply', 'The reply is not what this version expects');
    return reply.data as ReplyOf<E>;
  }

  return { call, url };
}
