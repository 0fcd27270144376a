import type { BankAbout } from '@traffic-law/core/exam';
import { JSON_LIST, type Sql } from '../sql/index.ts';
import type { Bank, Topic } from './schema.ts';

export async function listBanks(db: Sql): Promise<Bank[]> {
  const rows = await db.query<{ about: string; cards: number; first: number; count: number }>(
    'SELECT about, cards, first, count FROM banks ORDER BY position',
  );
  return rows.map(({ about, cards, ...range }) => ({
    ...(JSON.parse(about) as BankAbout),
    ...range,
    cards: cards === 1,
  }));
}

export const listTopics = (db: Sql, bankId: string): Promise<Topic[]> =>
  db.query('SELECT title, count FROM question_topics WHERE bank_id = ? ORDER BY position', [bankId]);

export interface TopicCount extends Topic {
  bankId: string;
}

/** How many of these questions each topic holds today. */
export const countByTopic = (db: Sql, keys: readonly string[]): Promise<TopicCount[]> =>
  db.query(
    `SELECT t.bank_id AS bankId, t.title, count(*) AS count
     FROM questions q JOIN question_topics t ON t.position = q.topic
     WHERE q.key IN ${JSON_LIST} GROUP BY t.position`,
    [JSON.stringify(keys)],
  );

export const hasExam = ({ cards, count, exam }: Bank): boolean => !cards && count >= exam.questions;
