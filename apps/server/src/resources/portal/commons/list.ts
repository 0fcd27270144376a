import { readContent } from '@traffic-law/builder/context';
import { z } from 'zod';

const listedSchema = z.strictObject({
  code: z.string().regex(/^\d+(\.\d+)+$/),
  file: z.string().regex(/^[^|_]+$/, 'Write the name with spaces, as Commons shows it'),
  sha1: z
    .string()
    .regex(/^[\da-f]{40}$/)
    .optional(),
});
export type ListedFile = z.infer<typeof listedSchema>;

export const readCommonsList = (contentDir: string): ListedFile[] =>
  readContent(contentDir, 'commons.yaml', listedSchema);

/** A sign that is not listed is looked for under the name that most of them have. */
export const fileForSign = (list: ListedFile[], code: string): ListedFile =>
  list.find((listed) => listed.code === code) ?? { code, file: `UA road sign ${code}.svg` };
