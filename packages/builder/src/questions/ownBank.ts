import type { BankQuestion } from '../banks/index.ts';
import { readContent } from '../context/index.ts';
import { ownTopicSchema } from './schema.ts';

export const FOLDER = 'questions';

export function readOwnQuestions(contentDir: string): (BankQuestion & { ref: string })[] {
  const ids = new Set<string>();
  return readContent(contentDir, FOLDER, ownTopicSchema).flatMap(({ topic, questions }) =>
    questions.map(({ correct, ...question }) => {
      if (ids.has(question.id)) throw new Error(`content/${FOLDER}: the id ${question.id} is used twice`);
      ids.add(question.id);
      return { ...question, topic, correctIndex: correct - 1 };
    }),
  );
}
