import type { Sql, SqlValue } from '../sql/index.ts';

/** Runs a query whose named columns hold JSON. */
export async function queryParsed<Row>(
  db: Sql,
  sql: string,
  args: readonly SqlValue[],
  jsonColumns: readonly (keyof Row & string)[],
): Promise<Row[]> {
  const rows = await db.query<Record<string, unknown>>(sql, args);
  for (const row of rows) for (const column of jsonColumns) row[column] = JSON.parse(row[column] as string);
  return rows as Row[];
}
