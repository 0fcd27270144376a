import type { FeedName, FeedValues } from '@traffic-law/api/feeds';
import type { z } from 'zod';
import type { DocumentStore } from '../../store/index.ts';

export type Identified<Entry> = Entry & { id: string };

export interface Column {
  /** The first is the one that messages use. The field's own name is a heading too. */
  headings: [string, ...string[]];
  /** Undefined if the cell cannot be read. */
  read(cell: string): FeedValues[string] | undefined;
  /** Completes «потрібно …». */
  wants: string;
}

/** What differs between the two feeds when staff correct or import rows. */
export interface Feed<Entry extends FeedValues> {
  name: FeedName;
  schema: z.ZodType<Entry>;
  /** A new row's fields, until they are given. */
  blank: Partial<Entry>;
  /** Fields that mean nothing apart: correcting one pins them all. */
  together: (keyof Entry & string)[];
  columns: Record<keyof Entry, Column>;
  sourceRows(store: DocumentStore): Promise<Identified<Entry>[]>;
  /** For a row given without an id: the id of the row that it describes, and the fields to take from it. */
  identify(values: FeedValues, rows: readonly Identified<Entry>[]): { id: string; values: FeedValues } | null;
  /** The fields that `identify` needs. */
  identifiedBy: (keyof Entry & string)[];
  /** A fault that no single field shows, in words for staff. */
  faultOf(entry: Entry): string | null;
  sort(rows: Identified<Entry>[]): Identified<Entry>[];
}

/** What a reader made of a reply. */
export interface Parsed<Row> {
  rows: Row[];
  /** The names of what it could not read. */
  skipped: string[];
}
