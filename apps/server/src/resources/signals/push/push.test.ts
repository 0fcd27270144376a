import { answerSignal, savePushToken, sendSignal } from '@traffic-law/api/signals';
import { eventually } from '../../../testing/loopback.ts';
import { startTestServer } from '../../../testing/testServer.ts';
import { pushTickets, pushTokens, senderOf, storedSignals } from '../collections.ts';
import { buildSignal } from '../testing/buildSignal.ts';
import { startExpoMock } from '../testing/expoMock.ts';

const token = 'ExponentPushToken[first]';
const PAST = '2020-01-01T00:00:00.000Z';
let expo, server, admin, store, sent;

beforeAll(async () => {
  expo = await startExpoMock();
  server = await startTestServer({ EXPO_PUSH_URL: expo.url, EXPO_ACCESS_TOKEN: 'access' });
  admin = await server.staffApi();
  store = server.services.store;
});
afterAll(() => server.close().then(expo.close));
beforeEach(async () => {
  Object.assign(expo, {
    accepted: [],
    outages: [],
    ticketError: null,
    receiptError: null,
    receiptsReady: true,
  });
  await store.collection(pushTickets).deleteMany({});
  sent = buildSignal();
  await server.api.call(sendSignal, sent);
  await server.api.call(savePushToken, { deviceId: sent.deviceId, token, language: 'en' });
});

const stored = () => store.collection(storedSignals).get(sent.id);
const savedToken = async () => (await store.collection(pushTokens).get(senderOf(sent.deviceId)))?.token;
const statusOf = async (name) => (await server.services.jobs.statuses()).find(({ id }) => id === name);
const run = (name) =>
  eventually(async () => expect((await server.services.jobs.run(name)).state).not.toBe('busy'));

async function answer(status) {
  await admin.call(answerSignal, { id: sent.id, status, reply: 'Дякуємо.' });
  await run('push');
}

async function readReceipts() {
  const tickets = store.collection(pushTickets);
  for (const { id } of await tickets.find()) await tickets.update(id, { set: { checkAt: PAST } });
  await run('push-receipts');
}

test('a fix is pushed at once, in the language of the device, without the reply', async () => {
  await admin.call(answerSignal, { id: sent.id, status: 'fixed', reply: 'Дякуємо.' });
  await eventually(() => expect(expo.accepted).toHaveLength(1));
  await run('push');
  expect(expo.accepted).toEqual([
    {
      to: token,
      title: 'What you reported is fixed',
      body: 'Open to read more.',
      data: { subject: sent.id },
      channelId: 'signals',
      ticket: expect.any(String),
    },
  ]);
  expect(expo.authorization).toBe('Bearer access');
});

test('a rejection sends nothing, and a later answer does', async () => {
  await answer('rejected');
  expect(expo.accepted).toEqual([]);
  await answer('answered');
  expect(expo.accepted).toHaveLength(1);
});

test.each([[[503]], [[429, 429, 429]]])('after %j the push waits, and is then sent once', async (outages) => {
  expo.outages = [...outages];
  await answer('fixed');
  expect(expo.accepted).toEqual([]);
  expect(Date.parse((await stored()).pushDueAt)).toBeGreaterThan(Date.now());
  expect((await statusOf('push')).lastError).toContain(`Expo answered ${outages[0]}`);
  await store.collection(storedSignals).update(sent.id, { set: { pushDueAt: PAST } });
  await run('push');
  expect(expo.accepted).toHaveLength(1);
  expect((await stored()).pushDueAt).toBeNull();
});

test.each(['ticketError', 'receiptError'])('a dead token in a %s is dropped', async (where) => {
  expo[where] = 'DeviceNotRegistered';
  await answer('fixed');
  await readReceipts();
  expect(await savedToken()).toBeUndefined();
});

test('a receipt for an old token leaves the new one', async () => {
  await answer('fixed');
  await server.api.call(savePushToken, {
    deviceId: sent.deviceId,
    token: 'ExpoPushToken[second]',
    language: 'uk',
  });
  expo.receiptError = 'DeviceNotRegistered';
  await readReceipts();
  expect(await savedToken()).toBe('ExpoPushToken[second]');
});

test('a receipt is not read early, and one that is not ready is asked for again', async () => {
  const waiting = () => store.collection(pushTickets).count();
  await answer('fixed');
  await run('push-receipts');
  expo.receiptsReady = false;
  await readReceipts();
  expect(await waiting()).toBe(1);
  expo.receiptsReady = true;
  await readReceipts();
  expect(await waiting()).toBe(0);
});

test('a rate error in a receipt sends the push again later', async () => {
  await answer('fixed');
  expo.receiptError = 'MessageRateExceeded';
  await readReceipts();
  expect(Date.parse((await stored()).pushDueAt)).toBeGreaterThan(Date.now());
});

test('bad credentials reach the console, and the token reaches no log', async () => {
  await answer('fixed');
  expo.receiptError = 'InvalidCredentials';
  await readReceipts();
  expect((await statusOf('push-receipts')).lastError).toBe('Expo: InvalidCredentials');
  expect(await savedToken()).toBe(token);
  expect(server.logged()).not.toContain(token);
});

test('a device with no signal cannot leave a token', async () => {
  const stranger = { deviceId: buildSignal().deviceId, token, language: 'uk' };
  await expect(server.api.call(savePushToken, stranger)).rejects.toMatchObject({ status: 409 });
});
