import { z } from 'zod';
import { entrySchema, SYNC_FORMAT, type Entry } from './entry.ts';

const headSchema = z.object({ format: z.int().positive() });
const parcelSchema = z.object({ entries: z.array(entrySchema) });

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Entries as they leave the device, with the format in which they are written. */
export const writeParcel = (entries: readonly Entry[]): string =>
  JSON.stringify({ format: SYNC_FORMAT, entries });

export function readParcel(text: string): Entry[] | 'newer' | 'damaged' {
  const json = parseJson(text);
  const format = headSchema.safeParse(json).data?.format;
  if (format === undefined) return 'damaged';
  return format > SYNC_FORMAT ? 'newer' : (parcelSchema.safeParse(json).data?.entries ?? 'damaged');
}
