import { fabulaProblems } from '@traffic-law/core/fabula';
import { REF_PATTERN } from '@traffic-law/core/ids';
import { z } from 'zod';

const id = z.string().regex(/^[a-z\d]+(-[a-z\d]+)*$/, 'must be in kebab-case');
const ref = z.string().regex(REF_PATTERN, 'must be a reference, such as pdr:8.7.3');
const words = z.string().trim().min(1);

/** An entry of `content/fabulas`. */
export const fabulaSchema = z
  .strictObject({
    id,
    title: words.max(200),
    offence: id,
    part: ref.includes('#', 'must name a part, such as kupap:122#2'),
    rules: z.array(ref).default([]),
    text: words.max(4000),
    fields: z.record(z.string(), words.max(100)).default({}),
  })
  .superRefine((fabula, context) => {
    for (const message of fabulaProblems(fabula))
      context.addIssue({ code: 'custom', path: ['text'], message });
  });

export type FabulaEntry = z.infer<typeof fabulaSchema>;
