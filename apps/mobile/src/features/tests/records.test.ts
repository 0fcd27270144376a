import { startExam, type Exam, type Round } from '@traffic-law/core/exam';
import { BANK, inventQuestion } from '../../../../../packages/core/src/exam/testing/invented';
import { recordStore } from '../../platform/recordStore';
import { attempts, MISTAKES, progress, saveAttempt } from './records';

jest.mock('expo-sqlite', () => require('../../../../../testing/personal/phoneModules').expoSqlite);

const answersOf = (name: string, ...chosen: (number | null)[]) =>
  chosen.map((option, at) => ({ question: inventQuestion(`${name}${at}`), chosen: option }));

const timesAsked = (name: string, count: number) =>
  Promise.all(
    Array.from({ length: count }, async (_, at) => (await progress.get(`boats/${name}${at}`))?.asked),
  );

test('an exam counts once however often it is submitted, and a late save cannot reopen it', async () => {
  const running: Exam = { ...startExam('exam', BANK, [], 1000), answers: answersOf('e', 1, 0, null) };
  await saveAttempt(running);
  expect(await progress.list()).toEqual([]);

  const finished = { ...running, finishedAt: 2000 };
  await Promise.all([finished, { ...finished, finishedAt: 3000 }, running].map(saveAttempt));
  expect(await attempts.list()).toEqual([finished]);
  expect(await timesAsked('e', 3)).toEqual([1, 1, undefined]);
  expect(await progress.list(MISTAKES)).toMatchObject([{ mistake: inventQuestion('e1') }]);
});

test('a round counts each answer once, also one whose own save was lost', async () => {
  const answers = answersOf('r', 1, 0, 1);
  const round: Round = { id: 'round', mode: 'practice', source: null, startedAt: 1, finishedAt: 2, answers };
  await Promise.all([{ ...round, answers: answers.slice(0, 1) }, round, round].map(saveAttempt));
  expect(await timesAsked('r', 3)).toEqual([1, 1, 1]);
});

test('a saved attempt asks the device to keep the store', async () => {
  const keep = jest.spyOn(recordStore, 'keep');
  await saveAttempt(startExam('kept', BANK, [], 1000));
  expect(keep).toHaveBeenCalled();
});
