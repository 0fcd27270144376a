import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';

const schema = z.object({
  /** By act, the date of the text that the citations were checked against. */
  editions: z.record(z.string(), z.string()),
  /** By reference, the fingerprint of the words that it pointed at. */
  refs: z.record(z.string(), z.string()),
});

export type Fingerprints = z.infer<typeof schema>;

const fileOf = (contentDir: string, folder: string) => join(contentDir, folder, 'fingerprints.json');

const sorted = (record: Record<string, string>) =>
  Object.fromEntries(Object.entries(record).sort(([a], [b]) => (a < b ? -1 : 1)));

export function readFingerprints(contentDir: string, folder: string): Fingerprints {
  const file = fileOf(contentDir, folder);
  if (!existsSync(file)) return { editions: {}, refs: {} };
  try {
    return schema.parse(JSON.parse(readFileSync(file, 'utf8')));
  } catch (cause) {
    throw new Error(
      `content/${folder}/fingerprints.json is damaged: restore it, or delete it and accept anew`,
      {
        cause,
      },
    );
  }
}

export function writeFingerprints(
  contentDir: string,
  folder: string,
  { editions, refs }: Fingerprints,
): void {
  const text = JSON.stringify({ editions: sorted(editions), refs: sorted(refs) }, null, 2);
  writeFileSync(fileOf(contentDir, folder), `${text}\n`);
}
