import { defineEndpoint } from '@traffic-law/api/client';
import { z } from 'zod';
import { defineResource } from '../resource.ts';
import { staff } from '../resources/staff/index.ts';
import { startTestServer } from '../testing/testServer.ts';

const request = z.object({ id: z.string(), note: z.string().optional() });
const endpoint = (method, path) => defineEndpoint({ method, path, request, reply: request });
const [read, write, upload] = [
  endpoint('GET', '/things/:id'),
  endpoint('PUT', '/things/:id'),
  endpoint('PUT', '/admin/api/things/:id'),
];

const things = defineResource({
  setup({ routes }) {
    routes.public(read, (input) => input);
    routes.public(write, (input) => input, { maxBodyBytes: 100 });
    routes.upload(upload, ({ id, note }, { bytes }) => ({ id, note: `${note} ${bytes.length}` }), {
      maxBodyBytes: 1000,
    });
  },
});

let server;
beforeAll(async () => void (server = await startTestServer({}, [things, staff])));
afterAll(() => server.close());

test('any text arrives whole in a path, a query and a body', async () => {
  const input = { id: 'kupap:122#4/є?&% +', note: 'a&b=c+d %ї' };
  expect(await server.api.call(read, input)).toEqual(input);
  expect(await server.api.call(write, input)).toEqual(input);
  expect(server.logged()).not.toContain('kupap');
});

test('a body with no stated length meets the limit too', async () => {
  const body = new Blob([JSON.stringify({ note: 'x'.repeat(500_000) })]).stream();
  const response = await fetch(`${server.url}/things/a`, { method: 'PUT', body, duplex: 'half' });
  expect(response.status).toBe(413);
});

test('an upload needs a token and keeps to its limit', async () => {
  const admin = await server.staffApi();
  const send = (api, size) =>
    api.call(upload, { id: 'a', note: 'знак.png' }, { file: new Blob([new Uint8Array(size)]) });
  expect(await send(admin, 1000)).toEqual({ id: 'a', note: 'знак.png 1000' });
  await expect(send(admin, 5_000_000)).rejects.toMatchObject({ status: 413, temporary: false });
  await expect(send(server.api, 10)).rejects.toMatchObject({ status: 401 });
});
