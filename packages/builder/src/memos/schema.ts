import { partRefSchema, refSchema, slugSchema } from '@traffic-law/core/schemas';
import { MEMO_AUDIENCES, MEMO_TOOLS } from '@traffic-law/pack/memos';
import { z } from 'zod';

const SUM = /\d\s*((тис|млн|мільйон)\S*\s*)?(грн|грив|₴)/i;

const words = (most: number) =>
  z
    .string()
    .trim()
    .min(1)
    .max(most)
    .refine((text) => !SUM.test(text), 'must state no sum, which would go stale: use penalty or quoteAfter');

const statementSchema = z.strictObject({
  text: words(600),
  refs: z.array(refSchema).min(1),
  penalty: partRefSchema.optional(),
  /** A whole paragraph of the first reference. The paragraph after it is quoted from the law at each build. */
  quoteAfter: words(300).optional(),
});

/** An entry of `content/memos`. */
export const memoSchema = z.strictObject({
  id: slugSchema,
  title: words(100),
  summary: words(300),
  audience: z.enum(MEMO_AUDIENCES),
  keywords: z.array(words(100)).default([]),
  main: refSchema,
  phones: z
    .array(z.strictObject({ number: z.string().regex(/^\d{3,12}$/, 'must be digits'), label: words(40) }))
    .default([]),
  tool: z.enum(MEMO_TOOLS).optional(),
  related: z.array(slugSchema).default([]),
  sections: z
    .array(z.strictObject({ title: words(100), statements: z.array(statementSchema).min(1) }))
    .min(1),
});

export type MemoEntry = z.infer<typeof memoSchema>;
export type StatementEntry = z.infer<typeof statementSchema>;
