import type { Standards } from '@traffic-law/core/standards';
import { queryOne, type Sql } from '../sql/index.ts';

/** One row: the screen needs all of its few kilobytes at once. */
export const STANDARDS_SCHEMA = 'CREATE TABLE standards (document TEXT NOT NULL)';

export async function readStandards(db: Sql): Promise<Standards | null> {
  const row = await queryOne<{ document: string }>(db, 'SELECT document FROM standards');
  return row && (JSON.parse(row.document) as Standards);
}
