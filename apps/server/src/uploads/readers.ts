import type { FeedName } from '@traffic-law/api/feeds';
import { readBankFile } from '@traffic-law/builder/banks';
import { Refusal } from '../http/refusal.ts';
import { borderFeed } from '../resources/feeds/border/borderFeed.ts';
import { cameraFeed } from '../resources/feeds/cameras/cameraFeed.ts';
import { readRows } from '../resources/feeds/staff/readRows.ts';

const readers = {
  bank: readBankFile,
  border: (bytes) => readRows(borderFeed, bytes),
  cameras: (bytes) => readRows(cameraFeed, bytes),
} satisfies Record<'bank' | FeedName, (bytes: Buffer) => Promise<unknown>>;

export type UploadKind = keyof typeof readers;
export type ReadUpload<Kind extends UploadKind> = Awaited<ReturnType<(typeof readers)[Kind]>>;

export interface Order {
  kind: UploadKind;
  bytes: Buffer;
}

export type Answer =
  { result: unknown } | { refusal: [status: number, code: string, message: string] } | { error: string };

const answerTo = ({ kind, bytes }: Order): Promise<Answer> =>
  readers[kind](bytes).then(
    (result) => ({ result }),
    (error: Error) =>
      error instanceof Refusal
        ? { refusal: [error.status, error.code, error.message] }
        : { error: error.message },
  );

/** The reader's side of `readUpload.ts`. It ends with the server that started it. */
export function takeUploads(): void {
  if (!process.send) throw new Error('Only the server itself uses this command');
  process.on('disconnect', () => process.exit());
  process.on('message', (order: Order) => void answerTo(order).then((answer) => process.send?.(answer)));
  process.send('listening');
}
