import type { Sql } from '../sql/index.ts';
import type { Memo, MemoHead } from './schema.ts';

const HEAD = 'id, title, summary, audience';

async function queryMemos(db: Sql, where: string, args: string[] = []): Promise<Memo[]> {
  const rows = await db.query<MemoHead & { body: string }>(
    `SELECT ${HEAD}, body FROM memos WHERE ${where} ORDER BY position`,
    args,
  );
  return rows.map(({ body, ...head }) => ({ ...head, ...(JSON.parse(body) as Omit<Memo, keyof MemoHead>) }));
}

export const listMemoHeads = (db: Sql): Promise<MemoHead[]> =>
  db.query<MemoHead>(`SELECT ${HEAD} FROM memos ORDER BY position`);

export const listMemos = (db: Sql): Promise<Memo[]> => queryMemos(db, 'TRUE');

export const getMemo = async (db: Sql, id: string): Promise<Memo | null> =>
  (await queryMemos(db, 'id = ?', [id]))[0] ?? null;
