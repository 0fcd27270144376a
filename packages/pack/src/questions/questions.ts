import { draw, type Question } from '@traffic-law/core/exam';
import type { Sql } from '../sql/index.ts';
import type { Bank } from './schema.ts';

type Row = Omit<Question, 'options' | 'section' | 'lawChanged'> & {
  options: string;
  section: string | null;
  lawChanged: number;
};

async function queryQuestions(
  db: Sql,
  by: 'key' | 'position',
  wanted: readonly (string | number)[],
): Promise<Question[]> {
  const rows = await db.query<Row>(
    `SELECT t.bank_id AS bankId, substr(q.key, length(t.bank_id) + 2) AS id, t.title AS topic, q.text, q.options,
       q.correct_index AS correctIndex, q.explanation, q.ref, t.section, q.law_changed AS lawChanged
     FROM json_each(?) wanted CROSS JOIN questions q ON q.${by} = wanted.value
     JOIN question_topics t ON t.position = q.topic ORDER BY wanted.key`,
    [JSON.stringify(wanted)],
  );
  return rows.map((row) => ({
    ...row,
    options: JSON.parse(row.options) as string[],
    section: row.section ? (JSON.parse(row.section) as Question['section']) : null,
    lawChanged: row.lawChanged === 1,
  }));
}

/** In the order asked for; a key that the pack lacks is left out. */
export const getQuestions = (db: Sql, keys: readonly string[]): Promise<Question[]> =>
  queryQuestions(db, 'key', keys);

export const drawExam = (db: Sql, { first, count, exam }: Bank): Promise<Question[]> =>
  queryQuestions(
    db,
    'position',
    draw(count, exam.questions).map((offset) => first + offset),
  );

export async function keysOfTopic(db: Sql, bankId: string, topic: string): Promise<string[]> {
  const rows = await db.query<{ key: string }>(
    `SELECT q.key FROM question_topics t JOIN questions q ON q.position BETWEEN t.first AND t.first + t.count - 1
     WHERE t.bank_id = ? AND t.title = ? ORDER BY q.position`,
    [bankId, topic],
  );
  return rows.map(({ key }) => key);
}
