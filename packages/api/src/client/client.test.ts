import { z } from 'zod';
import { listen } from '../../../../apps/server/src/testing/loopback.ts';
import { createApi, defineEndpoint } from './index.ts';

const ping = defineEndpoint({
  method: 'GET',
  path: '/ping',
  request: z.object({}),
  reply: z.object({ ok: z.boolean() }),
});
const problem = JSON.stringify({ error: 'code', message: 'Why' });

async function callAgainst(answer, options) {
  const server = await listen((_, response) => answer(response));
  return createApi(`${server.url}/`).call(ping, {}, options).finally(server.close);
}

test('gives the reply that the schema names', async () => {
  expect(await callAgainst((response) => response.end('{"ok":true,"later":1}'))).toEqual({ ok: true });
});

test.each([
  [400, problem, { kind: 'refused', temporary: false, code: 'code', message: 'Why' }],
  [429, problem, { kind: 'refused', temporary: true, retryAfterMs: 7000 }],
  [503, '<html>', { kind: 'server', temporary: true }],
  [200, '<html>Sign in to the Wi-Fi', { kind: 'bad-reply', temporary: true }],
  [403, '<html>Blocked by the proxy', { kind: 'bad-reply', temporary: true }],
  [200, '{"ok":"yes"}', { kind: 'bad-reply', temporary: true }],
])('a %i with %s', async (status, body, expected) => {
  await expect(
    callAgainst((response) => response.writeHead(status, { 'Retry-After': '7' }).end(body)),
  ).rejects.toMatchObject(expected);
});

test('a dropped connection is offline, and a body that stalls is a timeout', async () => {
  await expect(callAgainst((response) => response.destroy())).rejects.toMatchObject({
    kind: 'offline',
    temporary: true,
  });
  await expect(callAgainst((response) => response.write('{"ok"'), { timeoutMs: 200 })).rejects.toMatchObject({
    kind: 'timeout',
    temporary: true,
  });
});
