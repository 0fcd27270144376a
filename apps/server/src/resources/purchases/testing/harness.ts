import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { verifyReceipts, type StoreName } from '@traffic-law/api/purchases';
import type { Environment } from '../../../settings.ts';
import { startTestServer, type TestServer } from '../../../testing/testServer.ts';
import { purchases } from '../index.ts';

export const APP_ID = 'ua.trafficlaw.reference';

export const daysFromNow = (days: number): number => Date.now() + days * 86_400_000;

export const startPurchases = (env: Environment = {}): Promise<TestServer> =>
  startTestServer(env, [purchases]);

export const verifyAt = (server: TestServer, store: StoreName, ...tokens: string[]) =>
  server.api.call(verifyReceipts, { receipts: tokens.map((token) => ({ store, token })) });

export async function post(url: string, body: object, headers: Record<string, string> = {}): Promise<number> {
  const init = { headers: { 'Content-Type': 'application/json', ...headers }, body: JSON.stringify(body) };
  const response = await fetch(url, { method: 'POST', ...init });
  await response.text();
  return response.status;
}

export function saved(folder: string, name: string, content: string | Buffer): string {
  writeFileSync(join(folder, name), content);
  return join(folder, name);
}
