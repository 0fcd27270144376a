import Router, { type RouterContext } from '@koa/router';
import type { Endpoint } from '@traffic-law/api/client';
import type { z } from 'zod';
import { readInput } from './input.ts';

export interface RouteOptions {
  /** 64 KiB unless set. */
  maxBodyBytes?: number;
}

type Handler<Request extends z.ZodType, Reply extends z.ZodType, Call> = (
  input: z.output<Request>,
  call: Call,
) => Promise<z.input<Reply>> | z.input<Reply>;

export function createRoutes() {
  const router = new Router({ sensitive: true });

  return {
    /** For what is no JSON endpoint: downloads and other services' webhooks. */
    router,

    /** The reply passes through its schema, so a field that the schema does not name never leaves the server. */
    public<Request extends z.ZodType, Reply extends z.ZodType>(
      endpoint: Endpoint<Request, Reply>,
      handler: Handler<Request, Reply, { ctx: RouterContext }>,
      options: RouteOptions = {},
    ): void {
      router.register(endpoint.path, [endpoint.method], async (ctx: RouterContext) => {
        ctx.set('Cache-Control', 'no-store');
        const input = await readInput(ctx, endpoint, options.maxBodyBytes);
        ctx.body = endpoint.reply.parse(await handler(input, { ctx }));
      });
    },
  };
}

export type Routes = ReturnType<typeof createRoutes>;
