import {
  doubtAbout,
  nextRound,
  questionKey,
  ROUND_LENGTH,
  type Doubt,
  type Question,
  type Round,
} from '@traffic-law/core/exam';
import { getQuestions, keysOfTopic } from '@traffic-law/pack/questions';
import type { Sql } from '@traffic-law/pack/sql';
import { isMistake, MISTAKES, progress } from '../records';

export interface Asked {
  question: Question;
  doubt: Doubt | null;
}

const asItIs = (question: Question): Asked => ({ question, doubt: doubtAbout(question, question) });

/** The oldest first, in today's wording; one that the pack has lost is asked from its copy. */
async function askMistakes(db: Sql): Promise<Asked[]> {
  const mistakes = (await progress.list(MISTAKES)).filter(isMistake).reverse().slice(0, ROUND_LENGTH);
  const current = await getQuestions(
    db,
    mistakes.map(({ id }) => id),
  );
  return mistakes.map(({ id, mistake }) => {
    const question = current.find((each) => questionKey(each) === id);
    return question ? asItIs(question) : { question: mistake, doubt: 'removed' };
  });
}

export async function askRound(db: Sql, source: Round['source']): Promise<Asked[]> {
  if (!source) return askMistakes(db);
  const [keys, seen] = await Promise.all([keysOfTopic(db, source.bankId, source.topic), progress.list()]);
  return (await getQuestions(db, nextRound(keys, seen))).map(asItIs);
}
