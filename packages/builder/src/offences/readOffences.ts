import type { OffenceTopic } from '@traffic-law/pack/fines';
import { readContent } from '../context/index.ts';
import { topicSchema, type OffenceEntry } from './schema.ts';

export const FOLDER = 'offences';

/** The catalogue as its files have it, before any staff edit. */
export function readOffences(contentDir: string): { topics: OffenceTopic[]; entries: OffenceEntry[] } {
  const files = readContent(contentDir, FOLDER, topicSchema);
  return {
    topics: files.map(({ topic, title }) => ({ id: topic, title })),
    entries: files.flatMap(({ topic, offences }) => offences.map((offence) => ({ ...offence, topic }))),
  };
}
