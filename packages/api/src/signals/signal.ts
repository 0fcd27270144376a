import { z } from 'zod';

export const SIGNAL_TYPES = ['error', 'suggestion'] as const;
export const SIGNAL_STATUSES = ['new', 'answered', 'fixed', 'rejected'] as const;
export type SignalType = (typeof SIGNAL_TYPES)[number];
export type SignalStatus = (typeof SIGNAL_STATUSES)[number];

export const SIGNALS_PER_DAY = 10;
export const TEXT_LENGTH = { min: 10, max: 1000 };
export const REFERENCE_LENGTH = 200;

/** As people count: an emoji is one. */
export const lengthOf = (text: string): number => Array.from(text.trim()).length;

export const signalTextSchema = z
  .string()
  .trim()
  .refine(
    (text) => lengthOf(text) >= TEXT_LENGTH.min && lengthOf(text) <= TEXT_LENGTH.max,
    `expected ${TEXT_LENGTH.min} to ${TEXT_LENGTH.max} characters`,
  );

export const referenceSchema = z.string().trim().max(REFERENCE_LENGTH);

/** One answer of the team. `reply` is null where only the status changed. */
export const answerSchema = z.object({
  at: z.string(),
  status: z.enum(SIGNAL_STATUSES),
  reply: z.string().nullable(),
});

/** A signal without its device id, which is a secret: whoever has it can read that device's signals. */
export const signalSchema = z.object({
  id: z.string(),
  type: z.enum(SIGNAL_TYPES),
  reference: z.string().nullable(),
  text: z.string(),
  status: z.enum(SIGNAL_STATUSES),
  /** The latest reply in the thread. */
  reply: z.string().nullable(),
  thread: z.array(answerSchema),
  createdAt: z.string(),
  updatedAt: z.string(),
});
export type Signal = z.infer<typeof signalSchema>;
