import { BODY_KINDS, SUBJECTS } from '@traffic-law/core/sanctions';
import { refSchema, slugSchema } from '@traffic-law/core/schemas';
import { z } from 'zod';

const words = z.string().trim().min(1);
const part = z.string().regex(/^(kupap|kk):[\d-]+#[\d-]+$/, 'Write a part such as kupap:122#2');
const minimums = z.number().positive().nullable();

const checkedSchema = z
  .strictObject({
    on: z.iso.date(),
    nmMin: minimums,
    nmMax: minimums,
    also: words.optional(),
    decidedBy: z.array(z.enum(BODY_KINDS)),
  })
  .refine(
    ({ nmMin, nmMax }) => !nmMin || !nmMax || nmMin < nmMax,
    'nmMin must be less than nmMax; a fixed fine has no nmMax',
  )
  .refine(
    ({ nmMin, nmMax, also }) => nmMin ?? nmMax ?? also,
    'With no amount, say in "also" what the penalty is',
  );

const offenceInFile = z.strictObject({
  id: slugSchema,
  title: words,
  part,
  rules: z.array(refSchema).optional(),
  signs: z.array(z.string().regex(/^(sign|marking):[\d.]+$/, 'Write a sign such as sign:3.29')).optional(),
  repeat: part.optional(),
  keywords: z.array(z.coerce.string().trim().min(1)).optional(),
  subject: z.enum(SUBJECTS).exclude(['all']).optional(),
  checked: checkedSchema,
});

export const topicSchema = z.strictObject({
  topic: slugSchema,
  title: words,
  offences: z.array(offenceInFile),
});

/** An entry as staff edit it: outside its file, it has to name its topic. */
export const offenceSchema = offenceInFile.extend({ topic: slugSchema });

export type OffenceEntry = z.infer<typeof offenceSchema>;
