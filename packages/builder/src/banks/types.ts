import { bankAboutSchema, questionSchema } from '@traffic-law/core/exam';
import { z } from 'zod';

const bankQuestionSchema = questionSchema.omit({ bankId: true, section: true, lawChanged: true });

/** A question as its bank gives it. */
export type BankQuestion = z.infer<typeof bankQuestionSchema>;

/** An imported bank as it waits for the next pack, in `questions/<id>.json`. */
export const importedBankSchema = z.object({
  about: bankAboutSchema,
  questions: z.array(bankQuestionSchema),
});
export type ImportedBank = z.infer<typeof importedBankSchema>;
