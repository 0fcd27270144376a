import { bankAboutSchema } from '@traffic-law/core/exam';
import { z } from 'zod';

const bankQuestionSchema = z.object({
  id: z.string(),
  topic: z.string(),
  text: z.string(),
  options: z.array(z.string()).min(1),
  correctIndex: z.int().min(0),
  explanation: z.string().nullable(),
  ref: z.string().nullable(),
});

/** A question as its bank gives it. */
export type BankQuestion = z.infer<typeof bankQuestionSchema>;

/** An imported bank as it waits for the next pack, in `questions/<id>.json`. */
export const importedBankSchema = z.object({
  about: bankAboutSchema,
  questions: z.array(bankQuestionSchema),
});
export type ImportedBank = z.infer<typeof importedBankSchema>;

/** A spreadsheet gives a number or a date where it took what was typed for one. */
export type Cell = string | number | boolean | Date | null;
export type Table = Cell[][];
