import { isCard, questionKey } from '@traffic-law/core/exam';
import { QUESTIONS_SCHEMA } from '@traffic-law/pack/questions';
import type Database from 'better-sqlite3';
import type { BuildStep } from '../context/index.ts';
import { readBanks, type SourcedBank } from './sources.ts';
import { asSentence, sectionFinder } from './topics.ts';

function byTopic(questions: SourcedBank['questions']): Map<string, SourcedBank['questions']> {
  const topics = new Map<string, SourcedBank['questions']>();
  for (const question of questions) {
    if (!topics.get(question.topic)?.push(question)) topics.set(question.topic, [question]);
  }
  return topics;
}

function writeBank(db: Database.Database, { entry, questions }: SourcedBank, first: number): void {
  const { file: _file, topicsFollow, ...about } = entry;
  const cards = Number(questions.every(isCard));
  db.prepare('INSERT INTO banks VALUES (NULL, ?, ?, ?, ?, ?)').run(
    about.id,
    JSON.stringify(about),
    cards,
    first,
    questions.length,
  );

  const addTopic = db.prepare('INSERT INTO question_topics VALUES (NULL, ?, ?, ?, ?, ?)');
  const addQuestion = db.prepare('INSERT INTO questions VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)');
  const sectionOf = topicsFollow ? sectionFinder(db, topicsFollow) : () => null;
  let position = first;
  for (const [name, ofTopic] of byTopic(questions)) {
    const section = sectionOf(name);
    const title = topicsFollow ? asSentence(name) : name;
    const topic = addTopic.run(about.id, title, section && JSON.stringify(section), position, ofTopic.length);
    for (const { id, text, options, correctIndex, explanation, ref, lawChanged = false } of ofTopic) {
      const key = questionKey({ bankId: about.id, id });
      addQuestion.run(
        position++,
        key,
        topic.lastInsertRowid,
        text,
        JSON.stringify(options),
        correctIndex,
        explanation,
        ref,
        Number(lawChanged),
      );
    }
  }
}

const isOfficial = ({ entry }: SourcedBank) => Number(entry.standing === 'official');

export const questionsStep: BuildStep = async (context) => {
  const banks = (await readBanks(context)).sort((a, b) => isOfficial(b) - isOfficial(a));
  context.db.exec(QUESTIONS_SCHEMA);
  let count = 0;
  for (const bank of banks) {
    context.db.transaction(writeBank)(context.db, bank, count);
    count += bank.questions.length;
  }
  context.report.count('question banks', banks.length);
  context.report.count('questions', count);
};
