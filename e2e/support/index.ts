import { test as base, expect } from '@playwright/test';
import { need } from '../../testing/needs.ts';
import { startServer, type Server } from './server.ts';

const ready = Boolean(need('chromium') && need('corpus'));

/** Each worker has its own real server, each test a fresh browser profile; an uncaught error in the page fails the test. */
export const test = base.extend<{ guard: undefined }, { server: Server; needs: undefined }>({
  needs: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, use) => {
      base.skip(!ready, 'Needs Chromium and the corpus');
      await use(undefined);
    },
    { scope: 'worker', auto: true },
  ],
  server: [
    // eslint-disable-next-line no-empty-pattern -- As above.
    async ({}, use) => {
      const server = await startServer();
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ server }, use) => use(server.url),
  guard: [
    async ({ context }, use) => {
      const errors: string[] = [];
      context.on('weberror', (event) => errors.push(event.error().stack ?? event.error().message));
      await use(undefined);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
export * from './app.ts';
export * from './server.ts';
