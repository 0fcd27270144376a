import type { Ref } from '@traffic-law/core/ids';
import type { Sql } from '../sql/index.ts';
import type { Fabula } from './schema.ts';

type Row = Omit<Fabula, 'rules' | 'fields' | 'lawChanged'> & {
  rules: string;
  fields: string;
  lawChanged: number;
};

async function queryFabulas(db: Sql, where: string, args: string[] = []): Promise<Fabula[]> {
  const rows = await db.query<Row>(
    `SELECT id, title, offence_id AS offenceId, part, rules, text, fields, law_changed AS lawChanged
     FROM fabulas WHERE ${where} ORDER BY position`,
    args,
  );
  return rows.map((row) => ({
    ...row,
    rules: JSON.parse(row.rules) as Fabula['rules'],
    fields: JSON.parse(row.fields) as Fabula['fields'],
    lawChanged: row.lawChanged === 1,
  }));
}

export const listFabulas = (db: Sql): Promise<Fabula[]> => queryFabulas(db, 'TRUE');

export const getFabula = async (db: Sql, id: string): Promise<Fabula | null> =>
  (await queryFabulas(db, 'id = ?', [id]))[0] ?? null;

export const fabulasOfOffence = (db: Sql, offenceId: string): Promise<Fabula[]> =>
  queryFabulas(db, 'offence_id = ?', [offenceId]);

/** Of one part, `kupap:122#2`, or of every part of an article, `kupap:122`. */
export const fabulasOfPart = (db: Sql, ref: Ref): Promise<Fabula[]> =>
  queryFabulas(db, 'part = ? OR part GLOB ?', [ref, `${ref}#*`]);
