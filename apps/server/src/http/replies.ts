import type { Problem } from '@traffic-law/api/client';
import type { Context, Middleware } from 'koa';
import type { Logger } from 'pino';
import { notFound, Refusal } from './refusal.ts';

function toRefusal(error: unknown): Refusal | null {
  if (error instanceof Refusal) return error;
  // Koa's own parts mark a client's fault with a status.
  const { status } = Object(error) as { status?: number };
  if (status && status >= 400 && status < 500)
    return new Refusal(status, 'bad-request', 'The request is malformed');
  return null;
}

function refuse(ctx: Context, { status, code, message, retryAfterMs }: Refusal): void {
  ctx.status = status;
  ctx.body = { error: code, message } satisfies Problem;
  ctx.set('Cache-Control', 'no-store');
  if (retryAfterMs !== undefined) ctx.set('Retry-After', String(Math.max(1, Math.ceil(retryAfterMs / 1000))));
}

/** Turns every failure into JSON, and logs the request by its route's pattern: an address may hold a secret. */
export const replies =
  (log: Logger): Middleware =>
  async (ctx, next) => {
    const started = Date.now();
    try {
      ctx.res.setHeader('X-Content-Type-Options', 'nosniff');
      await next();
      if (ctx.status === 404 && ctx.body == null) refuse(ctx, notFound('address'));
    } catch (error) {
      const refusal = toRefusal(error);
      if (!refusal) log.error({ err: error, route: ctx.routerPath }, 'request failed');
      refuse(ctx, refusal ?? new Refusal(500, 'server-fault', 'The server failed. Try again later'));
    }
    const level =
      (ctx.method === 'GET' || ctx.method === 'HEAD') && (ctx.status < 400 || ctx.status === 404)
        ? 'debug'
        : 'info';
    if (log.isLevelEnabled(level)) {
      log[level](
        { method: ctx.method, route: ctx.routerPath, status: ctx.status, ms: Date.now() - started },
        'request',
      );
    }
  };
