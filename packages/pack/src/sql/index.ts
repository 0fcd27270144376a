export type SqlValue = string | number | null | Uint8Array;

/** All that the pack's readers ask of SQLite, whether it runs on a phone, in a browser or on Node. */
export interface Sql {
  query<Row>(sql: string, args?: readonly SqlValue[]): Promise<Row[]>;
}

/** Matches a column against a list bound as one JSON argument: `id IN ${JSON_LIST}`. */
export const JSON_LIST = '(SELECT value FROM json_each(?))';

export async function queryOne<Row>(db: Sql, sql: string, args?: readonly SqlValue[]): Promise<Row | null> {
  return (await db.query<Row>(sql, args))[0] ?? null;
}
