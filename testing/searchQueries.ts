import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

/** A query, and the provisions of which any is a right answer. */
export interface LabelledQuery {
  q: string;
  kind: string;
  answers: string[];
}

export interface Score {
  count: number;
  first: number;
  topThree: number;
}

const folder = fileURLToPath(new URL('../bench/queries', import.meta.url));

const readQueries = (file: string): LabelledQuery[] =>
  readFileSync(file, 'utf8')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line) as LabelledQuery);

/** Every file of bench/queries, and the answer key where there is one. */
export function readQuerySets(keysDir?: string): { name: string; queries: LabelledQuery[] }[] {
  const own = readdirSync(folder).map((name) => ({ name, queries: readQueries(join(folder, name)) }));
  return keysDir
    ? [...own, { name: 'answer key', queries: readQueries(join(keysDir, 'queries.jsonl')) }]
    : own;
}

/** By kind of query, and for `all`. */
export async function scoreByKind(
  queries: readonly LabelledQuery[],
  find: (query: string) => Promise<string[]>,
): Promise<Map<string, Score>> {
  const scores = new Map<string, Score>();
  for (const { q, kind, answers } of queries) {
    const rank = (await find(q)).findIndex((id) => answers.includes(id));
    for (const name of ['all', kind]) {
      const { count = 0, first = 0, topThree = 0 } = scores.get(name) ?? {};
      scores.set(name, {
        count: count + 1,
        first: first + Number(rank === 0),
        topThree: topThree + Number(rank >= 0 && rank < 3),
      });
    }
  }
  return scores;
}
