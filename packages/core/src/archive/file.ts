import { z } from 'zod';
import { sha256Hex } from '../digest/index.ts';
import { entrySchema, parseJson } from '../sync/index.ts';

const APP = 'traffic-law';
const FORMAT = 1;
export const ARCHIVE_LIMIT_MB = 100;

const recordSchema = z.object({ collection: z.string(), value: z.looseObject({ id: z.string() }) });
export type LooseRecord = z.infer<typeof recordSchema>;

const archiveSchema = z.object({
  /** Synced records, with their history. */
  entries: z.array(entrySchema),
  /** Records that stay on one device. */
  records: z.array(recordSchema),
  settings: z.record(z.string(), z.unknown()),
});
export type Archive = z.infer<typeof archiveSchema>;

const headSchema = z.looseObject({ app: z.literal(APP), format: z.int().positive() });

export type ArchiveFault = 'foreign' | 'damaged' | 'newer';

// Over the parsed data, so that an editor's new line endings or indents do no harm.
const checksumOf = (data: unknown) => sha256Hex(JSON.stringify(data ?? null));

export function writeArchive(data: Archive, now: number): string {
  const exportedAt = new Date(now).toISOString();
  return JSON.stringify({ app: APP, format: FORMAT, exportedAt, checksum: checksumOf(data), data });
}

export function readArchive(text: string): Archive | ArchiveFault {
  const json = parseJson(text.trim());
  if (json === undefined) return text.slice(0, 200).includes(`"${APP}"`) ? 'damaged' : 'foreign';
  const head = headSchema.safeParse(json).data;
  if (!head) return 'foreign';
  if (head.format > FORMAT) return 'newer';
  const archive = archiveSchema.safeParse(head.data).data;
  return archive && head.checksum === checksumOf(head.data) ? archive : 'damaged';
}
