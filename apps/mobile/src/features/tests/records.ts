import {
  attemptSchema,
  progressSchema,
  questionKey,
  withAnswer,
  type Answer,
  type Attempt,
  type Exam,
  type Progress,
  type Question,
  type Round,
} from '@traffic-law/core/exam';
import { defineCollection, useRecords } from '../../data/personal';

/** The attempts' group of exams that are still running; finished ones are grouped by their mode. */
const RUNNING = 'running';

export const attempts = defineCollection<Attempt>({
  name: 'attempts',
  schema: attemptSchema,
  order: ({ startedAt }) => startedAt,
  group: ({ mode, finishedAt }) => (finishedAt === null ? RUNNING : mode),
});

export const progress = defineCollection<Progress>({
  name: 'questionProgress',
  schema: progressSchema,
  order: ({ answeredAt }) => answeredAt,
  group: ({ mistake }) => (mistake ? 'mistake' : ''),
});

export const MISTAKES = { group: 'mistake' };
export type Mistake = Progress & { mistake: Question };
export const isMistake = (record: Progress): record is Mistake => record.mistake !== null;
export const isExam = (attempt: Attempt): attempt is Exam => attempt.mode === 'exam';

export const useRunningExams = (): Exam[] | undefined =>
  useRecords(attempts, { group: RUNNING }).data?.filter(isExam);

let lastWrite: Promise<unknown> = Promise.resolve();

/** Each of these reads before it writes, so they must not overlap. */
function inTurn(write: () => Promise<boolean>): Promise<boolean> {
  const result = lastWrite.then(write, write);
  lastWrite = result;
  return result;
}

async function count(answers: readonly Answer[], attemptId: string): Promise<boolean> {
  const counted = answers
    .filter(({ chosen }) => chosen !== null)
    .map(async (answer) =>
      withAnswer(await progress.get(questionKey(answer.question)), answer, attemptId, Date.now()),
    );
  return progress.put(...(await Promise.all(counted)));
}

const isFinished = async ({ id }: Exam) => Boolean((await attempts.get(id))?.finishedAt);

export const saveExam = (exam: Exam): Promise<boolean> =>
  inTurn(async () => (await isFinished(exam)) || attempts.put(exam));

/** The attempt is closed last: a submission that was cut short runs again, and its answers still count once. */
export const submitExam = (exam: Exam): Promise<boolean> =>
  inTurn(
    async () => (await isFinished(exam)) || ((await count(exam.answers, exam.id)) && attempts.put(exam)),
  );

export const saveRound = (round: Round): Promise<boolean> =>
  inTurn(async () => (await count(round.answers, round.id)) && attempts.put(round));
