import { randomUUID } from 'node:crypto';
import type { RequestOf } from '@traffic-law/api/client';
import type { sendSignal } from '@traffic-law/api/signals';

type Sent = RequestOf<typeof sendSignal>;

export const buildSignal = (fields: Partial<Sent> = {}): Sent => ({
  id: randomUUID(),
  deviceId: randomUUID(),
  type: 'error',
  reference: 'kupap:122#4',
  text: 'Сума штрафу не збігається з постановою.',
  ...fields,
});
