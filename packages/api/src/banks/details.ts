import { parseDate } from '@traffic-law/core/dates';
import {
  bankIdSchema,
  DEFAULT_FORMAT,
  MOST_EXAM_MINUTES,
  MOST_EXAM_QUESTIONS,
  STANDINGS,
} from '@traffic-law/core/exam';
import { z } from 'zod';

const name = z.string().trim().min(1).max(120);
const upTo = (most: number) => z.coerce.number<number | string>().int().min(1).max(most);

const typedDate = z
  .string()
  .trim()
  .transform((typed, context) => {
    const date = /^(\d{4})?$/.test(typed) ? typed : parseDate(typed);
    if (date === null) context.addIssue('give a day such as 31.12.2026, or a year');
    return date || null;
  });

/** What staff say of a bank that they import, in the console's form or on the command line. */
export const bankFields = {
  id: bankIdSchema,
  title: name,
  owner: name,
  date: typedDate.prefault(''),
  standing: z.enum(STANDINGS).default('unverified'),
  questions: upTo(MOST_EXAM_QUESTIONS).default(DEFAULT_FORMAT.questions),
  minutes: upTo(MOST_EXAM_MINUTES).default(DEFAULT_FORMAT.minutes),
  passMark: upTo(MOST_EXAM_QUESTIONS).default(DEFAULT_FORMAT.passMark),
};

export const canBePassed = (format: { questions: number; passMark: number }): boolean =>
  format.passMark <= format.questions;

export const bankDetailsSchema = z
  .object(bankFields)
  .refine(canBePassed, { path: ['passMark'], error: 'it exceeds the number of questions' });
export type BankDetails = z.output<typeof bankDetailsSchema>;
