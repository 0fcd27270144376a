import { anchorSchema } from '@traffic-law/core/anchors';
import { z } from 'zod';
import { defineCollection } from '../../data/personal';

export const NOTE_LIMIT = 20_000;
export const LABEL_LIMIT = 120;

const noteSchema = z.object({
  id: z.string(),
  provisionId: z.string().nullable(),
  text: z.string(),
  createdAt: z.number(),
  updatedAt: z.number(),
});
export type Note = z.infer<typeof noteSchema>;

export const notes = defineCollection<Note>({
  name: 'notes',
  schema: noteSchema,
  synced: true,
  order: (note) => note.updatedAt,
  group: (note) => note.provisionId ?? '',
  textOf: (note) => note.text,
});

const bookmarkSchema = z.object({
  id: z.string(),
  provisionId: z.string(),
  label: z.string(),
  anchor: anchorSchema,
  /** The date of the text in which it was made. */
  edition: z.string().nullable(),
  createdAt: z.number(),
  updatedAt: z.number(),
});
export type Bookmark = z.infer<typeof bookmarkSchema>;

export const bookmarks = defineCollection<Bookmark>({
  name: 'bookmarks',
  schema: bookmarkSchema,
  synced: true,
  order: (bookmark) => bookmark.createdAt,
  group: (bookmark) => bookmark.provisionId,
});

/** The provisions that the user has a note or a bookmark on. */
export async function ownProvisionIds(): Promise<Set<string>> {
  const own = [...(await notes.list()), ...(await bookmarks.list())];
  return new Set(own.flatMap(({ provisionId }) => provisionId ?? []));
}
