import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { createActor } from 'xstate';
import {
  countAnswered,
  formatClock,
  hasPassed,
  ranOutOfTime,
  scoreOf,
  startExam,
  timeLeft,
  type Exam,
} from './attempt.ts';
import { examMachine } from './machine.ts';
import { BANK, inventQuestion } from './testing/invented.ts';

const MINUTE = 60_000;
const QUESTIONS = Array.from({ length: 20 }, (_, at) => inventQuestion(at));

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

const moveClock = (ms: number) => jest.setSystemTime(Date.now() + ms);
const settle = () => jest.advanceTimersByTimeAsync(0);

function sit(exam = startExam('one', BANK, QUESTIONS, Date.now())) {
  const device = { stored: exam, submitted: [] as Exam[], full: false };
  const ports = {
    now: () => Date.now(),
    save: (saved: Exam) => void (device.stored = JSON.parse(JSON.stringify(saved))),
    async submit(finished: Exam) {
      if (device.full) throw new Error('No space');
      device.submitted.push(finished);
    },
  };
  const actor = createActor(examMachine, { input: { exam, ports } }).start();
  const answer = (count: number) =>
    QUESTIONS.slice(0, count).forEach((_, question) => actor.send({ type: 'choose', question, option: 1 }));
  return { actor, device, answer, exam: () => actor.getSnapshot().context.exam };
}

test.each([
  [18, true],
  [17, false],
])('%i of 20 passes: %s', async (right, passed) => {
  const { actor, device, answer } = sit();
  answer(right);
  actor.send({ type: 'choose', question: 19, option: 0 });
  actor.send({ type: 'submit' });
  actor.send({ type: 'submit' });
  await settle();
  expect(device.submitted.map((exam) => [scoreOf(exam), hasPassed(exam), ranOutOfTime(exam)])).toEqual([
    [right, passed, false],
  ]);
});

test('questions open in any order, an answer can be changed, and each change is stored', () => {
  const { actor, device } = sit();
  actor.send({ type: 'open', question: 7 });
  actor.send({ type: 'choose', question: 7, option: 0 });
  actor.send({ type: 'choose', question: 7, option: 2 });
  actor.send({ type: 'open', question: 20 });
  expect([device.stored.at, device.stored.answers[7]?.chosen, countAnswered(device.stored)]).toEqual([
    7, 2, 1,
  ]);
});

test('the clock runs down, and the exam is submitted at its deadline', async () => {
  const { device, exam } = sit();
  await jest.advanceTimersByTimeAsync(20 * MINUTE - 1);
  expect([formatClock(timeLeft(exam())), device.submitted]).toEqual(['0:01', []]);
  await jest.advanceTimersByTimeAsync(5 * MINUTE);
  expect(device.submitted.map(ranOutOfTime)).toEqual([true]);
});

test('after 21 minutes under a locked screen, a tap that comes before the first tick does not count', async () => {
  const { actor, device, answer } = sit();
  answer(5);
  moveClock(21 * MINUTE);
  actor.send({ type: 'choose', question: 5, option: 1 });
  await jest.advanceTimersByTimeAsync(5000);
  expect(device.submitted.map((exam) => [scoreOf(exam), ranOutOfTime(exam)])).toEqual([[5, true]]);
});

test('a killed app resumes with the time that is really left, or submits if there is none', async () => {
  const { actor, device, answer } = sit();
  answer(5);
  actor.stop();
  moveClock(10 * MINUTE);
  const halfWay = sit(device.stored);
  expect([timeLeft(halfWay.exam()), countAnswered(halfWay.exam())]).toEqual([10 * MINUTE, 5]);
  halfWay.actor.stop();

  moveClock(11 * MINUTE);
  const late = sit(device.stored);
  await settle();
  expect(late.device.submitted.map(scoreOf)).toEqual([5]);
});

test('setting the clock back gains no time, also after a restart', async () => {
  const { actor, device } = sit();
  await jest.advanceTimersByTimeAsync(15 * MINUTE);
  moveClock(-60 * MINUTE);
  await jest.advanceTimersByTimeAsync(1000);
  actor.stop();
  expect(timeLeft(sit(device.stored).exam())).toBe(5 * MINUTE);
});

test('a submission that could not be stored keeps its answers and its time until it is', async () => {
  const { actor, device, answer } = sit();
  const finishedAt = Date.now();
  answer(3);
  device.full = true;
  actor.send({ type: 'submit' });
  await jest.advanceTimersByTimeAsync(MINUTE);
  answer(20);
  device.full = false;
  actor.send({ type: 'submit' });
  await settle();
  expect(device.submitted.map((exam) => [scoreOf(exam), exam.finishedAt])).toEqual([[3, finishedAt]]);
});

test('a second window takes the later copy, and never an earlier one', () => {
  const first = sit();
  const blank = first.device.stored;
  const second = sit(blank);
  first.answer(2);
  second.actor.send({ type: 'stored', exam: first.device.stored });
  second.actor.send({ type: 'stored', exam: blank });
  expect(countAnswered(second.exam())).toBe(2);
});
