import { z } from 'zod';

/** A text of our own content, in both of the app's languages. */
export const wording = z.strictObject({ uk: z.string().min(1), en: z.string().min(1) });

export type Wording = z.infer<typeof wording>;
