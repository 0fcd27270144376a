import { fabulaProblems } from '@traffic-law/core/fabula';
import { partRefSchema, refSchema, slugSchema } from '@traffic-law/core/schemas';
import { z } from 'zod';

const words = z.string().trim().min(1);

/** An entry of `content/fabulas`. */
export const fabulaSchema = z
  .strictObject({
    id: slugSchema,
    title: words.max(200),
    offence: slugSchema,
    part: partRefSchema,
    rules: z.array(refSchema).default([]),
    text: words.max(4000),
    fields: z.record(z.string(), words.max(100)).default({}),
  })
  .superRefine((fabula, context) => {
    for (const message of fabulaProblems(fabula))
      context.addIssue({ code: 'custom', path: ['text'], message });
  });

export type FabulaEntry = z.infer<typeof fabulaSchema>;
