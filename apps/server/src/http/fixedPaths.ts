import type Router from '@koa/router';
import type { RouterContext } from '@koa/router';
import type { Middleware } from 'koa';

/**
 * Finds a GET with a fixed path in one look-up. Every device calls these at launch, and the router's own
 * search and set-up would cost more than the cached reply does.
 */
export function fixedPaths(router: Router): Middleware {
  const handlers = new Map(
    router.stack
      .filter(({ path, paramNames }) => typeof path === 'string' && paramNames.length === 0)
      .filter(({ methods, stack }) => methods.includes('GET') && stack.length === 1)
      .map(({ path, stack }) => [path, stack[0]]),
  );

  return (ctx, next) => {
    const { path } = ctx;
    const handler = ctx.method === 'GET' && handlers.get(path);
    if (!handler) return next();
    ctx.routerPath = path;
    return handler(ctx as RouterContext, next);
  };
}
