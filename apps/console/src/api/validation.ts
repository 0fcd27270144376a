import { z } from 'zod';

// The page's security policy forbids generated code.
z.config({ ...z.locales.uk(), jitless: true });

/** A react-admin validator from the schema that the server checks the same field with. */
export const validateBy =
  (schema: z.ZodType, message?: string) =>
  (value: unknown): string | undefined => {
    const issue = schema.safeParse(value ?? '').error?.issues[0];
    return issue && (message ?? issue.message);
  };
