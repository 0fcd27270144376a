import { once } from 'node:events';
import { stat } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { createApi } from '@traffic-law/api/client';
import { mySignals, sendSignal } from '@traffic-law/api/signals';
import { buildSignal } from '../../resources/signals/testing/buildSignal.ts';
import { eventually } from '../../testing/loopback.ts';
import { spawnServe } from '../../testing/serveProcess.ts';
import { removeFolder, scratchFolder, signedInApi } from '../../testing/testServer.ts';

test('the password is shown once, a signal survives kill -9, and a shutdown finishes the request in progress', async () => {
  const data = await scratchFolder();
  const sent = buildSignal();
  const first = await spawnServe(data);
  await createApi(first.url).call(sendSignal, sent);
  const [, password] = /Password: (\S+)/.exec((await first.kill('SIGKILL')).stderr);

  const second = await spawnServe(data);
  try {
    expect((await stat(join(data, 'server.db'))).mode & 0o077).toBe(0);
    expect(second.url).toMatch(/^http:\/\/127\.0\.0\.1:\d+$/);
    const staff = await signedInApi(second.url, 'admin', password);
    expect(await staff.call(mySignals, sent)).toMatchObject([sent]);

    const headers = { 'Content-Type': 'application/json', Expect: '100-continue' };
    const slow = request(`${second.url}/signals`, { method: 'POST', headers });
    await once(slow, 'continue');
    const stopped = second.kill('SIGTERM');
    await eventually(() => expect(fetch(`${second.url}/health`)).rejects.toThrow());
    const [response] = await once(slow.end(JSON.stringify(buildSignal())), 'response');
    expect(response.resume().statusCode).toBe(201);
    expect(await stopped).toEqual({ code: 0, stderr: expect.not.stringContaining('Password') });
  } finally {
    await second.kill('SIGKILL');
    await removeFolder(data);
  }
});
