import { randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';
import type { ExpoPushMessage } from 'expo-server-sdk';
import { listen } from '../../../testing/loopback.ts';

const failure = (error: string, token: unknown) => ({
  status: 'error',
  message: `"${String(token)}" is not a recipient`,
  details: { error },
});

/** Expo's push service as its documentation describes it: tickets, receipts, and errors of a whole request. */
export async function startExpoMock() {
  const state = {
    accepted: [] as (ExpoPushMessage & { ticket: string })[],
    authorization: undefined as string | undefined,
    /** Statuses for the next requests. */
    outages: [] as number[],
    ticketError: null as string | null,
    receiptError: null as string | null,
    receiptsReady: true,
  };

  function ticketFor(message: ExpoPushMessage) {
    if (state.ticketError) return failure(state.ticketError, message.to);
    const ticket = randomUUID();
    state.accepted.push({ ...message, ticket });
    return { status: 'ok', id: ticket };
  }

  function receiptsFor(ids: string[]) {
    const known = state.accepted.filter(({ ticket }) => state.receiptsReady && ids.includes(ticket));
    return Object.fromEntries(
      known.map(({ ticket, to }) => [
        ticket,
        state.receiptError ? failure(state.receiptError, to) : { status: 'ok' },
      ]),
    );
  }

  const server = await listen(async (request, response) => {
    const bytes = await buffer(request);
    const body = JSON.parse(
      String(request.headers['content-encoding'] === 'gzip' ? gunzipSync(bytes) : bytes),
    );
    state.authorization = request.headers.authorization;
    const answer = (status: number, json: object) => response.writeHead(status).end(JSON.stringify(json));
    const outage = state.outages.shift();
    if (outage)
      answer(outage, {
        errors: [
          { code: outage === 429 ? 'TOO_MANY_REQUESTS' : 'INTERNAL_SERVER_ERROR', message: 'Try later' },
        ],
      });
    else if (request.url === '/--/api/v2/push/send') answer(200, { data: body.map(ticketFor) });
    else if (request.url === '/--/api/v2/push/getReceipts') answer(200, { data: receiptsFor(body.ids) });
    else answer(404, {});
  });
  return Object.assign(state, server);
}
