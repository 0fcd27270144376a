import type { RouterContext } from '@koa/router';
import { hasBody, type Endpoint } from '@traffic-law/api/client';
import getRawBody from 'raw-body';
import type { z } from 'zod';
import { Refusal } from './refusal.ts';

const DEFAULT_BODY_BYTES = 64 * 1024;

export async function readBytes(ctx: RouterContext, limit: number): Promise<Buffer> {
  try {
    return await getRawBody(ctx.req, { limit, length: ctx.request.length });
  } catch (error) {
    if ((error as getRawBody.RawBodyError).type !== 'entity.too.large') throw error;
    // The rest is read and dropped, or a client that is still sending would never see the refusal.
    ctx.req.resume();
    throw new Refusal(413, 'too-large', `The body is larger than ${limit} bytes`);
  }
}

async function readJson(ctx: RouterContext, limit: number): Promise<object> {
  const bytes = await readBytes(ctx, limit);
  if (bytes.length === 0) return {};
  if (!ctx.is('json')) throw new Refusal(415, 'not-json', 'Send the body as application/json');
  let body: unknown;
  try {
    body = JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch {
    throw new Refusal(400, 'bad-json', 'The body is not valid JSON in UTF-8');
  }
  if (typeof body === 'object' && body !== null && !Array.isArray(body)) return body;
  throw new Refusal(400, 'bad-json', 'The body must be a JSON object');
}

export function validated<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const faults = result.error.issues
    .slice(0, 5)
    .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message));
  throw new Refusal(400, 'invalid', faults.join('; '));
}

export async function readInput<Request extends z.ZodType>(
  ctx: RouterContext,
  endpoint: Endpoint<Request>,
  maxBodyBytes = DEFAULT_BODY_BYTES,
): Promise<z.output<Request>> {
  const fields = hasBody(endpoint) ? await readJson(ctx, maxBodyBytes) : ctx.query;
  return validated(endpoint.request, { ...fields, ...ctx.params });
}
