import type { EntryKind } from '@traffic-law/api/editing';
import { readContent } from '@traffic-law/builder/context';
import { fabulaSchema } from '@traffic-law/builder/fabulas';
import { memoSchema } from '@traffic-law/builder/memos';
import { offenceSchema, readOffences } from '@traffic-law/builder/offences';
import { z } from 'zod';
import { paths } from '../../../paths.ts';
import type { Edit } from '../../packs/drafts/edits.ts';

type Fields = Edit['fields'];

/** The files do not change while the server runs, and parsing them is slow. */
function once<Value>(read: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= read());
}

/** As it is written, since that is the form in which the builder takes an edit. */
const asWritten = (folder: string) =>
  once(() => readContent(paths.content, folder, z.looseObject({ id: z.string(), title: z.string() })));

export const offenceFiles = once(() => readOffences(paths.content));

export const KINDS: Record<EntryKind, { schema: z.ZodType<Fields>; inFiles: () => Fields[] }> = {
  memos: { schema: memoSchema, inFiles: asWritten('memos') },
  fabulas: { schema: fabulaSchema, inFiles: asWritten('fabulas') },
  offences: { schema: offenceSchema, inFiles: () => offenceFiles().entries },
};
