import { parseRef, type ProvisionId } from '@traffic-law/core/ids';
import { refSchema } from '@traffic-law/core/schemas';
import { z } from 'zod';
import type { BuildContext } from '../context/index.ts';

const FOLDER = 'search';
const texts = z.array(z.coerce.string().trim().min(1)).min(1);

const phrasesSchema = z.record(refSchema, z.strictObject({ weight: z.int().min(1).max(5), phrases: texts }));
const synonymsSchema = z.strictObject({ say: texts, law: texts });
const irregularSchema = z.record(z.string(), texts);

/** How people look for a provision or a part, and how often, from 1 to 5. */
export interface Phrases {
  id: ProvisionId;
  part: string | null;
  weight: number;
  phrases: string[];
}

/** What people say, and what the law calls it. */
export type Synonyms = z.infer<typeof synonymsSchema>;

/** A word, and those of its forms that the dictionary does not join to it. */
export type IrregularForms = z.infer<typeof irregularSchema>;

export function readSearchContent({ readContent, cite }: BuildContext) {
  const entries = readContent(`${FOLDER}/phrases`, phrasesSchema).flatMap((file) => Object.entries(file));
  const phrases = entries.map(([ref, entry]): Phrases => {
    const { id, part } = parseRef(ref);
    // Parts shift or lose force: the phrases then still find the article, and name no part of it.
    const { changed, inForce } = cite(ref, { folder: FOLDER, entry: ref });
    return { ...entry, id, part: changed || !inForce ? null : part };
  });
  const irregular: IrregularForms = readContent(`${FOLDER}/forms.yaml`, irregularSchema)[0] ?? {};
  return { phrases, vocabulary: readContent(`${FOLDER}/vocabulary`, synonymsSchema), irregular };
}
